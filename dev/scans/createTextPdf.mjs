const escapeText = (text) => text.replace(/[\\()]/g, '\\$&').replaceAll('€', '\x80');
const createStream = (content) => `<< /Length ${content.length} >>\nstream\n${content}\nendstream`;

/** A row is one text, or `[left, right]`; the first row of a page is its heading. */
function drawRows(rows) {
  const drawText = (text, x, index) =>
    `BT /F1 ${index === 0 ? 20 : 12} Tf ${x} ${780 - index * 26} Td (${escapeText(text)}) Tj ET`;
  return rows
    .flatMap((row, index) =>
      [row].flat().map((text, column) => drawText(text, 60 + column * 380, index)),
    )
    .join('\n');
}

/** Returns an A4 PDF with one page for each list of rows, and the optional `facturXml` attached. */
export function createTextPdf(pages, { facturXml } = {}) {
  const firstPageId = 5;
  const pageReferences = pages.map((_, index) => `${firstPageId + 2 * index} 0 R`).join(' ');
  const attachment = '(factur-x.xml) << /Type /Filespec /F (factur-x.xml) /EF << /F 4 0 R >> >>';
  const names = facturXml ? `/Names << /EmbeddedFiles << /Names [${attachment}] >> >>` : '';
  const objects = [
    `<< /Type /Catalog /Pages 2 0 R ${names} >>`,
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} /MediaBox [0 0 595 842] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    createStream(Buffer.from(facturXml ?? '').toString('latin1')),
    ...pages.flatMap((rows, index) => [
      `<< /Type /Page /Parent 2 0 R /Resources << /Font << /F1 3 0 R >> >> /Contents ${firstPageId + 2 * index + 1} 0 R >>`,
      createStream(drawRows(rows)),
    ]),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}
