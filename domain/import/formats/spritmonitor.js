import { parsePlainNumber } from '../numberCells.js';
import { findColumns, findTable, readRows } from '../tables.js';
import { findCostType, findFuel, toCostKind } from '../vocabulary.js';

const COMMON_COLUMNS = {
  date: /^(datum|date)$/,
  odometer: /^(kmstand|odometer)$/,
  total: /^(kosten|gesamtpreis|totalprice|costs?)$/,
  currency: /^(wahrung|currency)$/,
  notes: /^(bemerkung|note)$/,
};

const FILL_COLUMNS = {
  ...COMMON_COLUMNS,
  tripDistance: /^(teilkm|trip|distanz)$/,
  quantity: /^(spritmenge|menge|quantity)$/,
  fillType: /^(tankart|type)$/,
  fuelCode: /^(kraftstoff|fuel)$/,
  vendor: /^(tankstelle|company)$/,
};

const COST_COLUMNS = {
  ...COMMON_COLUMNS,
  costType: /^(kostenart|costtype)$/,
  title: /^bezeichnung$/,
};

const FLAGS_BY_FILL_TYPE = new Map([
  // "Invalid": Spritmonitor shows no economy for this fill, and measures the next one from it.
  [0, { fullTank: 'yes', missedFill: 'yes' }],
  [1, { fullTank: 'yes' }],
  [2, { fullTank: 'no' }],
  [3, { fullTank: 'yes', isFirstFill: true }],
]);

const FUEL_CODES = {
  diesel: [1, 2, 3, 4, 25, 26],
  petrol: [6, 7, 8, 9, 15, 16, 18, 20, 22],
  lpg: [12],
  cng: [13, 14],
  electricity: [19, 24],
  adBlue: [21],
  hydrogen: [23],
};

// Ids start at 1.
const COST_TYPE_NAMES = [
  'Maintenance',
  'Repair',
  'Tyres',
  'Oil change',
  'Insurance',
  'Tax',
  'Inspection',
  'Tuning',
  'Accessories',
  'Purchase',
  'Other',
  'Wash and care',
  'Payment',
  'Registration',
  'Financing',
  'Refund',
  'Fine',
  'Parking',
  'Toll',
  'Service parts',
];

function findFuelByCode(cell) {
  const fuels = Object.keys(FUEL_CODES);
  return fuels.find((fuel) => FUEL_CODES[fuel].includes(parsePlainNumber(cell))) ?? findFuel(cell);
}

function readFills(table) {
  return readRows(table, findColumns(table, FILL_COLUMNS)).map((row) => ({
    ...row,
    ...(FLAGS_BY_FILL_TYPE.get(parsePlainNumber(row.fillType)) ?? { fullTank: row.fillType }),
    kind: 'fuel',
    hasTripCounter: true,
    fuel: findFuelByCode(row.fuelCode),
  }));
}

function readCosts(table) {
  return readRows(table, findColumns(table, COST_COLUMNS)).map((row) => {
    const typeName = COST_TYPE_NAMES[parsePlainNumber(row.costType) - 1] ?? row.costType;
    return { ...row, ...toCostKind(findCostType(typeName)), title: row.title || typeName };
  });
}

export function readSpritmonitor({ rows }) {
  const { date, odometer, currency, quantity, fillType, tripDistance } = FILL_COLUMNS;
  const fillTable = findTable(rows, [date, odometer, currency, quantity, fillType, tripDistance]);
  if (fillTable) return { entries: readFills(fillTable) };
  const costTable = findTable(rows, [date, odometer, currency, COST_COLUMNS.costType]);
  return costTable && { entries: readCosts(costTable) };
}
