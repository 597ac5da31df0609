import { and } from 'drizzle-orm';
import { defineQuery, matchPlaceholder } from '../../db/queries.js';
import { documents } from '../../db/schema/documents.js';

// An upload may name any recordId, so only the documents of the record's own vehicle count.
const attachmentsQuery = defineQuery((database) =>
  database
    .select({ id: documents.id })
    .from(documents)
    .where(
      and(
        matchPlaceholder(documents.vehicleId, 'vehicleId'),
        matchPlaceholder(documents.recordId, 'id'),
      ),
    )
    .orderBy(documents.createdAt),
);

export function listAttachmentIds({ database }, record) {
  return attachmentsQuery(database)
    .all(record)
    .map(({ id }) => id);
}
