import { foldText } from '../text.js';
import { toHalfWidth } from './halfWidth.js';

// Patterns match text without case or accents. They cover the languages in which the supported
// apps are most used: English, French, German, Spanish, Portuguese, Italian, Dutch, Polish, Russian.

const toPattern = (alternatives) => new RegExp(`(^|[^\\p{L}])(${alternatives})`, 'u');
const WORD_END = '(?!\\p{L})';

const YES_WORDS = new Set(
  '1 true yes y x ✓ vrai oui wahr ja si sim vero verdadero verdadeiro tak ano evet igen da kylla ya да так ναι はい 是 예'
    .split(' ')
    .map(foldText),
);
const NO_WORDS = new Set(
  '0 false no n faux non falsch nein nao falso nee nie ne nej nei hayir nem nu ei tidak нет не ні όχι いいえ 否 아니요'
    .split(' ')
    .map(foldText),
);

/** Returns true or false for a yes or no in any supported language, else null. */
export function parseYesNo(text) {
  const word = foldText(toHalfWidth(text)).replace(/[.,]0+$/, '');
  if (YES_WORDS.has(word)) return true;
  return NO_WORDS.has(word) ? false : null;
}

/** Returns true for "full", false for "partial", else null. */
export function parseFillLevel(text) {
  const word = foldText(text);
  if (/^(part|parc|parz|teil)/.test(word)) return false;
  return /^(full|plein|voll|lleno|pieno|cheio|complet)/.test(word) ? true : null;
}

function findFirstMatch(text, patternEntries) {
  if (!text) return null;
  const foldedText = foldText(text);
  return patternEntries.find(([, pattern]) => pattern.test(foldedText))?.[0] ?? null;
}

const toPatternEntries = (alternativesByName) =>
  Object.entries(alternativesByName).map(([name, words]) => [name, toPattern(words)]);

/** What a pump sells that is not an energy type; it is imported as an expense with this title. */
export const OTHER_PRODUCT_TITLES = { adBlue: 'AdBlue', hydrogen: 'Hydrogen' };

const FUEL_PATTERNS = toPatternEntries({
  adBlue: `ad ?blue|arla|def${WORD_END}`,
  hydrogen: 'hydrogen|wasserstoff',
  lpg: 'lpg|gpl|glp|autogas|propan|liquefied|пропан|суг|газ(?!ол)',
  cng: 'cng|gnv|gnc|met[h]?an[eo]|erdgas|natural gas|gas natural|метан',
  electricity: 'ele[ck]?tr|strom|kwh|charg|электр',
  diesel: 'diesel|biodiesel|gazole|gasoil|gasoleo|gasolio|nap[eę]dowy|b7|hvo|дизел|дт',
  petrol:
    'petrol|gas|essence|benz|super|unleaded|regular|premium|midgrade|sans plomb|sp ?9|pb ?9|euro ?9|e5|e10|e85|ethanol|etanol|alcool|бензин|аи',
});

/** Returns the energy type or the key of OTHER_PRODUCT_TITLES that `text` names, or null. */
export function findFuel(text) {
  return findFirstMatch(text, FUEL_PATTERNS);
}

// The first match wins: a "parking fine" is a fine, and a "tyre insurance" is insurance.
const COST_PATTERNS = toPatternEntries({
  fines: `fines?${WORD_END}|amende|contravention|bussgeld|strafzettel|mult[ae]|boete|mandat|штраф`,
  insurance: 'insur|assuran|\\p{L}*versicherung|seguro|assicura|verzeker|ubezpiecz|страхов|осаго',
  tolls: 'toll|peage|maut|vignett|peaje|pedag|portage|winiet|платн',
  parking: 'parking|park(en|eren|haus)|stationnement|estaciona|aparca|parchegg|парков|стоянк',
  wash: '(car ?)?wash(?!er)|lava(ge|do|gg)|lava.?(rapido|jato)|\\p{L}*wasche|pflege|myjni|моик',
  tax: `tax(es?)?${WORD_END}|regist|\\p{L}*steuer${WORD_END}|zulassung|carte grise|impuesto|imposto|ipva|licencia|bollo|podat|rejestr|налог|регистрац`,
  financing: 'financ|finanz|leas(e|ing)|loan|credit|kredit|кредит',
  accessories: 'access?oi?r|acessor|accesor|zubehor|akcesor|tuning|аксессуар|тюнинг',
  maintenance: `servi[csz]|serwis|maint|manuten|manten|repa[ir]|ripara|napraw|entretien|revis|vidange|wartung|inspe[ck]|onderhoud|controle tech|(mot|tuv|itv|oil|ol)${WORD_END}|olwechsel|t[iy]res?${WORD_END}|pneu|\\p{L}*reifen|brake|frein|brems|batter|filt[er]|wiper|spark|ersatzteil|сервис|ремонт|обслуж`,
  fuel: `(fuel|gas|petrol|diesel|essence|gazole|carburant|plein|tanken|refuel\\p{L}*|fill.?up)$`,
});

/** Returns an expense category, 'maintenance' or 'fuel' for the first of `texts` that names one. */
export function findCostType(...texts) {
  return texts.map((text) => findFirstMatch(text, COST_PATTERNS)).find(Boolean) ?? null;
}

/** Returns the `{ kind, category }` of a cost that has no fuel quantity. */
export function toCostKind(costType) {
  if (costType === 'maintenance') return { kind: 'maintenance' };
  return {
    kind: 'expense',
    category: costType === null || costType === 'fuel' ? 'other' : costType,
  };
}
