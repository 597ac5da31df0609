import { RECORD_DEFAULTS } from '../../../domain/records';
import { COPIED_VEHICLE_FIELDS } from '../../../domain/trips/trips';
import { createEntityEndpoints } from '../../api/entities';
import { recordEndpoints } from '../../api/records';
import { fromApiTripSummary, tripSummaryEndpoints } from '../../api/tripSummaries';
import { userEndpoints } from '../../api/user';
import { vehicleEndpoints } from '../../api/vehicles';
import { OWN_TRIPS_FEED_ID } from '../../db/feedCursors';
import { toRecordRow } from '../../db/records';
import {
  profile,
  records,
  recurringExpenses,
  tripSummaries,
  vehicles,
} from '../../db/schema/logbook';
import { tripDetails } from '../../db/schema/trips';
import { defineResource } from './defineResource';

const user = defineResource({
  table: profile,
  endpoints: userEndpoints,
  editableFields: ['displayName', 'units', 'volumeUnit', 'economyUnit', 'currency', 'autoTrips'],
  getVehicleId: () => null,
});

const vehicle = defineResource({
  table: vehicles,
  endpoints: vehicleEndpoints,
  creationFields: ['id', 'createdAt', 'initialOdometerAt'],
  editableFields: [
    'type',
    'make',
    'model',
    'year',
    'plate',
    'vin',
    'fuelType',
    'fiscalPower',
    'initialOdometer',
    'photoDocId',
    'registrationDocId',
  ],
  getDefaults: ({ userId, nowAt }) => ({
    ownerId: userId,
    role: 'owner',
    ownedSince: nowAt,
    initialOdometerAt: nowAt,
  }),
  getVehicleId: ({ id }) => id,
});

const record = defineResource({
  table: records,
  endpoints: recordEndpoints,
  creationFields: ['id', 'vehicleId', 'createdAt', 'kind'],
  editableFields: ['date', 'recordedAt', ...Object.keys(RECORD_DEFAULTS)],
  linkedFields: [
    ['amountMinor', 'currency'],
    ['date', 'recordedAt'],
  ],
  getDefaults: () => RECORD_DEFAULTS,
  toRow: toRecordRow,
});

const recurringExpense = defineResource({
  table: recurringExpenses,
  endpoints: createEntityEndpoints('/recurring-expenses'),
  editableFields: [
    'startDate',
    'endDate',
    'intervalMonths',
    'amountMinor',
    'currency',
    'category',
    'title',
    'vendor',
    'notes',
  ],
  linkedFields: [
    ['amountMinor', 'currency'],
    ['startDate', 'intervalMonths'],
  ],
  getDefaults: () => ({ endDate: null }),
});

// These are the only trip fields that ever reach a request.
const tripSummary = defineResource({
  table: tripSummaries,
  endpoints: tripSummaryEndpoints,
  privateTable: tripDetails,
  creationFields: ['id', ...COPIED_VEHICLE_FIELDS],
  editableFields: ['vehicleId', 'date', 'startAt', 'endAt', 'distanceKm', 'category'],
  linkedFields: [['date', 'startAt', 'endAt']],
  getDefaults: ({ userId }) => ({ userId }),
  fromApi: fromApiTripSummary,
  getFeedId: () => OWN_TRIPS_FEED_ID,
});

export const logbookResources = { user, vehicle, record, recurringExpense, tripSummary };
