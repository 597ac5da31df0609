/**
 * Returns `trip` in `category`, or in its own without one. `purpose` goes only to a business trip
 * that has none, so that classifying many trips at once overwrites no text.
 */
export function classifyTrip(trip, { category, purpose = '' }) {
  const classifiedTrip = { ...trip, category: category ?? trip.category };
  return isMissingPurpose(classifiedTrip) ? { ...classifiedTrip, purpose } : classifiedTrip;
}

export function isMissingPurpose({ category, purpose }) {
  return category === 'business' && purpose === '';
}

/** A named arrival is the default destination. */
export function getTripDestination({ destination, endLocation }) {
  return destination || (endLocation?.name ?? '');
}
