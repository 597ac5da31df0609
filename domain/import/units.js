import { isCurrencyCode } from '../money.js';
import { foldText } from '../text.js';

/** The volume unit of a file that says "gallons" and not whose. */
export const UNSPECIFIED_GALLON = 'gal';

const DISTANCE_UNIT_PATTERNS = {
  km: / (kms?|kilomet\S*|км) /,
  mi: / (mi|miles?|meilen|millas?|milhas?|миль|мили) /,
};

const QUANTITY_UNIT_PATTERNS = {
  kWh: / (kwh|квт\S*) /,
  kg: / (kg|кг) /,
  usGal: / (us ?gal\S*|gal\S* us) /,
  ukGal: / ((uk|imp\S*) ?gal\S*|gal\S* (uk|imp\S*)) /,
  [UNSPECIFIED_GALLON]: / (gal|gals|gallons?|galones|galoes|гал\S*) /,
  l: / (l|lt|ltrs?|lit(re|er|ro)s?|litr[iy]|л|литр\S*) /,
};

const CURRENCIES_BY_SYMBOL = {
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '₽': 'RUB',
  '₴': 'UAH',
  '₺': 'TRY',
  '₩': 'KRW',
  '₪': 'ILS',
  R$: 'BRL',
  US$: 'USD',
  CA$: 'CAD',
  A$: 'AUD',
  NZ$: 'NZD',
  zł: 'PLN',
  Kč: 'CZK',
  Ft: 'HUF',
  lei: 'RON',
};

/** Symbols that several currencies share, each with its usual currency first. */
const CURRENCIES_BY_SHARED_SYMBOL = {
  $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'SGD', 'HKD', 'ARS', 'CLP', 'COP'],
  '¥': ['JPY', 'CNY'],
  kr: ['SEK', 'NOK', 'DKK', 'ISK'],
};

function findUnit(text, patterns) {
  if (!text) return null;
  const words = ` ${foldText(text).replace(/[^\p{L}]+/gu, ' ')} `;
  return Object.keys(patterns).find((unit) => patterns[unit].test(words)) ?? null;
}

/** Returns the distance unit that a header or a cell names, or null. */
export function findDistanceUnit(text) {
  return findUnit(text, DISTANCE_UNIT_PATTERNS);
}

/** Returns a volume unit, UNSPECIFIED_GALLON, 'kWh' or 'kg' when `text` names one, else null. */
export function findQuantityUnit(text) {
  return findUnit(text, QUANTITY_UNIT_PATTERNS);
}

export function isUnitText(text) {
  return findDistanceUnit(text) !== null || findQuantityUnit(text) !== null;
}

/** Returns the currency that the code or unique symbol `text` identifies, or null. */
export function findCurrency(text) {
  if (Object.hasOwn(CURRENCIES_BY_SYMBOL, text)) return CURRENCIES_BY_SYMBOL[text];
  return isCurrencyCode(text) && !isUnitText(text) ? text : null;
}

export function listCurrenciesOfSymbol(text) {
  const symbol = text.replace(/\.$/, '');
  return Object.hasOwn(CURRENCIES_BY_SHARED_SYMBOL, symbol)
    ? CURRENCIES_BY_SHARED_SYMBOL[symbol]
    : [];
}

export function isCurrencyText(text) {
  return (
    findCurrency(text) !== null ||
    listCurrenciesOfSymbol(text).length > 0 ||
    /^[A-Z]{0,2}\p{Sc}$/u.test(text)
  );
}

/** Returns the currency code or symbol in a header such as "Cost (€)" or "Total EUR", or ''. */
export function findCurrencyInLabel(label = '') {
  const symbol = /\p{Sc}/u.exec(label)?.[0];
  const word = /[([]([^)\]]+)[)\]]/.exec(label)?.[1] ?? /[a-z][\s_]([A-Z]{3})$/.exec(label)?.[1];
  return (
    [word, symbol].find((text) => text && !/^(TTC|VAT)$/.test(text) && isCurrencyText(text)) ?? ''
  );
}
