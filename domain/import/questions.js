import { DISTANCE_UNITS, VOLUME_UNITS } from '../units.js';
import { DATE_ORDERS, listPossibleDateOrders, parseDateCell } from './dateCells.js';
import { getCurrencyText, getDistanceUnit, getStatedFuel, getVolumeUnit } from './entryUnits.js';
import {
  findAmbiguousSeparator,
  findProvenSeparator,
  getOtherSeparator,
  hasValue,
  parseNumberCell,
} from './numberCells.js';
import { findCurrency, listCurrenciesOfSymbol, UNSPECIFIED_GALLON } from './units.js';

// Each function returns `{ answer }` when the file settles the matter, and adds `isOpen` when the
// user must confirm that answer, with the `options` and an `example` cell where they apply.

function findMajoritySeparator(separators) {
  const countOf = (separator) => separators.filter((other) => other === separator).length;
  const lead = countOf('.') - countOf(',');
  if (lead === 0) return null;
  return lead > 0 ? '.' : ',';
}

function decideDecimalSeparator(entries, source) {
  const listCells = (...fields) => entries.flatMap((entry) => fields.map((field) => entry[field]));
  const proofs = listCells('odometer', 'tripDistance', 'quantity', 'total', 'unitPrice').map(
    findProvenSeparator,
  );
  const settledSeparator =
    findMajoritySeparator(proofs) ??
    // No fill is a thousand litres, so the separator in a quantity such as 9.876 is a decimal one.
    findMajoritySeparator(listCells('quantity').map(findAmbiguousSeparator)) ??
    source.decimalSeparator;
  if (settledSeparator) return { answer: settledSeparator };

  const groupedExample = listCells('odometer', 'total').find(findAmbiguousSeparator);
  const example = groupedExample ?? listCells('unitPrice').find(findAmbiguousSeparator);
  if (!example) return { answer: '.' };
  const separator = findAmbiguousSeparator(example);
  const answer = groupedExample ? getOtherSeparator(separator) : separator;
  return { answer, isOpen: true, options: ['.', ','], example };
}

/** Counts the places where the odometer falls as the dates, read in `dateOrder`, advance. */
function countOdometerDrops(entries, dateOrder, decimalSeparator) {
  const readings = entries
    .map((entry) => ({
      vehicleKey: entry.vehicleKey,
      date: parseDateCell(entry.date, dateOrder),
      odometer: parseNumberCell(entry.odometer, decimalSeparator)?.value,
    }))
    .filter(({ date, odometer }) => date && odometer)
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date) || a.odometer - b.odometer);
  const lastOdometers = new Map();
  return readings.filter(({ vehicleKey, odometer }) => {
    const isDrop = odometer < lastOdometers.get(vehicleKey);
    lastOdometers.set(vehicleKey, odometer);
    return isDrop;
  }).length;
}

function decideDateOrder(entries, source, { decimalSeparator, usualDateOrder }) {
  const options = listPossibleDateOrders(entries.map(({ date }) => date));
  if (options.length === 1) return { answer: options[0] };
  if (options.includes(source.dateOrder)) return { answer: source.dateOrder };

  const [answer] = [...new Set([usualDateOrder, ...DATE_ORDERS])]
    .filter((order) => options.includes(order))
    .map((order) => ({ order, dropCount: countOdometerDrops(entries, order, decimalSeparator) }))
    .sort((a, b) => a.dropCount - b.dropCount)
    .map(({ order }) => order);
  const isAmbiguous = ({ date }) => new Set(options.map((o) => parseDateCell(date, o))).size > 1;
  return { answer, isOpen: true, options, example: entries.find(isAmbiguous).date };
}

function decideDistanceUnit(entries, { units }) {
  const isOpen = entries.some(
    (entry) => [entry.odometer, entry.tripDistance].some(hasValue) && !getDistanceUnit(entry),
  );
  return { answer: units, isOpen, options: DISTANCE_UNITS };
}

function decideVolumeUnit(entries, { volumeUnit, economyUnit }) {
  const statedUnits = entries
    .filter((entry) => entry.kind === 'fuel' && hasValue(entry.quantity))
    .filter((entry) => !['electricity', 'cng'].includes(getStatedFuel(entry)))
    .map(getVolumeUnit);
  if (statedUnits.includes(UNSPECIFIED_GALLON)) {
    const isBritish = volumeUnit === 'ukGal' || economyUnit === 'mpgUk';
    return { answer: isBritish ? 'ukGal' : 'usGal', isOpen: true, options: ['usGal', 'ukGal'] };
  }
  return { answer: volumeUnit, isOpen: statedUnits.includes(null), options: VOLUME_UNITS };
}

function decideCurrency(entries, { currency }) {
  const pricedEntries = entries.filter(
    ({ total, unitPrice }) => total !== '' || hasValue(unitPrice),
  );
  const currencyTexts = [...new Set(pricedEntries.map(getCurrencyText))];
  const openTexts = currencyTexts.filter((text) => !findCurrency(text));
  const symbol = openTexts.find(Boolean) ?? '';
  const candidates = listCurrenciesOfSymbol(symbol);
  const statedCurrency = findCurrency(currencyTexts.find(findCurrency) ?? '');
  const answer = candidates.includes(currency) ? currency : (candidates[0] ?? statedCurrency);
  return { answer: answer ?? currency, isOpen: openTexts.length > 0 };
}

/**
 * Returns the `answers` with which to read `source`, and as `questions` those that the file leaves
 * open: `{ name, options, example }`. `preferences` are the user's units and currency.
 */
export function listQuestions(source, preferences) {
  const entries = source.entries.filter(({ problem }) => !problem);
  const decimalSeparator = decideDecimalSeparator(entries, source);
  const decisions = Object.entries({
    distanceUnit: decideDistanceUnit(entries, preferences),
    volumeUnit: decideVolumeUnit(entries, preferences),
    currency: decideCurrency(entries, preferences),
    dateOrder: decideDateOrder(entries, source, {
      decimalSeparator: decimalSeparator.answer,
      usualDateOrder: preferences.volumeUnit === 'usGal' ? 'mdy' : 'dmy',
    }),
    decimalSeparator,
  });
  return {
    answers: Object.fromEntries(decisions.map(([name, { answer }]) => [name, answer])),
    questions: decisions
      .filter(([, { isOpen }]) => isOpen)
      .map(([name, { options, example }]) => ({ name, options, example })),
  };
}
