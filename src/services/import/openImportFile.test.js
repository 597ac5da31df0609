import fc from 'fast-check';
import JSZip from 'jszip';

import {
  DRIVVO_PHONE_EXPORT,
  DRIVVO_WEB_EXPORT,
  FUELIO_EXPORT,
  FUELLY_EXPORT,
  inspectContent,
  joinRows,
  LUBELOGGER_FUEL_EXPORT,
  SPREADSHEET,
  SPRITMONITOR_EXPORT,
} from '../../../dev/testing/importFixtures';
import { applyTextEdits, textEditsArbitrary } from '../../../dev/testing/textEdits';
import { isCalendarDate } from '../../../domain/dates.js';
import {
  describeImportError,
  IMPORT_LIMITS,
  ImportError,
} from '../../../domain/import/problems.js';
import { checkFileSize } from './openImportFile';

const listRecords = async (content, name) => (await inspectContent(content, name)).records;

function createZip(contentsByPath) {
  const zip = new JSZip();
  Object.entries(contentsByPath).forEach(([path, content]) => zip.file(path, content));
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

describe('files as people save them', () => {
  const text = LUBELOGGER_FUEL_EXPORT;
  test.each([
    ['a byte order mark', `\ufeff${text}`],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['tabs', text.replaceAll(',', '\t')],
    ['semicolons and decimal commas', text.replaceAll(',', ';').replaceAll('.', ',')],
    ['an upper-case header', text.replace(/.*(?=extrafield)/, (header) => header.toUpperCase())],
    ['spaces around cells', text.replaceAll(',', ' , ')],
    ['empty rows', text.replaceAll('\n', '\n\n,,,,,,,,,\n')],
    ['a title above the header', `My car; fuel log, 2025\n\n${text}`],
    ['full-width digits', text.replace(/\d(?!\n)/g, (digit) => '０１２３４５６７８９'[digit])],
    ['a repeated header', text + text.split('\n')[0]],
  ])('reads the same with %s', async (_change, variant) => {
    expect(await listRecords(variant)).toEqual(await listRecords(text));
  });

  test('numbers a rejected row as a spreadsheet does', async () => {
    const variant = joinRows('Title', '', 'Date,Cost,Notes', '2025-01-01,5,"a\nb"', 'never,5,');
    expect((await inspectContent(variant)).rejectedRows).toMatchObject([{ rowNumber: 5 }]);
  });
});

describe('refused files', () => {
  const text = 'Date,Cost,Notes\n2025-01-01,5,Péage';
  test.each([
    ['Windows-1252', Buffer.from(text, 'latin1'), 'notUtf8'],
    ['UTF-16', Buffer.from('Date,Cost', 'utf16le'), 'notUtf8'],
    ['an empty file', '', 'noRows'],
    ['a header alone', 'Date,Cost\n', 'noRows'],
    ['an unclosed quote', 'Date,Cost,Notes\n2025-01-01,5,"a\n2025-01-02,6,b', 'unclosedQuote'],
    ['a truncated ZIP', Uint8Array.of(0x50, 0x4b, 3, 4, 1), 'damagedArchive'],
  ])('refuses %s', async (_description, content, code) => {
    await expect(inspectContent(content)).rejects.toMatchObject({ code });
  });

  test('refuses a workbook', async () => {
    const workbook = await createZip({ 'xl/workbook.xml': '<workbook/>' });
    await expect(inspectContent(workbook)).rejects.toMatchObject({ code: 'noCsvInArchive' });
  });

  test('refuses a CSV over 10 MB from its size alone', () => {
    const file = { name: 'log.csv', sizeBytes: IMPORT_LIMITS.maxCsvBytes + 1 };
    expect(() => checkFileSize(file)).toThrow('csvTooLarge');
  });

  test('refuses a ZIP whose CSV inflates beyond 10 MB', async () => {
    const zip = await createZip({ 'log.csv': new Uint8Array(IMPORT_LIMITS.maxCsvBytes + 1) });
    await expect(inspectContent(zip)).rejects.toMatchObject({ code: 'csvTooLarge' });
  });

  test('refuses 50,001 rows and names the limit', async () => {
    const error = await inspectContent(`Date,Cost\n${'2025-01-01,5\n'.repeat(50_001)}`).catch(
      (e) => e,
    );
    expect(describeImportError(error)).toContain('50,000 rows');
  });
});

test('reads each vehicle of a Fuelio backup', async () => {
  const backup = await createZip({
    'vehicle-1-sync.csv': FUELIO_EXPORT,
    'vehicle-2-sync.csv.zip': await createZip({
      'vehicle-2-sync.csv': FUELIO_EXPORT.replace('Family car', 'Second car'),
    }),
    '__MACOSX/._vehicle-1-sync.csv': Uint8Array.of(0, 5),
  });
  const vehicleNames = (await listRecords(backup, 'backup.zip')).map((r) => r.vehicleName);
  expect(new Set(vehicleNames)).toEqual(new Set(['Family car', 'Second car']));
});

test('a damaged export gives valid records or a described error, never a crash', async () => {
  const exports = [
    FUELIO_EXPORT,
    DRIVVO_PHONE_EXPORT,
    DRIVVO_WEB_EXPORT,
    FUELLY_EXPORT,
    SPRITMONITOR_EXPORT,
    LUBELOGGER_FUEL_EXPORT,
    SPREADSHEET,
  ];
  const isValid = ({ date, odometer, quantity, amountMinor }) =>
    isCalendarDate(date) &&
    odometer >= 0 &&
    quantity >= 0 &&
    Number.isSafeInteger(amountMinor ?? 0);

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...exports), textEditsArbitrary, (text, edits) =>
      listRecords(applyTextEdits(text, edits)).then(
        (records) => records.every(isValid),
        (error) => error instanceof ImportError && describeImportError(error) !== '',
      ),
    ),
    { numRuns: 500 },
  );
});
