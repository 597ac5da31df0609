const CURRENCY_ABBREVIATION = /\b(eur|usd|gbp|chf|cad|aud|pln|kr|zl|rm|rs)\b/g;

const hasWord = (text) => /[a-z]\.?[a-z]/.test(text.replace(CURRENCY_ABBREVIATION, ''));
const hasValue = (text) => /\d[.,]?\d(?!.*%)/.test(text);

/** In "Due 10/05/2026 Date", only "Date" names what follows. */
function dropEarlierField(cell) {
  const lastWords = cell.split(/\d[.,/-]\d+(?![\d.,]* ?%)\S*/).at(-1);
  return hasWord(lastWords) ? lastWords : cell;
}

/**
 * Returns the text that names `match`: the nearest cell with a word to its left on the same line,
 * or the cell above it when the line is a row of values under a header row.
 */
export function getLabel({ before, above }) {
  const cells = before.split('  ');
  const labelIndex = cells.findLastIndex(hasWord);
  const isHeaderAbove = hasWord(above) && !hasValue(above);
  const isInValueRow = labelIndex === -1 || cells.slice(labelIndex, -1).some(hasValue);
  const label = isHeaderAbove && isInValueRow ? above : dropEarlierField(cells[labelIndex] ?? '');
  // Dropping the points makes "T.T.C." and "TTC" one spelling.
  return label.replace(/(?<=\b[a-z])\.(?=[a-z]\b)/g, '');
}
