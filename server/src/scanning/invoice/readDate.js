import { addDays } from '../../../../domain/dates.js';
import { DOUBTFUL_EVIDENCE } from '../electField.js';
import { findDates } from '../text/findDates.js';
import { matchAnyWord } from '../text/findMatches.js';
import { getLabel } from './getLabel.js';

const MIN_DATE = '1990-01-01';
const OTHER_DATE_LABEL = matchAnyWord([
  'echeance',
  'due',
  'limite',
  'circulation',
  'circ',
  'mec',
  '1(er|ere|re)',
  'immat\\w*',
  'regist\\w*',
  'prochaine?',
  'next',
  'vali\\w+',
  'exp(ir\\w*)?',
  'garantie',
  'warranty',
  'avant',
  'before',
  "jusqu'?\\w*",
  'until',
  'naissance',
  'loi',
  'decret',
  'mot',
  'ct',
  'fallig\\w*',
  'erstzulassung',
]);
const ISSUE_DATE_LABEL = matchAnyWord([
  'factur\\w+',
  'invoice',
  'emise?',
  'emission',
  'issued?',
  'tax point',
  'rechnungsdatum',
]);
const SECONDARY_DATE_LABEL = matchAnyWord([
  'livraison',
  'delivery',
  'commande',
  'order',
  'entree',
  'reception',
  'devis',
  'reglement',
  'paiement',
]);
const DATE_LABEL = matchAnyWord(['date', 'le', 'du', 'datum', 'vom', 'fecha', 'data']);
const TIME_SUFFIX = /^\W{0,3}(a |at )?\d\d? ?[:h] ?\d\d/;

// Both orders of day and month are in use in Canada.
const CURRENCIES_WITH_UNKNOWN_ORDER = [null, 'CAD'];

function getRank(date) {
  const label = getLabel(date);
  if (OTHER_DATE_LABEL.test(label)) return 0;
  if (SECONDARY_DATE_LABEL.test(label)) return 1;
  if (ISSUE_DATE_LABEL.test(label)) return 4;
  return DATE_LABEL.test(label) || TIME_SUFFIX.test(date.after) ? 3 : 2;
}

/** Returns the candidate for the date of issue. `currency` tells the order of day and month. */
export function readDate(lines, { currency, today }) {
  const dates = findDates(lines, { isMonthFirst: currency === 'USD' })
    // The phone's date can be a day ahead of the server's.
    .filter(({ value }) => value >= MIN_DATE && value <= addDays(today, 1))
    .map((date) => ({ ...date, rank: getRank(date) }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank);
  if (dates.length === 0) return [];

  const [{ value, rank, score, isAmbiguous }] = dates;
  const otherDates = dates.filter((other) => other.value !== value);
  // The same day in another year is a misread digit.
  const isContradicted = otherDates.some((other) => other.value.slice(5) === value.slice(5));
  const isDoubtful =
    rank === 1 ||
    otherDates.some((other) => other.rank === rank || rank === 2) ||
    (isAmbiguous && CURRENCIES_WITH_UNKNOWN_ORDER.includes(currency));
  const evidence = isDoubtful ? DOUBTFUL_EVIDENCE : 0.56 + 0.1 * rank;
  return [{ value, score, evidence, isContradicted }];
}
