import { roundTo } from '../../../../domain/numbers.js';
import { DOUBTFUL_EVIDENCE, VERIFIED_SCORE } from '../electField.js';
import { containsText } from '../text/findMatches.js';
import { findAmountsWithRoles } from './amountRoles.js';
import { findPercentages } from './printedNumbers.js';
import { findFuelSales } from './readQuantity.js';

const CREDIT_NOTE_TITLE =
  /(^| {2})(facture d'avoir|avoir|credit note|credit memo|gutschrift)( {2}|$| n|.{0,8}\d)/;
const ROUNDING_TOLERANCE = 0.011;
const POINTS = {
  cashCheck: 4,
  taxCheck: 3,
  subtotal: 2,
  fuelCheck: 1.5,
  largest: 1,
  repeated: 0.5,
  computed: 1.5,
};

const isClose = (a, b) => Math.abs(a - b) < ROUNDING_TOLERANCE;

function listValues(amounts, ...roleNames) {
  return amounts.filter(({ role }) => roleNames.includes(role.name)).map(({ value }) => value);
}

/** Returns the totals that the net amounts, the taxes and the printed tax rates imply. */
function listImpliedTotals(amounts, taxRates) {
  const taxes = listValues(amounts, 'tax', 'includedTax').filter((tax) => tax > 0);
  return listValues(amounts, 'net').flatMap((net) =>
    taxes
      .filter((tax) => tax < net)
      .map((tax) => ({
        value: roundTo(net + tax, 2),
        matchesRate: taxRates.some((rate) => isClose(net * rate, tax)),
      })),
  );
}

/** Returns what was paid, by the change given. It includes any rounding to the smallest coin. */
function listCashTotals(amounts) {
  const changes = listValues(amounts, 'change');
  const cashAmounts = listValues(amounts, 'tendered');
  return (cashAmounts.length > 0 ? cashAmounts : listValues(amounts, 'payment'))
    .flatMap((tendered) => changes.map((change) => roundTo(tendered - change, 2)))
    .filter((value) => value > 0);
}

/** A payment line may be negative on an ordinary invoice, so only the best label's sign counts. */
function isNegativeTotal(occurrences) {
  const [best] = occurrences.toSorted((a, b) => b.role.points - a.role.points);
  return /(^| )[-−][€£$]?$/.test(best.before ?? '');
}

function rankTotals(lines, amounts, cashTotals) {
  const taxRates = findPercentages(lines).map(({ value }) => value / 100);
  const taxes = listValues(amounts, 'tax', 'includedTax');
  const impliedTotals = listImpliedTotals(amounts, taxRates);
  const fuelSales = findFuelSales(lines);
  const eligibleAmounts = [
    ...amounts.filter(({ role, value }) => role.points !== undefined && value > 0),
    // Where prices include tax, the "subtotal" can be the only total.
    ...amounts
      .filter(({ role, value }) => role.name === 'net' && cashTotals.includes(value))
      .map((amount) => ({ ...amount, role: { points: POINTS.subtotal } })),
    // Stands in for a total that the OCR missed or misread.
    ...impliedTotals
      .filter(({ matchesRate }) => matchesRate)
      .map(({ value }) => ({ value, score: 0, role: { points: POINTS.computed } })),
  ];
  const values = [...new Set(eligibleAmounts.map(({ value }) => value))];

  const totals = values.map((value) => {
    const occurrences = eligibleAmounts.filter((amount) => amount.value === value);
    const isCashTotal = cashTotals.includes(value);
    const isSum = impliedTotals.some((implied) => implied.value === value);
    const includesTax = taxes.some((tax) =>
      taxRates.some((rate) => rate > 0 && isClose((value * rate) / (1 + rate), tax)),
    );
    const isFuelCost = fuelSales.some(({ cost }) => cost === value);
    const points =
      Math.max(...occurrences.map(({ role }) => role.points)) +
      (isCashTotal ? POINTS.cashCheck : 0) +
      (isSum || includesTax ? POINTS.taxCheck : 0) +
      (isFuelCost ? POINTS.fuelCheck : 0) +
      (value === Math.max(...values) ? POINTS.largest : 0) +
      (occurrences.length > 1 ? POINTS.repeated : 0);
    const ocrScore = Math.max(...occurrences.map(({ score }) => score));
    const score = isCashTotal || isSum || isFuelCost ? VERIFIED_SCORE : ocrScore;
    return { value, points, score, isNegative: isNegativeTotal(occurrences) };
  });
  return totals.sort((a, b) => b.points - a.points || b.value - a.value);
}

/** Returns the candidate for the total with tax, in major units; negative on a credit note. */
export function readTotal(lines) {
  const amounts = findAmountsWithRoles(lines);
  const cashTotals = listCashTotals(amounts);
  const [total, runnerUp] = rankTotals(lines, amounts, cashTotals);
  if (!total) return [];
  const isContradicted =
    (cashTotals.length > 0 && !cashTotals.includes(total.value)) ||
    // A deposit lowers what is due; nothing raises it above the total.
    listValues(amounts, 'due').some((due) => due > total.value);
  const isClear = total.points >= 3 && total.points - (runnerUp?.points ?? 0) >= 1;
  const isCredit = total.isNegative || containsText(lines, CREDIT_NOTE_TITLE);
  return [
    {
      value: isCredit ? -total.value : total.value,
      evidence: isClear ? Math.min(0.6 + 0.05 * total.points, 1) : DOUBTFUL_EVIDENCE,
      score: total.score,
      isContradicted,
    },
  ];
}
