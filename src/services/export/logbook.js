import { toLocalDate } from '../../../domain/dates.js';
import { listRecords } from '../../db/records';
import { listVehicleDocuments } from '../documents/documentExchange';
import { listSeries } from '../recurringExpenses';
import { listPartLivesForExport, listRemindersForExport } from '../reminders/archive';

/** Reads all that belongs to `vehicle`, under the list names of the export. Records are oldest first. */
export async function listLogbook(account, vehicle) {
  const today = toLocalDate(account.adapters.clock.now());
  return {
    records: (await listRecords(account.db, vehicle.id)).reverse(),
    recurringExpenses: await listSeries(account, vehicle.id, today),
    reminders: await listRemindersForExport(account, vehicle.id),
    partLives: await listPartLivesForExport(account, vehicle.id),
    documents: await listVehicleDocuments(account, vehicle.id),
  };
}
