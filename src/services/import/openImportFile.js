import { IMPORT_LIMITS, ImportError } from '../../../domain/import/problems.js';
import { parseCsv } from './parseCsv';
import { isZip, listZipEntries, readZipEntry } from './zip';

/** Refuses an oversized file from its name and size, before it is read. */
export function checkFileSize({ name, sizeBytes }) {
  if (!/\.zip$/i.test(name) && sizeBytes > IMPORT_LIMITS.maxCsvBytes) {
    throw new ImportError('csvTooLarge', { sizeBytes });
  }
  if (sizeBytes > IMPORT_LIMITS.maxArchiveBytes) {
    throw new ImportError('archiveTooLarge', { sizeBytes });
  }
}

/** Expo's TextDecoder reads UTF-8 only, so another encoding is refused rather than garbled. */
function decodeText(bytes, name) {
  // UTF-16 without a byte order mark is valid UTF-8, with a NUL in every other byte.
  if (bytes.includes(0)) throw new ImportError('notUtf8', { name });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8', { name });
  }
}

function readSheet(name, bytes) {
  if (bytes.length > IMPORT_LIMITS.maxCsvBytes) throw new ImportError('csvTooLarge', { name });
  return { name, rows: parseCsv(decodeText(bytes, name)) };
}

/** Fuelio's backup holds one ZIP a vehicle, so archives are opened one level deep. */
async function readZippedSheets(zipEntries, budget, isNested = false) {
  const sheets = [];
  for (const [path, entry] of zipEntries) {
    const isNestedArchive = !isNested && /\.csv\.zip$/i.test(path);
    if (!isNestedArchive && !/\.[ct]sv$/i.test(path)) continue;

    const bytes = await readZipEntry(entry, budget.remainingBytes);
    if (bytes === null) throw new ImportError('csvTooLarge', { name: path });
    budget.remainingBytes -= bytes.length;
    if (isNestedArchive) {
      sheets.push(...(await readZippedSheets(await listZipEntries(bytes), budget, true)));
    } else {
      sheets.push(readSheet(path, bytes));
    }
  }
  return sheets;
}

/** Returns the `sheets` of a CSV file or of a ZIP, and the ZIP's files as `zipEntries`. */
export async function openImportFile({ name, bytes }) {
  if (!isZip(bytes)) return { sheets: [readSheet(name, bytes)], zipEntries: new Map() };

  const zipEntries = await listZipEntries(bytes);
  const sheets = await readZippedSheets(zipEntries, { remainingBytes: IMPORT_LIMITS.maxCsvBytes });
  if (sheets.length === 0) throw new ImportError('noCsvInArchive', { name });
  return { sheets, zipEntries };
}
