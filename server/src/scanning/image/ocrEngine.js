import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { createWorker, OEM } from 'tesseract.js';

const LANGUAGES = ['fra', 'eng'];
const require = createRequire(import.meta.url);

/** tesseract.js reads all languages from one directory, and each data package holds one language. */
async function copyLanguageData(directory) {
  for (const language of LANGUAGES) {
    const fileName = `${language}.traineddata.gz`;
    const sourcePath = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
    await copyFile(sourcePath, path.join(directory, fileName));
  }
}

/** A word's box varies with its letters and with specks, so the word is put on its line's baseline. */
function toWord({ text, confidence, bbox }, { baseline, rowAttributes }) {
  const slope = (baseline.y1 - baseline.y0) / Math.max(baseline.x1 - baseline.x0, 1);
  const bottom = baseline.y0 + slope * (bbox.x0 - baseline.x0);
  const height = Math.min(Math.max(bottom - bbox.y0, 1), rowAttributes.rowHeight);
  return {
    text,
    score: confidence / 100,
    left: bbox.x0,
    right: bbox.x1,
    top: bottom - height,
    bottom,
  };
}

function listWords(blocks) {
  const lines = blocks.flatMap(({ paragraphs }) => paragraphs).flatMap(({ lines }) => lines);
  return lines.flatMap((line) => line.words.map((word) => toWord(word, line)));
}

/** Starts Tesseract. `workDirectory` receives its language data; the caller removes it. */
export async function startOcrEngine(workDirectory) {
  await copyLanguageData(workDirectory);
  const worker = await createWorker(LANGUAGES, OEM.LSTM_ONLY, {
    langPath: workDirectory,
    cacheMethod: 'none',
  });
  // flattenLighting leaves dark text only, so retrying each doubtful line inverted is wasted time.
  await worker.setParameters({ tessedit_do_invert: '0', user_defined_dpi: '300' });

  return {
    /** Returns the words of the `png` buffer; `segmentationMode` is a tesseract.js PSM value. */
    async recognizeWords(png, segmentationMode) {
      await worker.setParameters({ tessedit_pageseg_mode: segmentationMode });
      const { data } = await worker.recognize(png, {}, { text: false, blocks: true });
      return listWords(data.blocks ?? []);
    },
    stop: () => worker.terminate(),
  };
}
