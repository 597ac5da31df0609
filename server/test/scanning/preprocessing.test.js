import sharp from 'sharp';
import { expect, test } from 'vitest';
import { findGlyphs } from '../../src/scanning/image/findGlyphs.js';
import { flattenLighting } from '../../src/scanning/image/flattenLighting.js';
import { toGrayImage } from '../../src/scanning/image/grayImage.js';
import { invertDarkBanners } from '../../src/scanning/image/invertDarkBanners.js';
import { measureTextGeometry } from '../../src/scanning/image/textGeometry.js';

const GLYPHS_PER_LINE = 20;

/** Rings stand in for letters, so that no test depends on a font. */
function drawLine(y, color, strokeWidth = 4) {
  const drawGlyph = (_, index) =>
    `<ellipse cx="${150 + index * 26}" cy="${y}" rx="7" ry="11" fill="none" stroke="${color}" stroke-width="${strokeWidth}"/>`;
  return Array.from({ length: GLYPHS_PER_LINE }, drawGlyph).join('');
}

async function findPageGlyphs(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="800">
    <rect width="800" height="800" fill="#eee"/>${content}</svg>`;
  const image = await toGrayImage(sharp(Buffer.from(svg)).greyscale());
  return findGlyphs(await flattenLighting(await invertDarkBanners(image)));
}

const drawBand = (color) => `<rect x="100" y="360" width="600" height="80" fill="${color}"/>`;

test.each([
  ['light text on a dark banner', drawBand('#234') + drawLine(400, 'white')],
  [
    'a large bold word',
    `<g transform="translate(-200 -300) scale(1.45)">${drawLine(400, '#111', 8)}</g>`,
  ],
  ['dark text in a narrow shadow', drawBand('#777') + drawLine(400, '#111')],
  [
    "faded text beside a scanner's black border",
    `<rect width="8" height="800"/>${drawLine(400, '#bbb')}`,
  ],
])('%s becomes ink', async (_name, content) => {
  expect(await findPageGlyphs(content)).toHaveLength(GLYPHS_PER_LINE);
});

test.each([-30, 7, 80])('a tilt of %i degrees is measured', async (degrees) => {
  const lines = [300, 350, 400, 450].map((y) => drawLine(y, 'black')).join('');
  const glyphs = await findPageGlyphs(`<g transform="rotate(${degrees} 400 400)">${lines}</g>`);
  expect((measureTextGeometry(glyphs).angle * 180) / Math.PI).toBeCloseTo(degrees, 0);
});
