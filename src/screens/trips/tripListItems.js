import { getTripPeriod } from '../../../domain/trips/periods';

function toPendingItems(pendingTrips) {
  if (pendingTrips.length === 0) return [];
  return [
    { type: 'pendingHeader', key: 'pendingHeader', tripCount: pendingTrips.length },
    ...pendingTrips.map((trip) => ({ type: 'pending', key: `pending-${trip.id}`, trip })),
  ];
}

function toHistoryItems({ trips, distanceByPeriod }, today) {
  const periods = trips.map(({ date }) => getTripPeriod(date, today));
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
export function toTripListItems({ pendingTrips, history }, { today, isFiltered }) {
  const hasFilter = isFiltered || history.trips.length > 0;
  return [
    ...toPendingItems(pendingTrips),
    ...(hasFilter ? [{ type: 'filter', key: 'filter', hasResults: history.trips.length > 0 }] : []),
    ...toHistoryItems(history, today),
  ];
}
