import { PART_KEYS } from '../../../../domain/parts/catalog.js';
import { DOUBTFUL_EVIDENCE, VERIFIED_SCORE } from '../electField.js';
import { correctSpelling } from '../text/correctSpelling.js';
import { matchAnyWord } from '../text/findMatches.js';
import { findAmounts } from './printedNumbers.js';

const filterOf = (subject) => `filtres?\\W?(\\w{1,2}\\W{0,2})?(${subject})`;

// Brakes and tyres have one key an axle, which the line's wording selects.
const PART_WORDS = {
  engine_oil: [
    'vidange(?! (de |du |de la )?(boite|liquide|circuit|pont))',
    'huile moteur',
    filterOf('huile'),
    '(engine|motor) oil',
    'oil (change|filter|(and|&) filter|service)',
    '\\d\\d?w-?[2-6]0',
    'olwechsel',
  ],
  air_filter: [filterOf("air(?! (d')?habitacle)"), '(?<!cabin )air filter', 'luftfilter'],
  fuel_filter: [filterOf('ga[sz]ole|gasoil|carburant|essence'), '(fuel|diesel) filter'],
  cabin_filter: [filterOf("(air (d')?)?habitacle|pollen"), '(cabin|pollen)( air)? filter'],
  spark_plugs: ['bougies?(?!s? (de )?prechauffage)', 'spark ?plugs?', 'zundkerzen?'],
  timing_belt: ['(courroie|kit) (de )?distri(bution)?', '(timing|cam) ?belt', 'zahnriemen'],
  coolant: ['liquide (de )?refroidissement', 'antigel', 'coolant', 'antifreeze'],
  clutch: ['embrayage', 'clutch', 'kupplung'],
  drive_chain: ['kit chaine(?! (de )?distri)', 'drive chain', 'chain (and|&) sprockets?'],
  exhaust: ['echappement', 'silencieux', 'exhaust', 'muffler'],
  battery: ['batterie(?! (de traction|haute))', '(?<!(traction|hybrid|voltage) )battery'],
  traction_battery: [
    'batterie (de traction|haute tension)',
    '(traction|hybrid|high.voltage) battery',
  ],
  brake_fluid: ['liquide (de )?freins?', 'brake fluid', 'dot ?[45]', 'bremsflussigkeit'],
  suspension: ['amortisseurs?', 'shock absorbers?', 'shocks', 'struts?'],
  wipers: ['essuie.?glaces?', 'balais?', 'wipers?'],
  brake: [
    'plaquettes?',
    "disques?(?!s? d'embrayage)",
    'machoires?',
    'brake (pads?|discs?|shoes?|rotors?)',
    'pads',
    'rotors',
    'bremsbelage',
  ],
  tyre: ['pneus?', 'pneumatiques?', 't[yi]res?', 'reifen', '\\d{3}/\\d\\d ?z?r ?\\d\\d'],
};
const PART_PATTERNS = Object.entries(PART_WORDS).map(([key, words]) => [key, matchAnyWord(words)]);
const PARTS_WITH_AXLES = ['brake', 'tyre'];
const AXLE_PATTERNS = [
  ['front', matchAnyWord(['avant', 'av[gd]?', 'front', '[no]/?s/?f', 'vorne?'])],
  ['rear', matchAnyWord(['arriere', 'arr?[gd]?', 'rear', '[no]/?s/?r', 'hinten'])],
];
const NOT_A_REPLACEMENT = matchAnyWord([
  'contr[oa]le',
  'verifi\\w+',
  'check(ed)?',
  'inspect\\w*',
  'test',
  'diagnosti\\w+',
  'niveaux?',
  'appoint',
  'top.?up',
  'pression',
  'pressure',
  'permutation',
  'rotation',
  'reparation',
  'puncture',
  'recyclage',
  'disposal',
  'prevoir',
  'prochaine?',
  'next',
  'advis\\w+',
  'recomm\\w+',
  'capital',
]);

// The long words of the patterns above, which survive one misread letter.
const VOCABULARY =
  `filtre filter habitacle pollen gazole plaquettes disques bougies vidange courroie
  distribution liquide refroidissement embrayage amortisseurs batterie battery coolant timing
  clutch exhaust arriere controle`.split(/\s+/);

/** Returns `{ key, isGuessed }` for each part that the folded `printedDescription` replaces. */
function listDescribedParts(printedDescription) {
  const description = correctSpelling(printedDescription, VOCABULARY);
  if (NOT_A_REPLACEMENT.test(description)) return [];
  const axles = AXLE_PATTERNS.filter(([, pattern]) => pattern.test(description));
  return PART_PATTERNS.filter(([, pattern]) => pattern.test(description)).flatMap(([key]) => {
    if (!PARTS_WITH_AXLES.includes(key)) return [{ key, isGuessed: false }];
    if (axles.length === 0) return [{ key: `${key}_front`, isGuessed: true }];
    return axles.map(([axle]) => ({ key: `${key}_${axle}`, isGuessed: false }));
  });
}

/** Returns the candidate for the part keys that the folded work `descriptions` name. */
export function readPartKeysFromDescriptions(descriptions) {
  const parts = descriptions.flatMap(listDescribedParts);
  const statedKeys = parts.filter(({ isGuessed }) => !isGuessed).map(({ key }) => key);
  // A line without an axle adds nothing when another line gives the axle of the same part.
  const guessedKeys = parts
    .filter(
      ({ key }) =>
        !statedKeys.some(
          (stated) => stated.split('_')[0] === key.split('_')[0] && /front|rear/.test(stated),
        ),
    )
    .filter(({ isGuessed }) => isGuessed)
    .map(({ key }) => key);
  const value = PART_KEYS.filter((key) => statedKeys.includes(key) || guessedKeys.includes(key));
  const evidence = guessedKeys.length > 0 ? DOUBTFUL_EVIDENCE : 0.8;
  return value.length === 0 ? [] : [{ value, evidence, score: VERIFIED_SCORE }];
}

/** Reads the priced lines and the heading just above each; the letterhead names no work. */
function listWorkDescriptions(lines) {
  const pricedIndexes = findAmounts(lines).map(({ lineIndex }) => lineIndex);
  return lines
    .filter(
      (_, index) =>
        pricedIndexes.includes(index) || (index > 2 && pricedIndexes.includes(index + 1)),
    )
    .map(({ text }) => text);
}

/** Returns the candidate for the parts of all `transcripts`: OCR misses words but seldom invents them. */
export function readPartKeys(transcripts) {
  const descriptionLists = transcripts.map(listWorkDescriptions);
  const partCounts = descriptionLists.map(
    (descriptions) => readPartKeysFromDescriptions(descriptions)[0]?.value.length,
  );
  // When no single transcript has every part, others are probably missing too.
  return readPartKeysFromDescriptions(descriptionLists.flat()).map((candidate) =>
    partCounts.includes(candidate.value.length)
      ? candidate
      : { ...candidate, evidence: DOUBTFUL_EVIDENCE },
  );
}
