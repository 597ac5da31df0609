import { countDaysBetween } from '../dates.js';
import { getCurrencyDecimalCount, getRateDecimalCount, toMajorUnits } from '../money.js';
import {
  convertEconomy,
  fromKm,
  fromStoredQuantity,
  getEconomySymbol,
  getQuantitySymbol,
  getQuantityUnit,
} from '../units.js';

const NO_BREAK_SPACE = '\u00a0';
// In currencies such as the forint or the rupiah, everyday amounts are this large and have no cents.
const LARGE_AMOUNT = 100_000;
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Caches Intl formatters by their options: creating one takes milliseconds on Hermes. */
function createFormatCache(IntlFormat, locale) {
  const formats = new Map();
  return function getFormat(options) {
    const key = JSON.stringify(options);
    if (!formats.has(key)) formats.set(key, new IntlFormat(locale, options));
    return formats.get(key);
  };
}

const toDigitOptions = (decimalCount) => ({
  minimumFractionDigits: decimalCount,
  maximumFractionDigits: decimalCount,
});

/** Returns the functions that write stored values in the user's `preferences` and `locale`. */
export function createFormatter(locale, preferences) {
  const { units, volumeUnit, economyUnit } = preferences;
  const getNumberFormat = createFormatCache(Intl.NumberFormat, locale);
  const getDateFormat = createFormatCache(Intl.DateTimeFormat, locale);
  const appendUnit = (text, unit) => `${text}${NO_BREAK_SPACE}${unit}`;

  const formatNumber = (value, decimalCount = 0) =>
    getNumberFormat(toDigitOptions(decimalCount)).format(value);

  /** Formats an `amount` in major units, such as a unit price or an axis label. */
  const formatCurrency = (amount, currency, decimalCount) =>
    getNumberFormat({ style: 'currency', currency, ...toDigitOptions(decimalCount) }).format(
      amount,
    );

  function formatMoney(amountMinor, currency) {
    const amount = toMajorUnits(amountMinor, currency);
    const isLargeAndWhole = Math.abs(amount) >= LARGE_AMOUNT && Number.isInteger(amount);
    return formatCurrency(
      amount,
      currency,
      isLargeAndWhole ? 0 : getCurrencyDecimalCount(currency),
    );
  }

  const formatRate = (rate, currency) =>
    formatCurrency(rate, currency, getRateDecimalCount(rate, currency));

  /** Formats the result of `sumByCurrency`, the user's currency first; no totals read as zero. */
  function formatTotals(totals, separator = ' + ') {
    const isOwn = ({ currency }) => currency === preferences.currency;
    const texts = [...totals]
      .sort((a, b) => isOwn(b) - isOwn(a))
      .map(({ amountMinor, currency }) => formatMoney(amountMinor, currency));
    return texts.join(separator) || formatMoney(0, preferences.currency);
  }

  const toDisplayQuantity = (quantity, energyType) =>
    fromStoredQuantity(quantity, getQuantityUnit(energyType, volumeUnit));

  const formatDistanceValue = (distanceKm, decimalCount = 0) =>
    formatNumber(fromKm(distanceKm, units), decimalCount);

  const formatEconomyValue = (economy, energyType) =>
    formatNumber(convertEconomy(economy, energyType, economyUnit), 1);

  // A calendar date is formatted as UTC midnight, so that no time zone can move it.
  const formatCalendarDate = (date, options) =>
    getDateFormat({ ...options, timeZone: 'UTC' }).format(new Date(date));

  const formatDate = (date) =>
    formatCalendarDate(date, { day: 'numeric', month: 'short', year: 'numeric' });

  return {
    distanceSymbol: units,
    decimalSeparator: formatNumber(1.5, 1).includes(',') ? ',' : '.',
    formatNumber,
    formatCurrency,
    formatMoney,
    formatTotals,
    // Hermes has no NumberFormat.formatToParts on iOS.
    getCurrencySymbol: (currency) => formatCurrency(0, currency, 0).replace(/[\d\s]/g, ''),

    formatDistanceValue,
    formatDistance: (distanceKm, decimalCount) =>
      appendUnit(formatDistanceValue(distanceKm, decimalCount), units),

    /** Formats the cost of one km or mile. */
    formatCostPerDistance: ({ amountMinor, currency, distanceKm }) =>
      formatRate(toMajorUnits(amountMinor, currency) / fromKm(distanceKm, units), currency),

    getQuantitySymbol: (energyType) => getQuantitySymbol(energyType, volumeUnit),
    formatQuantity: (quantity, energyType, decimalCount = 1) =>
      appendUnit(
        formatNumber(toDisplayQuantity(quantity, energyType), decimalCount),
        getQuantitySymbol(energyType, volumeUnit),
      ),
    formatUnitPrice({ amountMinor, currency, quantity, energyType }) {
      const price = toMajorUnits(amountMinor, currency) / toDisplayQuantity(quantity, energyType);
      return `${formatRate(price, currency)}/${getQuantitySymbol(energyType, volumeUnit)}`;
    },

    getEconomySymbol: (energyType) => getEconomySymbol(energyType, economyUnit),
    formatEconomyValue,
    formatEconomy: (economy, energyType) =>
      appendUnit(
        formatEconomyValue(economy, energyType),
        getEconomySymbol(energyType, economyUnit),
      ),

    formatCalendarDate,
    formatDate,
    formatShortDate: (date) => formatCalendarDate(date, { day: 'numeric', month: 'short' }),
    formatRelativeDate: (date, today) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date),
    formatMonth: (month) => formatCalendarDate(`${month}-01`, { month: 'long', year: 'numeric' }),
    formatShortMonth: (month) => formatCalendarDate(`${month}-01`, { month: 'short' }),
    formatTime: (time) =>
      getDateFormat({ hour: 'numeric', minute: '2-digit' }).format(new Date(time)),
  };
}
