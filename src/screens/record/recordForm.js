import { parseTypedNumber } from '../../../domain/numbers';
import { RECORD_LIMITS } from '../../../domain/records';
import { COMPLETING_KINDS } from '../../../domain/reminders/matching';
import { fromStoredQuantity, getQuantityUnit, toStoredQuantity } from '../../../domain/units';
import {
  formatAmountInput,
  formatNumberInput,
  formatOdometerInput,
  getQuantityDecimalCount,
  parseAmountInput,
  parseDistanceField,
  requireValue,
} from '../../formatting/inputs';
import { deriveFigureText, formatFigure } from './figureChanges';

// `context` is `{ user, formatter, original }`, `original` being the record edited, if any.

function formatQuantityInput({ quantity, energyType }, { user, formatter }) {
  if (quantity === null) return '';
  const unit = getQuantityUnit(energyType, user.volumeUnit);
  const decimalCount = getQuantityDecimalCount(unit);
  return formatNumberInput(fromStoredQuantity(quantity, unit), decimalCount, formatter);
}

/** `record` has every record field; a `unitPrice` on it, per stored unit, prefills the price. */
export function createRecordFormValues(record, context) {
  const { user, formatter } = context;
  const { amountMinor, energyType } = record;
  const currency = record.currency ?? user.currency;
  const storedUnitsPerDisplayUnit = toStoredQuantity(
    1,
    getQuantityUnit(energyType, user.volumeUnit),
  );
  const figures = {
    quantity: formatQuantityInput(record, context),
    amount: formatAmountInput(amountMinor && Math.abs(amountMinor), currency, formatter),
    unitPrice: record.unitPrice
      ? formatFigure('unitPrice', record.unitPrice * storedUnitsPerDisplayUnit, currency, formatter)
      : '',
  };
  const names = Object.keys(figures);
  const entryOrder = [
    ...names.filter((name) => figures[name]),
    ...names.filter((name) => !figures[name]),
  ];
  const formValues = {
    ...figures,
    entryOrder,
    kind: record.kind,
    date: record.date,
    odometer: formatOdometerInput(record.odometer, user.units),
    currency,
    isRefund: amountMinor < 0,
    energyType,
    fullTank: record.fullTank ?? true,
    missedFill: record.missedFill,
    category: record.category,
    title: record.title,
    vendor: record.vendor,
    notes: record.notes,
    partIds: record.partIds,
    reminderIds: record.reminderIds,
    reminderChoices: Object.fromEntries(record.reminderIds.map((id) => [id, true])),
    intervalMonths: record.intervalMonths ?? null,
    files: [],
  };
  return { ...formValues, [entryOrder.at(-1)]: deriveFigureText(formValues, formatter) };
}

// A field whose text is unchanged keeps the original value, which its display rounds.

function parseOdometer({ kind, odometer }, { user, original }) {
  const result = parseDistanceField(odometer, original?.odometer ?? null, user.units);
  return kind === 'odometer' ? requireValue(result, 'Enter what the odometer shows.') : result;
}

function parseQuantity({ kind, quantity, energyType }, context) {
  const { user, original } = context;
  if (kind !== 'fuel') return { value: null };
  if (original?.energyType === energyType && quantity === formatQuantityInput(original, context)) {
    return { value: original.quantity };
  }
  const number = parseTypedNumber(quantity);
  const value = toStoredQuantity(number ?? 0, getQuantityUnit(energyType, user.volumeUnit));
  if (value <= 0) return { error: 'Enter a quantity.' };
  return value > RECORD_LIMITS.maxQuantity ? { error: 'That is too high.' } : { value };
}

function parseAmount({ kind, amount, currency, isRefund }) {
  if (kind === 'odometer') return { value: null };
  const result = parseAmountInput(amount, currency);
  if (result.value > 0 && isRefund) return { value: -result.value };
  return kind === 'expense' ? requireValue(result, 'Enter the amount.') : result;
}

function parseTitle({ kind, title, partIds, amount }) {
  const isUndescribed = kind === 'maintenance' && partIds.length === 0 && !amount.trim();
  const result = { value: title.trim() };
  return isUndescribed ? requireValue(result, 'Say what was done, or choose the parts.') : result;
}

export function parseRecordFields(formValues, context) {
  return {
    odometer: parseOdometer(formValues, context),
    amount: parseAmount(formValues),
    quantity: parseQuantity(formValues, context),
    title: parseTitle(formValues),
  };
}

/** Builds the record from parsed form values. Fields that its kind lacks are left out of it. */
export function toRecordValues(parsedValues, vehicleId) {
  const { kind, amount } = parsedValues;
  const isFuel = kind === 'fuel';
  const isMaintenance = kind === 'maintenance';
  return {
    vehicleId,
    kind,
    date: parsedValues.date,
    odometer: parsedValues.odometer,
    amountMinor: amount,
    currency: amount === null ? null : parsedValues.currency,
    quantity: parsedValues.quantity,
    energyType: isFuel ? parsedValues.energyType : null,
    fullTank: isFuel ? parsedValues.fullTank : null,
    missedFill: isFuel && parsedValues.missedFill,
    category: kind === 'expense' ? (parsedValues.category ?? 'other') : null,
    // An import can give these to any kind, so a form without them leaves the stored text alone.
    ...((isMaintenance || kind === 'expense') && { title: parsedValues.title }),
    ...(kind !== 'odometer' && { vendor: parsedValues.vendor.trim() }),
    notes: parsedValues.notes.trim(),
    partIds: isMaintenance ? parsedValues.partIds : [],
    reminderIds: COMPLETING_KINDS.includes(kind) ? parsedValues.reminderIds : [],
  };
}

/** Returns the record as typed so far, with null for each figure that is not valid yet. */
export function readPartialRecord(formValues, vehicleId, context) {
  const results = Object.entries(parseRecordFields(formValues, context));
  const values = results.map(([name, { value }]) => [name, value ?? null]);
  const record = toRecordValues({ ...formValues, ...Object.fromEntries(values) }, vehicleId);
  return {
    ...record,
    id: context.original?.id,
    title: formValues.title,
    vendor: formValues.vendor,
  };
}
