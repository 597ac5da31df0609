import { toGrayImage, toPipeline, WHITE } from './grayImage.js';
import { closeImage } from './morphology.js';

const BACKGROUND_SCALE = 1 / 4;
// At BACKGROUND_SCALE, the window is wider than the stroke of a headline.
const CLOSING_RADIUS_PX = 5;
// Keeps the sensor noise of a dark table from being amplified into ink.
const MIN_BACKGROUND_SHARE = 0.45;
const TILE_SIZE_PX = 80;
// Text covers less of a tile than 1 - NOISE_PERCENTILE, so that percentile measures the paper.
const NOISE_PERCENTILE = 0.4;
const NOISE_FLOOR_GAIN = 2.2;
const INK_PERCENTILE = 0.999;
const MARGIN_SHARE = 0.06;
const MIN_INK_DARKNESS = 50;

/** A morphological closing removes the text and keeps the edges of shadows and of the paper. */
async function estimateBackground(image) {
  const reducedWidth = Math.ceil(image.width * BACKGROUND_SCALE);
  const reduced = await toGrayImage(toPipeline(image).resize(reducedWidth));
  const closed = closeImage(reduced, CLOSING_RADIUS_PX);
  return toGrayImage(toPipeline(closed).resize(image.width, image.height, { fit: 'fill' }));
}

function getPercentile(values, share) {
  const histogram = new Uint32Array(WHITE + 1);
  for (const value of values) histogram[value] += 1;
  let remainingCount = values.length * share;
  return histogram.findIndex((count) => (remainingCount -= count) < 0);
}

/** Returns how much darker than its background each pixel of `image` is. */
async function measureDarkness(image) {
  const background = await estimateBackground(image);
  const minLevel = Math.max(MIN_BACKGROUND_SHARE * getPercentile(background.pixels, 0.9), 1);
  const pixels = new Uint8ClampedArray(image.pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    const level = background.pixels[index];
    pixels[index] = (WHITE * (level - image.pixels[index])) / Math.max(level, minLevel);
  }
  return { ...image, pixels };
}

/** Returns the local darkness that is not ink: sensor noise, security patterns, wood grain. */
function estimateNoiseFloor({ pixels, width, height }) {
  const tiles = {
    width: Math.ceil(width / TILE_SIZE_PX),
    height: Math.ceil(height / TILE_SIZE_PX),
  };
  const valuesByTile = Array.from({ length: tiles.width * tiles.height }, () => []);
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const tileIndex = Math.floor(y / TILE_SIZE_PX) * tiles.width + Math.floor(x / TILE_SIZE_PX);
      valuesByTile[tileIndex].push(pixels[y * width + x]);
    }
  }
  const levels = Uint8ClampedArray.from(
    valuesByTile,
    (values) => NOISE_FLOOR_GAIN * getPercentile(values, NOISE_PERCENTILE),
  );
  const pipeline = toPipeline({ ...tiles, pixels: levels });
  return toGrayImage(pipeline.resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

/** Leaves out the margins, where a scanner's black border would pass for ink on faded paper. */
async function measureInkDarkness(ink) {
  const left = Math.floor(ink.width * MARGIN_SHARE);
  const top = Math.floor(ink.height * MARGIN_SHARE);
  const region = { left, top, width: ink.width - 2 * left, height: ink.height - 2 * top };
  const { pixels } = await toGrayImage(toPipeline(ink).extract(region));
  return Math.max(getPercentile(pixels, INK_PERCENTILE), MIN_INK_DARKNESS);
}

/** Removes shadows, tints and patterns from `image`, and stretches it to black ink on white paper. */
export async function flattenLighting(image) {
  const darkness = await measureDarkness(image);
  const noiseFloor = await estimateNoiseFloor(darkness);
  const ink = darkness.pixels.map((value, index) => value - noiseFloor.pixels[index]);
  const gain = WHITE / (await measureInkDarkness({ ...image, pixels: ink }));
  return { ...image, pixels: ink.map((value) => WHITE - value * gain) };
}
