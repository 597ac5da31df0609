import { eq, inArray } from 'drizzle-orm';
import { chatExchanges, chatExchangeVehicles } from '../../db/schema/assistant.js';

/** Deletes every user's exchanges that draw on the vehicle, since their text holds its data. */
export function deleteVehicleMessages({ database }, vehicleId) {
  const sequences = database
    .select({ sequence: chatExchangeVehicles.exchangeSequence })
    .from(chatExchangeVehicles)
    .where(eq(chatExchangeVehicles.vehicleId, vehicleId));
  database.delete(chatExchanges).where(inArray(chatExchanges.sequence, sequences)).run();
}
