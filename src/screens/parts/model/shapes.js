import {
  BoxGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  ExtrudeGeometry,
  LatheGeometry,
  Quaternion,
  Shape,
  TubeGeometry,
  Vector2,
  Vector3,
} from './three';

// Lengths are in metres. +x is forward, +y is up and +z is the vehicle's right side.

const UP = new Vector3(0, 1, 0);

/** Moves `geometry`, built along the y axis about the origin, between two points. */
function alignBetween(geometry, from, to) {
  const [start, end] = [new Vector3(...from), new Vector3(...to)];
  const direction = end.clone().sub(start).normalize();
  geometry.applyQuaternion(new Quaternion().setFromUnitVectors(UP, direction));
  return geometry.translate(...start.lerp(end, 0.5));
}

const getDistance = (from, to) => new Vector3(...from).distanceTo(new Vector3(...to));

/** Returns a box with rounded edges, tilted by `pitch` radians about the z axis. */
export function createBlock(center, size, { radius = Math.min(...size) * 0.22, pitch = 0 } = {}) {
  const geometry = new BoxGeometry(3, 3, 3, 3, 3, 3);
  const { position, normal } = geometry.attributes;
  const innerHalfSize = new Vector3(...size).divideScalar(2).subScalar(radius);
  for (let index = 0; index < position.count; index += 1) {
    // Each coordinate is ±0.5 on a flat side and ±1.5 where the side curves away.
    const gridPoint = new Vector3().fromBufferAttribute(position, index);
    const direction = gridPoint.clone().roundToZero().normalize();
    const corner = gridPoint.clampScalar(-0.5, 0.5).multiplyScalar(2).multiply(innerHalfSize);
    const { x, y, z } = corner.addScaledVector(direction, radius);
    position.setXYZ(index, x, y, z);
    normal.setXYZ(index, direction.x, direction.y, direction.z);
  }
  return geometry.rotateZ(pitch).translate(...center);
}

export function createRod(from, to, radius, endRadius = radius) {
  const sideCount = radius > 0.04 ? 20 : 10;
  const geometry = new CylinderGeometry(endRadius, radius, getDistance(from, to), sideCount);
  return alignBetween(geometry, from, to);
}

/** Returns a cylinder whose axis is parallel to the axles. */
export function createDisc([x, y, z], radius, thickness) {
  return createRod([x, y, z - thickness / 2], [x, y, z + thickness / 2], radius);
}

export function createTube(points, radius, { isClosed = false, segmentsPerPoint = 5 } = {}) {
  const path = new CatmullRomCurve3(
    points.map((point) => new Vector3(...point)),
    isClosed,
  );
  return new TubeGeometry(path, points.length * segmentsPerPoint, radius, 7, isClosed);
}

export function createSpring(from, to, radius) {
  const pointCount = 37;
  const length = getDistance(from, to);
  const helix = Array.from({ length: pointCount }, (_, index) => {
    const angle = (index * Math.PI) / 3;
    const y = length * (index / (pointCount - 1) - 0.5);
    return [radius * Math.cos(angle), y, radius * Math.sin(angle)];
  });
  return alignBetween(createTube(helix, radius * 0.22, { segmentsPerPoint: 2 }), from, to);
}

/** Revolves `profile`, a list of `[radius, z]` with the solid on its left, about the z axis. */
export function createRevolved(profile, { startAngle = 0, arc = 2 * Math.PI } = {}) {
  const points = profile.map((point) => new Vector2(...point));
  const segmentCount = Math.ceil(arc * 6);
  // After the rotation a lathe's angle 0 points down; `startAngle` counts from +x towards +y.
  const lathe = new LatheGeometry(points, segmentCount, startAngle + Math.PI / 2, arc);
  return lathe.rotateX(Math.PI / 2);
}

/** Extrudes the `[x, y]` `outline` to `thickness`, centred on `z`, with bevelled edges. */
export function createPlate(outline, z, thickness) {
  const bevel = Math.min(0.012, thickness / 4);
  const geometry = new ExtrudeGeometry(new Shape(outline.map((point) => new Vector2(...point))), {
    depth: thickness - 2 * bevel,
    bevelThickness: bevel,
    bevelSize: bevel,
    bevelSegments: 1,
  });
  return geometry.translate(0, 0, z - thickness / 2 + bevel);
}

/** Returns two `[x, y, radius]` pulleys at `z` and the belt or chain around them. */
export function createBeltDrive(first, second, z, beltRadius) {
  const heading = Math.atan2(second[1] - first[1], second[0] - first[0]);
  const listWrapPoints = ([x, y, radius], startAngle) =>
    Array.from({ length: 7 }, (_, index) => {
      const angle = startAngle + (index * Math.PI) / 6;
      return [x + radius * Math.cos(angle), y + radius * Math.sin(angle), z];
    });
  const path = [
    ...listWrapPoints(first, heading + Math.PI / 2),
    ...listWrapPoints(second, heading - Math.PI / 2),
  ];
  return [
    createTube(path, beltRadius, { isClosed: true }),
    ...[first, second].map(([x, y, radius]) => createDisc([x, y, z], radius * 0.85, beltRadius)),
  ];
}

/** Returns `count` results of `createItem(offset)`, `spacing` apart and centred on offset 0. */
export function createRow(count, spacing, createItem) {
  return Array.from({ length: count }, (_, index) =>
    createItem((index - (count - 1) / 2) * spacing),
  );
}
