import { findColumns, findTable, joinLines, readRows } from '../tables.js';
import { findDistanceUnit, findQuantityUnit } from '../units.js';
import { findCostType, toCostKind } from '../vocabulary.js';

const COMMON_COLUMNS = {
  vehicleKey: /^carname$/,
  modelName: /^model$/,
  odometer: /^odometer$/,
  notes: /^notes$/,
  tags: /^tags$/,
};

const FILL_COLUMNS = {
  ...COMMON_COLUMNS,
  date: /^(fuelup)?date$/,
  tripDistance: /^(miles|km|kilomet(er|re)s)$/,
  quantity: /^(gallons|lit(re|er)s|kwh)$/,
  unitPrice: /^price$/,
  missedFill: /^missedfuelup$/,
  partialFill: /^partialfuelup$/,
  vendor: /^brand$/,
};

const SERVICE_COLUMNS = {
  ...COMMON_COLUMNS,
  date: /^servicedate$/,
  total: /^price$/,
  serviceType: /^servicetype$/,
  title: /^subservicetypes?$/,
};

function readFills(table) {
  const columns = findColumns(table, FILL_COLUMNS);
  const distanceUnit = findDistanceUnit(table.labels[columns.tripDistance]);
  const quantityUnit = findQuantityUnit(table.labels[columns.quantity]);
  return readRows(table, columns).map((row) => ({
    ...row,
    kind: 'fuel',
    distanceUnit,
    quantityUnit,
  }));
}

function readServices(table) {
  return readRows(table, findColumns(table, SERVICE_COLUMNS)).map((row) => ({
    ...row,
    ...toCostKind(/^expense/i.test(row.serviceType) ? findCostType(row.title) : 'maintenance'),
  }));
}

export function readFuelly({ rows }) {
  const serviceTable = findTable(rows, [/^carname$/, /^servicedate$/]);
  const fillTable = findTable(rows, [/^carname$/, FILL_COLUMNS.date, FILL_COLUMNS.quantity]);
  if (!serviceTable && !fillTable) return null;

  const entries = (serviceTable ? readServices(serviceTable) : readFills(fillTable)).map((row) => ({
    ...row,
    notes: joinLines(row.notes, row.tags && `Tags: ${row.tags}`),
  }));
  const modelNames = new Map(entries.map(({ vehicleKey, modelName }) => [vehicleKey, modelName]));
  const vehicles = [...modelNames].map(([key, modelName]) => ({ key, name: key, modelName }));
  return { vehicles, entries };
}
