import { matchAnyWord } from '../text/findMatches.js';
import { getLabel } from './getLabel.js';
import { findAmounts } from './printedNumbers.js';

// The first role whose pattern matches an amount's label applies. A role without points is never
// the total. What is due ranks below the gross total, because a deposit reduces it.
const AMOUNT_ROLES = [
  { name: 'change', pattern: /\b(rendue?|a rendre|monnaie|change|ruckgeld)\b(?! [a-z]{4})/ },
  { name: 'tendered', pattern: /\b(especes?|cash|tender(ed)?|accepted|gegeben)\b/ },
  {
    name: 'unrelated',
    pattern: /\b(capital|indemnite|penalites?|max(imum)?|plafond)\b|\bpre-?auth?ori/,
  },
  {
    name: 'reduction',
    pattern: /\b(acomptes?|deposit|remises?|discount|sav(ed|ings?)|cagnotte|points)\b/,
  },
  { name: 'factor', pattern: /\b(unit(aire)?|pu|volume|litres|gallons|qty)\b|\bpri(x|ce) ?\// },
  { name: 'includedTax', pattern: /\b(dont|of which|includes|enthaltene)\b/ },
  {
    name: 'gross',
    points: 4,
    pattern: matchAnyWord([
      '(total|tot|montant|mt|net|somme)\\W+(\\w+ ){0,2}ttc',
      '(grand|invoice) total',
      'total general',
      'total\\W+(\\w+\\W+)?inc\\w*',
      'gesamt(betrag|summe)?',
      'rechnungsbetrag',
      'montant reel',
    ]),
  },
  {
    name: 'due',
    points: 3,
    pattern: /a ?(payer|regler)\b|(amount|balance|total) due|payable|to pay|zu zahlen/,
  },
  {
    name: 'net',
    pattern:
      /\b(ht|hors taxes?|taxable|(sub|sous)[ -]?total|net(to)?|ex(cl\w*)?\W+(vat|tax|gst))\b/,
  },
  { name: 'tax', pattern: /\b(tva|vat|tax(es?)?|mwst|ust|iva|btw|[ghp]st)(?![a-z])/ },
  { name: 'total', points: 3, pattern: /\b(t[o0]ta[l1i]e?|tot|summe|totaal)\b/ },
  { name: 'amount', points: 2, pattern: /\b(ttc|montant|amount|betrag|importe|sale)\b/ },
  {
    name: 'payment',
    points: 2,
    pattern:
      /\b(cb|carte|card|visa|mastercard|debit|credit|paye|paid|payment|paiement|regle(ment)?|cheque)\b/,
  },
];
const UNLABELLED = { name: 'unlabelled', points: 0 };

/** Returns the amounts of `lines`, each with the `role` that its label gives it. */
export function findAmountsWithRoles(lines) {
  return findAmounts(lines).map((amount) => {
    const label = getLabel(amount);
    const role = AMOUNT_ROLES.find(({ pattern }) => pattern.test(label)) ?? UNLABELLED;
    return { ...amount, role };
  });
}
