import { DAY_MS } from '../../../../domain/dates.js';

const MAX_SNAPSHOT_AGE_MS = 15 * 60_000;
const MAX_STATUS_AGE_MS = DAY_MS;

/** Returns a function from a point id to its status, or to null if that is missing or stale. */
export function createStatusFinder(snapshot, nowMs) {
  if (!snapshot || nowMs - snapshot.loadedAtMs > MAX_SNAPSHOT_AGE_MS) return () => null;
  return (pointId) => {
    const status = pointId === null ? null : snapshot.data.findValue(pointId);
    return status && nowMs - status.reportedAtMs <= MAX_STATUS_AGE_MS ? status : null;
  };
}

/** Counts the true `states`. Returns null instead of 0 while an unknown point could be available. */
function countAvailable(states) {
  const availableCount = states.filter(Boolean).length;
  return availableCount === 0 && states.includes(null) ? null : availableCount;
}

/** Replaces the point ids of `site` with the number of points and of those available. */
export function joinAvailability({ pointIds, connectors, ...site }, findStatus) {
  const statuses = new Map(pointIds.map((id) => [id, findStatus(id)]));
  function getState(id, type) {
    const status = statuses.get(id);
    if (!status) return null;
    return status.brokenTypes.includes(type) ? false : status.isAvailable;
  }

  return {
    ...site,
    pointCount: pointIds.length,
    availableCount: countAvailable(pointIds.map((id) => getState(id))),
    connectors: connectors.map(({ type, maxKw, pointIds: connectorPointIds }) => ({
      type,
      maxKw,
      count: connectorPointIds.length,
      available: countAvailable(connectorPointIds.map((id) => getState(id, type))),
    })),
  };
}
