function openPrintDialog(html) {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

/** Lists what was printed in `sharedDocuments`. A browser also offers to save it as a PDF. */
export function createPrinterStandIn() {
  const sharedDocuments = [];
  return {
    sharedDocuments,
    async sharePdf({ html, fileName }) {
      sharedDocuments.push({ html, fileName });
      if (typeof document !== 'undefined') openPrintDialog(html);
    },
  };
}
