import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createPrinterAdapter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let printedFile;

beforeEach(async () => {
  printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create();
  printedFile.write('PDF');
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
  await createPrinterAdapter().sharePdf({
    html: '<p>Report</p>',
    page: { width: 595, height: 842, margin: 42 },
    fileName: 'Report 2025.pdf',
  });
});

test('sharePdf prints on the given page', () => {
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
  });
});

test('sharePdf shares the printed content as a PDF', async () => {
  const [uri, options] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('PDF');
  expect(options.mimeType).toBe('application/pdf');
});

test('sharePdf deletes the temporary file', () => {
  expect(printedFile.exists).toBe(false);
});
