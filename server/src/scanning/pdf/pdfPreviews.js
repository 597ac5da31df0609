import { PREVIEW_SIZES } from '../limits.js';
import { renderPage, withPdf } from './openPdf.js';

export function preparePdf({ filePath }) {
  return withPdf(filePath, async (pdf) => ({
    cleanedBytes: null,
    thumbnailBytes: await renderPage(pdf, 1, PREVIEW_SIZES.thumbnailPx),
    pageCount: pdf.numPages,
  }));
}

export function renderPdfPage({ filePath, pageNumber }) {
  return withPdf(filePath, (pdf) => renderPage(pdf, pageNumber, PREVIEW_SIZES.pagePx));
}
