import { addDays, toIsoTime } from '../../domain/dates.js';

const HOUR_MS = 3_600_000;
const DAYS_PER_YEAR = 365;
const FIRST_DEPARTURE_HOUR = 6;
const TRIP_DURATION_MS = HOUR_MS / 2;

export const BUSINESS_TRIP_TEXTS = [
  { purpose: 'Client meeting', destination: 'Lyon, Part-Dieu' },
  { purpose: 'Site survey', destination: 'Grenoble' },
  {
    purpose: 'Delivery of samples and review of the quarterly order',
    destination: 'Saint-Étienne',
  },
  { purpose: 'Trade fair', destination: 'Eurexpo, Chassieu' },
];

/** Returns one business trip for each of `distancesKm`, spread over `year` without overlap. */
export function generateBusinessTrips({ vehicleId, year, distancesKm }) {
  const tripsPerDay = Math.ceil(distancesKm.length / DAYS_PER_YEAR);
  return distancesKm.map((distanceKm, index) => {
    const date = addDays(`${year}-01-01`, Math.floor((index * DAYS_PER_YEAR) / distancesKm.length));
    const startMs =
      Date.parse(date) + FIRST_DEPARTURE_HOUR * HOUR_MS + (index % tripsPerDay) * TRIP_DURATION_MS;
    return {
      vehicleId,
      date,
      startAt: toIsoTime(startMs),
      endAt: toIsoTime(startMs + TRIP_DURATION_MS),
      distanceKm,
      category: 'business',
      ...BUSINESS_TRIP_TEXTS[index % BUSINESS_TRIP_TEXTS.length],
    };
  });
}
