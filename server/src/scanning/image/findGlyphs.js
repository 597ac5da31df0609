const INK_THRESHOLD = 170;
const MIN_GLYPH_SIZE_PX = 7;
const MAX_GLYPH_SIZE_PX = 160;
const MIN_INK_SHARE = 0.15;

/** Returns the connected component at `startIndex`, and clears its pixels in `inkMask`. */
function extractComponent(inkMask, width, startIndex) {
  const box = { left: Infinity, right: 0, top: Infinity, bottom: 0 };
  const stack = [startIndex];
  inkMask[startIndex] = 0;
  let pixelCount = 0;
  while (stack.length > 0) {
    const index = stack.pop();
    const x = index % width;
    const y = (index - x) / width;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.top = Math.min(box.top, y);
    box.bottom = Math.max(box.bottom, y + 1);
    pixelCount += 1;
    for (const neighborIndex of [index - 1, index + 1, index - width, index + width]) {
      if (inkMask[neighborIndex]) {
        inkMask[neighborIndex] = 0;
        stack.push(neighborIndex);
      }
    }
  }
  return {
    x: (box.left + box.right) / 2,
    y: (box.top + box.bottom) / 2,
    width: box.right - box.left,
    height: box.bottom - box.top,
    pixelCount,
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
    if (inkMask[index]) glyphs.push(extractComponent(inkMask, width, index));
  }
  return glyphs.filter(isGlyphShaped);
}
