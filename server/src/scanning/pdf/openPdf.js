import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { getDocument, Util, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { SCAN_LIMITS } from '../limits.js';

const PDFJS_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);
const getResourceDirectory = (name) => `${path.join(PDFJS_DIRECTORY, name)}/`;

/** Opens the PDF at `filePath`, passes it to `usePdf`, and closes it. */
export async function withPdf(filePath, usePdf) {
  const pdf = await getDocument({
    data: new Uint8Array(await readFile(filePath)),
    cMapUrl: getResourceDirectory('cmaps'),
    standardFontDataUrl: getResourceDirectory('standard_fonts'),
    wasmUrl: getResourceDirectory('wasm'),
    maxImageSize: SCAN_LIMITS.maxInputPixelCount,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
  try {
    return await usePdf(pdf);
  } finally {
    await pdf.destroy();
  }
}

/** A text item has one box; its words get a share of it by their character count. */
function splitIntoWords({ str: text, width, height, transform }, viewport) {
  const [, , , , left, baseline] = Util.transform(viewport.transform, transform);
  const getX = (index) => left + (width * index) / text.length;
  return [...text.matchAll(/\S+/g)].map((match) => ({
    text: match[0],
    score: 1,
    left: getX(match.index),
    right: getX(match.index + match[0].length),
    top: baseline - 0.75 * height,
    bottom: baseline,
  }));
}

/** Joins the pieces of a word that the PDF draws separately, as it does for ligatures and accents. */
function joinTouchingWords(words) {
  const joinedWords = [];
  for (const word of words) {
    const previous = joinedWords.at(-1);
    const tolerance = 0.1 * (word.bottom - word.top);
    const isTouching =
      previous &&
      Math.abs(word.left - previous.right) < tolerance &&
      Math.abs(word.bottom - previous.bottom) < tolerance;
    if (isTouching) Object.assign(previous, { text: previous.text + word.text, right: word.right });
    else joinedWords.push(word);
  }
  return joinedWords;
}

/** Returns the words in the text layer of the 1-based `pageNumber`. */
export async function readPageWords(pdf, pageNumber) {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return joinTouchingWords(items.flatMap((item) => splitIntoWords(item, viewport)));
}

/** Returns the 1-based `pageNumber` as a JPEG whose longer side is `longSidePx`. */
export async function renderPage(pdf, pageNumber, longSidePx) {
  const page = await pdf.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longSidePx / Math.max(width, height) });
  const { canvas } = pdf.canvasFactory.create(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  );
  await page.render({ canvas, viewport }).promise;
  return canvas.encode('jpeg', 85);
}
