import { dirname } from 'node:path';
import { describe, expect, test } from 'vitest';
import { loadDemoMapData } from '../../../dev/mapData/loadDemoMapData.mjs';
import { MAX_MAP_RESULT_COUNT } from '../../../domain/map/bounds.js';
import { createMapAdapters } from '../../src/adapters/mapAdapters.js';
import { routes } from '../../src/routes/index.js';
import { startTestServer } from '../support/testServer.js';
import {
  createPointRow,
  createStationRow,
  createStatusRow,
  LYON_BOUNDS,
  toCsv,
  writeTemporaryFile,
} from './feedFixtures.js';

const PATHS = ['/professionals', '/stations', '/chargepoints'];

/** `textsBySetting` maps a feed's setting to the content of its file. */
async function startSearch(textsBySetting = {}) {
  const server = await startTestServer();
  const settings = Object.fromEntries(
    Object.entries(textsBySetting).map(([name, text]) => [name, writeTemporaryFile(name, text)]),
  );
  Object.assign(server.context, createMapAdapters({ ...server.context, settings }));
  await server.context.mapFeeds.start();
  const client = server.signIn();
  const search = (path, query) => client.get(path).query({ ...LYON_BOUNDS, ...query });
  return { server, search };
}

const createStationsFeed = (...overridesList) => ({
  STATIONS_FEED: JSON.stringify(overridesList.map(createStationRow)),
});

describe('every search', () => {
  test.each(PATHS)('%s says when no data is configured', async (path) => {
    const { search } = await startSearch();
    expect((await search(path)).body).toMatchObject({ status: 'notConfigured', items: [] });
  });

  test.each([{ south: '' }, { south: 46 }, { west: 5 }, { north: 91 }, { fuel: 'coal' }])(
    'refuses the query %j',
    async (query) => {
      const { search } = await startSearch();
      expect((await search('/stations', query)).status).toBe(400);
    },
  );

  test('the demo data gives results that match the documented schemas', async () => {
    const { server, search } = await startSearch();
    await loadDemoMapData(server.context, dirname(writeTemporaryFile('empty', '')));
    for (const path of PATHS) {
      const { body } = await search(path);
      const { schema } = routes.find((route) => route.path === path).response;
      expect(body.items.length).toBeGreaterThan(10);
      expect(schema.parse(body)).toEqual(body);
    }
  });
});

describe('GET /stations', () => {
  test('joins the name and credits both sources', async () => {
    const { search } = await startSearch({
      ...createStationsFeed({}),
      STATION_NAMES_FEED: 'ref:FR:prix-carburants,brand,name\n69003001,Volta,Relais Nord\n',
    });
    expect((await search('/stations')).body).toMatchObject({
      items: [{ name: 'Relais Nord', prices: { diesel: 1.789, e10: null }, isOpen: null }],
      credits: [{ licence: 'Licence Ouverte' }, { licence: 'ODbL' }],
    });
  });

  test('serves prices when the list of names is unreadable', async () => {
    const { search } = await startSearch({ ...createStationsFeed({}), STATION_NAMES_FEED: '<p>' });
    expect((await search('/stations')).body.items).toMatchObject([{ name: null }]);
  });

  test('the fuel filter keeps the stations that have a price or a shortage', async () => {
    const { search } = await startSearch(
      createStationsFeed({}, { id: 2, e85_prix: 0.8 }, { id: 3, e85_rupture_type: 'temporaire' }),
    );
    const { items } = (await search('/stations', { fuel: 'e85' })).body;
    expect(items.map(({ id }) => id).sort()).toEqual(['2', '3']);
  });

  test('a truncated result omits the station furthest from the centre', async () => {
    const rows = Array.from({ length: MAX_MAP_RESULT_COUNT + 1 }, (_, index) => ({
      id: index,
      geom: { lat: 45.76 + index / 10_000, lon: 4.845 },
    }));
    const { search } = await startSearch(createStationsFeed(...rows));
    const { items, isTruncated } = (await search('/stations')).body;
    expect(isTruncated).toBe(true);
    expect(items.map(({ id }) => Number(id))).toEqual(rows.slice(0, -1).map(({ id }) => id));
  });

  test('says when the area is outside the coverage', async () => {
    const { search } = await startSearch(createStationsFeed({}));
    const { body } = await search('/stations', { south: 52, west: 13, north: 53, east: 14 });
    expect(body).toMatchObject({ status: 'ready', items: [], isOutsideCoverage: true });
  });

  test('says when the feed has never loaded', async () => {
    const { search } = await startSearch({ STATIONS_FEED: '[' });
    expect((await search('/stations')).body.status).toBe('unavailable');
  });
});

describe('GET /chargepoints', () => {
  const CHARGE_POINTS_FEED = toCsv([{}, { id_pdc_itinerance: 'FRTSTE2' }].map(createPointRow));

  test('joins availability', async () => {
    const CHARGE_POINT_STATUS_FEED = toCsv([createStatusRow({ horodatage: '2026-06-15T11:00Z' })]);
    const { search } = await startSearch({ CHARGE_POINTS_FEED, CHARGE_POINT_STATUS_FEED });
    expect((await search('/chargepoints')).body.items[0].connectors).toEqual([
      { type: 'type2', maxKw: 22, count: 2, available: 1 },
    ]);
  });

  test('filters by connector', async () => {
    const { search } = await startSearch({ CHARGE_POINTS_FEED });
    expect((await search('/chargepoints', { connector: 'ccs' })).body.items).toEqual([]);
  });
});
