import { documentResources } from './documents';
import { logbookResources } from './logbook';
import { reminderResources } from './reminders';

/** Every synced resource by the name that the change feed uses, each after those it refers to. */
export const RESOURCES = { ...logbookResources, ...reminderResources, ...documentResources };

/** The resources whose entities belong to a vehicle and leave the phone with it. */
export const VEHICLE_RESOURCE_NAMES = Object.keys(RESOURCES).filter(
  (name) => !['user', 'vehicle', 'tripSummary'].includes(name),
);
