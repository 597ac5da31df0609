import { expect, test } from 'vitest';
import {
  createStatusFinder,
  joinAvailability,
} from '../../src/map/chargePoints/joinAvailability.js';
import { readAvailability } from '../../src/map/chargePoints/readAvailability.js';
import { openLookupTable, packLookupTable } from '../../src/map/feeds/lookupTable.js';
import { createStatusRow, readFeedText, toCsv } from './feedFixtures.js';

const NOW_MS = Date.parse('2027-01-11T10:05:00Z');

async function getAvailableCount(overridesList, { pointIds = ['FRTSTE1'], ageMs = 0 } = {}) {
  const { items } = await readFeedText(readAvailability, toCsv(overridesList.map(createStatusRow)));
  const snapshot = { data: openLookupTable(packLookupTable(items)), loadedAtMs: NOW_MS - ageMs };
  const site = { pointIds, connectors: [{ type: 'type2', maxKw: 22, pointIds }] };
  return joinAvailability(site, createStatusFinder(snapshot, NOW_MS)).connectors[0].available;
}

test.each([
  ['a working, vacant point', {}, 1],
  ['an id with separators', { id_pdc_itinerance: 'FR*TST*E1' }, 1],
  ['an occupied point', { occupation_pdc: 'occupe' }, 0],
  ['a reserved point', { occupation_pdc: 'reserve' }, 0],
  ['a broken, vacant point', { etat_pdc: 'hors_service' }, 0],
  ['a broken plug', { etat_prise_type_2: 'hors_service' }, 0],
  ['an unknown state', { etat_pdc: 'inconnu' }, null],
  ['a missing row', { id_pdc_itinerance: 'FRTSTE2' }, null],
  ['a row older than a day', { horodatage: '2027-01-10T10:00:00Z' }, null],
])('availability of %s', async (_, overrides, expected) => {
  expect(await getAvailableCount([overrides])).toBe(expected);
});

test('keeps the newest row across timestamp formats', async () => {
  const rows = [
    { horodatage: '2027-01-11 10:50:00', occupation_pdc: 'occupe' },
    { horodatage: '2027-01-11T10:00:00.123Z' },
    { horodatage: '2027-01-11T10:55:00+0100', occupation_pdc: 'occupe' },
  ];
  expect(await getAvailableCount(rows)).toBe(1);
});

test('is null, not 0, while one point of the connector is unknown', async () => {
  const pointIds = ['FRTSTE1', 'FRTSTE2'];
  expect(await getAvailableCount([{ occupation_pdc: 'occupe' }], { pointIds })).toBeNull();
});

test('is null once the feed has not been refreshed for 15 minutes', async () => {
  expect(await getAvailableCount([{}], { ageMs: 16 * 60_000 })).toBeNull();
});
