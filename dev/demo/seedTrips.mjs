import { randomUUID } from 'node:crypto';

import { addDays, getLocalDayStartMs, toIsoTime } from '../../domain/dates.js';
import { roundTo } from '../../domain/numbers.js';
import { createRandom } from '../random.mjs';

// The phone records the latest week itself, since routes cannot come from a server.
const FIRST_DAYS_AGO = 9;
const LAST_DAYS_AGO = 400;
const DAYS_PER_TRIP = 4;
const HOUR_MS = 3_600_000;
const AVERAGE_SPEED_KMH = 52;

/** Adds a year of trip summaries, as another phone would have synced them. */
export async function seedTrips(api, { vehicles, today }) {
  const random = createRandom(4);
  for (let daysAgo = FIRST_DAYS_AGO; daysAgo <= LAST_DAYS_AGO; daysAgo += DAYS_PER_TRIP) {
    const date = addDays(today, -daysAgo);
    const isBusiness = daysAgo % 3 !== 0;
    const distanceKm = roundTo(isBusiness ? random.getNumber(30, 130) : random.getNumber(4, 40), 1);
    const startMs = getLocalDayStartMs(date) + Math.round(random.getNumber(10, 16) * HOUR_MS);
    await api.post('/trips/summaries', {
      tripId: randomUUID(),
      vehicleId: vehicles[daysAgo % 5 === 0 ? 1 : 0].id,
      date,
      startAt: toIsoTime(startMs),
      endAt: toIsoTime(startMs + Math.round((distanceKm / AVERAGE_SPEED_KMH) * HOUR_MS)),
      distanceKm,
      category: isBusiness ? 'business' : 'personal',
    });
  }
}
