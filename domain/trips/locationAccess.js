/**
 * Returns what `access` (of the location adapter) lacks for recording a trip: 'permission',
 * 'services', 'precision', 'background', or null. A trip started by hand needs no 'background'.
 */
export function findAccessProblem({ foreground, background, isPrecise, areServicesEnabled }) {
  // iOS reports every permission as denied while location services are off.
  if (!areServicesEnabled) return 'services';
  if (foreground !== 'granted') return 'permission';
  if (!isPrecise) return 'precision';
  return background === 'granted' ? null : 'background';
}

export function allowsManualTrip(accessProblem) {
  return accessProblem === null || accessProblem === 'background';
}
