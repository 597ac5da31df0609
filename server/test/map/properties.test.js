import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInBounds } from '../../../domain/map/bounds.js';
import { readChargePoints } from '../../src/map/chargePoints/readChargePoints.js';
import { openLookupTable, packLookupTable } from '../../src/map/feeds/lookupTable.js';
import { openSpatialIndex, packSpatialIndex } from '../../src/map/feeds/spatialIndex.js';
import { readProfessionals } from '../../src/map/professionals/readProfessionals.js';
import { readStations } from '../../src/map/stations/readStations.js';
import { createPointRow, createStationRow, readFeedText, toCsv } from './feedFixtures.js';

const OPTIONS = { seed: Number(process.env.PROPERTY_SEED ?? 20270110) };
const WORLD_BOUNDS = { south: -90, west: -180, north: 90, east: 180 };

const sumRejectedRows = (rejectedCounts) =>
  Object.values(rejectedCounts).reduce((a, b) => a + b, 0);

/** Generates objects that give some of `keys` an arbitrary `value`. */
const generateOverrides = (keys, value) => fc.dictionary(fc.constantFrom(...keys), value);
const cellText = fc.oneof(fc.string({ unit: 'binary' }), fc.double().map(String));

test('a spatial search equals a linear scan', () => {
  const coordinate = fc.integer({ min: -40, max: 40 }).map((step) => step / 7);
  const place = fc.record(
    { lat: coordinate, lng: coordinate, tags: fc.subarray(['a', 'b']) },
    { noNullPrototype: true },
  );
  const range = fc.tuple(coordinate, coordinate).map((pair) => pair.sort((a, b) => a - b));
  const tagging = { allTags: ['a', 'b'], listTags: ({ tags }) => tags };
  const serialize = (places) => places.map((item) => JSON.stringify(item)).sort();

  const property = fc.property(
    fc.array(place, { minLength: 1, maxLength: 200, size: 'max' }),
    range,
    range,
    fc.constantFrom(undefined, 'a', 'b'),
    (places, [south, north], [west, east], tag) => {
      const bounds = { south, west, north, east };
      const index = openSpatialIndex(packSpatialIndex(places, tagging), tagging);
      const expected = places.filter(
        (item) => isInBounds(item, bounds) && (!tag || item.tags.includes(tag)),
      );
      expect(serialize(index.searchPlaces(bounds, tag).places)).toEqual(serialize(expected));
    },
  );
  fc.assert(property, OPTIONS);
});

test('a lookup table equals its Map', () => {
  const key = fc.string({ unit: 'grapheme', maxLength: 3 });
  const property = fc.property(fc.array(fc.tuple(key, fc.nat())), key, (entries, otherKey) => {
    const valuesByKey = new Map(entries);
    const table = openLookupTable(packLookupTable(valuesByKey));
    for (const searchedKey of [...valuesByKey.keys(), otherKey]) {
      expect(table.findValue(searchedKey)).toBe(valuesByKey.get(searchedKey) ?? null);
    }
  });
  fc.assert(property, OPTIONS);
});

test('each corrupted station row is either counted as rejected or valid', async () => {
  const value = fc.oneof(fc.jsonValue(), fc.json(), cellText);
  const overrides = generateOverrides(Object.keys(createStationRow()), value);
  const property = fc.asyncProperty(fc.array(overrides), async (overridesList) => {
    const text = JSON.stringify(overridesList.map(createStationRow));
    const { items, rejectedCounts } = await readFeedText(readStations, text);
    expect(items.length + sumRejectedRows(rejectedCounts)).toBe(overridesList.length);
    expect(items.filter((station) => !isInBounds(station, WORLD_BOUNDS))).toEqual([]);
  });
  await fc.assert(property, OPTIONS);
});

test('each corrupted charge-point row is either counted as rejected or in one site', async () => {
  const overrides = generateOverrides(Object.keys(createPointRow()), cellText);
  const rows = fc.array(overrides.map(createPointRow), { minLength: 1 });
  const property = fc.asyncProperty(rows, async (pointRows) => {
    const { items, rejectedCounts } = await readFeedText(readChargePoints, toCsv(pointRows));
    const pointCount = items.flatMap(({ pointIds }) => pointIds).length;
    expect(pointCount + sumRejectedRows(rejectedCounts)).toBe(pointRows.length);
  });
  await fc.assert(property, OPTIONS);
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
  fc.assert(property, OPTIONS);
});
