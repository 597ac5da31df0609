import { isDeepStrictEqual } from 'node:util';
import { toIsoTime } from '../../../../domain/dates.js';

// `fieldTimes` maps each edited field to the time of its latest write, in milliseconds.
// The other fields have the time under this key: that of the create.
const DEFAULT_TIME_KEY = '*';

export function createFieldTimes(editedAtMs) {
  return { [DEFAULT_TIME_KEY]: editedAtMs };
}

export function getLatestFieldInstant(fieldTimes) {
  return toIsoTime(Math.max(...Object.values(fieldTimes)));
}

/**
 * Merges `fields`, written at `editedAtMs`, into `row`: the last write wins per field.
 * Returns the values that differ from the row's as `changes`, and the new `fieldTimes`.
 * A write of an equal value also advances the field's time, so that an older write loses to it.
 */
export function mergeFields(row, fields, editedAtMs) {
  const changes = {};
  const fieldTimes = { ...row.fieldTimes };
  for (const [name, value] of Object.entries(fields)) {
    const storedTimeMs = fieldTimes[name] ?? fieldTimes[DEFAULT_TIME_KEY];
    if (editedAtMs < storedTimeMs) continue;
    if (editedAtMs > storedTimeMs) fieldTimes[name] = editedAtMs;
    if (!isDeepStrictEqual(row[name], value)) changes[name] = value;
  }
  return { changes, fieldTimes, hasChanges: Object.keys(changes).length > 0 };
}
