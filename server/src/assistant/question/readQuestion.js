import { extractAmountBounds, findCurrencySymbol } from './amounts.js';
import { CUE_ENTRIES } from './cues.js';
import { PERIOD_WORDS } from './periodPatterns.js';
import { extractPeriods } from './periods.js';
import { correctName, correctSpelling } from './spelling.js';
import { isWithinTopic, listTopicsInText, TOPIC_ENTRIES } from './topics.js';
import { createVehicleNames } from './vehicleNames.js';
import { createPhraseMatcher, removePlural, splitWords } from './words.js';

const ENTRIES = [...CUE_ENTRIES, ...TOPIC_ENTRIES];
const matchVocabulary = createPhraseMatcher(ENTRIES);
// In order of preference for a misspelling: fillers come last.
const COMMON_WORDS = new Set([
  ...PERIOD_WORDS,
  ...ENTRIES.toReversed().flatMap(([phrase]) => splitWords(phrase)),
]);

const ABBREVIATIONS = new Map(
  Object.entries({
    yr: 'year',
    yrs: 'years',
    mo: 'month',
    mth: 'month',
    wk: 'week',
    wks: 'weeks',
    mi: 'miles',
    maint: 'maintenance',
    wen: 'when',
  }),
);
const INTERJECTION_PATTERN =
  /^(?:(?:ok|okay|alright|right|so|then|cool|great|nice|wow|thanks|hey|hi) )+/;
const QUOTATION_PATTERN = /["“”«»]([^"“”«»]+)["“”«»]/g;
// The word after "at" names a vendor, even one called Total or Renault.
const VENDOR_PATTERN =
  /(?<!look |looking )\bat (?!(?:the|an?|my|our|all|what|which|how|least|most|present|its?|last|now|once)\b)(\p{L}\S*)/gu;
const LIST_SEPARATOR_PATTERN = /(\p{L}+) ?[,;/+] ?(?=(\p{L}+))/gu;
const RECORD_COUNT_PATTERN = /\b(last|latest|top|first) (\d{1,2}|two|three|four|five|ten)\b/;
const RECORD_COUNT_WORDS = { two: 2, three: 3, four: 4, five: 5, ten: 10 };
const COMMAND_PATTERN =
  /^(?:(?:please|can you|could you) )*(?:add(?! up)|log|create|delete|remove|edit|set|remind me to)\b/;

/** Punctuation is dropped later, and "parking, fines" must not become "parking fines". */
function spellOutTopicLists(question) {
  const isTopic = (word) => listTopicsInText(word).length > 0;
  return question.replace(LIST_SEPARATOR_PATTERN, (match, word, nextWord) =>
    isTopic(word) && isTopic(nextWord) ? `${word} and ` : match,
  );
}

function extractRecordCount(text) {
  const count = RECORD_COUNT_PATTERN.exec(text)?.[2];
  return {
    text: text.replace(RECORD_COUNT_PATTERN, '$1'),
    recordCount: count ? (RECORD_COUNT_WORDS[count] ?? Math.max(1, Number(count))) : null,
  };
}

/** "brake repair" is about brakes alone, whereas "brakes and other repairs" is about both. */
function listTopics(tokens) {
  const topics = [...new Set(tokens.flatMap(({ meaning }) => meaning?.topic ?? []))];
  const indexes = tokens.flatMap(({ meaning }, index) => (meaning?.topic ? index : []));
  const tokensBetween = tokens.slice(indexes[0], indexes.at(-1));
  if (tokensBetween.some(({ meaning }) => meaning?.cue === 'and')) return topics;
  return topics.filter(
    (topic) => !topics.some((other) => other !== topic && isWithinTopic(other, topic)),
  );
}

/** Lists the cue of the token at `index`, and those that depend on its words or its neighbour. */
function listTokenCues({ text, meaning }, index, tokens) {
  const nextToken = tokens[index + 1];
  return [
    meaning?.cue,
    index === 0 && text === 'and' && 'leadingAnd',
    // "how much petrol" asks for a quantity, "how much on petrol" for an amount.
    ['how much', 'amount of'].includes(text) && nextToken?.meaning?.topic && 'howMuchOf',
    /^(?:which|what)$/.test(text) && /garage|workshop|mechanic/.test(nextToken?.text) && 'where',
    /lit(?:re|er)|gallon/.test(text) && 'inVolume',
    /kwh|kilowatt/.test(text) && 'inKwh',
    /fill|tank|refuel|charges?$/.test(text) && 'fill',
    /^(?:overdue|late|behind)$/.test(text) && 'overdue',
  ].filter(Boolean);
}

function readTokens(tokens, literalWords) {
  const exceptIndex = tokens.findIndex(({ meaning }) => meaning?.cue === 'except');
  const splitIndex = exceptIndex === -1 ? tokens.length : exceptIndex;
  const unknownWords = tokens.filter(({ meaning }) => !meaning).map(({ text }) => text);
  return {
    cues: [...new Set(tokens.flatMap(listTokenCues))],
    topics: listTopics(tokens.slice(0, splitIndex)),
    excludedTopics: listTopics(tokens.slice(splitIndex)),
    terms: [...literalWords, ...unknownWords],
  };
}

/** Corrects the spelling of `typedWords`, then extracts the names of `vehicles` from them. */
function readVehicles(typedWords, vehicles) {
  const { words: names, extractVehicles } = createVehicleNames(vehicles, COMMON_WORDS);
  const vocabulary = new Set([...names, ...COMMON_WORDS]);
  const words = typedWords.map((typedWord, index) => {
    const word =
      ABBREVIATIONS.get(removePlural(typedWord)) ?? correctSpelling(typedWord, vocabulary);
    const mayBeName =
      ['the', 'my'].includes(typedWords[index - 1]) && !vocabulary.has(removePlural(word));
    return mayBeName ? correctName(word, names) : word;
  });
  return extractVehicles(words);
}

/**
 * Reads what `question` says, without deciding what it asks: a Query without its `intent`, and
 * `isCommand`. `periods` is null if a date is impossible or ambiguous.
 */
export function readQuestion(question, { vehicles, today }) {
  const literalWords = [];
  function takeLiteral(_match, text) {
    literalWords.push(...splitWords(text));
    return '';
  }
  const unquotedText = spellOutTopicLists(question.replace(QUOTATION_PATTERN, takeLiteral));
  const plainText = splitWords(unquotedText).join(' ').replace(INTERJECTION_PATTERN, '');
  const typedWords = splitWords(plainText.replace(VENDOR_PATTERN, takeLiteral));

  const { words, vehicleIds } = readVehicles(typedWords, vehicles);
  const { amountBounds, text: textWithPeriods } = extractAmountBounds(words.join(' '));
  const { periods, text: textWithCount } = extractPeriods(textWithPeriods, today);
  const { recordCount, text } = extractRecordCount(textWithCount);
  return {
    ...readTokens(matchVocabulary(splitWords(text)), literalWords),
    periods,
    vehicleIds,
    amountBounds,
    recordCount,
    currencySymbol: findCurrencySymbol(words.join(' ')),
    isCommand: COMMAND_PATTERN.test(plainText),
  };
}
