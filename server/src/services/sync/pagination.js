import { and, gt, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/queries.js';

// Pages of 1000 outlive V8's young generation, and repeated pulls then add about 60 MB.
const PAGE_SIZE = 500;

/** Declares the query for the rows of `table` that match `condition` and follow `since`. */
export function defineChangesQuery(table, revisionColumn, condition) {
  return defineQuery((database) =>
    database
      .select()
      .from(table)
      .where(and(condition, gt(revisionColumn, sql.placeholder('since'))))
      .orderBy(revisionColumn)
      .limit(PAGE_SIZE + 1),
  );
}

/**
 * Builds one page from the results of several changes queries.
 * @param {{ resource: string, id: string, revision: number, data: object | null }[]} changes
 */
export function createFeedPage(changes, currentRevision) {
  const pageChanges = changes.toSorted((a, b) => a.revision - b.revision).slice(0, PAGE_SIZE);
  const hasMore = changes.length > PAGE_SIZE;
  return {
    items: pageChanges.map(({ resource, id, data }) => ({
      resource,
      id,
      deleted: data === null,
      data,
    })),
    revision: hasMore ? pageChanges.at(-1).revision : currentRevision,
    hasMore,
  };
}
