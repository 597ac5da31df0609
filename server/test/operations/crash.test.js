import { statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createDevSession } from '../../../dev/server/devRoutes.mjs';
import { systemClock } from '../../src/adapters/clock.js';
import { prepareDataDirectory } from '../../src/dataDirectory.js';
import { closeDatabase, openDatabase } from '../../src/db/database.js';
import { createVehicle } from '../../src/services/vehicles/vehicles.js';
import { readAllRows } from '../support/database.js';
import { buildVehicle } from '../support/fixtures.js';
import { createTemporaryDirectory, startProductionServer } from '../support/processes.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { createClient } from '../support/testServer.js';
import { BATCH_SIZE, WORKLOADS } from './crashWorkloads.js';

// `npm run test:crash` sets 50.
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const KILL_DELAYS_MS = fc.sample(fc.noBias(fc.nat(300)), { seed: 1, numRuns: KILL_COUNT });

function seedAccounts(databasePath) {
  const context = { database: openDatabase(databasePath), clock: systemClock };
  const seller = createDevSession(context, { email: 'seller@example.com', premium: true });
  const buyer = createDevSession(context, { email: 'buyer@example.com' });
  const vehicle = createVehicle(context, seller.user, buildVehicle());
  closeDatabase(context.database);
  return { seller, buyer, vehicle };
}

/** Repeats every workload concurrently, and kills the server `delayMs` after each has succeeded once. */
async function killDuringWrites(settings, { seller, buyer, vehicle }, acknowledgedIds, delayMs) {
  const server = await startProductionServer(settings);
  const connect = (session) => ({ ...session, ...createClient(server.url, session.token) });
  const clients = { seller: connect(seller), buyer: connect(buyer), vehicle };
  const runWorkload = async (name) => acknowledgedIds[name].push(await WORKLOADS[name](clients));
  const names = Object.keys(WORKLOADS);
  await Promise.all(names.map(runWorkload));

  let isKilled = false;
  async function repeatWorkload(name) {
    try {
      while (!isKilled) await runWorkload(name);
    } catch (error) {
      if (!isKilled) throw error;
    }
  }
  async function killServer() {
    await sleep(delayMs);
    isKilled = true;
    await server.stop('SIGKILL');
  }
  await Promise.all([...names.map(repeatWorkload), killServer()]);
}

function listLostIds(rows, acknowledgedIds) {
  const storedIds = new Set([
    ...rows.records.flatMap(({ id, title }) => [id, title]),
    ...rows.documents.map(({ id }) => id),
    ...rows.transfers.filter(({ status }) => status === 'accepted').map(({ id }) => id),
  ]);
  return Object.values(acknowledgedIds)
    .flat()
    .filter((id) => !storedIds.has(id));
}

function listPartialBatches({ records }) {
  const recordCounts = new Map();
  for (const { title } of records) recordCounts.set(title, (recordCounts.get(title) ?? 0) + 1);
  return [...recordCounts].filter(
    ([title, recordCount]) => title !== '' && recordCount !== BATCH_SIZE,
  );
}

function listPartialUploads({ documents }, fileDirectory) {
  const getFileSize = (name) =>
    statSync(join(fileDirectory, name), { throwIfNoEntry: false })?.size;
  return documents.filter(
    (row) => getFileSize(row.storage_path) !== row.size_bytes || !getFileSize(row.thumbnail_path),
  );
}

function listPartialTransfers(rows) {
  return rows.transfers.filter((transfer) => {
    const findRow = (table) => table.find((row) => row.vehicle_id === transfer.vehicle_id);
    const effects = [
      rows.vehicles.find(({ id }) => id === transfer.vehicle_id).owner_id !== transfer.from_user_id,
      findRow(rows.trip_summaries) === undefined,
      findRow(rows.records) !== undefined,
      findRow(rows.recurring_expenses).end_date !== null,
    ];
    return effects.some((isApplied) => isApplied !== (transfer.status === 'accepted'));
  });
}

test(
  `${KILL_COUNT} kills lose no acknowledged write and leave none half applied`,
  { timeout: KILL_COUNT * 30_000 },
  async () => {
    const dataDirectory = createTemporaryDirectory();
    const { databasePath, fileDirectory } = prepareDataDirectory(dataDirectory);
    const accounts = seedAccounts(databasePath);
    const smtp = await startSmtpServer();
    const settings = {
      DATA_DIRECTORY: dataDirectory,
      SMTP_URL: smtp.url,
      RATE_LIMIT_MULTIPLIER: '1000',
    };
    const acknowledgedIds = { records: [], batches: [], uploads: [], transfers: [] };

    for (const delayMs of KILL_DELAYS_MS)
      await killDuringWrites(settings, accounts, acknowledgedIds, delayMs);

    const database = openDatabase(databasePath);
    onTestFinished(() => closeDatabase(database));
    const rows = readAllRows(database);
    expect(database.$client.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(listLostIds(rows, acknowledgedIds)).toEqual([]);
    expect(listPartialBatches(rows)).toEqual([]);
    expect(listPartialUploads(rows, fileDirectory)).toEqual([]);
    expect(listPartialTransfers(rows)).toEqual([]);
  },
);
