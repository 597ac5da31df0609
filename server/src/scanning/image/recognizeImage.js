import { PSM } from 'tesseract.js';

import { sumBy } from '../../../../domain/numbers.js';
import { eraseRules } from './eraseRules.js';
import { findGlyphs } from './findGlyphs.js';
import { flattenLighting } from './flattenLighting.js';
import { decodeGrayImage, toGrayImage, toPipeline } from './grayImage.js';
import { invertDarkBanners } from './invertDarkBanners.js';
import { straightenText } from './straightenText.js';
import { measureTextGeometry } from './textGeometry.js';

const MIN_GLYPH_COUNT = 10;
const MIN_UPRIGHT_SCORE = 0.7;

// The passes differ in scale, filtering and segmentation, so they seldom make the same mistake.
const OCR_PASSES = [
  { glyphHeightPx: 24, blurSigma: 0.3, sharpenSigma: 2, segmentationMode: PSM.SINGLE_BLOCK },
  { glyphHeightPx: 30, blurSigma: 1.2, sharpenSigma: 3.5, segmentationMode: PSM.SPARSE_TEXT },
];

function getMeanScore(words) {
  const characterCount = sumBy(words, ({ text }) => text.length);
  return sumBy(words, ({ text, score }) => text.length * score) / Math.max(characterCount, 1);
}

/** Returns one list of words for each OCR pass over the JPEG or PNG `input`; none without text. */
export async function recognizeImage(ocrEngine, input) {
  const image = await flattenLighting(await invertDarkBanners(await decodeGrayImage(input)));
  // The blur joins the dots of thermal and dot-matrix print into characters.
  const glyphs = findGlyphs(await toGrayImage(toPipeline(image).blur(1.2)));
  if (glyphs.length < MIN_GLYPH_COUNT) return [];
  const geometry = measureTextGeometry(glyphs);

  async function runPass(pass, rotationDegrees) {
    const { glyphHeightPx, blurSigma, sharpenSigma, segmentationMode } = pass;
    const textImage = eraseRules(straightenText(image, geometry, glyphHeightPx));
    const png = await toPipeline(textImage)
      .rotate(rotationDegrees)
      .blur(blurSigma)
      .sharpen({ sigma: sharpenSigma, m1: 0, m2: 1.5, y2: 60, y3: 60 })
      .toColourspace('b-w')
      .png({ compressionLevel: 1 })
      .toBuffer();
    return { rotationDegrees, words: await ocrEngine.recognizeWords(png, segmentationMode) };
  }

  // The geometry cannot tell a level line from one that is upside down; the OCR score can.
  const [firstPass, secondPass] = OCR_PASSES;
  let first = await runPass(firstPass, 0);
  if (getMeanScore(first.words) < MIN_UPRIGHT_SCORE) {
    const inverted = await runPass(firstPass, 180);
    if (getMeanScore(inverted.words) > getMeanScore(first.words)) first = inverted;
  }
  const second = await runPass(secondPass, first.rotationDegrees);
  return [first.words, second.words];
}
