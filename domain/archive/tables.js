import { DOCUMENT_KINDS, DOCUMENT_MIMES } from '../documents/documents.js';
import { isPartKey, PART_LIMITS } from '../parts/catalog.js';
import { EXPENSE_CATEGORIES, RECORD_LIMITS } from '../records.js';
import { RECURRENCE_INTERVALS_MONTHS } from '../recurrence.js';
import { REMINDER_LIMITS } from '../reminders/schedule.js';
import { TRIP_CATEGORY_LABELS, TRIP_LIMITS } from '../trips/trips.js';
import { FUEL_TYPES, isValidVin, VEHICLE_LIMITS, VEHICLE_TYPES } from '../vehicles.js';
import * as types from './cellTypes.js';

// The CSV files of an export. A column is `[header, field, cell type]`.

const { choice, integer, matching, number, optional, required, text } = types;

const odometer = number(0, RECORD_LIMITS.maxOdometerKm);
const partKey = matching(isPartKey);
const vehicleName = required(text(VEHICLE_LIMITS.maxNameLength));

const VEHICLE_REFERENCE = [
  ['vehicle_id', 'vehicleId', text()],
  ['vehicle', 'vehicleName', text()],
];

/** Read back by formats/kilomark.js, with the tolerance that every record file gets. */
export const RECORDS_TABLE = {
  fileName: 'records.csv',
  columns: [
    ['vehicle', 'vehicleName'],
    ['date', 'date'],
    ['kind', 'kind'],
    ['odometer_km', 'odometer'],
    ['amount', 'amountMinor', types.amount],
    ['currency', 'currency'],
    ['quantity', 'quantity'],
    ['quantity_unit', 'quantityUnit'],
    ['energy_type', 'energyType'],
    ['full_tank', 'fullTank'],
    ['missed_fill', 'missedFill'],
    ['category', 'category'],
    ['title', 'title'],
    ['vendor', 'vendor'],
    ['notes', 'notes'],
    ['parts', 'partIds', { write: (partIds) => partIds.join(' ') }],
    ['recorded_at', 'recordedAt'],
    ['id', 'id'],
    ['vehicle_id', 'vehicleId'],
    ['series_id', 'seriesId'],
  ],
};

/** The other files, by the name of the list that each holds. `findProblem` checks a whole row. */
export const ARCHIVE_TABLES = {
  vehicles: {
    fileName: 'vehicles.csv',
    columns: [
      ['vehicle_id', 'vehicleId', required(text())],
      ['type', 'type', choice(VEHICLE_TYPES)],
      ['make', 'make', vehicleName],
      ['model', 'model', vehicleName],
      ['year', 'year', integer(VEHICLE_LIMITS.minYear, VEHICLE_LIMITS.maxYear)],
      ['plate', 'plate', text(VEHICLE_LIMITS.maxPlateLength)],
      ['vin', 'vin', optional(matching(isValidVin))],
      ['fuel_type', 'fuelType', choice(FUEL_TYPES)],
      [
        'fiscal_power',
        'fiscalPower',
        integer(VEHICLE_LIMITS.minFiscalPower, VEHICLE_LIMITS.maxFiscalPower),
      ],
      ['initial_odometer_km', 'initialOdometer', required(odometer)],
      ['initial_odometer_at', 'initialOdometerAt', types.instant],
      ['photo_document_id', 'photoDocId', optional(text())],
      ['registration_document_id', 'registrationDocId', optional(text())],
    ],
  },
  recurringExpenses: {
    fileName: 'recurring-expenses.csv',
    columns: [
      ...VEHICLE_REFERENCE,
      ['start_date', 'startDate', types.date],
      ['next_date', 'nextDate', optional(types.date)],
      ['end_date', 'endDate', optional(types.date)],
      [
        'interval_months',
        'intervalMonths',
        required(integer(1, 12, (months) => RECURRENCE_INTERVALS_MONTHS.includes(months))),
      ],
      ['currency', 'currency', types.currency],
      ['amount', 'amountMinor', required(types.amount)],
      ['category', 'category', choice(EXPENSE_CATEGORIES)],
      ['title', 'title', text(RECORD_LIMITS.maxTitleLength)],
      ['vendor', 'vendor', text(RECORD_LIMITS.maxVendorLength)],
      ['notes', 'notes', text(RECORD_LIMITS.maxNotesLength)],
      ['id', 'id', text()],
    ],
  },
  trips: {
    fileName: 'trips.csv',
    findProblem: ({ startAt, endAt }) =>
      endAt < startAt && { code: 'outOfRange', field: 'end_at', value: endAt },
    columns: [
      ...VEHICLE_REFERENCE,
      ['date', 'date', types.date],
      ['start_at', 'startAt', types.instant],
      ['end_at', 'endAt', types.instant],
      ['distance_km', 'distanceKm', required(number(0, TRIP_LIMITS.maxDistanceKm))],
      ['category', 'category', choice(Object.keys(TRIP_CATEGORY_LABELS))],
      ['purpose', 'purpose', text(TRIP_LIMITS.maxTextLength)],
      ['destination', 'destination', text(TRIP_LIMITS.maxTextLength)],
    ],
  },
  reminders: {
    fileName: 'reminders.csv',
    findProblem: ({ dueDate, dueOdometer }) =>
      dueDate === null && dueOdometer === null && { code: 'missingValue', field: 'due_date' },
    columns: [
      ...VEHICLE_REFERENCE,
      ['title', 'title', required(text(REMINDER_LIMITS.maxTitleLength))],
      ['part', 'partId', optional(partKey)],
      ['due_date', 'dueDate', optional(types.date)],
      ['due_odometer_km', 'dueOdometer', odometer],
      ['interval_months', 'intervalMonths', integer(1, REMINDER_LIMITS.maxIntervalMonths)],
      ['interval_km', 'intervalKm', number(1, REMINDER_LIMITS.maxIntervalKm)],
      ['has_fixed_date', 'hasFixedDate', types.flag],
      ['status', 'status', choice(['upcoming', 'due', 'done'])],
    ],
  },
  partLives: {
    fileName: 'parts.csv',
    findProblem: ({ lifeKm, lifeMonths }) =>
      lifeKm === null && lifeMonths === null && { code: 'missingValue', field: 'life_km' },
    columns: [
      ...VEHICLE_REFERENCE,
      ['part', 'key', partKey],
      ['life_km', 'lifeKm', number(1, PART_LIMITS.maxLifeKm)],
      ['life_months', 'lifeMonths', integer(1, PART_LIMITS.maxLifeMonths)],
    ],
  },
  documents: {
    fileName: 'documents.csv',
    columns: [
      ...VEHICLE_REFERENCE,
      ['kind', 'kind', choice(DOCUMENT_KINDS)],
      ['file_name', 'fileName', required(text())],
      ['mime', 'mime', choice(DOCUMENT_MIMES)],
      ['size_bytes', 'sizeBytes', number(0, Infinity)],
      ['path', 'path', text()],
      ['id', 'id', text()],
      ['record_id', 'recordId', optional(text())],
    ],
  },
};

/** Returns the header and one row for each of `items`. */
export function toTableRows({ columns }, items) {
  const toCells = (item) =>
    columns.map(([, field, type]) => (type?.write ? type.write(item[field], item) : item[field]));
  return [columns.map(([header]) => header), ...items.map(toCells)];
}
