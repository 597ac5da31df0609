import { interpolate, smoothLine } from './loft';

const getLength = ([u, v], [u2, v2]) => Math.hypot(u2 - u, v2 - v);

/** Rounds each corner of the polygon `points`, starting `radius` before it. */
export function roundCorners(points, radius) {
  return points.flatMap((corner, index) => {
    const [before, after] = [points.at(index - 1), points[(index + 1) % points.length]].map(
      (point) => interpolate(corner, point, Math.min(0.45, radius / getLength(corner, point))),
    );
    return smoothLine([before, corner, after], { isClosed: false, roundCount: 1 });
  });
}

export function createRectangle([minU, minV], [maxU, maxV]) {
  return [
    [minU, minV],
    [maxU, minV],
    [maxU, maxV],
    [minU, maxV],
  ];
}

export function createCircle([centerU, centerV], radius, pointCount = 36) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return [centerU + radius * Math.cos(angle), centerV + radius * Math.sin(angle)];
  });
}

/** Returns one thin rectangle of `width` for each segment of the line through `points`. */
export function createStrokes(points, width) {
  return points.slice(1).map((to, index) => {
    const from = points[index];
    const scale = width / 2 / getLength(from, to);
    const [offsetU, offsetV] = [(from[1] - to[1]) * scale, (to[0] - from[0]) * scale];
    const shift = ([u, v], sign) => [u + sign * offsetU, v + sign * offsetV];
    return [shift(from, 1), shift(to, 1), shift(to, -1), shift(from, -1)];
  });
}
