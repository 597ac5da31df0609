import { FREE_RECORD_LIMIT, FREE_VEHICLE_LIMIT } from './plans.js';

export const TRANSFER_LIFETIME_DAYS = 14;

/**
 * Predicts what the recipient's plan makes read-only after a transfer: 'vehicle', 'records' or null.
 * `recordCount` includes mileage readings, so 'records' means that some may be.
 */
export function getTransferRestriction({ isPremium, ownedVehicleCount, recordCount }) {
  if (isPremium) return null;
  if (ownedVehicleCount >= FREE_VEHICLE_LIMIT) return 'vehicle';
  return recordCount > FREE_RECORD_LIMIT ? 'records' : null;
}
