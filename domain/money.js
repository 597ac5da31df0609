import { parseTypedNumber, roundTo } from './numbers.js';

// ISO 4217 exponents other than 2. Intl's differ between platforms, and stored amounts must not.
const CURRENCIES_WITHOUT_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const CURRENCIES_WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const MAX_AMOUNT_MINOR = 1_000_000_000_000;

export function isCurrencyCode(text) {
  return /^[A-Z]{3}$/.test(text);
}

export function getCurrencyDecimalCount(currency) {
  if (CURRENCIES_WITHOUT_DECIMALS.includes(currency)) return 0;
  return CURRENCIES_WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** A unit price or a cost per distance has a decimal more than its currency; from 1,000, none. */
export function getRateDecimalCount(rate, currency) {
  return Math.abs(rate) >= 1000 ? 0 : getCurrencyDecimalCount(currency) + 1;
}

export function toMinorUnits(amount, currency) {
  return roundTo(amount * 10 ** getCurrencyDecimalCount(currency), 0);
}

export function toMajorUnits(amountMinor, currency) {
  return amountMinor / 10 ** getCurrencyDecimalCount(currency);
}

/** Returns the typed amount in minor units, or null when `text` is not a number. */
export function parseTypedAmount(text, currency) {
  const preferGrouping = getCurrencyDecimalCount(currency) < 3;
  const amount = parseTypedNumber(text, { preferGrouping });
  return amount === null ? null : toMinorUnits(amount, currency);
}

/** Returns one `{ currency, amountMinor }` total a currency, ordered by currency code. */
export function sumByCurrency(records) {
  const totals = new Map();
  for (const { amountMinor, currency } of records) {
    if (amountMinor !== null) totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  return [...totals.keys()].sort().map((currency) => ({
    currency,
    amountMinor: totals.get(currency),
  }));
}
