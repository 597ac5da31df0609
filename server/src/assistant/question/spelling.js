import { removePlural } from './words.js';

// In a short word, one wrong letter usually makes another real word: "tools" is not "tolls".
const MIN_LENGTHS = { transposition: 3, omission: 5, insertion: 5, substitution: 7 };
const MIN_NAME_LENGTH = 4;

/** Returns the name of the single edit that turns `expected` into `typed`, or null. */
function findEdit(typed, expected) {
  let index = 0;
  while (index < typed.length && typed[index] === expected[index]) index += 1;
  const isRestEqual = (typedOffset, expectedOffset) =>
    typed.slice(index + typedOffset) === expected.slice(index + expectedOffset);

  const isSwapped = typed[index] === expected[index + 1] && typed[index + 1] === expected[index];
  if (isSwapped && isRestEqual(2, 2)) return 'transposition';
  // People seldom mistype a first letter, and "paint" is not "faint".
  if (index === 0) return null;
  if (isRestEqual(0, 1)) return 'omission';
  if (isRestEqual(1, 0)) return 'insertion';
  return isRestEqual(1, 1) ? 'substitution' : null;
}

function isTypoOf(typed, expected) {
  const edit = findEdit(typed, expected);
  if (edit === null) return false;
  const isDoubledLetter = edit === 'insertion' && typed.replace(/(.)\1/, '$1') === expected;
  return isDoubledLetter || expected.length >= MIN_LENGTHS[edit];
}

/** Returns the word of the Set `vocabulary` that `word` misspells, or else `word` itself. */
export function correctSpelling(word, vocabulary) {
  const singular = removePlural(word);
  if (vocabulary.has(word) || vocabulary.has(singular) || !/^[a-z]+$/.test(word)) return word;
  for (const typed of [word, singular]) {
    for (const expected of vocabulary) if (isTypoOf(typed, expected)) return expected;
  }
  return word;
}

/** Where a name is expected, as after "my", one wrong letter is a typo even in a short word. */
export function correctName(word, names) {
  const isTypo = (name) =>
    name.length >= MIN_NAME_LENGTH && /^[a-z]+$/.test(name) && findEdit(word, name) !== null;
  return names.includes(word) ? word : (names.find(isTypo) ?? word);
}
