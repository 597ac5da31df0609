import { SCAN_LIMITS } from '../limits.js';
import { samplePixel, WHITE } from './grayImage.js';

/** Crops `image` to its text and warps it so that lines are level and glyphs `glyphHeightPx` tall. */
export function straightenText(image, geometry, glyphHeightPx) {
  const { centerX, centerY, angle, convergence, glyphHeight, bounds } = geometry;
  const textWidth = bounds.right - bounds.left;
  const textHeight = bounds.bottom - bounds.top;
  const scale = Math.min(
    glyphHeightPx / glyphHeight,
    Math.sqrt(SCAN_LIMITS.maxOcrPixelCount / (textWidth * textHeight)),
  );
  const width = Math.ceil(textWidth * scale);
  const height = Math.ceil(textHeight * scale);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];

  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const along = bounds.left + column / scale;
      const across = (bounds.top + row / scale) * (1 + convergence * along);
      const x = centerX + along * cos - across * sin;
      const y = centerY + along * sin + across * cos;
      pixels[row * width + column] = samplePixel(image, x, y, WHITE);
    }
  }
  return { pixels, width, height };
}
