import {
  addDays,
  addMonths,
  getLocalDayStartMs,
  getMonth,
  toIsoTime,
  toLocalDate,
} from '../../domain/dates.js';
import { signInToDevServer } from './apiClient.mjs';
import { DEMO_EMAIL } from './demoEmail.mjs';
import { createDemoRecords, getOdometer, HISTORY_DAY_COUNT } from './demoRecords.mjs';
import { DEMO_PROFILES } from './demoVehicles.mjs';
import { seedDocuments } from './seedDocuments.mjs';
import { seedReminders } from './seedReminders.mjs';
import { seedTrips } from './seedTrips.mjs';

async function seedVehicle(api, profile, today, garageIndex) {
  const createdAt = toIsoTime(getLocalDayStartMs(addDays(today, -HISTORY_DAY_COUNT)) + garageIndex);
  const vehicle = await api.post('/vehicles', {
    ...profile.vehicle,
    odometer: getOdometer(profile, HISTORY_DAY_COUNT),
    initialOdometerAt: createdAt,
    createdAt,
  });
  await api.createRecords(vehicle.id, createDemoRecords(profile, today));
  // The app generates the occurrences when it opens.
  await api.post('/recurring-expenses', {
    vehicleId: vehicle.id,
    startDate: addMonths(`${getMonth(today)}-05`, -23),
    intervalMonths: 1,
    amountMinor: profile.insuranceMinor,
    currency: 'EUR',
    category: 'insurance',
  });
}

/** Fills the Premium demo account of the dev server at `url`, unless it already has vehicles. */
export async function seedDemoAccount(url) {
  const api = await signInToDevServer(url, { email: DEMO_EMAIL, premium: true });
  const listVehicles = async () => (await api.get('/vehicles')).items;
  if ((await listVehicles()).length > 0) return { api, vehicles: await listVehicles() };

  const today = toLocalDate(Date.now());
  for (const [index, profile] of DEMO_PROFILES.entries()) {
    await seedVehicle(api, profile, today, index);
  }
  const vehicles = (await listVehicles()).sort((a, b) => a.ownedSince.localeCompare(b.ownedSince));
  for (const seedArea of [seedReminders, seedTrips, seedDocuments]) {
    await seedArea(api, { vehicles, today });
  }
  return { api, vehicles };
}
