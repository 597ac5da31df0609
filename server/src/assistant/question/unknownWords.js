import { splitWords } from './words.js';

const DETERMINERS = ['the', 'a', 'an', 'my', 'our'];
const INTRODUCING_WORDS =
  `on at in of about with from to by over during since before after per every
  each this last next past did does has when while`.split(/\s+/);
const PARTICIPLE_PATTERN = /^.{3,}ed$/;
// A capitalised word within a sentence, or the word after a possessive.
const NAME_PATTERN = /(?<=[\p{L},] )\p{Lu}\p{Ll}+|(?<=['’]s )\p{L}+/gu;

/** Tells whether the token at `index` stands where a thing, a place or a person would. */
function isInNamingPosition(tokens, index) {
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  if (DETERMINERS.includes(previous?.text)) return tokens[index - 2]?.text !== 'for';
  if (INTRODUCING_WORDS.includes(previous?.text)) return true;
  // "the tyre valves" names a thing; "the tyres rotated" does not.
  if (previous?.meaning?.topic) return !PARTICIPLE_PATTERN.test(tokens[index].text);
  const isQualifiable = (token) => ['money', 'search'].includes(token?.meaning?.cue);
  return isQualifiable(previous) || isQualifiable(next) || Boolean(next?.meaning?.topic);
}

/**
 * Lists the `tokens` of `question` outside the vocabulary, as `{ text, isOptional }`. "pump" in "fuel
 * pump" decides the answer; "gobbled" in "what has it gobbled up in fuel" is optional.
 */
export function listUnknownWords(tokens, question) {
  const names = (question.match(NAME_PATTERN) ?? []).flatMap(splitWords);
  return tokens.flatMap(({ text, meaning }, index) => {
    if (meaning) return [];
    const isRequired = names.includes(text) || /\d/.test(text) || isInNamingPosition(tokens, index);
    return { text, isOptional: !isRequired };
  });
}
