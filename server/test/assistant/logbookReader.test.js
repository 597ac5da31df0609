import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../../../domain/dates.js';
import { createOdometerTimeline, estimateOdometerAt } from '../../../domain/distance.js';
import { listEconomyIntervals } from '../../../domain/economy.js';
import { getInitialReading } from '../../../domain/odometer.js';
import { RECORD_DEFAULTS } from '../../../domain/records.js';
import { isInRange } from '../../../domain/statistics/buckets.js';
import { ALL_TIME } from '../../src/assistant/answers/scope.js';
import { hasTerms } from '../../src/assistant/question/terms.js';
import { splitWords } from '../../src/assistant/question/words.js';
import { records } from '../../src/db/schema/records.js';
import { createLogbookReader } from '../../src/services/assistant/logbook/logbookReader.js';
import { startServerWithVehicle } from '../support/fixtures.js';
import { TODAY } from './fixtures.js';

// The reader skips rows for speed. Each property compares it with the rule applied to all of them.

const dateArbitrary = fc.integer({ min: -5, max: 25 }).map((days) => addDays('2026-01-01', days));
const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => {
  const [startDate, endDate] = dates.toSorted();
  return { startDate, endDate };
});
const odometerArbitrary = fc.integer({ min: -3, max: 12 }).map((step) => 50_000 + 100 * step);

function toRow(vehicle, fields) {
  const recordedAt = `${fields.date}T00:00:00.000Z`;
  const syncFields = { createdAt: recordedAt, updatedAt: recordedAt, fieldTimes: {}, revision: 1 };
  const identity = { id: randomUUID(), vehicleId: vehicle.id, kind: 'fuel', recordedAt };
  return { ...RECORD_DEFAULTS, ...syncFields, ...identity, ...fields };
}

/**
 * Stores lists of records with the arbitrary `fields`, and calls `check` on each with an `input`.
 */
async function checkProperty(fields, inputArbitrary, check) {
  const { server, vehicle } = await startServerWithVehicle();
  const logbook = createLogbookReader(server.context, { today: TODAY, utcOffsetMs: 0 });
  const rowArbitrary = fc
    .record({ date: dateArbitrary, ...fields })
    .map((values) => toRow(vehicle, values));
  const rowsArbitrary = fc.array(rowArbitrary, { minLength: 1, maxLength: 16, size: 'max' });
  fc.assert(
    fc.property(rowsArbitrary, inputArbitrary, (rows, input) => {
      server.database.delete(records).run();
      server.database.insert(records).values(rows).run();
      check({ logbook, vehicle, rows }, input);
    }),
    { seed: 7, numRuns: 100 },
  );
}

test('distances equal those of the timeline of all the readings', () =>
  checkProperty(
    { odometer: odometerArbitrary },
    fc.array(rangeArbitrary, { maxLength: 4 }),
    ({ logbook, vehicle, rows }, ranges) => {
      const timeline = createOdometerTimeline([getInitialReading(vehicle), ...rows], []);
      const getOdometer = (date) => estimateOdometerAt(timeline, Date.parse(date));
      expect(logbook.listDistances(vehicle, ranges)).toEqual(
        ranges.map(
          (range) => getOdometer(addDays(range.endDate, 1)) - getOdometer(range.startDate),
        ),
      );
    },
  ));

test('the economy intervals of a range equal those computed from all the fills', () =>
  checkProperty(
    {
      odometer: fc.option(odometerArbitrary),
      quantity: fc.option(fc.integer({ min: 1, max: 50 }), { freq: 10 }),
      energyType: fc.constantFrom('petrol', 'petrol', 'lpg'),
      fullTank: fc.constantFrom(true, true, false),
    },
    rangeArbitrary,
    ({ logbook, vehicle, rows }, range) => {
      const expected = listEconomyIntervals(rows).filter(({ date }) => isInRange(date, range));
      expect(new Set(logbook.listEconomyIntervals(vehicle, range))).toEqual(new Set(expected));
    },
  ));

const WORDS =
  'Péage peage BATTERIES battery 5W-30 5w30 Straße strasse rotated rotation l’an 4.2 100% 日本'.split(
    ' ',
  );
const textArbitrary = fc
  .array(fc.constantFrom(...WORDS), { maxLength: 2 })
  .map((words) => words.join(' '));

test('a search finds the records whose texts hold its terms', () =>
  checkProperty(
    { title: textArbitrary, vendor: textArbitrary, notes: textArbitrary },
    fc.constantFrom(...WORDS).map(splitWords),
    ({ logbook, vehicle, rows }, terms) => {
      const expectedIds = rows
        .filter(({ title, vendor, notes }) => hasTerms(`${title} ${vendor} ${notes}`, terms))
        .map(({ id }) => id);
      const selection = logbook.selectRecords({ vehicles: [vehicle], ...ALL_TIME, terms });
      expect(selection.listCitedIds().toSorted()).toEqual(expectedIds.toSorted());
    },
  ));

test('the latest records are the first of all the records by date, then odometer', () =>
  checkProperty(
    { kind: fc.constantFrom('fuel', 'expense'), odometer: odometerArbitrary },
    fc.integer({ min: 1, max: 5 }),
    ({ logbook, vehicle, rows }, limit) => {
      const expected = rows
        .toSorted((a, b) => b.date.localeCompare(a.date) || b.odometer - a.odometer)
        .slice(0, limit)
        .map(({ date, odometer }) => ({ date, odometer }));
      const selection = logbook.selectRecords({ vehicles: [vehicle], ...ALL_TIME });
      expect(selection.listLatest(limit)).toMatchObject(expected);
    },
  ));
