import { MAX_AMOUNT_MINOR, toMinorUnits } from '../money.js';
import { RECORD_LIMITS } from '../records.js';
import { parseDateCell } from './dateCells.js';
import { isBlankCell, parseNumberCell } from './numberCells.js';
import { RowError } from './problems.js';
import { parseFillLevel, parseYesNo } from './vocabulary.js';

// Each function converts one cell, or throws a RowError that names `field` in the user's words.

export function readDate(cell, dateOrder) {
  if (cell === '') throw new RowError({ code: 'missingValue', field: 'date' });
  const date = parseDateCell(cell, dateOrder);
  if (date === null) throw new RowError({ code: 'notDate', value: cell });
  if (date < RECORD_LIMITS.minDate || date > RECORD_LIMITS.maxDate) {
    throw new RowError({ code: 'outOfRange', field: 'date', value: cell });
  }
  return date;
}

/** Returns null for a blank cell. */
export function readNumber(cell, field, decimalSeparator) {
  if (isBlankCell(cell)) return null;
  const number = parseNumberCell(cell, decimalSeparator);
  if (number === null) throw new RowError({ code: 'notNumber', field, value: cell });
  return number.value;
}

export function checkRange(value, [min, max], field, cell) {
  if (value !== null && !(value >= min && value <= max)) {
    throw new RowError({ code: 'outOfRange', field, value: cell });
  }
  return value;
}

export function toCheckedAmountMinor(amount, currency, cell) {
  const amountMinor = toMinorUnits(amount, currency);
  return checkRange(amountMinor, [-MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR], 'amount', cell);
}

/** Returns null for a blank cell. "Full" and "partial" are read as `fullValue` and its opposite. */
export function readFlag(cell, field, fullValue = true) {
  if (isBlankCell(cell)) return null;
  const flag = parseYesNo(cell);
  if (flag !== null) return flag;
  const isFull = parseFillLevel(cell);
  if (isFull === null) throw new RowError({ code: 'unknownValue', field, value: cell });
  return isFull === fullValue;
}

export function readChoice(cell, field, choices) {
  if (!choices.includes(cell)) throw new RowError({ code: 'unknownValue', field, value: cell });
  return cell;
}

export function readText(cell, field, maxLength) {
  if (cell.length > maxLength) throw new RowError({ code: 'textTooLong', field, maxLength });
  return cell;
}

const INSTANT_WITH_OFFSET = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(?:Z|([+-]\d\d):?(\d\d))$/i;

/** Returns the ISO 8601 instant in `cell`, or null when it holds none or states no UTC offset. */
export function parseInstant(cell = '') {
  const match = INSTANT_WITH_OFFSET.exec(cell);
  if (!match) return null;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const timeMs = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timeMs) ? null : new Date(timeMs).toISOString();
}
