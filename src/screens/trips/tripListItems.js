function toPendingItems(pendingTrips, tripCount) {
  if (pendingTrips.length === 0) return [];
  return [
    { type: 'pendingHeader', key: 'pendingHeader', tripCount },
    ...pendingTrips.map((trip) => ({ type: 'pending', key: `pending-${trip.id}`, trip })),
  ];
}

function toHistoryItems({ trips, distanceByPeriod }) {
  const periods = trips.map(({ period }) => period);
  return trips.flatMap((trip, index) => {
    const period = periods[index];
    const isFirst = period.startDate !== periods[index - 1]?.startDate;
    const isLast = period.startDate !== periods[index + 1]?.startDate;
    const row = { type: 'confirmed', key: trip.id, trip, isFirst, isLast };
    const distanceKm = distanceByPeriod.get(period.startDate);
    return isFirst
      ? [{ type: 'period', key: `period-${trip.id}`, period, distanceKm }, row]
      : [row];
  });
}

/** Flattens the Trips screen's sections into the items of one virtualised list. */
export function toTripListItems({ pendingTrips, pendingTripCount, history, firstTripDate }) {
  const hasResults = history.trips.length > 0;
  return [
    ...toPendingItems(pendingTrips, pendingTripCount),
    ...(firstTripDate ? [{ type: 'filter', key: 'filter', hasResults, firstTripDate }] : []),
    ...toHistoryItems(history),
  ];
}
