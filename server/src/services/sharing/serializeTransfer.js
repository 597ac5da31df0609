import { count, eq } from 'drizzle-orm';
import { getVehicleName } from '../../../../domain/vehicles.js';
import { syncedResources } from '../../resources/index.js';
import { pickSchemaFields } from '../../schemas/serialize.js';
import { transferSchema } from '../../schemas/sharing.js';
import { findUserById, getPublicName } from '../users.js';
import { getVehicle } from '../vehicles/access.js';
import { getTransferStatus } from './transfers.js';

function countEntities({ database }, vehicleId) {
  const countRows = (table) =>
    database.select({ rowCount: count() }).from(table).where(eq(table.vehicleId, vehicleId)).get()
      .rowCount;
  return Object.fromEntries(syncedResources.map(({ name, table }) => [name, countRows(table)]));
}

export function serializeTransfer(context, user, transfer) {
  const vehicle = getVehicle(context, transfer.vehicleId);
  const sender = findUserById(context, transfer.fromUserId);
  const status = getTransferStatus(context, transfer);
  return pickSchemaFields(transferSchema, {
    ...transfer,
    status,
    direction: transfer.fromUserId === user.id ? 'outgoing' : 'incoming',
    fromName: getPublicName(sender),
    fromEmail: sender.email,
    vehicleName: getVehicleName(vehicle),
    vehiclePlate: vehicle.plate,
    vehicleType: vehicle.type,
    entityCounts: status === 'pending' ? countEntities(context, vehicle.id) : {},
  });
}
