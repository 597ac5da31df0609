import { foldText } from '../../../../domain/text.js';

const CONTRACTION_PATTERN = /'(?:s|d|ve|m|re|ll)\b/g;
const WORD_PATTERN = /\d{4}-\d\d-\d\d|\d+(?:[.,/]\d+)+|[\p{L}\p{N}]+|[€$£&]/gu;

/** Splits `text` into words without case, accents, punctuation or contractions. */
export function splitWords(text) {
  const foldedText = foldText(text)
    .replace(CONTRACTION_PATTERN, '')
    .replaceAll("can't", 'can not')
    .replaceAll("n't", ' not');
  return foldedText.match(WORD_PATTERN) ?? [];
}

export function removePlural(word) {
  if (word.length <= 3 || word.endsWith('ss')) return word;
  return word.replace(/ies$/, 'y').replace(/(?<=sh|ch|x)es$|s$/, '');
}

/** Splits a comma-separated list, as the vocabulary files write them. */
export function splitPhrases(text) {
  return text.split(',').map((phrase) => phrase.trim());
}

const toPhraseKey = (words) => words.map(removePlural).join(' ');

/**
 * Returns `matchPhrases(words)` for `entries` of `[phrase, meaning]`. It splits `words` into
 * `{ text, meaning }` tokens, the longest phrase first; an unknown word's `meaning` is undefined.
 */
export function createPhraseMatcher(entries) {
  const meanings = new Map(
    entries.map(([phrase, meaning]) => [toPhraseKey(splitWords(phrase)), meaning]),
  );
  const maxLength = Math.max(1, ...[...meanings.keys()].map((key) => key.split(' ').length));

  function matchAt(words, start) {
    for (let length = Math.min(maxLength, words.length - start); length > 0; length -= 1) {
      const meaning = meanings.get(toPhraseKey(words.slice(start, start + length)));
      if (meaning) return { length, meaning };
    }
    return { length: 1 };
  }

  return function matchPhrases(words) {
    const tokens = [];
    for (let start = 0; start < words.length;) {
      const { length, meaning } = matchAt(words, start);
      tokens.push({ text: words.slice(start, start + length).join(' '), meaning });
      start += length;
    }
    return tokens;
  };
}
