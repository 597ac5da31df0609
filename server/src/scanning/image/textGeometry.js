import { sumBy } from '../../../../domain/numbers.js';

// A geometry maps image pixels to a frame in which text lines are horizontal. It is a rotation by
// `angle` about (`centerX`, `centerY`), then a perspective term `convergence`, per pixel along a line.

const DEGREE = Math.PI / 180;
const MAX_SAMPLE_COUNT = 3000;
const UPRIGHT_BIAS = 0.15;
const MARGIN_IN_GLYPHS = 4;

function getMedian(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

function listSteps(center, step, stepCount) {
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => center + (index - stepCount) * step,
  );
}

/** Returns the median of `getSize` over the ink of `glyphs`, so that specks of noise weigh little. */
function getTypicalSize(glyphs, getSize) {
  const sortedGlyphs = glyphs.toSorted((a, b) => getSize(a) - getSize(b));
  const getWeight = ({ pixelCount }) => Math.sqrt(pixelCount);
  let remainingWeight = sumBy(glyphs, getWeight) / 2;
  return getSize(sortedGlyphs.find((glyph) => (remainingWeight -= getWeight(glyph)) <= 0));
}

function toTextPoint({ centerX, centerY, angle, convergence }, { x, y }) {
  const along = (x - centerX) * Math.cos(angle) + (y - centerY) * Math.sin(angle);
  const across = (y - centerY) * Math.cos(angle) - (x - centerX) * Math.sin(angle);
  return { x: along, y: across / (1 + convergence * along) };
}

/** Is high when `glyphs` fall into few rows of `rowHeight`: the energy of their projection profile. */
function scoreAlignment(glyphs, geometry, rowHeight) {
  const profile = new Map();
  for (const glyph of glyphs) {
    const position = toTextPoint(geometry, glyph).y / rowHeight;
    const row = Math.floor(position);
    profile.set(row, (profile.get(row) ?? 0) + row + 1 - position);
    profile.set(row + 1, (profile.get(row + 1) ?? 0) + position - row);
  }
  return sumBy([...profile.values()], (count) => count ** 2);
}

/** Returns the direction of the text, within a few degrees, from each glyph's nearest neighbour. */
function estimateTextDirection(glyphs, glyphSize) {
  // A closer neighbour is a fragment of the same character.
  const minDistance = (glyphSize / 2) ** 2;
  let [sumCos, sumSin] = [0, 0];
  for (const glyph of glyphs) {
    let nearest = { distance: Infinity, angle: 0 };
    for (const other of glyphs) {
      const distance = (other.x - glyph.x) ** 2 + (other.y - glyph.y) ** 2;
      if (distance > minDistance && distance < nearest.distance) {
        nearest = { distance, angle: Math.atan2(other.y - glyph.y, other.x - glyph.x) };
      }
    }
    // Doubling the angle makes a neighbour on the left agree with one on the right.
    sumCos += Math.cos(2 * nearest.angle);
    sumSin += Math.sin(2 * nearest.angle);
  }
  // Most photos are upright, which decides when the neighbours do not.
  return Math.atan2(sumSin, sumCos + UPRIGHT_BIAS * glyphs.length) / 2;
}

function selectBestGeometry(glyphs, candidates, glyphSize) {
  const scores = candidates.map((geometry) => scoreAlignment(glyphs, geometry, glyphSize / 2));
  return candidates[scores.indexOf(Math.max(...scores))];
}

function fitGeometry(glyphs, glyphSize) {
  const unrotated = {
    centerX: getMedian(glyphs.map(({ x }) => x)),
    centerY: getMedian(glyphs.map(({ y }) => y)),
    convergence: 0,
  };
  const coarseAngles = listSteps(estimateTextDirection(glyphs, glyphSize), DEGREE / 2, 50);
  const coarse = selectBestGeometry(
    glyphs,
    coarseAngles.map((angle) => ({ ...unrotated, angle })),
    glyphSize,
  );
  const fineCandidates = listSteps(coarse.angle, DEGREE / 5, 12).flatMap((angle) =>
    listSteps(0, 1e-5, 16).map((convergence) => ({ ...coarse, angle, convergence })),
  );
  return selectBestGeometry(glyphs, fineCandidates, glyphSize);
}

/** Returns the geometry of the non-empty `glyphs`, with their `glyphHeight` and their `bounds`. */
export function measureTextGeometry(glyphs) {
  const glyphSize = getTypicalSize(glyphs, ({ width, height }) => Math.max(width, height));
  const textGlyphs = glyphs
    .filter(({ width, height }) => Math.max(width, height) >= 0.6 * glyphSize)
    .sort((a, b) => a.y - b.y);
  const geometry = fitGeometry(textGlyphs.slice(0, MAX_SAMPLE_COUNT), glyphSize);

  const isSideways = Math.abs(geometry.angle) > 45 * DEGREE;
  const glyphHeight = getTypicalSize(textGlyphs, (glyph) => glyph[isSideways ? 'width' : 'height']);
  const margin = MARGIN_IN_GLYPHS * glyphHeight;
  const bounds = { left: 0, right: 0, top: 0, bottom: 0 };
  for (const glyph of textGlyphs) {
    const { x, y } = toTextPoint(geometry, glyph);
    bounds.left = Math.min(bounds.left, x - margin);
    bounds.right = Math.max(bounds.right, x + margin);
    bounds.top = Math.min(bounds.top, y - margin);
    bounds.bottom = Math.max(bounds.bottom, y + margin);
  }
  return { ...geometry, glyphHeight, bounds };
}
