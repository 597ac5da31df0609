import { parsePlainNumber } from '../numberCells.js';
import { findColumns, findTable, joinLines, readRows, splitSections } from '../tables.js';
import { findDistanceUnit, findQuantityUnit } from '../units.js';
import { findCostType, parseYesNo, toCostKind } from '../vocabulary.js';

const VEHICLE_COLUMNS = {
  name: /^name$/,
  make: /^make$/,
  model: /^model$/,
  year: /^year$/,
  plate: /^plate$/,
  vin: /^vin$/,
  distanceUnitCode: /^distunit$/,
  firstUnitCode: /^fuelunit$/,
  secondUnitCode: /^fuelunittank2$/,
  firstFuelCode: /^tank1type$/,
  secondFuelCode: /^tank2type$/,
  dateFormat: /^importcsvdateformat$/,
};

const LOG_COLUMNS = {
  date: /^dat[ae]$/,
  odometer: /^odo/,
  quantity: /^(fuel(?!type)|kg|kwh|m3|electric|energy)/,
  fullTank: /^full$/,
  total: /^price/,
  unitPrice: /^volumeprice$/,
  vendor: /^city/,
  notes: /^notes/,
  missedFill: /^missed$/,
  tankNumber: /^tanknumber$/,
  fuelCode: /^fueltype$/,
  excludedDistance: /^excludedistance$/,
};

const COST_COLUMNS = {
  title: /^costtitle$/,
  date: /^date$/,
  odometer: /^odo$/,
  typeId: /^costtypeid$/,
  notes: /^notes$/,
  total: /^cost$/,
  reminderOdometer: /^remindodo$/,
  reminderDate: /^reminddate$/,
  isTemplate: /^istemplate$/,
  isIncome: /^isincome$/,
};

const DISTANCE_UNITS_BY_CODE = ['km', 'mi'];
const QUANTITY_UNITS_BY_CODE = ['l', 'usGal', 'ukGal', null, 'kg'];
// By the hundreds digit of a fuel code; ethanol (3) and flex fuel (7) burn in petrol engines.
const FUELS_BY_CODE_GROUP = [
  null,
  'petrol',
  'diesel',
  'petrol',
  'lpg',
  'cng',
  'electricity',
  'petrol',
];
const AD_BLUE_CODES = [216, 217];
// A partial fill for which the user estimated the tank's level.
const ESTIMATED_LEVEL_CODE = 2;
const NO_REMINDER_YEAR = '2011';

// Category names are translated and can be edited, but the built-in ones keep their ids.
const COST_TYPES_BY_ID = new Map([
  [1, 'maintenance'],
  [2, 'maintenance'],
  [4, 'tax'],
  [5, 'parking'],
  [6, 'wash'],
  [7, 'tolls'],
  [8, 'fines'],
  [9, 'accessories'],
  [31, 'insurance'],
]);

function findFuelByCode(cell) {
  const code = parsePlainNumber(cell);
  if (AD_BLUE_CODES.includes(code)) return 'adBlue';
  return FUELS_BY_CODE_GROUP[Math.floor(code / 100)] ?? null;
}

const readTable = (table, patterns) => (table ? readRows(table, findColumns(table, patterns)) : []);

function readFills(table, vehicle) {
  const columns = findColumns(table, LOG_COLUMNS);
  const firstTank = {
    fuel: findFuelByCode(vehicle.firstFuelCode),
    unit:
      QUANTITY_UNITS_BY_CODE[parsePlainNumber(vehicle.firstUnitCode)] ??
      findQuantityUnit(table.labels[columns.quantity]),
  };
  const secondTank = {
    fuel: findFuelByCode(vehicle.secondFuelCode),
    unit: QUANTITY_UNITS_BY_CODE[parsePlainNumber(vehicle.secondUnitCode)],
  };
  return readRows(table, columns).map((row) => {
    const tank = parsePlainNumber(row.tankNumber) === 2 ? secondTank : firstTank;
    // A record has no field for this distance, so the notes keep it.
    const excludedDistance = parsePlainNumber(row.excludedDistance);
    const distanceNote = excludedDistance && `Distance on the other fuel: ${excludedDistance}`;
    return {
      ...row,
      kind: 'fuel',
      fuel: findFuelByCode(row.fuelCode) ?? tank.fuel,
      quantityUnit: tank.unit,
      fullTank: parsePlainNumber(row.fullTank) === ESTIMATED_LEVEL_CODE ? 'no' : row.fullTank,
      notes: joinLines(row.notes, distanceNote),
    };
  });
}

function findCostProblem(row) {
  if (parseYesNo(row.isTemplate)) return { code: 'template' };
  if (parseYesNo(row.isIncome)) return { code: 'income' };
  const hasReminder =
    parsePlainNumber(row.reminderOdometer) > 0 ||
    (row.reminderDate !== '' && !row.reminderDate.includes(NO_REMINDER_YEAR));
  const hasValues = Boolean(parsePlainNumber(row.total) || parsePlainNumber(row.odometer));
  return hasReminder && !hasValues ? { code: 'reminderOnly' } : undefined;
}

function readCosts(costTable, categoryTable) {
  const categories = readTable(categoryTable, { id: /^costtypeid$/, name: /^name$/ });
  const categoryNames = new Map(categories.map(({ id, name }) => [parsePlainNumber(id), name]));
  return readTable(costTable, COST_COLUMNS).map((row) => {
    const typeId = parsePlainNumber(row.typeId);
    const categoryName = categoryNames.get(typeId) ?? '';
    const costType =
      findCostType(categoryName) ?? COST_TYPES_BY_ID.get(typeId) ?? findCostType(row.title);
    return {
      ...row,
      ...toCostKind(costType),
      title: row.title || categoryName,
      problem: row.problem ?? findCostProblem(row),
    };
  });
}

export function readFuelio({ name: fileName, rows }) {
  const tables = new Map(splitSections(rows).map(({ key, table }) => [key, table]));
  // People also save the log or the costs alone, without the section line.
  const logTable = tables.get('log') ?? findTable(rows, [/^data$/, /^odo/, /^full$/, /^missed$/]);
  const costTable =
    tables.get('costs') ?? findTable(rows, [COST_COLUMNS.title, COST_COLUMNS.typeId]);
  if (!logTable && !costTable?.keys.includes('costtypeid')) return null;

  const [vehicle = {}] = readTable(tables.get('vehicle'), VEHICLE_COLUMNS);
  const distanceUnit =
    findDistanceUnit(logTable?.labels.find((label) => /^odo/i.test(label))) ??
    DISTANCE_UNITS_BY_CODE[parsePlainNumber(vehicle.distanceUnitCode)];
  const entries = [
    ...(logTable ? readFills(logTable, vehicle) : []),
    ...readCosts(costTable, tables.get('costcategories')),
  ];
  // A backup has one file a vehicle, and two vehicles may share a name.
  return {
    vehicles: [{ name: '', ...vehicle, key: fileName }],
    entries: entries.map((entry) => ({ ...entry, distanceUnit, vehicleKey: fileName })),
    dateOrder: { d: 'dmy', M: 'mdy' }[vehicle.dateFormat?.[0]],
  };
}
