import { extractRegion } from './extractRegion.js';

const INK_THRESHOLD = 170;
const MIN_GLYPH_SIZE_PX = 7;
const MAX_GLYPH_SIZE_PX = 160;
const MIN_INK_SHARE = 0.15;

function measureRegion(indexes, imageWidth) {
  const box = { left: Infinity, right: 0, top: Infinity, bottom: 0 };
  for (const index of indexes) {
    const x = index % imageWidth;
    const y = (index - x) / imageWidth;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
  }
  return {
    x: (box.left + box.right) / 2,
    y: (box.top + box.bottom) / 2,
    width: box.right - box.left,
    height: box.bottom - box.top,
    pixelCount: indexes.length,
  };
}

function isGlyphShaped({ width, height, pixelCount }) {
  const longSide = Math.max(width, height);
  return (
    longSide >= MIN_GLYPH_SIZE_PX &&
    longSide <= MAX_GLYPH_SIZE_PX &&
    longSide <= 6 * Math.min(width, height) &&
    pixelCount >= MIN_INK_SHARE * width * height
  );
}

/** Returns `{ x, y, width, height }` of each ink blob of `image` that could be a character. */
export function findGlyphs({ pixels, width }) {
  const inkMask = pixels.map((value) => (value < INK_THRESHOLD ? 1 : 0));
  const glyphs = [];
  for (let index = 0; index < inkMask.length; index += 1) {
    if (inkMask[index]) glyphs.push(measureRegion(extractRegion(inkMask, width, index), width));
  }
  return glyphs.filter(isGlyphShaped);
}
