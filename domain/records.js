import { getLocalDayEndMs, toIsoTime, toLocalDate } from './dates.js';

export const RECORD_KIND_LABELS = {
  fuel: 'Fuel',
  maintenance: 'Maintenance',
  expense: 'Expense',
  odometer: 'Mileage',
};
export const RECORD_KINDS = Object.keys(RECORD_KIND_LABELS);

export const ENERGY_TYPE_LABELS = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  lpg: 'LPG',
  cng: 'CNG',
  electricity: 'Electricity',
};
export const ENERGY_TYPES = Object.keys(ENERGY_TYPE_LABELS);

export const EXPENSE_CATEGORY_LABELS = {
  insurance: 'Insurance',
  tolls: 'Tolls',
  parking: 'Parking',
  wash: 'Wash',
  tax: 'Tax',
  fines: 'Fines',
  financing: 'Financing',
  accessories: 'Accessories',
  other: 'Other',
};
export const EXPENSE_CATEGORIES = Object.keys(EXPENSE_CATEGORY_LABELS);

export const RECORD_LIMITS = {
  minDate: '1900-01-01',
  maxDate: '2100-12-31',
  maxOdometerKm: 10_000_000,
  maxQuantity: 100_000,
  maxTitleLength: 200,
  maxVendorLength: 200,
  maxNotesLength: 5000,
  maxPartCount: 50,
  maxReminderCount: 50,
  maxBatchSize: 500,
};

/** The value of each optional field that a new record leaves out. */
export const RECORD_DEFAULTS = {
  odometer: null,
  amountMinor: null,
  currency: null,
  quantity: null,
  energyType: null,
  fullTank: null,
  missedFill: false,
  category: null,
  title: '',
  vendor: '',
  notes: '',
  partIds: [],
  seriesId: null,
  reminderIds: [],
};

/** Returns the time of a reading: `nowMs` when `date` is today, else the end of that local date. */
export function getRecordedAt(date, nowMs) {
  return toIsoTime(date === toLocalDate(nowMs) ? nowMs : getLocalDayEndMs(date));
}

/** Returns the record's name without quantities: its title, else its category or kind. */
export function getRecordTitle({ kind, title, category }) {
  if (title) return title;
  if (kind === 'expense' && category && category !== 'other') {
    return EXPENSE_CATEGORY_LABELS[category];
  }
  return RECORD_KIND_LABELS[kind];
}

const QUANTITY_TOLERANCE = 0.01;

/** Tells whether two records of one vehicle probably describe the same event. */
export function isProbableDuplicate(record, other) {
  return (
    record.kind === other.kind &&
    record.date === other.date &&
    record.category === other.category &&
    record.energyType === other.energyType &&
    record.amountMinor === other.amountMinor &&
    record.currency === other.currency &&
    Math.abs((record.quantity ?? 0) - (other.quantity ?? 0)) < QUANTITY_TOLERANCE &&
    (record.odometer === null ||
      other.odometer === null ||
      Math.abs(record.odometer - other.odometer) < 1)
  );
}
