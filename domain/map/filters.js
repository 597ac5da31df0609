const STATION_FUEL_BY_FUEL_TYPE = { petrol: 'e10', hybrid: 'e10', diesel: 'diesel', lpg: 'lpg' };

const FILTER_NAMES_BY_SEGMENT = {
  professionals: ['profession', 'specialty'],
  stations: ['fuel'],
  chargePoints: ['connector'],
};

/** Returns the key of STATION_FUELS that `vehicle` usually takes, or null. */
export function getUsualStationFuel(vehicle) {
  return STATION_FUEL_BY_FUEL_TYPE[vehicle.fuelType] ?? null;
}

/** Returns the segment and filters that suit `vehicle`, which may be undefined. Null is "all". */
export function getPresetFilters(vehicle) {
  return {
    segment: vehicle?.fuelType === 'electric' ? 'chargePoints' : 'stations',
    // Without a vehicle, the most sold fuel still gives the markers a price.
    fuel: vehicle ? getUsualStationFuel(vehicle) : 'diesel',
    // Plug-in hybrids charge on Type 2. An electric vehicle's fast plug is not recorded.
    connector: vehicle?.fuelType === 'hybrid' ? 'type2' : null,
    profession: vehicle?.type === 'motorcycle' ? 'motorcycle' : null,
    specialty: null,
  };
}

/** Returns the names of the filters that are set and apply to the current segment. */
export function listActiveFilterNames(filters) {
  return FILTER_NAMES_BY_SEGMENT[filters.segment].filter((name) => filters[name] !== null);
}

/** Returns the segment with its active filters. */
export function getSearchCriteria(filters) {
  const entries = listActiveFilterNames(filters).map((name) => [name, filters[name]]);
  return { segment: filters.segment, ...Object.fromEntries(entries) };
}
