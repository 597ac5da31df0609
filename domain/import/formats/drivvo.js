import { isDateCell } from '../dateCells.js';
import { hasValue } from '../numberCells.js';
import { findColumns, readRows, splitSections } from '../tables.js';
import { findDistanceUnit, findQuantityUnit, UNSPECIFIED_GALLON } from '../units.js';
import { findCostType, findFuel, toCostKind } from '../vocabulary.js';

// Drivvo translates its headers and repeats some, so the leading columns are read by index.
// The trailing ones move between versions, so they are read by header where its language is known.

const SECTION_PATTERNS = {
  vehicle: /^(vehicle|veiculo|vehiculo|vehicule|veicolo|fahrzeug)s?$/,
  fuel: /^(refuell?ing|(re)?abastec\p{L}+|repostaje|rifornimento|ravitaillement|tanken|заправка)s?$/u,
  expense: /^(expense|despesa|gasto|depense|spesa|ausgabe|расход)s?$/,
  maintenance: /^(service|servicio|servico|servizio|entretien|сервис)s?$/,
};

const NAMED_COLUMNS = {
  vehicleKey: /^(vehicle(name)?|(nomedo)?veiculo|(nombredel)?vehiculo|vehicule|fahrzeug)$/,
  station: /station|posto|gasolinera|estacion|tankstelle|stazione|distributore|stacja|азс/,
  notes: /^(not[aei]|observa|remarque|uwagi|poznamk|примечан)/,
  customTitle: /^(title|titulo|titre|titel|titolo|заголовок|название)$/,
};

const VEHICLE_COLUMNS = {
  make: /^(manufacturer|make|marca|marque|hersteller)$/,
  model: /^model/,
  plate: /plate|placa|matricula/,
  year: /^(year|ano|annee)$/,
  vin: /^(vin|chassi)/,
};

const TANK_START_INDEXES = [2, 7, 12];

/** The station and notes indexes of the 2019 and 2025 phone exports, by section and width. */
function getFallbackColumns(kind, width) {
  if (kind === 'fuel') return width >= 29 ? { station: 23, notes: 27 } : { station: 18, notes: 20 };
  if (kind === 'expense') return { notes: width >= 10 ? 8 : 6 };
  return { notes: width >= 9 ? 7 : 5 };
}

/** The web export escapes characters as JavaScript's escape() does. */
function decodeEscapes(text) {
  return text.replace(/%u([0-9a-f]{4})|%([A-F][0-9A-F])/gi, (escape, wideCode, latinCode) => {
    if (!wideCode && latinCode !== latinCode.toUpperCase()) return escape;
    return String.fromCharCode(parseInt(wideCode ?? latinCode, 16));
  });
}

/** The web export starts each row with the vehicle's name, which moves the date to index 2. */
function isWebTable({ keys, rows }) {
  if (NAMED_COLUMNS.vehicleKey.test(keys[0] ?? '')) return true;
  const countDates = (index) =>
    rows.slice(0, 20).filter(({ cells }) => isDateCell(cells[index] ?? '')).length;
  return countDates(2) > countDates(1);
}

function decodeTable(table) {
  const rows = table.rows.map((row) => ({ ...row, cells: row.cells.map(decodeEscapes) }));
  return { ...table, rows };
}

function findCommonColumns(table, kind, offset) {
  const namedColumns = Object.entries(findColumns(table, NAMED_COLUMNS));
  return {
    ...(offset === 0 ? getFallbackColumns(kind, table.width) : { vehicleKey: 0, station: -1 }),
    ...Object.fromEntries(namedColumns.filter(([, index]) => index !== -1)),
    odometer: offset,
    date: offset + 1,
  };
}

function readFills(table, columns, offset) {
  const distanceUnit = findDistanceUnit(table.labels[offset]);
  return TANK_START_INDEXES.flatMap((startIndex, tankIndex) => {
    const [fuelName, unitPrice, total, quantity, fullTank] = [0, 1, 2, 3, 4].map(
      (index) => offset + startIndex + index,
    );
    if (tankIndex > 0 && fullTank >= table.width) return [];
    const labelUnit = findQuantityUnit(table.labels[unitPrice]);
    // The web export labels litres "gal" too, so beside kilometres the unit is left open.
    const isUnitDoubtful = offset > 0 && labelUnit === UNSPECIFIED_GALLON && distanceUnit === 'km';
    return readRows(table, { ...columns, fuelName, unitPrice, total, quantity, fullTank })
      .filter(
        (row) => tankIndex === 0 || (!row.problem && [row.quantity, row.total].some(hasValue)),
      )
      .map((row) => ({
        ...row,
        kind: 'fuel',
        fuel: findFuel(row.fuelName),
        quantityUnit: isUnitDoubtful ? null : labelUnit,
        vendor: row.station,
      }));
  });
}

function readCosts(table, columns, offset, kind) {
  const costColumns = { ...columns, total: offset + 2, typeName: offset + 3, vendor: offset + 4 };
  return readRows(table, costColumns).map((row) => ({
    ...row,
    ...toCostKind(kind === 'maintenance' ? kind : findCostType(row.typeName)),
    title: [row.typeName, row.customTitle].filter(Boolean).join(' · '),
  }));
}

function readSection({ kind, label, table: rawTable }) {
  if (!kind) {
    const problem = { code: 'unsupportedSection', value: label };
    return rawTable.rows.map(({ number }) => ({ rowNumber: number, problem }));
  }
  const offset = isWebTable(rawTable) ? 1 : 0;
  const table = offset > 0 ? decodeTable(rawTable) : rawTable;
  const columns = findCommonColumns(table, kind, offset);
  const entries =
    kind === 'fuel' ? readFills(table, columns, offset) : readCosts(table, columns, offset, kind);
  const distanceUnit = findDistanceUnit(table.labels[offset]);
  return entries.map((entry) => ({ ...entry, distanceUnit }));
}

function readVehicles({ table }) {
  const columns = { name: 0, ...findColumns(table, VEHICLE_COLUMNS) };
  return readRows(decodeTable(table), columns).map((row) => ({ ...row, key: row.name }));
}

export function readDrivvo({ rows }) {
  const sections = splitSections(rows).map((section) => ({
    ...section,
    kind: Object.keys(SECTION_PATTERNS).find((kind) => SECTION_PATTERNS[kind].test(section.key)),
  }));
  const recordSections = sections.filter(({ kind }) => kind !== 'vehicle');
  if (!recordSections.some(({ kind }) => kind)) return null;

  const vehicles = sections.filter(({ kind }) => kind === 'vehicle').flatMap(readVehicles);
  const onlyVehicleKey = vehicles.length === 1 ? vehicles[0].key : '';
  const entries = recordSections
    .flatMap(readSection)
    .map((entry) => ({ ...entry, vehicleKey: entry.vehicleKey || onlyVehicleKey }));
  return { vehicles, entries };
}
