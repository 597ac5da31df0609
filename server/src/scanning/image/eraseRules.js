import { WHITE } from './grayImage.js';

// In pixels of a straightened image, whose glyphs are 24 to 30 px tall.
const MIN_RULE_LENGTH_PX = 90;
const RULE_CLEARANCE_PX = 5;
const ERASED_RADIUS_PX = 2;
const MIN_RULE_CONTRAST = 30;

/** Erases the rules along one axis; the strides are the index steps along and across that axis. */
function eraseAlongAxis(source, output, { length, breadth, alongStride, acrossStride }) {
  const clearance = RULE_CLEARANCE_PX * acrossStride;
  const isThinInk = (index) =>
    Math.min(source[index - clearance], source[index + clearance]) - source[index] >
    MIN_RULE_CONTRAST;

  for (let across = RULE_CLEARANCE_PX; across < breadth - RULE_CLEARANCE_PX; across += 1) {
    let runLength = 0;
    for (let along = 0; along <= length; along += 1) {
      const index = across * acrossStride + along * alongStride;
      if (along < length && isThinInk(index)) {
        runLength += 1;
        continue;
      }
      for (let step = 1; runLength >= MIN_RULE_LENGTH_PX && step <= runLength; step += 1) {
        for (let offset = -ERASED_RADIUS_PX; offset <= ERASED_RADIUS_PX; offset += 1) {
          output[index - step * alongStride + offset * acrossStride] = WHITE;
        }
      }
      runLength = 0;
    }
  }
}

/** Removes the long thin lines of tables from a straightened image: Tesseract reads them as text. */
export function eraseRules({ pixels, width, height }) {
  const output = pixels.slice();
  eraseAlongAxis(pixels, output, {
    length: width,
    breadth: height,
    alongStride: 1,
    acrossStride: width,
  });
  eraseAlongAxis(pixels, output, {
    length: height,
    breadth: width,
    alongStride: width,
    acrossStride: 1,
  });
  return { pixels: output, width, height };
}
