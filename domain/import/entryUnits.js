import { splitNumberCell } from './numberCells.js';
import { findDistanceUnit, findQuantityUnit, isCurrencyText } from './units.js';

// What an entry itself says about its units: in a cell ("40 L"), else through its header or format.
// Each function returns null, or '' for text, when the entry leaves the matter open.

const ENERGY_TYPES_BY_UNIT = { kWh: 'electricity', kg: 'cng' };

const getAffix = (cell) => (/[^\d.,-]/.test(cell) && splitNumberCell(cell)?.affix) || '';

const getQuantityUnit = (entry) =>
  findQuantityUnit(getAffix(entry.quantity)) ?? entry.quantityUnit ?? null;

export function getDistanceUnit(entry) {
  return (
    findDistanceUnit(getAffix(entry.odometer) || getAffix(entry.tripDistance)) ??
    entry.distanceUnit ??
    null
  );
}

export function getVolumeUnit(entry) {
  const unit = getQuantityUnit(entry);
  return unit in ENERGY_TYPES_BY_UNIT ? 'l' : unit;
}

export function getStatedFuel(entry) {
  return entry.fuel ?? ENERGY_TYPES_BY_UNIT[getQuantityUnit(entry)] ?? null;
}

export function getCurrencyText({ currency, total, unitPrice }) {
  const columnText =
    /^[a-z]{3}$/.test(currency) && currency !== 'lei' ? currency.toUpperCase() : currency;
  return [getAffix(total), columnText, getAffix(unitPrice)].find(isCurrencyText) ?? columnText;
}
