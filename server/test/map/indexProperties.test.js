import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isInBounds } from '../../../domain/map/bounds.js';
import { openLookupTable, packLookupTable } from '../../src/map/feeds/lookupTable.js';
import { openSpatialIndex, packSpatialIndex } from '../../src/map/feeds/spatialIndex.js';
import { PROPERTY_OPTIONS } from '../support/properties.js';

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
  fc.assert(property, PROPERTY_OPTIONS);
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
  fc.assert(property, PROPERTY_OPTIONS);
});
