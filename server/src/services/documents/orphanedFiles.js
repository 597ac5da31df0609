import { opendir, stat } from 'node:fs/promises';
import { or } from 'drizzle-orm';
import { DAY_MS } from '../../../../domain/dates.js';
import { defineQuery, matchPlaceholder } from '../../db/queries.js';
import { documents } from '../../db/schema/documents.js';

// A younger file may belong to an upload in progress.
export const MIN_ORPHAN_AGE_MS = DAY_MS;

const fileOwnerQuery = defineQuery((database) =>
  database
    .select({ id: documents.id })
    .from(documents)
    .where(
      or(
        matchPlaceholder(documents.storagePath, 'name'),
        matchPlaceholder(documents.thumbnailPath, 'name'),
      ),
    ),
);

/** Removes the files that no document names, such as those of an upload that a crash interrupted. */
export async function removeOrphanedFiles({ database, fileStore, clock }) {
  const cutoffMs = clock.now() - MIN_ORPHAN_AGE_MS;
  for await (const { name } of await opendir(fileStore.directory)) {
    if (fileOwnerQuery(database).get({ name })) continue;
    // An upload in progress may remove its file at any moment.
    const fileStatus = await stat(fileStore.getPath(name)).catch(() => null);
    if (fileStatus?.isFile() && fileStatus.mtimeMs < cutoffMs) await fileStore.remove(name);
  }
}
