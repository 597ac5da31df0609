import { describe, expect, test } from 'vitest';
import { readStationNames } from '../../src/map/stations/readStationNames.js';
import { readStations } from '../../src/map/stations/readStations.js';
import { createStationRow, readFeedText, toCsv } from './feedFixtures.js';

const readRows = (rows) => readFeedText(readStations, JSON.stringify(rows));
const readStation = async (overrides) => (await readRows([createStationRow(overrides)])).items[0];

describe('prices', () => {
  test.each([
    [1.789, 1.789],
    ['1.789', 1.789],
    ['1,789', 1.789],
    [null, null],
    ['', null],
    [0, null],
    [9.999, null],
  ])('reads the price %j as %j', async (price, expected) => {
    expect((await readStation({ gazole_prix: price })).prices.diesel).toBe(expected);
  });

  test.each([
    ['2026-07-01T09:30:00+00:00', '2026-07-01T07:30:00.000Z'],
    ['2026-12-01T09:30:00+00:00', '2026-12-01T08:30:00.000Z'],
    ['2026-10-25 01:30:00', '2026-10-24T23:30:00.000Z'],
    ['2026-02-30T09:30:00+00:00', null],
  ])('reads the timestamp %s as Paris time', async (timestamp, expected) => {
    expect((await readStation({ gazole_maj: timestamp })).pricesUpdatedAt.diesel).toBe(expected);
  });

  test('a shortage removes the last price', async () => {
    expect(await readStation({ gazole_rupture_type: 'temporaire' })).toMatchObject({
      prices: { diesel: null },
      shortages: ['diesel'],
    });
  });

  test('a discontinued fuel is not a shortage', async () => {
    expect((await readStation({ gplc_rupture_type: 'definitive' })).shortages).toEqual([]);
  });
});

describe('rows', () => {
  test('uses the scaled coordinates when geom is null', async () => {
    expect(await readStation({ geom: null })).toMatchObject({ lat: 45.76, lng: 4.85 });
  });

  test('reads a one-element service list that collapsed to its element', async () => {
    const station = await readStation({ services: '{"service": "Station de gonflage"}' });
    expect(station.services).toEqual(['air']);
  });

  test('keeps a station whose embedded JSON is malformed', async () => {
    expect((await readStation({ horaires: '{"jour":', services: '[' })).id).toBe('69003001');
  });

  test('counts rejected rows by cause', async () => {
    const result = await readRows([
      createStationRow(),
      createStationRow(),
      createStationRow({ id: 'abc' }),
      createStationRow({ id: 2, geom: null, latitude: '0', longitude: '0' }),
    ]);
    expect(result.rejectedCounts).toEqual({ duplicateId: 1, invalidId: 1, invalidPosition: 1 });
  });
});

describe('formats', () => {
  test('reads the CSV export with its BOM, labels and latitude-first geom', async () => {
    const row = {
      id: '69003001',
      'Code postal': '69003',
      Adresse: '1 rue des Essais',
      Ville: 'Lyon',
      geom: '45.76, 4.85',
      'Prix Gazole mis à jour le': '2026-07-01T09:30:00+00:00',
      'Prix Gazole': '1.789',
      'Type rupture GPLc': 'temporaire',
      'Automate 24-24 (oui/non)': 'Oui',
    };
    const { items } = await readFeedText(readStations, `\uFEFF${toCsv([row], ';')}`);
    const overrides = { gplc_rupture_type: 'temporaire', horaires_automate_24_24: 'Oui' };
    expect(items).toEqual([await readStation(overrides)]);
  });

  test.each([
    ['one page of /records', '{"total_count": 1, "results": []}', /use \/exports\/json/],
    ['an export without prices', '[{"id": 1, "geom": null}]', /lacks the field gazole_prix/],
    ['an HTML error page', '<html>Maintenance</html>', /lacks the column id/],
  ])('refuses %s', async (_, text, message) => {
    await expect(readFeedText(readStations, text)).rejects.toThrow(message);
  });
});

describe('names', () => {
  const readNames = async (line) =>
    (await readFeedText(readStationNames, `ref:FR:prix-carburants,brand,name\n${line}\n`)).items;

  test('matches an id with a leading zero to the numeric id of the feed', async () => {
    const { id } = await readStation({ id: 1000001 });
    expect((await readNames('01000001,Volta,Relais Nord')).get(id).name).toBe('Relais Nord');
  });

  test('uses the brand when the name is empty', async () => {
    expect((await readNames('7,Volta,')).get('7')).toEqual({ name: 'Volta', brand: 'Volta' });
  });
});
