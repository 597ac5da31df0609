import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { createFilesAdapter } from './files';

export function createPrinterAdapter() {
  const files = createFilesAdapter();
  return {
    /** Prints `html` on pages of `{ width, height, margin }` points, and shares the PDF. */
    async sharePdf({ html, page: { width, height, margin }, fileName }) {
      // iOS takes its margins from this option; Android takes them from the document's @page rule.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins });
      try {
        await files.shareFile({ uri, fileName, mime: 'application/pdf' });
      } finally {
        new File(uri).delete();
      }
    },
  };
}
