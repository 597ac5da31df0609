import { addDays } from '../../domain/dates.js';

export const DIGITS = '0123456789';
const PLATE_LETTERS = 'ABCDEFGHJKLMNPQRSTVWXYZ';

const TWO_DIGITS = { day: '2-digit', month: '2-digit', year: 'numeric' };
const DATE_STYLES = {
  numeric: TWO_DIGITS,
  short: { ...TWO_DIGITS, year: '2-digit' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
};

export function printDate(date, locale, style = 'numeric') {
  if (style === 'iso') return date;
  return new Date(date).toLocaleDateString(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
}

export function printNumber(value, locale, decimalCount = 2) {
  return value
    .toLocaleString(locale, {
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    })
    .replace(/\s/g, ' ');
}

export function generateDate(random) {
  return addDays('2022-01-01', random.getInteger(0, 1400));
}

export function generatePlate(random) {
  const parts = [random.getText(PLATE_LETTERS, 2), random.getInteger(100, 999)];
  return [...parts, random.getText(PLATE_LETTERS, 2)].join('-');
}
