import { unescapeFormula } from '../formulaEscape.js';
import {
  checkRange,
  parseInstant,
  readChoice,
  readDate,
  readFlag,
  readNumber,
  readText,
  toCheckedAmountMinor,
} from '../import/cellValues.js';
import { RowError } from '../import/problems.js';
import { isCurrencyCode, toMajorUnits } from '../money.js';

// A cell type is `{ read(cell, header, item), write(value, item) }`; `write` defaults to the value.
// `read` throws a RowError, and `item` holds the values of the columns to its left.

const throwUnknownValue = (cell, header) => {
  throw new RowError({ code: 'unknownValue', field: header, value: cell });
};

/** Adds the blank cell, which stands for null, to `type`. */
export const optional = (type) => ({
  ...type,
  read: (cell, ...rest) => (cell === '' ? null : type.read(cell, ...rest)),
});

export const required = (type) => ({
  ...type,
  read(cell, header, item) {
    const value = type.read(cell, header, item);
    if (value === null || value === '') throw new RowError({ code: 'missingValue', field: header });
    return value;
  },
});

export const text = (maxLength = Infinity) => ({
  read: (cell, header) => readText(unescapeFormula(cell), header, maxLength),
});

export const choice = (choices) => ({ read: (cell, header) => readChoice(cell, header, choices) });

export const matching = (isValid) => ({
  read: (cell, header) => (isValid(cell) ? cell : throwUnknownValue(cell, header)),
});

/** Kilomark writes no thousands separator, so a separator is a decimal one. Blank is null. */
export const number = (min, max) => ({
  read: (cell, header) => checkRange(readNumber(cell, header, null), [min, max], header, cell),
});

export const integer = (min, max, isAllowed = Number.isInteger) => ({
  read(cell, header) {
    const value = number(min, max).read(cell, header);
    return value === null || isAllowed(value) ? value : throwUnknownValue(cell, header);
  },
});

export const flag = { read: (cell, header) => readFlag(cell, header) ?? false };

/** Only the ISO order is accepted: these files are too short to reveal another. */
export const date = { read: (cell) => readDate(cell, 'ymd') };

export const instant = {
  read: (cell, header) => parseInstant(cell) ?? throwUnknownValue(cell, header),
};

export const currency = matching(isCurrencyCode);

/** An amount in the major unit of the currency in an earlier column. */
export const amount = {
  write: (amountMinor, item) =>
    amountMinor === null ? null : toMajorUnits(amountMinor, item.currency),
  read(cell, header, item) {
    const value = readNumber(cell, header, null);
    return value === null ? null : toCheckedAmountMinor(value, item.currency, cell);
  },
};
