import { unescapeFormula } from '../../formulaEscape.js';
import { findColumns, findTable, readRows } from '../tables.js';

const COLUMNS = {
  sourceId: /^id$/,
  vehicleId: /^vehicleid$/,
  vehicleName: /^vehicle$/,
  kind: /^kind$/,
  date: /^date$/,
  odometer: /^odometerkm$/,
  total: /^amount$/,
  currency: /^currency$/,
  quantity: /^quantity$/,
  fuel: /^energytype$/,
  fullTank: /^fulltank$/,
  missedFill: /^missedfill$/,
  category: /^category$/,
  title: /^title$/,
  vendor: /^vendor$/,
  notes: /^notes$/,
  parts: /^parts$/,
  recordedAt: /^recordedat$/,
  sourceSeriesId: /^seriesid$/,
};

/** Reads records.csv of Kilomark's own export, whose values are in km and litres, kWh or kg. */
export function readKilomark({ rows }) {
  const table = findTable(rows, [COLUMNS.kind, COLUMNS.date, COLUMNS.odometer, COLUMNS.fuel]);
  if (!table) return null;

  const entries = readRows(table, findColumns(table, COLUMNS)).map((row) => ({
    distanceUnit: 'km',
    quantityUnit: 'l',
    isExact: true,
    ...row,
    vehicleKey: row.vehicleId || row.vehicleName,
    kind: row.kind.toLowerCase(),
    fuel: row.fuel.toLowerCase() || null,
    category: row.category.toLowerCase() || 'other',
    title: unescapeFormula(row.title),
    vendor: unescapeFormula(row.vendor),
    notes: unescapeFormula(row.notes),
  }));
  const names = new Map(entries.map(({ vehicleKey, vehicleName }) => [vehicleKey, vehicleName]));
  const vehicles = [...names].map(([key, name]) => ({ key, name: unescapeFormula(name) }));
  return { vehicles, entries };
}
