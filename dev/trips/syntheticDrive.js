import { EARTH_RADIUS_KM, toRadians } from '../../domain/geo.js';
import { SIGNAL_LOSS_TIMEOUT_MS } from '../../domain/trips/thresholds.js';

const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);
export const DEFAULT_ORIGIN = { lat: 45.764, lng: 4.8357 };

export function offsetPosition({ lat, lng }, distanceKm, headingDegrees) {
  const northKm = distanceKm * Math.cos(toRadians(headingDegrees));
  const eastKm = distanceKm * Math.sin(toRadians(headingDegrees));
  return {
    lat: lat + northKm / KM_PER_DEGREE,
    lng: lng + eastKm / (KM_PER_DEGREE * Math.cos(toRadians(lat))),
  };
}

/** A leg is `{ seconds, speedKmh, heading, hasSignal }`. */
export function createMove(distanceKm, speedKmh, options) {
  return { seconds: Math.round((distanceKm / speedKmh) * 3600), speedKmh, ...options };
}

export function createStop(seconds, options) {
  return { seconds, speedKmh: 0, ...options };
}

export function getDurationMs(legs) {
  return legs.reduce((totalMs, { seconds }) => totalMs + seconds * 1000, 0);
}

/** Returns the expo-location locations of a phone that follows `legs`. */
export function generateLocations(legs, { startMs, origin = DEFAULT_ORIGIN, intervalSeconds = 2 }) {
  const locations = [];
  let position = origin;
  let elapsedSeconds = 0;
  for (const { seconds, speedKmh, heading = 90, hasSignal = true } of legs) {
    for (let second = 0; second < seconds; second++, elapsedSeconds++) {
      if (hasSignal && elapsedSeconds % intervalSeconds === 0) {
        locations.push({
          timestamp: startMs + elapsedSeconds * 1000,
          coords: {
            latitude: position.lat,
            longitude: position.lng,
            accuracy: 5,
            speed: speedKmh / 3.6,
          },
        });
      }
      position = offsetPosition(position, speedKmh / 3600, heading);
    }
  }
  return locations;
}

const TOWN_HEADINGS = [80, 65, 20, 95, 100, 45, 30, 105, 160, 85, 25, 70];

/** Twelve streets of 1 km with a red light after each, so no 2 minutes are above 15 km/h. */
export const TOWN_DRIVE = TOWN_HEADINGS.flatMap((heading) => [
  createMove(1, 45, { heading }),
  createStop(30),
]);

export const PARKING = createStop(330);

/** After a gap this long, the detector does not link a drive with the end of the previous one. */
export const UNOBSERVED_RETURN_MS = SIGNAL_LOSS_TIMEOUT_MS + 60_000;
