import { roundTo, sumBy } from '../numbers.js';
import { getVehicleName } from '../vehicles.js';

const normalizePlate = (plate) => plate.replace(/[\s-]/g, '').toUpperCase();

function describeCurrentVehicle(vehicle) {
  const { id, plate, type, fuelType, fiscalPower } = vehicle;
  const name = getVehicleName(vehicle);
  return { key: id, name, plate, type, fuelType, fiscalPower, isFormer: false };
}

/** A trip keeps a copy of its vehicle's details, which outlives a transfer or a deletion. */
function describeFormerVehicle(trip) {
  return {
    key: `former:${normalizePlate(trip.vehiclePlate) || trip.vehicleId || trip.vehicleName}`,
    name: trip.vehicleName,
    plate: trip.vehiclePlate,
    type: trip.vehicleType,
    fuelType: trip.vehicleFuelType,
    fiscalPower: trip.fiscalPower,
    isFormer: true,
  };
}

/**
 * A vehicle that was transferred and then shared back has trips with and without its id. Its plate
 * joins them: counted as two vehicles, they would fall in a band that pays more.
 */
function findTripVehicle(trip, currentVehicles) {
  const hasSamePlate = ({ plate }) =>
    plate !== '' && normalizePlate(plate) === normalizePlate(trip.vehiclePlate);
  return (
    currentVehicles.find(({ key }) => key === trip.vehicleId) ??
    currentVehicles.find(hasSamePlate) ??
    describeFormerVehicle(trip)
  );
}

/**
 * Returns each of `vehicles`, and each former vehicle that `trips` name, with its `trips` and their
 * `distanceKm`. The longest distance comes first.
 */
export function groupTripsByVehicle(trips, vehicles) {
  const currentVehicles = vehicles.map(describeCurrentVehicle);
  const groups = new Map(currentVehicles.map((vehicle) => [vehicle.key, { vehicle, trips: [] }]));
  for (const trip of trips) {
    const vehicle = findTripVehicle(trip, currentVehicles);
    if (!groups.has(vehicle.key)) groups.set(vehicle.key, { vehicle, trips: [] });
    groups.get(vehicle.key).trips.push(trip);
  }
  const sumDistance = (groupTrips) => sumBy(groupTrips, ({ distanceKm }) => distanceKm);
  return [...groups.values()]
    .map((group) => ({ ...group, distanceKm: roundTo(sumDistance(group.trips), 3) }))
    .sort((a, b) => b.distanceKm - a.distanceKm);
}
