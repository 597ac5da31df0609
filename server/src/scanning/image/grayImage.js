import sharp from 'sharp';

import { SCAN_LIMITS } from '../limits.js';

// A gray image is `{ pixels, width, height }`, with one byte a pixel, row by row.

export const WHITE = 255;

/** Runs the sharp `pipeline` and returns its first channel as a gray image. */
export async function toGrayImage(pipeline) {
  const { data, info } = await pipeline
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function toPipeline({ pixels, width, height }) {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** Decodes a JPEG or PNG `input` (path or buffer), upright and scaled to the analysis size. */
export function decodeGrayImage(input) {
  const { maxInputPixelCount, maxAnalysisSidePx } = SCAN_LIMITS;
  return toGrayImage(
    sharp(input, { limitInputPixels: maxInputPixelCount })
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(maxAnalysisSidePx, maxAnalysisSidePx, { fit: 'inside' })
      .greyscale(),
  );
}

/** Returns the bilinear interpolation of `image` at (`x`, `y`), or `outsideValue` beyond it. */
export function samplePixel({ pixels, width, height }, x, y, outsideValue) {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return outsideValue;
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index = row * width + column;
  const upper = pixels[index] + (pixels[index + 1] - pixels[index]) * (x - column);
  const lower =
    pixels[index + width] + (pixels[index + width + 1] - pixels[index + width]) * (x - column);
  return upper + (lower - upper) * (y - row);
}
