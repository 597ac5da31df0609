import {
  and,
  asc,
  between,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  lt,
  min,
  sql,
} from 'drizzle-orm';
import { MAX_CITATION_COUNT } from '../../../../domain/assistant.js';
import { addDays, toIsoTime } from '../../../../domain/dates.js';
import { createOdometerTimeline, estimateOdometerAt } from '../../../../domain/distance.js';
import { listEconomyIntervals } from '../../../../domain/economy.js';
import { getInitialReading } from '../../../../domain/odometer.js';
import { RECORD_KINDS } from '../../../../domain/records.js';
import { isInRange } from '../../../../domain/statistics/buckets.js';
import { records } from '../../db/schema/records.js';
import { tripSummaries } from '../../db/schema/trips.js';
import { listDerivedParts, listDerivedReminders } from '../reminders/derivation.js';
import { getOdometerSources, getVehicleOdometer } from '../vehicles/odometer.js';

const RECORD_COLUMNS = Object.fromEntries(
  `id vehicleId kind date odometer amountMinor currency quantity energyType fullTank missedFill
    category title vendor notes partIds`
    .split(/\s+/)
    .map((name) => [name, records[name]]),
);

const listIds = (vehicles) => vehicles.map(({ id }) => id);

// Naming the kinds, even all of them, lets SQLite seek the dates in the records_kind_date index.
const matchKinds = (vehicles, kinds) =>
  and(inArray(records.vehicleId, listIds(vehicles)), inArray(records.kind, kinds));

function selectRecords(database, vehicles, kinds, { startDate, endDate }, condition) {
  return database
    .select(RECORD_COLUMNS)
    .from(records)
    .where(and(matchKinds(vehicles, kinds), between(records.date, startDate, endDate), condition))
    .orderBy(
      desc(records.date),
      desc(records.recordedAt),
      desc(records.odometer),
      desc(records.id),
    );
}

// The unary plus keeps SQLite off the odometer index where a date range is far more selective.
const HAS_ODOMETER = sql`+${records.odometer} is not null`;

/** Lists the intervals that close in `range`, reading only the fills that decide them. */
function listIntervalsInRange(database, vehicle, range) {
  const fillsInRange = selectRecords(database, [vehicle], ['fuel'], range).all();
  return [...new Set(fillsInRange.map((fill) => fill.energyType))].flatMap((energyType) => {
    const isOfType = eq(records.energyType, energyType);
    const listClosingDates = (condition, order) =>
      database
        .select({ date: records.date })
        .from(records)
        .where(
          and(
            matchKinds([vehicle], ['fuel']),
            isOfType,
            eq(records.fullTank, true),
            HAS_ODOMETER,
            condition,
          ),
        )
        .orderBy(order)
        .limit(2)
        .all();
    const startDate = listClosingDates(lt(records.date, range.startDate), desc(records.date)).at(
      -1,
    )?.date;
    const endDate = listClosingDates(gt(records.date, range.endDate), asc(records.date)).at(
      -1,
    )?.date;
    const surroundingFills = [
      ...(startDate
        ? selectRecords(
            database,
            [vehicle],
            ['fuel'],
            { startDate, endDate: addDays(range.startDate, -1) },
            isOfType,
          ).all()
        : []),
      ...(endDate
        ? selectRecords(
            database,
            [vehicle],
            ['fuel'],
            { startDate: addDays(range.endDate, 1), endDate },
            isOfType,
          ).all()
        : []),
    ];
    const fills = [
      ...fillsInRange.filter((fill) => fill.energyType === energyType),
      ...surroundingFills,
    ];
    const fillsById = new Map(fills.map((fill) => [fill.id, fill]));
    return listEconomyIntervals(fills)
      .filter(({ date }) => isInRange(date, range))
      .map((interval) => ({ ...interval, closingFill: fillsById.get(interval.recordId) }));
  });
}

function loadTimeline(context, vehicle, startAt) {
  const { odometer, recordedAt } = records;
  const selectReadings = (condition) =>
    context.database
      .select({ odometer, recordedAt })
      .from(records)
      .where(and(eq(records.vehicleId, vehicle.id), isNotNull(odometer), condition));
  const { reading, trips } = getOdometerSources(context, vehicle);
  const readings = [
    reading,
    getInitialReading(vehicle),
    ...selectReadings(lt(recordedAt, startAt))
      .orderBy(desc(odometer), desc(recordedAt))
      .limit(1)
      .all(),
    ...selectReadings(gte(recordedAt, startAt)).orderBy(recordedAt).all(),
  ];
  return createOdometerTimeline(readings, trips);
}

/**
 * Returns the read-only view of the database that answers use. The caller passes it only vehicles
 * that the user may read. Lists are newest first, and ranges inclusive.
 */
export function createLogbookReader(context, { today, utcOffsetMs }) {
  const { database } = context;
  const getDayStartMs = (date) => Date.parse(date) - utcOffsetMs;

  return {
    listRecords: (vehicles, kinds, range) => selectRecords(database, vehicles, kinds, range).all(),
    listReadingRecords: (vehicles, range) =>
      selectRecords(database, vehicles, RECORD_KINDS, range, HAS_ODOMETER)
        .limit(MAX_CITATION_COUNT)
        .all(),
    findRecord: (id) =>
      database.select(RECORD_COLUMNS).from(records).where(eq(records.id, id)).get(),
    listEconomyIntervals: (vehicle, range) => listIntervalsInRange(database, vehicle, range),
    getOdometer: (vehicle) => getVehicleOdometer(context, vehicle).odometer,
    listReminders: (vehicle) => listDerivedReminders(context, vehicle, today),
    listParts: (vehicle) => listDerivedParts(context, vehicle, today),

    listTrips: (vehicles, { startDate, endDate }) =>
      database
        .select()
        .from(tripSummaries)
        .where(
          and(
            inArray(tripSummaries.vehicleId, listIds(vehicles)),
            between(tripSummaries.date, startDate, endDate),
          ),
        )
        .orderBy(desc(tripSummaries.startAt))
        .all(),

    /** Returns the date of the first record or reading of `vehicles`. */
    getFirstDate(vehicles) {
      const selectFirstDate = (vehicle, kind) =>
        database
          .select({ date: min(records.date) })
          .from(records)
          .where(matchKinds([vehicle], [kind]))
          .get().date;
      const dates = vehicles.flatMap((vehicle) => [
        toIsoTime(Date.parse(vehicle.initialOdometerAt) + utcOffsetMs).slice(0, 10),
        ...RECORD_KINDS.map((kind) => selectFirstDate(vehicle, kind)),
      ]);
      return dates.filter(Boolean).sort()[0];
    },

    /** Returns `getDistance(range)`, in km, for ranges from `firstDate` on, in the user's local days. */
    loadDistances(vehicle, firstDate) {
      const timeline = loadTimeline(context, vehicle, toIsoTime(getDayStartMs(firstDate)));
      return ({ startDate, endDate }) =>
        estimateOdometerAt(timeline, getDayStartMs(addDays(endDate, 1))) -
        estimateOdometerAt(timeline, getDayStartMs(startDate));
    },
  };
}
