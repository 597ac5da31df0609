import { buffer } from 'node:stream/consumers';
import { readCsvRows } from '../feeds/feedRows.js';

/** The name of each fuel in the feed's labels; in lower case, it prefixes the fuel's fields. */
export const FEED_FUEL_NAMES = {
  e10: 'E10',
  sp95: 'SP95',
  sp98: 'SP98',
  diesel: 'Gazole',
  e85: 'E85',
  lpg: 'GPLc',
};

function listFuelLabels(name) {
  const prefix = name.toLowerCase();
  return [
    [`${prefix}_prix`, `Prix ${name}`],
    [`${prefix}_maj`, `Prix ${name} mis à jour le`],
    [`${prefix}_rupture_type`, `Type rupture ${prefix}`, `Type rupture ${name}`],
  ];
}

// The CSV export's headers are the JSON export's field names or, by default, their French labels.
const CSV_COLUMNS = Object.fromEntries(
  [
    ['id'],
    ['geom'],
    ['latitude'],
    ['longitude'],
    ['horaires'],
    ['services'],
    ['cp', 'Code postal'],
    ['adresse', 'Adresse'],
    ['ville', 'Ville'],
    ['horaires_automate_24_24', 'Automate 24-24 (oui/non)'],
    ...Object.values(FEED_FUEL_NAMES).flatMap(listFuelLabels),
  ].map((names) => [names[0], names]),
);
const REQUIRED_FIELDS = ['id', 'geom', 'gazole_prix'];

function* readJsonRows(text, report) {
  const rows = JSON.parse(text);
  if (!Array.isArray(rows)) throw new Error('Fuel feed is not an array: use /exports/json');
  for (const field of REQUIRED_FIELDS) {
    if (rows.length > 0 && rows.every((row) => row?.[field] === undefined)) {
      throw new Error(`Fuel feed lacks the field ${field}`);
    }
  }
  for (const row of rows) {
    report.countRow();
    yield row ?? {};
  }
}

/** Yields the rows of the fuel feed's JSON or CSV export, keyed by the JSON export's fields. */
export async function* readStationRows(chunks, report) {
  const text = new TextDecoder().decode(await buffer(chunks));
  if (/^\s*[[{]/.test(text)) {
    yield* readJsonRows(text, report);
  } else {
    const layout = { delimiter: ';', columns: CSV_COLUMNS, requiredFields: REQUIRED_FIELDS };
    yield* readCsvRows([text], { ...layout, report });
  }
}
