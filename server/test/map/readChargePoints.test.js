import { describe, expect, test } from 'vitest';
import { readChargePoints } from '../../src/map/chargePoints/readChargePoints.js';
import { createPointRow, readFeedText, toCsv } from './feedFixtures.js';

const readRows = (...overridesList) =>
  readFeedText(readChargePoints, toCsv(overridesList.map(createPointRow)));
const readSite = async (...overridesList) => (await readRows(...overridesList)).items[0];

describe('values', () => {
  test.each(['true', 'True', 'TRUE', '1', 'VRAI', ' true'])('reads %j as true', async (value) => {
    expect((await readSite({ prise_type_2: value })).connectors).toHaveLength(1);
  });

  test.each(['false', 'False', 'FALSE', '0', 'FAUX', ''])('reads %j as no plug', async (value) => {
    expect((await readSite({ prise_type_2: value })).connectors).toEqual([]);
  });

  test.each([
    ['0', null],
    ['', null],
    ['7.36', 7.4],
    ['1500', 1500],
    ['22000', 22],
  ])('reads the power %j as %j kW', async (power, expected) => {
    expect((await readSite({ puissance_nominale: power })).connectors[0].maxKw).toBe(expected);
  });

  test('does not attribute direct-current power to the Type 2 plug of the same point', async () => {
    const site = await readSite({ puissance_nominale: '150', prise_type_combo_ccs: 'true' });
    expect(site.connectors).toMatchObject([
      { type: 'ccs', maxKw: 150 },
      { type: 'type2', maxKw: null },
    ]);
  });

  test.each([
    ['Accčs libre', true],
    ['Accès réservé', false],
    ['', null],
  ])('reads the access %j as isPublic %j', async (access, expected) => {
    expect((await readSite({ condition_acces: access })).isPublic).toBe(expected);
  });

  test.each([
    ['0,40 € TTC / kWh', '0,40 € TTC / kWh'],
    ['TRUE', null],
    ['https://example.com/eur/1', null],
  ])('reads the pricing %j as %j', async (pricing, expected) => {
    expect((await readSite({ tarification: pricing })).pricing).toBe(expected);
  });

  test('replaces a roaming identifier with the brand', async () => {
    expect((await readSite({ nom_station: 'Volta/350c602d' })).name).toBe('Volta');
  });
});

describe('sites', () => {
  test('counts rows, not the repeated nbre_pdc', async () => {
    expect((await readSite({}, { id_pdc_itinerance: 'FRTSTE2' })).pointIds).toHaveLength(2);
  });

  test('keeps the newest row of a duplicated point', async () => {
    const newest = { date_maj: '2026-12-20', puissance_nominale: '11' };
    const site = await readSite({}, newest, { date_maj: '2021-01-01' });
    expect(site.connectors).toEqual([{ type: 'type2', maxKw: 11, pointIds: ['FRTSTE1'] }]);
  });

  test('does not treat the placeholder id as a duplicate', async () => {
    const row = { id_pdc_itinerance: 'Non concerné' };
    expect((await readSite(row, row)).pointIds).toEqual([null, null]);
  });

  test('splits one station id at two positions', async () => {
    const distantRow = { id_pdc_itinerance: 'FRTSTE2', consolidated_latitude: '45.8' };
    expect((await readRows({}, distantRow)).items).toHaveLength(2);
  });

  test('merges two station ids at one position and address', async () => {
    const otherRow = { id_station_itinerance: 'FRTSTE2', id_pdc_itinerance: 'FRTSTE2' };
    expect((await readRows({}, otherRow)).items).toHaveLength(1);
  });
});

describe('formats', () => {
  test('counts rejected rows by cause', async () => {
    const origin = { consolidated_latitude: '0', consolidated_longitude: '0' };
    const text = `${toCsv([{}, {}, origin].map(createPointRow))}FRTSTP9,FRTSTE9\n`;
    expect(await readFeedText(readChargePoints, text)).toMatchObject({
      rowCount: 4,
      rejectedCounts: { duplicateId: 1, invalidPosition: 1, invalidColumnCount: 1 },
    });
  });

  test('reads coordonneesXY as longitude, then latitude', async () => {
    const site = await readSite({ consolidated_latitude: '', coordonneesXY: ' [4.8 , 45.7] ' });
    expect(site).toMatchObject({ lat: 45.7, lng: 4.8 });
  });

  test('reads the column names of schema version 3', async () => {
    const row = {
      id_pdc_itinerance: 'FRTSTE1',
      station_latitude: '45.76',
      station_longitude: '4.85',
      puissance_nominale_kw: '1000',
      prise_type_2: 'false',
      prise_type_mcs: 'true',
      prise_type_autre: '["type_3"]',
    };
    const [site] = (await readFeedText(readChargePoints, toCsv([row]))).items;
    expect(site).toMatchObject({ lat: 45.76, connectors: [{ type: 'mcs' }, { type: 'other' }] });
  });

  test('refuses a file that ends inside a quoted value', async () => {
    const text = toCsv([createPointRow()]).slice(0, -3);
    await expect(readFeedText(readChargePoints, text)).rejects.toThrow(/Quote Not Closed/);
  });
});
