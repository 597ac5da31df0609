import { toKm } from '../../../../domain/units.js';
import { DOUBTFUL_EVIDENCE } from '../electField.js';
import { matchAnyWord } from '../text/findMatches.js';
import { getLabel } from './getLabel.js';
import { findWholeNumbers } from './printedNumbers.js';

const [MIN_READING, MAX_READING] = [100, 2_000_000];
// Above this, OCR has more likely read a table's rule as a leading 1.
const MAX_USUAL_KM = 1_000_000;
const CURRENCIES_OF_MILE_COUNTRIES = ['GBP', 'USD'];

// The label ends the text before the number, so "Km 59 100 Client 4021" gives one reading.
const ODOMETER_LABEL =
  /\b(kilometr?age|compteur|mileage|odo(meter)?|kilometerstand|kms? ?:|(?<!\d ?)(kms?|kilometres|miles)\b)\D{0,16}$/;
const OTHER_DISTANCE = matchAnyWord([
  'prochaine?',
  'next',
  'garanti\\w*',
  'guarante\\w+',
  'warranty',
  'tous les',
  'every',
  'apres',
  'after',
  'dans',
  'ou',
  'or',
  'prevoir',
  'due',
  'nachste\\w*',
]);
const SERVICE_PACKAGE = /forfait|revision|entretien|service/;
const KILOMETRE_SUFFIX = /^ ?(kms?|kilometres?)(?![a-z/])/;
const MILE_SUFFIX = /^ ?(mi|miles?|mls)(?![a-z])/;

function getDistanceUnit({ after, label }, currency) {
  if (MILE_SUFFIX.test(after)) return 'mi';
  if (KILOMETRE_SUFFIX.test(after) || /km|kilom/.test(label)) return 'km';
  return /miles/.test(label) || CURRENCIES_OF_MILE_COUNTRIES.includes(currency) ? 'mi' : 'km';
}

/** Returns the candidate for the odometer reading, in km. */
export function readOdometer(lines, currency) {
  const readings = findWholeNumbers(lines)
    .map((number) => {
      const label = getLabel(number);
      const isLabelled = ODOMETER_LABEL.test(label) || ODOMETER_LABEL.test(number.above);
      const hasUnit = KILOMETRE_SUFFIX.test(number.after) || MILE_SUFFIX.test(number.after);
      return { ...number, label, isLabelled, hasUnit };
    })
    .filter(({ value }) => value >= MIN_READING && value <= MAX_READING)
    .filter(({ label }) => !OTHER_DISTANCE.test(label))
    .filter(
      ({ label, isLabelled, hasUnit }) => isLabelled || (hasUnit && !SERVICE_PACKAGE.test(label)),
    );
  const reading =
    readings.find(({ label }) => ODOMETER_LABEL.test(label)) ??
    readings.find(({ isLabelled }) => isLabelled) ??
    readings[0];
  if (!reading) return [];

  const value = toKm(reading.value, getDistanceUnit(reading, currency));
  // A round figure without a label is more often a service interval than a reading.
  const isDoubtful = value > MAX_USUAL_KM || (!reading.isLabelled && reading.value % 500 === 0);
  const evidence = reading.isLabelled ? 0.92 : 0.7;
  return [{ value, evidence: isDoubtful ? DOUBTFUL_EVIDENCE : evidence, score: reading.score }];
}
