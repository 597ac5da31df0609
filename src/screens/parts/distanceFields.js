import { formatOdometerInput, parseOdometerInput } from '../../formatting/inputs';

/** Unchanged `text` keeps `initialKm`, which the field shows rounded in the user's `units`. */
export function parseDistanceField(text, initialKm, units) {
  const isUnchanged = text === formatOdometerInput(initialKm, units);
  return isUnchanged ? { value: initialKm } : parseOdometerInput(text, units);
}

/** Parses an interval or a service life, from 1 km to `maxKm`. */
export function parseSpanField(text, initialKm, units, maxKm) {
  const result = parseDistanceField(text, initialKm, units);
  if (result.error || result.value === null) return result;
  if (result.value < 1) return { error: 'Enter 1 or more.' };
  return result.value > maxKm ? { error: 'That distance is too high.' } : result;
}
