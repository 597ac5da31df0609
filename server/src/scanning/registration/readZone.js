import { isCalendarDate } from '../../../../domain/dates.js';
import { DOUBTFUL_EVIDENCE } from '../electField.js';
import { findMatches } from '../text/findMatches.js';
import { computeCheckDigit } from './checkDigits.js';
import { toDigits, toFrenchPlate, toName, toVinCharacters } from './confusables.js';

// The machine-readable zone of the French certificate has two lines of 44 characters:
//   CRFRA, plate (7), check digit, VIN (17), check digit, first registration (YYMMDD), check digit…
//   body type (4), make (14), model (13), form number (11), two check digits.
// No specification is published; the layout is inferred from specimens.
const FIRST_LINE = /[cg]r ?[fe]r ?a(?<fields>(?: ?\w){33})/g;
const SECOND_LINE =
  /[a-z\d<]{2}[a-z<]{2}(?<names>[a-z\d< ]{20,34}?) ?\d\w{3}[a-z\d]{2}\w{7}(?!\w)/g;
const [MAKE_LENGTH, MODEL_LENGTH] = [14, 13];

// A check digit lets one wrong reading in ten pass, so it confirms less than arithmetic does.
const CHECKED_SCORE = 0.97;
const UNCHECKED_SCORE = 0.3;

function matchesCheckDigit(text, checkDigit) {
  return computeCheckDigit(text.replaceAll('-', '')) === toDigits(checkDigit);
}

/** Returns the first of `readings` that `checkDigit` confirms, else the first as a weak candidate. */
function selectCheckedReading(readings, checkDigit) {
  const value = readings.find((reading) => matchesCheckDigit(reading, checkDigit));
  if (value) return [{ value, evidence: 1, score: CHECKED_SCORE }];
  return readings.slice(0, 1).map((reading) => ({
    value: reading,
    evidence: DOUBTFUL_EVIDENCE,
    score: UNCHECKED_SCORE,
  }));
}

function toYear(compactDate, today) {
  const [year, month, day] = compactDate.match(/../g);
  const date = [`20${year}-${month}-${day}`, `19${year}-${month}-${day}`].find(
    (candidate) => isCalendarDate(candidate) && candidate <= today,
  );
  return date && Number(date.slice(0, 4));
}

function readFirstLine({ groups }, { printedVins, today }) {
  const fields = groups.fields.replaceAll(' ', '').toUpperCase();
  const plate = toFrenchPlate(fields.slice(0, 7));
  const vin = fields.slice(8, 25);
  return {
    plate: selectCheckedReading(plate ? [plate] : [], fields[7]),
    // The unchanged reading comes last, for specimens whose VIN has a forbidden letter.
    vin: selectCheckedReading([toVinCharacters(vin), ...printedVins, vin], fields[25]),
    year: selectCheckedReading([toDigits(fields.slice(26, 32))], fields[32])
      .map((candidate) => ({ ...candidate, value: toYear(candidate.value, today) }))
      .filter(({ value }) => value !== undefined),
  };
}

function readSecondLine({ groups }) {
  const names = groups.names.replaceAll(' ', '').toUpperCase();
  // OCR often miscounts the fillers; then only a run of them shows where the model begins.
  const hasExactLength = names.length === MAKE_LENGTH + MODEL_LENGTH;
  const [make = '', model = ''] = hasExactLength
    ? [names.slice(0, MAKE_LENGTH), names.slice(MAKE_LENGTH)]
    : names.replace(/^<+/, '').split(/<[<CK]*</);
  // These fields have no check digit, are truncated, and write a hyphen as a filler.
  const toCandidates = (text) => {
    const value = toName(text.split('<<')[0].replaceAll('<', ' ').trim());
    return value ? [{ value, evidence: hasExactLength ? 0.8 : DOUBTFUL_EVIDENCE, score: 0.6 }] : [];
  };
  return { make: toCandidates(make), model: toCandidates(model) };
}

/** Returns the candidates, by field, of the machine-readable zone in `lines`. */
export function readZone(lines, context) {
  const [firstLine] = findMatches(lines, FIRST_LINE);
  const secondLine = findMatches(lines, SECOND_LINE).find(({ text }) => text.includes('<<'));
  return {
    ...(firstLine && readFirstLine(firstLine, context)),
    ...(secondLine && readSecondLine(secondLine)),
  };
}
