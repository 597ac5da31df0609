const MAX_CAPTION_DISTANCE_IN_HEIGHTS = 3;

/** Returns the folded text of the cell that stands just above the span from `left` to `right`. */
export function findCaptionAbove(lines, lineIndex, { left, right }) {
  const line = lines[lineIndex];
  const minBottom = line.top - MAX_CAPTION_DISTANCE_IN_HEIGHTS * (line.bottom - line.top);
  for (const lineAbove of lines.slice(Math.max(0, lineIndex - 2), lineIndex).reverse()) {
    const cell = lineAbove.cells.find((other) => other.left < right && other.right > left);
    if (cell && lineAbove.bottom >= minBottom) {
      return lineAbove.text.slice(cell.words[0].start, cell.words.at(-1).end);
    }
  }
  return '';
}

/**
 * Finds the global regular expression `pattern` in the folded text of `lines`. Each match has its
 * `text`, capture `groups`, `words`, lowest OCR `score`, `lineIndex`, and the text `before`, `after`
 * and `above` it.
 */
export function findMatches(lines, pattern) {
  return lines.flatMap((line, lineIndex) =>
    [...line.text.matchAll(pattern)].map((match) => {
      const end = match.index + match[0].length;
      const words = line.words.filter((word) => word.start < end && word.end > match.index);
      const span = { left: words[0].left, right: words.at(-1).right };
      return {
        text: match[0],
        groups: match.groups ?? {},
        words,
        score: Math.min(...words.map(({ score }) => score)),
        lineIndex,
        before: line.text.slice(0, match.index),
        after: line.text.slice(end),
        above: findCaptionAbove(lines, lineIndex, span),
      };
    }),
  );
}

/** Returns a non-global expression that matches any of the regular expression `sources` as a word. */
export function matchAnyWord(sources) {
  return new RegExp(`(?<![a-z])(?:${sources.join('|')})(?![a-z])`);
}

export function containsText(lines, pattern) {
  return lines.some(({ text }) => pattern.test(text));
}
