import { sumBy } from '../../../../domain/numbers.js';
import { RECORD_LIMITS } from '../../../../domain/records.js';
import { foldText } from '../../../../domain/text.js';
import { DOUBTFUL_EVIDENCE } from '../electField.js';
import { findMatches, matchAnyWord } from '../text/findMatches.js';

const HEADER_LINE_COUNT = 12;
const MAX_NAME_WORD_COUNT = 8;
const MIN_WORD_SCORE = 0.4;

const CHAIN_NAME = matchAnyWord([
  'total ?energies',
  'total access',
  'esso',
  'shell',
  'bp',
  'avia',
  'eni',
  'agip',
  'aral',
  'repsol',
  'texaco',
  'chevron',
  'exxon',
  'mobil',
  'leclerc',
  'carrefour',
  'intermarche',
  'auchan',
  '(super|hyper) u',
  'casino',
  'tesco',
  "sainsbury'?s",
  'asda',
  'morrisons',
  'costco',
  'ionity',
  'fastned',
  'norauto',
  'midas',
  'speedy',
  'feu vert',
  'euromaster',
  'point s',
  'carglass',
  'dekra',
  'autosur',
  'kwik.?fit',
  'halfords',
  'jiffy lube',
]);
const BUSINESS_WORD = matchAnyWord([
  'garages?',
  'auto\\w*',
  'carrosserie',
  'atelier',
  'mecanique',
  'station',
  'relais',
  'moto(s|rs)?',
  'pneus?',
  't[yi]res?',
  'fuels?',
  'assurances?',
  'sarl',
  'sasu?',
  'eurl',
  'ltd',
  'limited',
  'inc',
  'llc',
  'gmbh',
  'ag',
  'b\\.?v',
]);
const NOT_A_NAME = matchAnyWord([
  'fa[ck]tu\\w+',
  'invoices?',
  'rechnung',
  'avoir',
  'devis',
  'ticket',
  'recu',
  'receipt',
  'duplicata',
  'copy',
  'bienvenue',
  'welcome',
  'bonjour',
  'merci',
  'thank',
  'carte bancaire',
  'sans contact',
  'client',
  'customer',
  '(bill|ship) to',
  'date',
  'page',
  'tel',
  'fax',
  'phone',
  'siret',
  'tva',
  'vat',
  'www',
  'https?',
  'adresse',
  'description',
  'designation',
  'm(r|rs|me|onsieur|adame)',
]);
const ADDRESS = matchAnyWord([
  'rue',
  'avenue',
  'av',
  'boulevard',
  'bd',
  'blvd',
  'route',
  'rte',
  'chemin',
  'allee',
  'impasse',
  'z[ai]c?',
  'road',
  'rd',
  'street(?! [a-z])',
  'st$',
  'lane',
  'highway',
  'hwy',
  '\\w*str(asse)?(?=\\W+\\d)',
  '\\d{5}',
]);

const DOMAIN_NAME = /(?<=www\.|@)[a-z\d-]{4,}(?=\.[a-z]{2})/g;

/** Cuts a letterhead such as "Garage du Port - 4 rue Haute" to its name, without OCR specks. */
function getNameWords({ words }) {
  const separatorIndex = words.findIndex(
    ({ text }, index) => index > 0 && /^[-–—•·]$|^\(\d/.test(text),
  );
  const nameWords = separatorIndex === -1 ? words : words.slice(0, separatorIndex);
  const isPartOfName = ({ text, score }) =>
    /[\p{L}\d]{3}/u.test(text) || (/[\p{L}\d]/u.test(text) && score >= 2 * MIN_WORD_SCORE);
  return nameWords.slice(
    nameWords.findIndex(isPartOfName),
    nameWords.findLastIndex(isPartOfName) + 1,
  );
}

function listNames(lines) {
  return lines.flatMap((line, lineIndex) =>
    line.cells.flatMap((cell) => {
      const words = getNameWords(cell);
      const value = words.map(({ text }) => text).join(' ');
      const text = foldText(value);
      const score = sumBy(words, (word) => word.score) / words.length;
      const isName =
        /[a-z]{3}|^bp\b/.test(text) &&
        !/[@:]|\d{4}|\d[.,/]\d|^\d+,? /.test(text) &&
        !NOT_A_NAME.test(text) &&
        words.length <= MAX_NAME_WORD_COUNT &&
        value.length <= RECORD_LIMITS.maxVendorLength &&
        score >= MIN_WORD_SCORE;
      return isName ? [{ value, text, score, lineIndex, height: cell.height }] : [];
    }),
  );
}

/** Returns the candidate for the issuer's name: large, near the top, and above an address. */
export function readVendor(lines) {
  const textLines = lines.filter(({ words }) =>
    words.some(({ text, score }) => text.length >= 2 && score >= MIN_WORD_SCORE),
  );
  const names = listNames(textLines.slice(0, HEADER_LINE_COUNT));
  const domainNames = findMatches(lines, DOMAIN_NAME).map(({ text }) => text.replaceAll('-', ''));
  const heights = textLines.map(({ top, bottom }) => bottom - top).sort((a, b) => a - b);
  const bodyHeight = heights[Math.floor(heights.length / 2)];

  const [name, runnerUp] = names
    .map(({ text, lineIndex, height, ...candidate }, index) => {
      const points =
        2 * Math.min(Math.max(height / bodyHeight - 1, 0), 1) +
        2 / (1 + index) +
        2.5 * Number(CHAIN_NAME.test(text)) +
        2.5 * Number(domainNames.some((domain) => text.replace(/\W/g, '').startsWith(domain))) +
        1.5 * Number(BUSINESS_WORD.test(text)) +
        1.5 * Number(ADDRESS.test(textLines[lineIndex + 1]?.text ?? '')) -
        3 * Number(ADDRESS.test(text)) -
        0.15 * lineIndex -
        2 * (1 - candidate.score);
      return { ...candidate, points };
    })
    .sort((a, b) => b.points - a.points);
  if (!name || name.points < 1) return [];

  const isClear = name.points >= 3 && name.points - (runnerUp?.points ?? 0) >= 1;
  return [{ value: name.value, score: name.score, evidence: isClear ? 0.85 : DOUBTFUL_EVIDENCE }];
}
