import { countDaysBetween } from '../dates.js';
import { isPartKey } from '../parts/catalog.js';
import {
  ENERGY_TYPES,
  EXPENSE_CATEGORIES,
  getRecordedAt,
  RECORD_DEFAULTS,
  RECORD_KINDS,
  RECORD_LIMITS,
} from '../records.js';
import { getQuantityUnit, toKm, toStoredQuantity, VOLUME_UNITS } from '../units.js';
import {
  checkRange,
  parseInstant,
  readChoice,
  readDate,
  readFlag,
  readNumber,
  readText,
  toCheckedAmountMinor,
} from './cellValues.js';
import { getCurrencyText, getDistanceUnit, getStatedFuel, getVolumeUnit } from './entryUnits.js';
import { RowError } from './problems.js';
import { joinLines } from './tables.js';
import { findCurrency } from './units.js';
import { OTHER_PRODUCT_TITLES } from './vocabulary.js';

function readOdometer(entry, { decimalSeparator, distanceUnit }) {
  const distance = readNumber(entry.odometer, 'odometer', decimalSeparator);
  // Other apps write 0 for an unknown odometer.
  if (distance === null || (distance === 0 && !entry.isExact)) return null;
  const odometer = toKm(distance, getDistanceUnit(entry) ?? distanceUnit);
  return checkRange(odometer, [0, RECORD_LIMITS.maxOdometerKm], 'odometer', entry.odometer);
}

/** Any two of total, quantity and unit price give the third. Values are in the file's units. */
function readPurchase(entry, { decimalSeparator }) {
  const total = readNumber(entry.total, 'amount', decimalSeparator);
  if (entry.kind !== 'fuel') return { total, quantity: null };

  const quantity = readNumber(entry.quantity, 'quantity', null) || null;
  if (total && quantity) return { total, quantity };
  const unitPrice = readNumber(entry.unitPrice, 'unit price', decimalSeparator);
  if (!unitPrice) return { total, quantity };
  if (quantity) return { total: quantity * unitPrice, quantity };
  return { total, quantity: total ? total / unitPrice : null };
}

function readMoney(entry, total, answers) {
  if (total === null) return {};
  const currency = findCurrency(getCurrencyText(entry)) ?? answers.currency;
  const amountMinor = toCheckedAmountMinor(total, currency, entry.total || entry.unitPrice);
  return { amountMinor, currency };
}

function readFill(entry, quantity, answers) {
  const fuel = getStatedFuel(entry) ?? answers.getEnergyType(entry.vehicleKey);
  const energyType = readChoice(fuel, 'fuel type', ENERGY_TYPES);
  const statedUnit = getVolumeUnit(entry);
  const volumeUnit = VOLUME_UNITS.includes(statedUnit) ? statedUnit : answers.volumeUnit;
  const storedQuantity =
    quantity && (toStoredQuantity(quantity, getQuantityUnit(energyType, volumeUnit)) || null);
  const isPartial = readFlag(entry.partialFill, 'partial-fill value', false) ?? false;
  const isFull = readFlag(entry.fullTank, 'full-tank value') ?? entry.isFullByDefault ?? true;
  return {
    energyType,
    quantity: checkRange(
      storedQuantity,
      [0, RECORD_LIMITS.maxQuantity],
      'quantity',
      entry.quantity,
    ),
    fullTank: isFull && !isPartial,
    missedFill: readFlag(entry.missedFill, 'missed-fill value') ?? false,
  };
}

/** A description too long for a title moves to the notes. */
function readTexts({ title, vendor, notes }) {
  const isTitleTooLong = title.length > RECORD_LIMITS.maxTitleLength;
  const allNotes = isTitleTooLong ? joinLines(title, notes) : notes;
  return {
    title: isTitleTooLong ? '' : title,
    vendor: readText(vendor, 'station or garage', RECORD_LIMITS.maxVendorLength),
    notes: readText(allNotes, 'notes', RECORD_LIMITS.maxNotesLength),
  };
}

function readKindFields(entry, quantity, answers) {
  if (entry.kind === 'fuel') {
    if (!Object.hasOwn(OTHER_PRODUCT_TITLES, entry.fuel)) return readFill(entry, quantity, answers);
    return { kind: 'expense', category: 'other', title: OTHER_PRODUCT_TITLES[entry.fuel] };
  }
  if (entry.kind === 'expense') {
    return { category: readChoice(entry.category, 'category', EXPENSE_CATEGORIES) };
  }
  return { partIds: entry.parts.toLowerCase().split(/\s+/).filter(isPartKey) };
}

/** A stated time counts only within a day of `date`, which the user may have corrected in the file. */
function readRecordedAt(entry, date, nowMs) {
  const statedAt = parseInstant(entry.recordedAt);
  const isOnDate = statedAt && Math.abs(countDaysBetween(date, statedAt.slice(0, 10))) <= 1;
  return isOnDate ? statedAt : getRecordedAt(date, nowMs);
}

/** Converts `entry` to a record's fields in stored units, or throws a RowError. */
export function convertEntry(entry, answers, nowMs) {
  if (entry.problem) throw new RowError(entry.problem);
  const kind = readChoice(entry.kind, 'kind', RECORD_KINDS);
  const date = readDate(entry.date, answers.dateOrder);
  const odometer = readOdometer(entry, answers);
  const { total, quantity } = readPurchase(entry, answers);

  const isKeptWithoutValues = entry.isExact || (kind === 'maintenance' && entry.title !== '');
  if ([odometer, total, quantity].every((value) => value === null) && !isKeptWithoutValues) {
    throw new RowError({ code: 'noValues' });
  }
  if (kind === 'odometer' && odometer === null) {
    throw new RowError({ code: 'missingValue', field: 'odometer' });
  }
  return {
    kind,
    date,
    ...RECORD_DEFAULTS,
    recordedAt: readRecordedAt(entry, date, nowMs),
    odometer,
    ...(kind === 'odometer' ? {} : readMoney(entry, total, answers)),
    ...readTexts(entry),
    ...readKindFields(entry, quantity, answers),
  };
}
