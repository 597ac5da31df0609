export const PRINT_FONTS = [
  'Liberation Sans, Arial, sans-serif',
  'Roboto, Helvetica, sans-serif',
  'DejaVu Sans, Verdana, sans-serif',
  'Liberation Serif, Times, serif',
];
export const MONOSPACE_FONTS = [
  'DejaVu Sans Mono, Menlo, monospace',
  'Liberation Mono, Courier, monospace',
  'Noto Sans Mono, monospace',
];

const escapeXml = (text) => String(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Returns a page to draw on; `defaults` are the text style `{ font, size, color }`. */
export function createSvgPage(width, defaults) {
  const elements = [];
  return {
    drawText(text, x, y, style = {}) {
      const {
        font,
        size,
        color = '#1a1a1a',
        anchor = 'start',
        ...rest
      } = { ...defaults, ...style };
      elements.push(
        `<text x="${x}" y="${y}" font-family="${font}" font-size="${size}" fill="${color}"
          text-anchor="${anchor}" font-weight="${rest.isBold ? 'bold' : 'normal'}"
          font-style="${rest.isItalic ? 'italic' : 'normal'}" letter-spacing="${rest.spacing ?? 0}"
          xml:space="preserve">${escapeXml(text)}</text>`,
      );
    },
    drawBox(x, y, boxWidth, boxHeight, { fill = 'none', stroke = 'none' }) {
      elements.push(
        `<rect x="${x}" y="${y}" width="${boxWidth}" height="${boxHeight}" fill="${fill}" stroke="${stroke}"/>`,
      );
    },
    drawCurve(path, stroke) {
      elements.push(`<path d="${path}" fill="none" stroke="${stroke}"/>`);
    },
    toSvg: (height, paperColor = '#fdfdfb') =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="${paperColor}"/>${elements.join('')}</svg>`,
  };
}
