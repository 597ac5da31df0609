const STATION_FUEL_BY_FUEL_TYPE = { petrol: 'e10', hybrid: 'e10', diesel: 'diesel', lpg: 'lpg' };

/** Returns the segment and filters that suit `vehicle`, which may be undefined. Null is "all". */
export function getPresetFilters(vehicle) {
  const isElectric = vehicle?.fuelType === 'electric';
  const isMotorcycle = vehicle?.type === 'motorcycle';
  return {
    segment: isElectric ? 'chargePoints' : 'stations',
    // Without a vehicle, the most sold fuel still gives the markers a price.
    fuel: vehicle ? (STATION_FUEL_BY_FUEL_TYPE[vehicle.fuelType] ?? null) : 'diesel',
    // Only a full electric vehicle is likely to take direct current, and its plug is not recorded.
    connector: vehicle?.fuelType === 'hybrid' ? 'type2' : null,
    profession: isMotorcycle ? 'motorcycle' : null,
    specialty: null,
  };
}
