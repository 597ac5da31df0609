import { eq } from 'drizzle-orm';
import { defineInsert, runTransaction } from '../../db/queries.js';
import { professionalImports, professionals } from '../../db/schema/professionals.js';
import { readProfessionals } from '../../map/professionals/readProfessionals.js';
import { getCurrentInstant } from '../time.js';

const insertProfessional = defineInsert(professionals);

function replaceSource(context, source, rows) {
  const { database } = context;
  const importedAt = getCurrentInstant(context);
  // Stored in the order of the position index, the rows of one search share table pages.
  const sortedRows = rows.toSorted((a, b) => a.lat - b.lat);
  runTransaction(database, () => {
    database.delete(professionals).where(eq(professionals.source, source)).run();
    for (const row of sortedRows) insertProfessional(database, { ...row, source });
    database
      .insert(professionalImports)
      .values({ source, importedAt })
      .onConflictDoUpdate({ target: professionalImports.source, set: { importedAt } })
      .run();
  });
}

/**
 * Replaces the professionals of the source that `bytes` holds, and returns
 * `{ source, importedCount, rejectedRows }`. A file without a valid row changes nothing.
 */
export function importProfessionals(context, bytes) {
  const { source, professionals: rows, rejectedRows } = readProfessionals(bytes);
  if (rows.length > 0) replaceSource(context, source, rows);
  return { source, importedCount: rows.length, rejectedRows };
}
