import { toRadians } from '../geo.js';
import { roundTo } from '../numbers.js';

// A route is a list of `[lat, lng]` pairs.

/** A stored route deviates from the recorded one by at most this share of its extent. */
const SIMPLIFICATION_TOLERANCE = 0.004;
/** Five decimals of a degree are about a metre. */
const COORDINATE_DECIMALS = 5;

/** Projects `route` on a plane around its start, with north up and y increasing downwards. */
function projectRoute(route) {
  const [originLat, originLng] = route[0];
  const lngScale = Math.cos(toRadians(originLat));
  return route.map(([lat, lng]) => {
    // The remainder keeps a route that crosses the antimeridian in one piece.
    const lngOffset = ((lng - originLng + 540) % 360) - 180;
    return { x: lngOffset * lngScale, y: originLat - lat };
  });
}

function getBounds(points) {
  const getRange = (axis) => {
    const min = points.reduce((value, point) => Math.min(value, point[axis]), Infinity);
    const max = points.reduce((value, point) => Math.max(value, point[axis]), -Infinity);
    return { centre: (min + max) / 2, size: max - min };
  };
  return { x: getRange('x'), y: getRange('y') };
}

function getDistanceToSegment(point, from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, projection));
  return Math.hypot(point.x - from.x - share * dx, point.y - from.y - share * dy);
}

function findFarthestPoint(points, firstIndex, lastIndex) {
  let farthest = { index: firstIndex, distance: 0 };
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const distance = getDistanceToSegment(points[index], points[firstIndex], points[lastIndex]);
    if (distance > farthest.distance) farthest = { index, distance };
  }
  return farthest;
}

/** Keeps the points that give a non-empty `route` its shape (Douglas-Peucker), and both ends. */
export function simplifyRoute(route) {
  const points = projectRoute(route);
  const bounds = getBounds(points);
  const tolerance = Math.max(bounds.x.size, bounds.y.size) * SIMPLIFICATION_TOLERANCE;

  const keptIndexes = new Set([0, route.length - 1]);
  const ranges = [[0, route.length - 1]];
  while (ranges.length > 0) {
    const [firstIndex, lastIndex] = ranges.pop();
    const { index, distance } = findFarthestPoint(points, firstIndex, lastIndex);
    if (distance > tolerance) {
      keptIndexes.add(index);
      ranges.push([firstIndex, index], [index, lastIndex]);
    }
  }
  return route
    .filter((_, index) => keptIndexes.has(index))
    .map((pair) => pair.map((degrees) => roundTo(degrees, COORDINATE_DECIMALS)));
}

/** Returns the `{ x, y }` points of a non-empty `route`, centred in a box and undistorted. */
export function fitRoute(route, { width, height, padding }) {
  const points = projectRoute(route);
  const bounds = getBounds(points);
  const fittingScale = Math.min(
    (width - 2 * padding) / bounds.x.size,
    (height - 2 * padding) / bounds.y.size,
  );
  const scale = Number.isFinite(fittingScale) ? fittingScale : 0;
  return points.map(({ x, y }) => ({
    x: width / 2 + (x - bounds.x.centre) * scale,
    y: height / 2 + (y - bounds.y.centre) * scale,
  }));
}

/** Returns the `{ start, end }` positions of a non-empty `route`. */
export function getRouteEnds(route) {
  const toPosition = ([lat, lng]) => ({ lat, lng });
  return { start: toPosition(route[0]), end: toPosition(route.at(-1)) };
}
