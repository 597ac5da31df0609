import { addDays, getLocalDayStartMs, toIsoTime, toLocalDate } from '../../domain/dates';
import { parseTypedNumber } from '../../domain/numbers';
import { getTripDestination } from '../../domain/trips/classification';
import { TRIP_LIMITS } from '../../domain/trips/trips';
import { fromKm, toKm } from '../../domain/units';
import { formatNumberInput } from './inputs';

const DEFAULT_DURATION_MS = 30 * 60_000;
const TIME_FIELDS = ['date', 'startTime', 'endTime'];

/** `trip` is null for a new one. */
export function createTripFormValues(
  trip,
  { defaultVehicleId, defaultCategory, formatter, nowMs },
) {
  const startTime = trip ? Date.parse(trip.startAt) : nowMs - DEFAULT_DURATION_MS;
  const distance = trip && fromKm(trip.distanceKm, formatter.distanceSymbol);
  return {
    vehicleId: trip?.status === 'confirmed' ? trip.vehicleId : defaultVehicleId,
    category: trip?.category ?? defaultCategory,
    distanceKm: formatNumberInput(distance, 1, formatter),
    date: trip?.date ?? toLocalDate(startTime),
    startTime,
    endTime: trip ? Date.parse(trip.endAt) : nowMs,
    purpose: trip?.purpose ?? '',
    destination: trip?.destination ?? '',
  };
}

/** Returns the form values of a new trip like `trip`, as long and ending at `nowMs`. */
export function createTripCopyFormValues(trip, context) {
  const { defaultVehicleId, nowMs } = context;
  const startTime = nowMs - (Date.parse(trip.endAt) - Date.parse(trip.startAt));
  return {
    ...createTripFormValues(trip, context),
    vehicleId: defaultVehicleId,
    date: toLocalDate(startTime),
    startTime,
    endTime: nowMs,
    destination: getTripDestination(trip),
  };
}

function combineDateAndTime(date, timeMs) {
  const time = new Date(timeMs);
  return new Date(getLocalDayStartMs(date)).setHours(time.getHours(), time.getMinutes());
}

/** An arrival time before the departure time is on the next day. */
export function resolveTripTimes({ date, startTime, endTime }) {
  const startMs = combineDateAndTime(date, startTime);
  const isOvernight = combineDateAndTime(date, endTime) < startMs;
  const endMs = combineDateAndTime(isOvernight ? addDays(date, 1) : date, endTime);
  return { startMs, endMs, isOvernight };
}

function parseDistance(text, formatter) {
  const distance = parseTypedNumber(text, { preferGrouping: true });
  const distanceKm = distance === null ? 0 : toKm(distance, formatter.distanceSymbol);
  if (distanceKm <= 0)
    return { error: `Enter the distance, like ${formatter.formatNumber(12.5, 1)}.` };
  if (distanceKm > TRIP_LIMITS.maxDistanceKm) {
    return { error: `A trip is at most ${formatter.formatDistance(TRIP_LIMITS.maxDistanceKm)}.` };
  }
  return { value: distanceKm };
}

function parseEndTime(formValues, nowMs) {
  const { startMs, endMs } = resolveTripTimes(formValues);
  if (endMs === startMs) return { error: 'Arrive after you leave.' };
  return endMs > nowMs ? { error: 'That’s in the future.' } : { value: formValues.endTime };
}

const changesTimes = (values, storedValues) =>
  TIME_FIELDS.some((name) => values[name] !== storedValues?.[name]);

/** `storedValues` are the form values of the stored trip, or null for a new one. */
export function parseTripFields(formValues, storedValues, { formatter, nowMs }) {
  const isDistanceEdited = formValues.distanceKm !== storedValues?.distanceKm;
  return {
    // An unedited distance keeps its metres, which the field does not show.
    distanceKm: isDistanceEdited
      ? parseDistance(formValues.distanceKm, formatter)
      : { value: null },
    ...(changesTimes(formValues, storedValues) && { endTime: parseEndTime(formValues, nowMs) }),
    purpose: { value: formValues.purpose.trim() },
    destination: { value: formValues.destination.trim() },
  };
}

/** Returns the fields of the trip that the parsed `values` change. */
export function toTripChanges(values, storedValues) {
  const { startMs, endMs } = resolveTripTimes(values);
  const changedEntries = ['vehicleId', 'category', 'purpose', 'destination']
    .filter((name) => values[name] !== storedValues?.[name])
    .map((name) => [name, values[name]]);
  return {
    ...Object.fromEntries(changedEntries),
    ...(values.distanceKm !== null && { distanceKm: values.distanceKm }),
    ...(changesTimes(values, storedValues) && {
      date: values.date,
      startAt: toIsoTime(startMs),
      endAt: toIsoTime(endMs),
    }),
  };
}
