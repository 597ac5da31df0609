import { BufferGeometry, Float32BufferAttribute } from './three';
import { interpolate } from './loft';

// Windows, lights and wheel arches are cut out of the body by convex outlines, so they follow its
// curvature exactly. A face is a convex polygon of `[x, y, z, normalX, normalY, normalZ]` vertices.

const [X, Y, Z] = [0, 1, 2];

/** The axes of an outline's points in each view, and the axis that the view looks along. */
const VIEWS = {
  side: { uAxis: X, vAxis: Y, depthAxis: Z },
  end: { uAxis: Z, vAxis: Y, depthAxis: X },
  top: { uAxis: X, vAxis: Z, depthAxis: Y },
};

/** Splits `face` where `getDistance` changes sign; either result can be null. */
function splitFace(face, getDistance) {
  const distances = face.map(getDistance);
  if (distances.every((distance) => distance >= 0)) return { inside: face, outside: null };
  if (distances.every((distance) => distance <= 0)) return { inside: null, outside: face };
  const inside = [];
  const outside = [];
  face.forEach((vertex, index) => {
    const nextIndex = (index + 1) % face.length;
    const [distance, nextDistance] = [distances[index], distances[nextIndex]];
    (distance >= 0 ? inside : outside).push(vertex);
    if (distance >= 0 !== nextDistance >= 0) {
      const crossing = interpolate(vertex, face[nextIndex], distance / (distance - nextDistance));
      inside.push(crossing);
      outside.push(crossing);
    }
  });
  return { inside, outside };
}

/** Lists the signed distance functions, positive inside, that bound the prism of `outline`. */
function listBoundaries({ uAxis, vAxis, depthAxis }, outline, [minDepth, maxDepth]) {
  const edges = outline.map((point, index) => [point, outline[(index + 1) % outline.length]]);
  const winding = Math.sign(edges.reduce((sum, [[u, v], [u2, v2]]) => sum + u * v2 - u2 * v, 0));
  return [
    (vertex) => vertex[depthAxis] - minDepth,
    (vertex) => maxDepth - vertex[depthAxis],
    ...edges.map(
      ([[u, v], [u2, v2]]) =>
        (vertex) =>
          winding * ((u2 - u) * (vertex[vAxis] - v) - (v2 - v) * (vertex[uAxis] - u)),
    ),
  ];
}

function cutFace(face, boundaries) {
  const remainders = [];
  let inside = face;
  for (const getDistance of boundaries) {
    const pieces = splitFace(inside, getDistance);
    if (!pieces.inside) return { inside: null, remainders: [face] };
    if (pieces.outside) remainders.push(pieces.outside);
    inside = pieces.inside;
  }
  return { inside, remainders };
}

function getRange(points, axis) {
  const values = points.map((point) => point[axis]);
  return [Math.min(...values), Math.max(...values)];
}

function overlapsRange(face, axis, min, max) {
  const first = face[0][axis];
  if (first > min && first < max) return true;
  for (let index = 1; index < face.length; index += 1) {
    if (first <= min ? face[index][axis] > min : face[index][axis] < max) return true;
  }
  return false;
}

/** Partitions `faces` by the convex `outline`, drawn in `view` and limited to the `depth` range. */
export function cutPanel(faces, { view, outline, depth = [0, Infinity] }) {
  const { uAxis, vAxis, depthAxis } = VIEWS[view];
  const boundaries = listBoundaries(VIEWS[view], outline, depth);
  const [minU, maxU] = getRange(outline, 0);
  const [minV, maxV] = getRange(outline, 1);
  const panelFaces = [];
  const otherFaces = [];
  for (const face of faces) {
    const isNear =
      overlapsRange(face, uAxis, minU, maxU) &&
      overlapsRange(face, vAxis, minV, maxV) &&
      overlapsRange(face, depthAxis, depth[0], depth[1]);
    if (isNear) {
      const { inside, remainders } = cutFace(face, boundaries);
      if (inside) panelFaces.push(inside);
      otherFaces.push(...remainders);
    } else {
      otherFaces.push(face);
    }
  }
  return { panelFaces, otherFaces };
}

/** Lists the faces of the indexed `geometry` on the side z ≥ 0. */
export function listHalfFaces(geometry) {
  const { position, normal } = geometry.attributes;
  const vertices = Array.from({ length: position.count }, (_, index) => [
    ...[X, Y, Z].map((axis) => position.getComponent(index, axis)),
    ...[X, Y, Z].map((axis) => normal.getComponent(index, axis)),
  ]);
  const indices = geometry.index.array;
  return Array.from({ length: indices.length / 3 }, (_, faceIndex) => {
    const face = [0, 1, 2].map((corner) => vertices[indices[faceIndex * 3 + corner]]);
    return splitFace(face, (vertex) => vertex[Z]).inside;
  }).filter(Boolean);
}

export function createFaceGeometry(faces) {
  const positions = [];
  const normals = [];
  for (const face of faces) {
    for (let index = 2; index < face.length; index += 1) {
      for (const vertex of [face[0], face[index - 1], face[index]]) {
        positions.push(vertex[0], vertex[1], vertex[2]);
        normals.push(vertex[3], vertex[4], vertex[5]);
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3));
}
