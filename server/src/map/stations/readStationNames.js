import { readCsvRows } from '../feeds/feedRows.js';
import { parseText } from '../values.js';
import { parseStationId } from './readStations.js';

const LAYOUT = {
  columns: { ids: ['ref:FR:prix-carburants'], name: ['name'], brand: ['brand'] },
  requiredFields: ['ids', 'name'],
};

/** Reads an OpenStreetMap CSV of fuel stations into a Map of station id to `{ name, brand }`. */
export async function readStationNames(chunks, report) {
  const namesById = new Map();
  for await (const row of readCsvRows(chunks, { ...LAYOUT, report })) {
    const ids = row.ids.split(';').map(parseStationId).filter(Boolean);
    const brand = parseText(row.brand);
    const name = parseText(row.name) ?? brand;
    if (ids.length === 0) report.rejectRow('invalidId');
    else if (name === null) report.rejectRow('missingName');
    else if (ids.every((id) => namesById.has(id))) report.rejectRow('duplicateId');
    else ids.forEach((id) => namesById.set(id, { name, brand }));
  }
  return namesById;
}
