import { hasOtherEnergyType } from '../../domain/fillAssessment';
import { findOdometerWarning, getInitialReading } from '../../domain/odometer';
import { isProbableDuplicate } from '../../domain/records';
import { listNeighbourReadings } from '../db/readings';
import { listRecords } from '../db/records';
import { assessFillInLogbook } from './economy';
import { listRecentRecords } from './records';

async function findDuplicateWarning(account, record) {
  const { vehicleId, kind, date } = record;
  const sameDay = await listRecords(account.db, vehicleId, {
    kind,
    startDate: date,
    endDate: date,
  });
  const duplicate = sameDay.find(
    (other) => other.id !== record.id && isProbableDuplicate(record, other),
  );
  return duplicate ? { type: 'duplicate', record: duplicate } : null;
}

async function findReadingWarning(account, vehicle, record) {
  if (record.odometer === null) return null;
  const readings = await listNeighbourReadings(account.db, vehicle.id, record.date, record.id);
  return findOdometerWarning(record, [getInitialReading(vehicle), ...readings]);
}

async function findEconomyWarning(account, record) {
  if (record.kind !== 'fuel') return null;
  const recentFills = await listRecentRecords(account, record.vehicleId, 'fuel');
  if (hasOtherEnergyType(recentFills, record.energyType)) return null;
  const { anomaly, interval, usualEconomy } = await assessFillInLogbook(account, record);
  return anomaly ? { type: anomaly, interval, usualEconomy } : null;
}

/**
 * Lists the questions to ask before saving `values`, each as `{ type, ... }`.
 * An edit of `original` is only questioned about the fields that it changes.
 */
export async function listRecordWarnings(account, { vehicle, original, values }) {
  const record = { ...original, ...values };
  const hasChanged = (...fields) => fields.some((field) => original?.[field] !== record[field]);

  const duplicateWarning =
    hasChanged('date', 'amountMinor') && (await findDuplicateWarning(account, record));
  const readingWarning =
    hasChanged('date', 'odometer') && (await findReadingWarning(account, vehicle, record));
  // A wrong odometer already explains an odd economy.
  const economyWarning =
    !readingWarning &&
    hasChanged('odometer', 'quantity') &&
    (await findEconomyWarning(account, record));
  return [duplicateWarning, readingWarning, economyWarning].filter(Boolean);
}
