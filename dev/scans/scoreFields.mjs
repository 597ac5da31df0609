import { isDoubtfulField } from '../../domain/documents/scans.js';
import { foldText } from '../../domain/text.js';

/** Text is compared without case, accents and punctuation; a list, without order. */
function normalizeValue(value) {
  if (Array.isArray(value)) return [...new Set(value)].sort().join();
  return typeof value === 'string' ? foldText(value).replace(/[^a-z\d]/g, '') : value;
}

function getOutcome(field, expectedValue) {
  if (!field) return 'missing';
  if (normalizeValue(field.value) === normalizeValue(expectedValue)) return 'right';
  return isDoubtfulField(field) ? 'wrongAndFlagged' : 'wrongAndConfident';
}

/** Returns `{ name, outcome, field, expectedValue }` of each expected or extracted field. */
export function scoreFields(fields, expectedFields) {
  return Object.keys({ ...expectedFields, ...fields }).map((name) => ({
    name,
    outcome: getOutcome(fields[name], expectedFields[name]),
    field: fields[name],
    expectedValue: expectedFields[name],
  }));
}
