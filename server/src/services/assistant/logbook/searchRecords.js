import { and, like, ne, or, sql } from 'drizzle-orm';
import { getPartLabel } from '../../../../../domain/parts/catalog.js';
import { hasTerms, listRequiredLetters } from '../../../assistant/question/terms.js';
import { records } from '../../../db/schema/records.js';

const TEXT = sql`${records.title} || ' ' || ${records.vendor} || ' ' || ${records.notes}`;

/**
 * Rules out most of the records that `hasTerms` would, far faster: those that lack the letters of a
 * term in order. LIKE folds only ASCII and sees no part label, so it cannot rule out the others.
 */
function matchCandidates(terms) {
  const hasLetters = (term) => like(TEXT, `%${listRequiredLetters(term).join('%')}%`);
  return or(
    and(...terms.map(hasLetters)),
    sql`length(${TEXT}) < octet_length(${TEXT})`,
    ne(records.partIds, []),
  );
}

/**
 * Lists each distinct `text` that holds `terms` among the records of `condition`, with their
 * `rowIds`.
 */
export function searchRecords(database, condition, terms) {
  return database
    .select({
      rowIds: sql`json_group_array(${records}.rowid)`.mapWith(JSON.parse),
      typedText: TEXT,
      partIds: records.partIds,
    })
    .from(records)
    .where(and(condition, matchCandidates(terms)))
    .groupBy(TEXT, records.partIds)
    .all()
    .map(({ rowIds, typedText, partIds }) => ({
      rowIds,
      text: [typedText, ...partIds.map(getPartLabel)].join(' '),
    }))
    .filter(({ text }) => hasTerms(text, terms));
}
