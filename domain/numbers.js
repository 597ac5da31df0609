export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  // toPrecision removes the binary representation error that rounds 1.005 down.
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function parseUngrouped(digits) {
  const match = UNGROUPED_NUMBER.exec(digits);
  return match && /\d/.test(digits) ? Number(`${match[1] || 0}.${match[2] || 0}`) : null;
}

function parseGrouped(digits) {
  const match = GROUPED_NUMBER.exec(digits);
  return match ? Number(`${match[1].replace(/\D/g, '')}.${match[3] || 0}`) : null;
}

/**
 * Parses a typed number, with a comma or a point as the decimal separator and spaces as grouping.
 * `preferGrouping` reads a single separator before exactly three digits as grouping ("50,000").
 * Returns null when `text` is not a number.
 */
export function parseTypedNumber(text, { preferGrouping = false } = {}) {
  const [, sign, digits] = /^([-−]?)(.*)$/.exec(text.replace(/[\s'’]/g, ''));
  const magnitude = preferGrouping
    ? (parseGrouped(digits) ?? parseUngrouped(digits))
    : (parseUngrouped(digits) ?? parseGrouped(digits));
  if (magnitude === null) return null;
  return sign && magnitude !== 0 ? -magnitude : magnitude;
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}
