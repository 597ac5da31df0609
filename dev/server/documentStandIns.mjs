import { createDocumentAdapters } from '../../server/src/adapters/documentAdapters.js';

/** Scanning needs no outside service, so the dev server runs the real extractor. */
export function createDocumentStandIns({ logger }) {
  return createDocumentAdapters({ settings: {}, logger });
}
