import { BufferGeometry, Float32BufferAttribute } from './three';

/** Interpolates between two arrays of numbers of the same length. */
export function interpolate(from, to, share) {
  return from.map((value, index) => value + (to[index] - value) * share);
}

/** Applies `roundCount` rounds of Chaikin's corner cutting; an open line keeps its end points. */
export function smoothLine(points, { isClosed, roundCount }) {
  if (roundCount === 0) return points;
  const cutPoints = (isClosed ? points : points.slice(0, -1)).flatMap((point, index) => {
    const next = points[(index + 1) % points.length];
    return [interpolate(point, next, 0.25), interpolate(point, next, 0.75)];
  });
  const line = isClosed ? cutPoints : [points[0], ...cutPoints.slice(1, -1), points.at(-1)];
  return smoothLine(line, { isClosed, roundCount: roundCount - 1 });
}

const transpose = (grid) => grid[0].map((_, index) => grid.map((row) => row[index]));

/**
 * Skins `halfSections`, listed from front (+x) to rear, with a smooth surface that is symmetric
 * about z = 0. Each section lists the same number of `[x, y, z]` control points from bottom to top.
 * `displace` maps each point of the smoothed surface.
 */
export function createLoft(halfSections, { roundCount = 2, displace = (point) => point } = {}) {
  const controlRings = halfSections.map((half) => {
    const mirrored = half.map(([x, y, z]) => [x, y, -z]).reverse();
    return smoothLine([...half, ...mirrored], { isClosed: true, roundCount });
  });
  const rings = transpose(
    transpose(controlRings).map((line) => smoothLine(line, { isClosed: false, roundCount })),
  );

  const ringSize = rings[0].length;
  const indices = [];
  for (let start = 0; start < (rings.length - 1) * ringSize; start += ringSize) {
    for (let offset = 0; offset < ringSize; offset += 1) {
      const current = start + offset;
      const next = start + ((offset + 1) % ringSize);
      indices.push(current, next, current + ringSize, next, next + ringSize, current + ringSize);
    }
  }
  const geometry = new BufferGeometry();
  geometry.setAttribute('position', new Float32BufferAttribute(rings.flat().flatMap(displace), 3));
  geometry.setIndex(indices);
  geometry.computeVertexNormals();
  return geometry;
}

/**
 * Lofts a closed pod, such as a tank or a seat, from `[x, bottom, top, halfWidth]` stations listed
 * from front to rear. It is widest at `shoulder`, a share of its height.
 */
export function createPod(stations, { shoulder = 0.6 } = {}) {
  const closeStation = ([x, bottom, top]) => [x, (bottom + top) / 2, (bottom + top) / 2, 0];
  const closedStations = [closeStation(stations[0]), ...stations, closeStation(stations.at(-1))];
  return createLoft(
    closedStations.map(([x, bottom, top, halfWidth]) => [
      [x, bottom, halfWidth * 0.7],
      [x, bottom + (top - bottom) * shoulder, halfWidth * 1.08],
      [x, top, halfWidth * 0.62],
    ]),
  );
}
