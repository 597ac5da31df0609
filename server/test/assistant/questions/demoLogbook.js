import { vi } from 'vitest';
import { seedDemoAccount } from '../../../../dev/demo/seedDemoAccount.mjs';
import { startDevServer } from '../../../../dev/server/startDevServer.mjs';
import { listOccurrenceDates } from '../../../../domain/recurrence.js';
import { records, recurringExpenses } from '../../../src/db/schema/records.js';
import { tripSummaries } from '../../../src/db/schema/trips.js';
import { createTestClock, START_TIME_MS } from '../../support/testServer.js';

const TODAY = '2026-06-15';

/** Creates the records that the app generates from each recurring expense when it opens. */
async function createOccurrences(api, database) {
  for (const series of database.select().from(recurringExpenses).all()) {
    const { vehicleId, amountMinor, currency, category } = series;
    const fields = { kind: 'expense', amountMinor, currency, category };
    const dates = listOccurrenceDates(series, TODAY);
    await api.createRecords(
      vehicleId,
      dates.map((date) => ({ ...fields, date })),
    );
  }
}

/** Starts a server with the demo logbook as it is on TODAY, and returns its stored rows too. */
export async function startDemoLogbook() {
  vi.setSystemTime(START_TIME_MS);
  const { url, database, close } = await startDevServer({ clock: createTestClock() });
  const { api, vehicles } = await seedDemoAccount(url);
  vi.useRealTimers();
  await createOccurrences(api, database);
  await api.post('/assistant/consent');

  const listRows = (table) =>
    database
      .select()
      .from(table)
      .orderBy(table.date)
      .all()
      .map((row) => ({ ...row, model: vehicles.find(({ id }) => id === row.vehicleId).model }));
  return { api, vehicles, records: listRows(records), trips: listRows(tripSummaries), close };
}
