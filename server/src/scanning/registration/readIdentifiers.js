import { isValidVin } from '../../../../domain/vehicles.js';
import { DOUBTFUL_EVIDENCE } from '../electField.js';
import { findDates } from '../text/findDates.js';
import { findMatches } from '../text/findMatches.js';
import { toFrenchPlate, toVinCharacters } from './confusables.js';
import { findLetteredValues } from './findLetteredValues.js';

const FRENCH_PLATE =
  /(?<![a-z\d-])(?:\w\w ?[-–—] ?\w{3} ?[-–—] ?\w\w|[a-z]{2} ?\d{3} ?[a-z]{2})(?![a-z\d-])/g;
const OTHER_PLATE = /^(?=.*\d)(?=.*[a-z])[a-z\d][a-z\d -]{3,9}$/;
// OCR may split a VIN in two. The last four characters are digits, by ISO 3779.
const VIN =
  /(?<![a-z\d])(?:[a-z\d]{17}|(?=[a-z\d ]{18}(?![a-z\d]))[a-z\d]{3,14} [a-z\d]{3,14})(?![a-z\d])/g;
const FIRST_REGISTRATION_CAPTION = /date de \S+ imm|first reg/;

export function readPlate(lines) {
  const frenchPlates = findMatches(lines, FRENCH_PLATE)
    .map(({ text, score }) => {
      const value = toFrenchPlate(text.replace(/\W/g, '').toUpperCase());
      return { value, score, evidence: text.includes('-') ? 0.95 : 0.7 };
    })
    .filter(({ value }) => value !== null);
  if (frenchPlates.length > 0) return frenchPlates;
  return findLetteredValues(lines, 'plate')
    .filter(({ text }) => OTHER_PLATE.test(text))
    .map(({ text, score }) => ({ value: text.toUpperCase(), score, evidence: 0.75 }));
}

/** Returns the printed VINs. Both OCR passes tend to confuse the same look-alike characters. */
export function readVin(lines) {
  return findMatches(lines, VIN)
    .map(({ text, score, lineIndex }) => {
      const value = toVinCharacters(text.replace(' ', '').toUpperCase());
      return { value, score, lineIndex, evidence: score >= 0.8 ? 0.75 : DOUBTFUL_EVIDENCE };
    })
    .filter(({ value }) => isValidVin(value) && /[A-Z].*\d{4}$/.test(value));
}

/** Returns the year of field B. Without that label, it is the earliest date of the certificate. */
export function readYear(lines, today) {
  const dates = findDates(lines).filter(({ value }) => value <= today);
  const labelledValues = findLetteredValues(lines, 'firstRegistration');
  const labelledDate = dates.find((date) =>
    labelledValues.some(
      ({ text, lineIndex }) => lineIndex === date.lineIndex && text.startsWith(date.text),
    ),
  );
  const date =
    labelledDate ??
    dates.find(({ above }) => FIRST_REGISTRATION_CAPTION.test(above)) ??
    dates.toSorted((a, b) => a.value.localeCompare(b.value))[0];
  if (!date) return [];
  // The coupon shows only the date of issue, which is later for a used vehicle.
  const evidence =
    labelledDate || FIRST_REGISTRATION_CAPTION.test(date.above) ? 0.92 : DOUBTFUL_EVIDENCE;
  return [{ value: Number(date.value.slice(0, 4)), score: date.score, evidence }];
}
