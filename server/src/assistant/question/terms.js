import { removePlural, splitWords } from './words.js';

// A term is a word of the question outside the vocabulary, which a record's texts must hold.

const MIN_PREFIX_LENGTH = 4;

const getStem = (term) => removePlural(term).replace(/(?<=.{4})(?:ed|ing|ion|ment)$/, '');

/** Tells whether `text` holds every one of `terms`; "rotated" also finds "rotation". */
export function hasTerms(text, terms) {
  if (terms.length === 0) return true;
  const words = splitWords(text).map(removePlural);
  const joinedPairs = words.slice(1).map((word, index) => words[index] + word);
  return terms.every((term) => {
    const singular = removePlural(term);
    const stem = getStem(term);
    const isMatch = (word) =>
      word === singular || (stem.length >= MIN_PREFIX_LENGTH && word.startsWith(stem));
    return words.some(isMatch) || joinedPairs.includes(singular);
  });
}

/**
 * Lists the letters that any text with `term` has, in order. A "y" can be the "ies" of a plural.
 */
export function listRequiredLetters(term) {
  return [...getStem(term)].filter((letter) => letter !== 'y');
}
