import { foldText } from '../../../../domain/text.js';

// A word is `{ text, score, left, right, top, bottom }`, with `bottom` its baseline and `score` the
// OCR score from 0 to 1. A line is `{ text, words, cells, top, bottom }`: its `text` is folded,
// with one space between words and two between cells (runs of words that a wide gap separates).

const CELL_GAP_IN_HEIGHTS = 1.5;
const MAX_BASELINE_OFFSET_IN_HEIGHTS = 0.6;

const getHeight = ({ top, bottom }) => bottom - top;
const getMiddle = ({ top, bottom }) => (top + bottom) / 2;
const isAlphanumeric = ({ text }) => /[\p{L}\d]/u.test(text);

function getMedianHeight(words) {
  return words.map(getHeight).sort((a, b) => a - b)[Math.floor(words.length / 2)];
}

/** Compares with the row's last full word, not its first, so that a row may slope or curl. */
function getRowOffset(row, word) {
  const reference = row.findLast(isAlphanumeric) ?? row.at(-1);
  const height = Math.max(getHeight(reference), getHeight(word), 1);
  return Math.abs(reference.bottom - word.bottom) / height;
}

function groupIntoRows(words) {
  const rows = [];
  for (const word of words.toSorted((a, b) => a.left - b.left)) {
    const offsets = rows.map((row) => getRowOffset(row, word));
    const minOffset = Math.min(...offsets);
    if (minOffset <= MAX_BASELINE_OFFSET_IN_HEIGHTS) rows[offsets.indexOf(minOffset)].push(word);
    else rows.push([word]);
  }
  return rows;
}

function createCell(words) {
  return {
    text: words.map(({ text }) => text).join(' '),
    words,
    left: words[0].left,
    right: words.at(-1).right,
    height: getMedianHeight(words),
  };
}

function createLine(row) {
  const height = getMedianHeight(row);
  const cellWords = [];
  let text = '';
  const words = row.map((word, index) => {
    const startsCell =
      index === 0 || word.left - row[index - 1].right > CELL_GAP_IN_HEIGHTS * height;
    if (startsCell) cellWords.push([]);
    if (index > 0) text += startsCell ? '  ' : ' ';
    const start = text.length;
    text += foldText(word.text);
    const placedWord = { ...word, start, end: text.length };
    cellWords.at(-1).push(placedWord);
    return placedWord;
  });
  const middle = row.map(getMiddle).sort((a, b) => a - b)[Math.floor(row.length / 2)];
  const cells = cellWords.map(createCell);
  return { text, words, cells, top: middle - height / 2, bottom: middle + height / 2 };
}

/** Arranges the `words` of one page into lines, from top to bottom. */
export function layOutLines(words) {
  // OCR reads table rules and the paper's edge as bars and underscores.
  const textWords = words.filter(({ text }) => /[^\s|_[\]{}]/.test(text));
  return groupIntoRows(textWords)
    .map(createLine)
    .sort((a, b) => getMiddle(a) - getMiddle(b));
}
