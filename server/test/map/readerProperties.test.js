import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInBounds } from '../../../domain/map/bounds.js';
import { readAvailability } from '../../src/map/chargePoints/readAvailability.js';
import { readChargePoints } from '../../src/map/chargePoints/readChargePoints.js';
import { readProfessionals } from '../../src/map/professionals/readProfessionals.js';
import { isStationOpen, parseWeekSlots } from '../../src/map/stations/openingHours.js';
import { readStationNames } from '../../src/map/stations/readStationNames.js';
import { readStations } from '../../src/map/stations/readStations.js';
import { professionalSchema } from '../../src/schemas/map.js';
import { PROPERTY_OPTIONS } from '../support/properties.js';
import {
  createPointRow,
  createStationRow,
  createStatusRow,
  readFeedText,
  toCsv,
} from './feedFixtures.js';

const WORLD_BOUNDS = { south: -90, west: -180, north: 90, east: 180 };

const sumRejectedRows = (rejectedCounts) =>
  Object.values(rejectedCounts).reduce((a, b) => a + b, 0);

/** Generates objects that give some of `keys` an arbitrary `value`. */
const generateOverrides = (keys, value) => fc.dictionary(fc.constantFrom(...keys), value);
const cellText = fc.oneof(fc.string({ unit: 'binary' }), fc.double().map(String));
const timestampText = fc.stringMatching(
  /^\d{4}-[01]\d-[0-3]\d[T ][0-2]\d:[0-6]\d(:[0-6]\d)?(Z|[+-]\d{2})?$/,
);

test('each corrupted station row is either counted as rejected or valid', async () => {
  const value = fc.oneof(fc.jsonValue(), fc.json(), cellText, timestampText);
  const overrides = generateOverrides(Object.keys(createStationRow()), value);
  const property = fc.asyncProperty(fc.array(overrides), async (overridesList) => {
    const text = JSON.stringify(overridesList.map(createStationRow));
    const { items, rejectedCounts } = await readFeedText(readStations, text);
    expect(items.length + sumRejectedRows(rejectedCounts)).toBe(overridesList.length);
    expect(items.filter((station) => !isInBounds(station, WORLD_BOUNDS))).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('each corrupted charge-point row is either counted as rejected or in one site', async () => {
  const overrides = generateOverrides(Object.keys(createPointRow()), cellText);
  const rows = fc.array(overrides.map(createPointRow), { minLength: 1 });
  const property = fc.asyncProperty(rows, async (pointRows) => {
    const { items, rejectedCounts } = await readFeedText(readChargePoints, toCsv(pointRows));
    const pointCount = items.flatMap(({ pointIds }) => pointIds).length;
    expect(pointCount + sumRejectedRows(rejectedCounts)).toBe(pointRows.length);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('each corrupted operator row is either reported or imported', () => {
  const row = {
    id: '',
    name: 'A',
    professions: 'repair',
    website: '',
    lat: '45',
    lng: '4',
    n: '1',
  };
  const overrides = generateOverrides(Object.keys(row).slice(0, -1), cellText);
  const property = fc.property(fc.array(overrides, { minLength: 1 }), (overridesList) => {
    const text = toCsv(overridesList.map((values) => ({ ...row, ...values })));
    const { professionals, rejectedRows } = readProfessionals(Buffer.from(text));
    expect(professionals.length + rejectedRows.length).toBe(overridesList.length);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('each corrupted Overpass element is either reported or a valid professional', () => {
  const tags = {
    shop: 'car_repair',
    name: 'A',
    phone: '',
    email: '',
    website: '',
    'addr:city': '',
  };
  const element = fc
    .tuple(
      generateOverrides(['type', 'id', 'lat', 'lon', 'center', 'tags'], fc.jsonValue()),
      generateOverrides(Object.keys(tags), fc.oneof(fc.jsonValue(), cellText)),
      fc.nat(),
      fc.boolean(),
    )
    .map(([overrides, tagOverrides, id, isIntact]) => ({
      type: 'node',
      id,
      lat: 45,
      lon: 4,
      tags: { ...tags, ...tagOverrides },
      ...(!isIntact && overrides),
    }));
  const property = fc.property(fc.array(fc.oneof(element, fc.jsonValue())), (elements) => {
    const { professionals, rejectedRows } = readProfessionals(
      Buffer.from(JSON.stringify({ elements })),
    );
    expect(professionalSchema.array().parse(professionals).length + rejectedRows.length).toBe(
      elements.length,
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('each corrupted status row is either counted as rejected or has a time', async () => {
  const overrides = generateOverrides(
    Object.keys(createStatusRow()),
    fc.oneof(cellText, timestampText),
  );
  const property = fc.asyncProperty(
    fc.array(overrides.map(createStatusRow), { minLength: 1 }),
    async (rows) => {
      const { items, rejectedCounts } = await readFeedText(readAvailability, toCsv(rows));
      const timedStatuses = [...items.values()].filter(({ reportedAtMs }) =>
        Number.isInteger(reportedAtMs),
      );
      expect(timedStatuses.length + sumRejectedRows(rejectedCounts)).toBe(rows.length);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('corrupted name rows give only numeric ids and non-empty names', async () => {
  const ids = fc.array(fc.oneof(cellText, fc.nat().map(String))).map((list) => list.join(';'));
  const row = fc.record({ 'ref:FR:prix-carburants': ids, name: cellText, brand: cellText });
  const property = fc.asyncProperty(fc.array(row, { minLength: 1 }), async (rows) => {
    const { items } = await readFeedText(readStationNames, toCsv(rows));
    expect([...items].filter(([id, { name }]) => !/^\d+$/.test(id) || !name)).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('corrupted opening hours give open, closed or unknown', () => {
  const orCorrupted = (arbitrary) =>
    fc.oneof({ arbitrary, weight: 5 }, fc.jsonValue({ maxDepth: 1 }));
  const oneOrMany = (arbitrary) =>
    orCorrupted(fc.oneof(arbitrary, fc.array(orCorrupted(arbitrary))));
  const time = orCorrupted(fc.stringMatching(/^[0-2]?\d[.:][0-6]\d$/));
  const day = fc.record({
    '@id': fc.nat(8).map(String),
    '@ferme': fc.constantFrom('', '1'),
    horaire: oneOrMany(fc.record({ '@ouverture': time, '@fermeture': time })),
  });
  const weekTime = fc.record({ dayIndex: fc.nat(6), minute: fc.nat(24 * 60 - 1) });
  const property = fc.property(
    orCorrupted(fc.record({ jour: oneOrMany(day) })),
    weekTime,
    (hours, now) => {
      const station = { isAlwaysOpen: false, weekSlots: parseWeekSlots(hours) };
      expect([true, false, null]).toContain(isStationOpen(station, now));
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
