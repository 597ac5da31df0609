import { deriveFillFigure, updateEntryOrder } from '../../../domain/fillFigures';
import { getCurrencyDecimalCount, getRateDecimalCount, toMajorUnits } from '../../../domain/money';
import { parseTypedNumber } from '../../../domain/numbers';
import { formatNumberInput, parseAmountInput } from '../../formatting/inputs';

// Keeps the record form's `amount`, `quantity` and `unitPrice` texts in agreement.

const DERIVED_QUANTITY_DECIMAL_COUNT = 2;

export function formatFigure(name, value, currency, formatter) {
  const decimalCounts = {
    amount: getCurrencyDecimalCount(currency),
    quantity: DERIVED_QUANTITY_DECIMAL_COUNT,
    unitPrice: getRateDecimalCount(value, currency),
  };
  return formatNumberInput(value, decimalCounts[name], formatter);
}

/** Returns the text of the last figure of `entryOrder`, computed from the other two. */
export function deriveFigureText({ amount, quantity, unitPrice, currency, entryOrder }, formatter) {
  const amountMinor = parseAmountInput(amount, currency).value ?? null;
  const name = entryOrder.at(-1);
  const value = deriveFillFigure(name, {
    amount: amountMinor === null ? null : toMajorUnits(amountMinor, currency),
    quantity: parseTypedNumber(quantity),
    unitPrice: parseTypedNumber(unitPrice),
  });
  return formatFigure(name, value, currency, formatter);
}

/** Returns the form changes that follow from typing in one of a fill's three figures. */
export function getFigureChanges(formValues, editedName, formatter) {
  const entryOrder = updateEntryOrder(formValues.entryOrder, editedName);
  const derivedName = entryOrder.at(-1);
  const text = deriveFigureText({ ...formValues, entryOrder }, formatter);
  // A figure that the user typed is only replaced by a value, never by nothing.
  const wasDerived = derivedName === formValues.entryOrder.at(-1);
  return text || wasDerived ? { entryOrder, [derivedName]: text } : { entryOrder };
}

/** Returns the form changes that follow from taking the price of `charge`, an earlier record. */
export function getLastPriceChanges(formValues, charge, formatter) {
  const { amountMinor, currency, quantity } = charge;
  const price = toMajorUnits(amountMinor, currency) / quantity;
  const unitPrice = formatFigure('unitPrice', price, currency, formatter);
  const entryOrder = ['unitPrice', 'quantity', 'amount'];
  const amount = deriveFigureText({ ...formValues, unitPrice, entryOrder }, formatter);
  return { unitPrice, entryOrder, amount };
}

/**
 * Returns the form changes that follow from choosing `kind`. What was typed stays, since the usual
 * reason is having started in the wrong form; a fill has no refund, and its figures must agree.
 */
export function getKindChanges(formValues, kind, formatter) {
  if (kind !== 'fuel') return { kind };
  const isAmountEdited =
    formValues.entryOrder.at(-1) !== 'amount' ||
    formValues.amount !== deriveFigureText(formValues, formatter);
  const figureChanges = isAmountEdited && getFigureChanges(formValues, 'amount', formatter);
  return { kind, isRefund: false, ...figureChanges };
}
