import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createRowReport } from '../../src/map/feeds/feedRows.js';
import { createTemporaryDirectory } from '../support/processes.js';

export const LYON_BOUNDS = { south: 45.7, west: 4.76, north: 45.82, east: 4.93 };

const quoteCell = (value) => `"${String(value ?? '').replaceAll('"', '""')}"`;

export function toCsv(rows, delimiter = ',') {
  const header = Object.keys(rows[0]);
  const lines = [header, ...rows.map((row) => header.map((name) => row[name]))];
  return `${lines.map((cells) => cells.map(quoteCell).join(delimiter)).join('\n')}\n`;
}

export async function readFeedText(readItems, text) {
  const report = createRowReport();
  const items = await readItems([Buffer.from(text)], report);
  return { items, ...report.counts };
}

/** Writes `content` to a file that is deleted after the test, and returns its path. */
export function writeTemporaryFile(fileName, content) {
  const path = join(createTemporaryDirectory(), fileName);
  writeFileSync(path, content);
  return path;
}

export function createStationRow(overrides) {
  return {
    id: 69003001,
    latitude: '4576000',
    longitude: '485000',
    geom: { lon: 4.85, lat: 45.76 },
    cp: '69003',
    adresse: '1 rue des Essais',
    ville: 'Lyon',
    horaires: null,
    services: null,
    horaires_automate_24_24: 'Non',
    gazole_prix: 1.789,
    gazole_maj: '2026-07-01T09:30:00+00:00',
    gazole_rupture_type: null,
    ...overrides,
  };
}

export function createPointRow(overrides) {
  return {
    id_station_itinerance: 'FRTSTP1',
    id_pdc_itinerance: 'FRTSTE1',
    nom_station: 'Parking des Essais',
    nom_enseigne: 'Volta',
    adresse_station: '2 rue des Essais, 69003 Lyon',
    nbre_pdc: '4',
    puissance_nominale: '22',
    prise_type_ef: 'false',
    prise_type_2: 'true',
    prise_type_combo_ccs: 'false',
    prise_type_chademo: 'false',
    prise_type_autre: 'false',
    condition_acces: 'Accès libre',
    tarification: '',
    date_maj: '2026-12-01',
    consolidated_longitude: '4.85',
    consolidated_latitude: '45.76',
    ...overrides,
  };
}

export function createStatusRow(overrides) {
  return {
    id_pdc_itinerance: 'FRTSTE1',
    etat_pdc: 'en_service',
    occupation_pdc: 'libre',
    horodatage: '2027-01-11T10:00:00Z',
    etat_prise_type_2: '',
    ...overrides,
  };
}
