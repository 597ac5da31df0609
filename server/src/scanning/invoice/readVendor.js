import { DOUBTFUL_EVIDENCE } from '../electField.js';
import { findMatches } from '../text/findMatches.js';
import { listVendorNames, MIN_WORD_SCORE } from './listVendorNames.js';
import { ADDRESS, BUSINESS_WORD, CHAIN_NAME, LEGAL_FORM } from './vendorWords.js';

const HEADER_LINE_COUNT = 12;
const DOMAIN_NAME = /(?<=www\.|@)[a-z\d-]{4,}(?=\.[a-z]{2})/g;

const MIN_POINTS = 1;
const MIN_CLEAR_POINTS = 3;
const MIN_CLEAR_LEAD = 1;
const CLEAR_EVIDENCE = 0.85;

function getTextPoints({ text, score }, domainNames) {
  return (
    2.5 * Number(CHAIN_NAME.test(text)) +
    2.5 * Number(domainNames.some((domain) => text.replace(/\W/g, '').startsWith(domain))) +
    Math.max(2.5 * Number(LEGAL_FORM.test(text)), 1.5 * Number(BUSINESS_WORD.test(text))) -
    3 * Number(ADDRESS.test(text)) -
    2 * (1 - score)
  );
}

/** A letterhead's name is large, comes first, and stands above an address, not inside one. */
function getLayoutPoints({ lineIndex, height }, nameIndex, lines, bodyHeight) {
  const isAddress = (index) => ADDRESS.test(lines[index]?.text ?? '');
  return (
    2 * Math.min(Math.max(height / bodyHeight - 1, 0), 1) +
    2 / (1 + nameIndex) +
    1.5 * Number(isAddress(lineIndex + 1) && !isAddress(lineIndex - 1)) -
    0.15 * lineIndex
  );
}

function rankNames(lines) {
  const textLines = lines.filter(({ words }) =>
    words.some(({ text, score }) => text.length >= 2 && score >= MIN_WORD_SCORE),
  );
  const domainNames = findMatches(lines, DOMAIN_NAME).map(({ text }) => text.replaceAll('-', ''));
  const heights = textLines.map(({ top, bottom }) => bottom - top).sort((a, b) => a - b);
  const bodyHeight = heights[Math.floor(heights.length / 2)];

  const names = listVendorNames(textLines);
  const isInHeader = ({ lineIndex }) => lineIndex < HEADER_LINE_COUNT;
  const headerNames = names.filter(isInHeader).map((name, index) => ({
    ...name,
    points: getTextPoints(name, domainNames) + getLayoutPoints(name, index, textLines, bodyHeight),
  }));
  // Under a logo, only the legal notice names the issuer.
  const legalNames = names
    .filter((name) => !isInHeader(name) && LEGAL_FORM.test(name.text))
    .filter(({ text }) => !headerNames.some((name) => text.includes(name.text)))
    .map((name) => ({ ...name, points: getTextPoints(name, domainNames) }));
  return [...headerNames, ...legalNames].sort((a, b) => b.points - a.points);
}

/** A long name wraps, and its second line, with the legal form, scores higher than its first. */
function mayBeOneName(upperName, lowerName) {
  const heightRatio = upperName.height / lowerName.height;
  return upperName.lineIndex === lowerName.lineIndex - 1 && Math.abs(heightRatio - 1) < 0.15;
}

/** Returns the candidate for the issuer's name. */
export function readVendor(lines) {
  const [name, ...otherNames] = rankNames(lines);
  if (!name || name.points < MIN_POINTS) return [];

  const rival = otherNames.find(({ text }) => text !== name.text);
  const isClear =
    name.points >= MIN_CLEAR_POINTS &&
    name.points - (rival?.points ?? 0) >= MIN_CLEAR_LEAD &&
    !name.isDamaged &&
    !otherNames.some((other) => mayBeOneName(other, name));
  const evidence = isClear ? CLEAR_EVIDENCE : DOUBTFUL_EVIDENCE;
  return [{ value: name.value, score: name.score, evidence }];
}
