import { parentPort, workerData } from 'node:worker_threads';
import { createRowReport } from './feedRows.js';
import { FEED_TYPES } from './feedTypes.js';
import { openSource } from './openSource.js';

const { readItems, countItems, packItems } = FEED_TYPES[workerData.feedName];
const report = createRowReport();
const items = await readItems(openSource(workerData.source), report);

const itemCount = countItems(items);
if (itemCount === 0) throw new Error(`Feed has no usable row: ${JSON.stringify(report.counts)}`);

const buffers = packItems(items);
parentPort.postMessage(
  { buffers, counts: { itemCount, ...report.counts } },
  Object.values(buffers),
);
