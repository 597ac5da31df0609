import { randomUUID } from 'node:crypto';

export function buildReminder(vehicle, fields) {
  return {
    id: randomUUID(),
    vehicleId: vehicle.id,
    title: 'Oil change',
    dueOdometer: 60_000,
    ...fields,
  };
}

export function buildPart(vehicle, fields) {
  return { id: randomUUID(), vehicleId: vehicle.id, key: 'engine_oil', lifeKm: 10_000, ...fields };
}
