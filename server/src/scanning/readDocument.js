import { recognizeImage } from './image/recognizeImage.js';
import { SCAN_LIMITS } from './limits.js';
import { readPageWords, renderPage } from './pdf/openPdf.js';
import { layOutLines } from './text/layOutLines.js';

// A transcript is the lines of a whole document as one OCR pass, or the text layer, gives them.

// A scanner app's watermark is a text layer too, but a short one.
const MIN_TEXT_LAYER_WORD_COUNT = 12;

const listPageNumbers = (pageCount) => Array.from({ length: pageCount }, (_, index) => index + 1);

/** Keeps the first pages and the last one, which holds an invoice's total. */
function selectPageNumbers(pageCount, maxPageCount) {
  return [...listPageNumbers(Math.min(pageCount, maxPageCount) - 1), pageCount];
}

/** Returns the transcripts of the JPEG or PNG `input`. */
export async function transcribeImage(getOcrEngine, input) {
  const passes = await recognizeImage(await getOcrEngine(), input);
  return passes.map(layOutLines);
}

/** Returns the transcript of the text layer of `pdf` or, without one, those of its rendered pages. */
export async function transcribePdf(getOcrEngine, pdf) {
  const { maxTextLayerPageCount, maxOcrPageCount, maxAnalysisSidePx } = SCAN_LIMITS;
  const wordsByPage = await Promise.all(
    selectPageNumbers(pdf.numPages, maxTextLayerPageCount).map((pageNumber) =>
      readPageWords(pdf, pageNumber),
    ),
  );
  if (wordsByPage.some((words) => words.length >= MIN_TEXT_LAYER_WORD_COUNT)) {
    return [wordsByPage.flatMap(layOutLines)];
  }

  const transcripts = [];
  for (const pageNumber of selectPageNumbers(pdf.numPages, maxOcrPageCount)) {
    const jpeg = await renderPage(pdf, pageNumber, maxAnalysisSidePx);
    (await transcribeImage(getOcrEngine, jpeg)).forEach((lines, passIndex) => {
      transcripts[passIndex] = [...(transcripts[passIndex] ?? []), ...lines];
    });
  }
  return transcripts;
}
