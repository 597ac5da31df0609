import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { and, eq, ne, sql } from 'drizzle-orm';
import { toLocalDate } from '../../../../domain/dates.js';
import { documents, scanJobs } from '../../db/schema/documents.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { getCurrentInstant } from '../time.js';

export const MAX_QUEUED_SCANS_PER_USER = 10;
// A job is started again after a restart. One that was running during three restarts is given up.
export const MAX_ATTEMPT_COUNT = 3;
const ERROR_DELAY_MS = 5000;
const JOB_QUEUED_EVENT = 'queued';

const isQueued = eq(scanJobs.status, 'queued');

export function getScanJob({ database }, id) {
  const job = database.select().from(scanJobs).where(eq(scanJobs.id, id)).get();
  if (!job) throw createNotFoundError('scan', id);
  return job;
}

/** Queues a scan. Repeating the request returns the same job, unless that one failed. */
export function queueScan(context, user, { documentId, target }) {
  const { database, scanEvents } = context;
  const isOwnJob = eq(scanJobs.userId, user.id);
  const isSameScan = and(eq(scanJobs.documentId, documentId), eq(scanJobs.target, target));
  const existingJob = database
    .select()
    .from(scanJobs)
    .where(and(isSameScan, isOwnJob, ne(scanJobs.status, 'failed')))
    .get();
  if (existingJob) return existingJob;

  const queuedJobs = database.select().from(scanJobs).where(and(isOwnJob, isQueued)).all();
  if (queuedJobs.length >= MAX_QUEUED_SCANS_PER_USER) {
    throw new ApiError(
      429,
      'rate_limited',
      `${MAX_QUEUED_SCANS_PER_USER} scans are already queued`,
    );
  }
  const job = {
    id: randomUUID(),
    userId: user.id,
    documentId,
    target,
    status: 'queued',
    fields: {},
    attemptCount: 0,
    createdAt: getCurrentInstant(context),
  };
  database.insert(scanJobs).values(job).run();
  scanEvents.emit(JOB_QUEUED_EVENT);
  return job;
}

function findNextJob({ database }) {
  return database
    .select({ job: scanJobs, document: documents })
    .from(scanJobs)
    .innerJoin(documents, eq(documents.id, scanJobs.documentId))
    .where(isQueued)
    .orderBy(scanJobs.createdAt, sql`${scanJobs}.rowid`)
    .limit(1)
    .get();
}

async function runJob(context, { job, document }, signal) {
  const { database, extractor, fileStore, clock, logger } = context;
  const setValues = (values) =>
    database.update(scanJobs).set(values).where(eq(scanJobs.id, job.id)).run();
  if (job.attemptCount >= MAX_ATTEMPT_COUNT) return setValues({ status: 'failed' });

  setValues({ attemptCount: job.attemptCount + 1 });
  try {
    const fields = await extractor.extractFields({
      filePath: fileStore.getPath(document.storagePath),
      mime: document.mime,
      target: job.target,
      today: toLocalDate(clock.now()),
      signal,
    });
    setValues({ status: Object.keys(fields).length > 0 ? 'done' : 'failed', fields });
  } catch (error) {
    // A job that the server's shutdown interrupted stays queued.
    if (signal.aborted) return;
    logger.warn({ err: error, scanId: job.id }, 'Scan failed');
    setValues({ status: 'failed' });
  }
}

async function processQueue(context, signal) {
  while (!signal.aborted) {
    try {
      const next = findNextJob(context);
      await (next
        ? runJob(context, next, signal)
        : once(context.scanEvents, JOB_QUEUED_EVENT, { signal }));
    } catch (error) {
      if (signal.aborted) return;
      context.logger.error({ err: error }, 'The scan queue could not use the database');
      await setTimeout(ERROR_DELAY_MS);
    }
  }
}

/** Runs the queued scans one at a time, oldest first. Returns an async function that stops it. */
export function startScanQueue(context) {
  const controller = new AbortController();
  const completion = processQueue(context, controller.signal);
  return () => {
    controller.abort();
    return completion;
  };
}
