import { getCurrencyDecimalCount } from '../../../../domain/money.js';
import { sumBy } from '../../../../domain/numbers.js';
import { DOUBTFUL_EVIDENCE, VERIFIED_SCORE } from '../electField.js';
import { containsText, findMatches, matchAnyWord } from '../text/findMatches.js';

const CURRENCY_CODES = 'EUR GBP USD CHF CAD AUD NZD SEK NOK DKK PLN CZK HUF RON MAD JPY'.split(' ');

const US_STATE =
  'a[klrz]|c[aot]|d[ce]|fl|ga|hi|i[adln]|k[sy]|la|m[adeinost]|n[cdehjmvy]|o[hkr]|pa|ri|s[cd]|t[nx]|ut|v[at]|w[aivy]';

// OCR confuses €, £ and $, and several countries use $, so the address and the tax words vote too.
const CURRENCY_CLUES = {
  EUR: { sign: '€|euros?', context: /\b(siret|ttc|rcs|tva|carte bancaire|mwst|iva|btw)\b/ },
  GBP: { sign: '£', context: /\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}$|\bvat (no|reg)/ },
  USD: {
    sign: '\\$',
    context: matchAnyWord([`(${US_STATE}) \\d{5}(-\\d{4})?$`, 'sales tax', 'gallons']),
  },
  CAD: { sign: '\\$', context: /\b(hst|tps|tvq|[a-z]\d[a-z] \d[a-z]\d)\b/ },
  AUD: { sign: '\\$', context: /\babn\b/ },
  JPY: { sign: '¥' },
};
const CODE_VOTES = 3;
const CONTEXT_VOTES = 2;
// OCR also reads a stray "@" or "E" as a sign, so a lone sign decides nothing.
const MIN_CLEAR_LEAD = 2;
// "RON 95" and "95 RON" are petrol, not Romanian lei.
const OCTANE_RATING = /ron ?(9\d|100)(?![\d.,])|(?<![\d.,])(9\d|100) ?ron/;
const TOTAL_WITH_CENTS = /total.*\d[.,]\d\d(?![\d%])/;

function countBesideNumbers(lines, source) {
  const pattern = new RegExp(
    `(?<=\\d {0,2})(${source})(?![a-z])|(?<![a-z])(${source})(?= {0,2}-?\\d)`,
    'g',
  );
  return findMatches(lines, pattern).filter(
    ({ before, text, after }) =>
      !OCTANE_RATING.test(`${before.slice(-4)}${text}${after.slice(0, 6)}`),
  ).length;
}

function countVotes(lines, currency) {
  const { sign, context } = CURRENCY_CLUES[currency] ?? {};
  return (
    CODE_VOTES * countBesideNumbers(lines, currency.toLowerCase()) +
    (sign ? countBesideNumbers(lines, sign) : 0) +
    (context && containsText(lines, context) ? CONTEXT_VOTES : 0)
  );
}

/** Returns the candidate for the ISO 4217 currency, from the signs and words of all `transcripts`. */
export function readCurrency(transcripts) {
  // A misread "¥" would otherwise drop the cents from the total.
  const hasCents = transcripts.some((lines) => containsText(lines, TOTAL_WITH_CENTS));
  const currencies = CURRENCY_CODES.filter(
    (code) => !hasCents || getCurrencyDecimalCount(code) > 0,
  );
  const [winner, runnerUp] = currencies
    .map((currency) => ({
      currency,
      voteCount: sumBy(transcripts, (lines) => countVotes(lines, currency)) / transcripts.length,
    }))
    .sort((a, b) => b.voteCount - a.voteCount);
  if (!(winner.voteCount > 0)) return [];
  const lead = winner.voteCount - runnerUp.voteCount;
  const evidence = lead >= MIN_CLEAR_LEAD ? Math.min(0.6 + 0.08 * lead, 1) : DOUBTFUL_EVIDENCE;
  return [{ value: winner.currency, evidence, score: VERIFIED_SCORE }];
}
