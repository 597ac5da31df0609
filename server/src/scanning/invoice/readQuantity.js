import { toStoredQuantity } from '../../../../domain/units.js';
import { DOUBTFUL_EVIDENCE, VERIFIED_SCORE } from '../electField.js';
import { containsText, matchAnyWord } from '../text/findMatches.js';
import { getLabel } from './getLabel.js';
import { findAmounts, findDecimals } from './printedNumbers.js';

const FUEL_WORD = matchAnyWord([
  'carburants?',
  'ga[sz]ole',
  'gasoil',
  'diesel',
  'sp ?9[58]',
  'sans plomb',
  'e10',
  'e85',
  'b7',
  'gplc?',
  'gnv',
  'lpg',
  'cng',
  'pompe',
  'pump',
  'unleaded',
  'petrol',
  'fuel',
  'gallons',
  'kwh',
  'benzin',
  'super',
  'zapfsaule',
  'prix ?/ ?l',
  'prix unit',
]);
const WORKSHOP_WORD = matchAnyWord([
  'main.{1,4}oeuvre',
  'labou?r',
  'vidange',
  'filtres?',
  'filters?',
  'revision',
  'plaquettes',
  'brakes?',
]);
const OTHER_LIQUID = matchAnyWord([
  'huile',
  'oil',
  'adblue',
  'lave.glace',
  'screenwash',
  'eau',
  'water',
]);

const UNIT_SUFFIX = /^ ?(l|lt|ltrs?|lit(re|er)s?|kwh|kg|g|gal(lons?|s)?)(?![a-z/])/;
const QUANTITY_LABEL = matchAnyWord([
  'volume',
  'vol',
  'quantite',
  'quantity',
  'qte',
  'qty',
  'lit(re|er)s',
  'gallons',
  'gals?',
  'energie',
  'energy',
  'kwh',
  'menge',
]);
const PRICE_LABEL = matchAnyWord(['prix', 'price', 'tarif', 'pu', 'preis']);
const GALLON_WORD = /(?<![a-z])gal(lons?|s)?(?![a-z])|\d ?g(?![a-z])/;

const MIN_UNIT_PRICE = 0.1;
const MAX_UNIT_PRICE = 30;

/** British pumps print the price in pence. */
const isInPence = ({ after }) => /^ ?p(pl|\/|\b)/.test(after);

function isFuelReceipt(lines) {
  return containsText(lines, FUEL_WORD) && !containsText(lines, WORKSHOP_WORD);
}

function isMarkedAsQuantity(number) {
  const label = getLabel(number);
  const isLabelled = QUANTITY_LABEL.test(label) && !PRICE_LABEL.test(label) && !/\d/.test(label);
  const isPrice = /[€£$@] ?$/.test(number.before);
  return !isPrice && (UNIT_SUFFIX.test(number.after) || isLabelled);
}

/** A pump rounds the quantity that it prints, so the product may be off by that much fuel. */
function findCost(quantity, unitPrices, amounts) {
  return amounts.find(
    (amount) =>
      amount !== quantity &&
      unitPrices.some((price) => Math.abs(quantity * price - amount) <= 0.005 * price + 0.0051),
  );
}

/** Returns the numbers that may be the fuel quantity; `cost` is the amount that confirms one. */
export function findFuelSales(lines) {
  if (!isFuelReceipt(lines)) return [];
  const numbers = findDecimals(lines).filter(({ value }) => value > 0);
  const amounts = findAmounts(lines).map(({ value }) => value);
  return numbers
    .filter(({ lineIndex }) => !OTHER_LIQUID.test(lines[lineIndex].text))
    .map((number) => {
      const isMarked = isMarkedAsQuantity(number);
      const unitPrices = numbers
        .filter((other) => other !== number && /[.,]/.test(other.text))
        // Among a shop's amounts, some product matches by chance; only fuel has such a price.
        .filter((other) => isMarked || /[.,] ?\d{3}/.test(other.text) || isInPence(other))
        .map((other) => (isInPence(other) ? other.value / 100 : other.value))
        .filter((price) => price >= MIN_UNIT_PRICE && price <= MAX_UNIT_PRICE && price !== 1);
      // Without a unit or a label, the larger factor of the product is taken as the quantity.
      const usablePrices = unitPrices.filter(
        (price) => isMarked || (price < number.value && /[.,]/.test(number.text)),
      );
      return { ...number, isMarked, cost: findCost(number.value, usablePrices, amounts) };
    })
    .filter(({ isMarked, cost }) => isMarked || cost !== undefined);
}

/** Returns the candidate for the fuel quantity, in litres, kWh or kg. */
export function readQuantity(lines, currency) {
  const getRank = ({ isMarked, cost }) => Number(isMarked) + (cost === undefined ? 0 : 2);
  const [sale] = findFuelSales(lines).sort((a, b) => getRank(b) - getRank(a) || b.value - a.value);
  if (!sale) return [];

  const isGallons = currency === 'USD' && containsText(lines, GALLON_WORD);
  const isVerified = sale.cost !== undefined;
  const hasDecimals = /[.,]/.test(sale.text);
  const unverifiedEvidence = hasDecimals ? 0.75 : DOUBTFUL_EVIDENCE;
  return [
    {
      value: toStoredQuantity(sale.value, isGallons ? 'usGal' : 'l'),
      evidence: isVerified ? 0.8 + 0.17 * Number(sale.isMarked) : unverifiedEvidence,
      score: isVerified ? VERIFIED_SCORE : sale.score,
    },
  ];
}
