import { layOutLines } from '../../src/scanning/text/layOutLines.js';

export const TODAY = '2026-06-15';

const [CHARACTER_WIDTH, CHARACTER_HEIGHT, LINE_PITCH] = [10, 12, 20];

/** Lays out monospaced `text` as one transcript; two spaces separate cells. */
export function toTranscript(text, score = 1) {
  const words = text.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map((match) => ({
      text: match[0],
      score,
      left: match.index * CHARACTER_WIDTH,
      right: (match.index + match[0].length) * CHARACTER_WIDTH,
      top: lineIndex * LINE_PITCH,
      bottom: lineIndex * LINE_PITCH + CHARACTER_HEIGHT,
    })),
  );
  return layOutLines(words);
}
