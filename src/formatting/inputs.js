import {
  getCurrencyDecimalCount,
  MAX_AMOUNT_MINOR,
  parseTypedAmount,
  toMajorUnits,
} from '../../domain/money';
import { parseTypedNumber, roundTo } from '../../domain/numbers';
import { RECORD_LIMITS } from '../../domain/records';
import { fromKm, toKm } from '../../domain/units';

// Conversions between stored values and the text of form fields. A parser returns `{ value }`,
// which is null for an empty field, or `{ error }` in the user's words.

export function formatNumberInput(value, decimalCount, { decimalSeparator }) {
  if (value === null) return '';
  return roundTo(value, decimalCount).toFixed(decimalCount).replace('.', decimalSeparator);
}

/** Pumps show gallons with three decimals, and other units with two. */
export function getQuantityDecimalCount(quantityUnit) {
  return ['usGal', 'ukGal'].includes(quantityUnit) ? 3 : 2;
}

export function formatOdometerInput(odometerKm, units) {
  return odometerKm === null ? '' : String(Math.round(fromKm(odometerKm, units)));
}

export function formatAmountInput(amountMinor, currency, formatter) {
  const amount = amountMinor === null ? null : toMajorUnits(amountMinor, currency);
  return formatNumberInput(amount, getCurrencyDecimalCount(currency), formatter);
}

export function parseOdometerInput(text, units) {
  if (!text.trim()) return { value: null };
  const distance = parseTypedNumber(text, { preferGrouping: true });
  if (distance === null || distance < 0) return { error: 'Enter a distance, like 50000.' };
  const value = toKm(distance, units);
  return value > RECORD_LIMITS.maxOdometerKm ? { error: 'That distance is too high.' } : { value };
}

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

export function parseAmountInput(text, currency) {
  if (!text.trim()) return { value: null };
  const value = parseTypedAmount(text, currency);
  if (value === null) return { error: 'Enter a number.' };
  return Math.abs(value) > MAX_AMOUNT_MINOR ? { error: 'That amount is too high.' } : { value };
}

export function parseIntegerInput(text, { min, max }) {
  if (!text.trim()) return { value: null };
  const value = parseTypedNumber(text);
  const isValid = Number.isInteger(value) && value >= min && value <= max;
  return isValid ? { value } : { error: `Enter a whole number from ${min} to ${max}.` };
}

/** Turns the result of a parser into an error when the field is empty. */
export function requireValue(result, error) {
  return result.value === null || result.value === '' ? { error } : result;
}

/**
 * Returns a react-hook-form resolver from `parseFields(formValues)`, which returns a parser result
 * for each form field. The submit handler then receives the form values with those parsed.
 */
export function createResolver(parseFields) {
  return function resolveForm(formValues) {
    const values = { ...formValues };
    const errors = {};
    for (const [name, { value, error }] of Object.entries(parseFields(formValues))) {
      if (error) errors[name] = { type: 'validate', message: error };
      else values[name] = value;
    }
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors };
  };
}
