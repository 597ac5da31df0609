import { hasValue, isBlankCell } from '../numberCells.js';
import { readRows } from '../tables.js';
import { findCurrencyInLabel, findDistanceUnit, findQuantityUnit } from '../units.js';
import { findCostType, findFuel, parseFillLevel, parseYesNo, toCostKind } from '../vocabulary.js';

/** A spreadsheet may mix fill-ups, costs and readings, so each row's values decide its kind. */
function inferKind(row, hasQuantityColumn) {
  const costType = findCostType(row.typeName, row.title);
  // "5 L" on an oil change is not fuel, but a fill-up's description may name a "service station".
  const isTypedCost = ![null, 'fuel'].includes(findCostType(row.typeName));
  if (hasValue(row.quantity) && !isTypedCost) return { kind: 'fuel' };
  if (costType === 'fuel') return { kind: 'fuel' };

  const title = row.title || row.typeName;
  if (isBlankCell(row.total) && costType === null) return { kind: 'odometer', title };
  if (hasQuantityColumn && !title) return { kind: 'fuel' };
  return { ...toCostKind(costType), title };
}

/** Reads a user's own `table` through the column `mapping`. */
export function readSpreadsheet(table, mapping) {
  const getLabel = (field) => table.labels[mapping[field]];
  const distanceUnit =
    findDistanceUnit(getLabel('odometer')) ?? findDistanceUnit(getLabel('tripDistance'));
  const quantityUnit =
    findQuantityUnit(getLabel('quantity')) ?? findQuantityUnit(getLabel('unitPrice'));
  const labelCurrency = findCurrencyInLabel(getLabel('total') ?? getLabel('unitPrice'));

  const rows = readRows(table, mapping);
  // Where full tanks are ticked and never crossed out, a blank cell means a partial fill.
  const fullFlags = rows.map(({ fullTank }) => parseYesNo(fullTank) ?? parseFillLevel(fullTank));
  const isFullByDefault = fullFlags.includes(false) || !fullFlags.includes(true);

  const entries = rows.map((row) => ({
    ...row,
    ...inferKind(row, mapping.quantity !== -1),
    // The Fuelly phone app writes "Reset" for a full tank that follows unlogged fills.
    ...(/^reset$/i.test(row.fullTank) && { fullTank: 'yes', missedFill: 'yes' }),
    fuel: findFuel(row.fuelName),
    currency: row.currency || labelCurrency,
    distanceUnit,
    quantityUnit,
    isFullByDefault,
  }));
  return { entries };
}
