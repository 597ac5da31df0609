import { listCheapestStations, sortByPrice } from './prices.js';

const NOW_MS = Date.parse('2027-01-10T12:00:00Z');

function createStation(id, price, updatedAt = '2027-01-09T12:00:00.000Z') {
  return { id, prices: { e10: price }, pricesUpdatedAt: { e10: price && updatedAt } };
}

const STATIONS = [
  createStation('unpriced', null),
  createStation('outdated', 1.5, '2026-08-01T12:00:00.000Z'),
  createStation('expensive', 1.9),
  createStation('cheap', 1.7),
  createStation('tied', 1.7),
];
const listIds = (stations) => stations.map(({ id }) => id);

test('the cheapest stations have a current price', () => {
  expect(listIds(listCheapestStations(STATIONS, 'e10', NOW_MS))).toEqual(['cheap', 'tied']);
});

test('no station is the cheapest when none has a price', () => {
  expect(listCheapestStations(STATIONS.slice(0, 1), 'e10', NOW_MS)).toEqual([]);
});

test('sorts current prices before outdated and missing ones', () => {
  expect(listIds(sortByPrice(STATIONS, 'e10', NOW_MS))).toEqual([
    'cheap',
    'tied',
    'expensive',
    'outdated',
    'unpriced',
  ]);
});
