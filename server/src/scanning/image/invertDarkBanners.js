import { extractRegion } from './extractRegion.js';
import { toGrayImage, toPipeline } from './grayImage.js';
import { closeImage, dilateImage, erodeImage, openImage } from './morphology.js';

const ANALYSIS_SCALE = 1 / 4;
// In pixels at ANALYSIS_SCALE. Each window is sized between two things that it has to tell apart.
const STROKE_RADIUS_PX = 2; // Wider than a stroke, narrower than a banner.
const PAPER_RADIUS_PX = 24; // Wider than a banner, narrower than a shadow.
const MIN_BANNER_AREA_PX = 250;
const MAX_BANNER_LEVEL_SHARE = 0.62;
const MIN_SOLID_SHARE = 0.12;

/** `levels` holds the `image`, its `filled` and `dilated` versions and the `paper`, at ANALYSIS_SCALE. */
function isBanner(region, { image, dilated, paper }) {
  if (region.length < MIN_BANNER_AREA_PX) return false;
  // A bold word is filled too, but none of its strokes is thick enough to survive the dilation.
  const solidCount = region.filter(
    (index) => dilated[index] < MAX_BANNER_LEVEL_SHARE * paper[index],
  ).length;
  // A narrow shadow is solid too, but its text is darker than it, not lighter.
  const shares = region.map((index) => image[index] / paper[index]).sort((a, b) => a - b);
  const median = shares[Math.floor(shares.length / 2)];
  const lighterCount = shares.filter((share) => share > median + 0.3 * (1 - median)).length;
  const darkerCount = shares.filter((share) => share < median - 0.12).length;
  return solidCount >= MIN_SOLID_SHARE * region.length && lighterCount > darkerCount;
}

function createBannerMask(levels, { width, height }) {
  const { filled, paper } = levels;
  const darkMask = filled.map((level, index) =>
    Number(level < MAX_BANNER_LEVEL_SHARE * paper[index]),
  );
  const pixels = new Uint8Array(darkMask.length);
  for (let index = 0; index < darkMask.length; index += 1) {
    const region = darkMask[index] ? extractRegion(darkMask, width, index) : [];
    if (isBanner(region, levels)) region.forEach((regionIndex) => (pixels[regionIndex] = 1));
  }
  return { pixels, width, height };
}

/** Turns light text on a dark banner, as in letterheads and totals, into dark text on paper. */
export async function invertDarkBanners(image) {
  const reducedWidth = Math.ceil(image.width * ANALYSIS_SCALE);
  const reduced = await toGrayImage(
    toPipeline(image).resize(reducedWidth, null, { kernel: 'linear' }),
  );
  const filled = openImage(reduced, STROKE_RADIUS_PX).pixels;
  const dilated = dilateImage(reduced, STROKE_RADIUS_PX).pixels;
  const paper = closeImage(reduced, PAPER_RADIUS_PX).pixels;
  const mask = createBannerMask({ image: reduced.pixels, filled, dilated, paper }, reduced);
  // The banner's outline lies between these two masks, and is erased.
  const outerMask = dilateImage(mask, 1).pixels;
  const innerMask = erodeImage(mask, 1).pixels;

  const pixels = Uint8ClampedArray.from(image.pixels);
  for (let y = 0; y < image.height; y += 1) {
    const rowStart = Math.floor((y * reduced.height) / image.height) * reduced.width;
    for (let x = 0; x < image.width; x += 1) {
      const reducedIndex = rowStart + Math.floor((x * reduced.width) / image.width);
      if (!outerMask[reducedIndex]) continue;
      const index = y * image.width + x;
      const ink = innerMask[reducedIndex] ? Math.max(pixels[index] - filled[reducedIndex], 0) : 0;
      pixels[index] = paper[reducedIndex] - ink;
    }
  }
  return { ...image, pixels };
}
