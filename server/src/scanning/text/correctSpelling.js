const MIN_CORRECTED_LENGTH = 5;

/** Tells whether one inserted, deleted or replaced character turns `word` into `other`. */
function isOneEditApart(word, other) {
  const index = [...word].findIndex((character, position) => character !== other[position]);
  const start = index === -1 ? word.length : index;
  return (
    word.slice(start + 1) === other.slice(start + 1) ||
    word.slice(start + 1) === other.slice(start) ||
    word.slice(start) === other.slice(start + 1)
  );
}

/** Replaces each word of the folded `text` that misses a word of `vocabulary` by one character. */
export function correctSpelling(text, vocabulary) {
  return text.replace(/[a-z\d]+/g, (word) => {
    if (word.length < MIN_CORRECTED_LENGTH || vocabulary.includes(word)) return word;
    return vocabulary.find((entry) => isOneEditApart(word, entry)) ?? word;
  });
}
