import { sumBy } from '../../../../domain/numbers';
import { BufferAttribute, BufferGeometry, Group, Mesh, PlaneGeometry } from './three';
import { createMaterial, createShadowMaterial } from './materials';

// A model is described as a list of pieces, `{ finish, geometries, partKey, isMirrored }`.

export function createPiece(finish, ...geometries) {
  return { finish, geometries: geometries.flat(), partKey: null, isMirrored: false };
}

/** Returns a piece that shows the condition of the part `partKey`. */
export function createPartPiece(partKey, ...geometries) {
  return { ...createPiece('condition', ...geometries), partKey };
}

/** Makes `pieces` appear on both sides of the vehicle. */
export function mirrorPieces(pieces) {
  return pieces.map((piece) => ({ ...piece, isMirrored: true }));
}

export function movePieces(pieces, offset) {
  for (const { geometries } of pieces) {
    for (const geometry of geometries) geometry.translate(...offset);
  }
  return pieces;
}

function mergeAttribute(geometries, name) {
  const arrays = geometries.map(({ attributes }) => attributes[name].array);
  const values = new Float32Array(sumBy(arrays, ({ length }) => length));
  let offset = 0;
  for (const array of arrays) {
    values.set(array, offset);
    offset += array.length;
  }
  return new BufferAttribute(values, 3);
}

function mergeGeometries(geometries) {
  const indices = [];
  let vertexOffset = 0;
  for (const { index, attributes } of geometries) {
    const vertexCount = attributes.position.count;
    const cornerCount = index ? index.count : vertexCount;
    for (let corner = 0; corner < cornerCount; corner += 1) {
      indices.push(vertexOffset + (index ? index.array[corner] : corner));
    }
    vertexOffset += vertexCount;
  }
  return new BufferGeometry()
    .setAttribute('position', mergeAttribute(geometries, 'position'))
    .setAttribute('normal', mergeAttribute(geometries, 'normal'))
    .setIndex(indices);
}

function createMeshes({ finish, geometries, partKey, isMirrored }, cutaways) {
  const geometry = mergeGeometries(geometries);
  const material = createMaterial(finish, cutaways);
  return (isMirrored ? [1, -1] : [1]).map((zScale) => {
    const mesh = new Mesh(geometry, material);
    mesh.scale.z = zScale;
    mesh.userData = { finish, partKey };
    return mesh;
  });
}

function createShadow({ center: [x, z], ...shape }) {
  const [width, depth] = shape.halfSize.map((halfLength) => 2 * (halfLength + shape.blur));
  const geometry = new PlaneGeometry(width, depth).rotateX(-Math.PI / 2);
  const mesh = new Mesh(geometry, createShadowMaterial(shape));
  mesh.position.set(x, 0, z);
  mesh.renderOrder = -1;
  mesh.userData = { finish: 'shadow', partKey: null };
  return mesh;
}

/** Merges `pieces` that share a material into one mesh, to keep the number of draw calls low. */
export function assembleModel({ pieces, shadows, cutaways }) {
  const batches = new Map();
  for (const piece of pieces) {
    const key = [piece.finish, piece.partKey, piece.isMirrored].join();
    const geometries = [...(batches.get(key)?.geometries ?? []), ...piece.geometries];
    batches.set(key, { ...piece, geometries });
  }
  return new Group().add(
    ...[...batches.values()].flatMap((batch) => createMeshes(batch, cutaways)),
    ...shadows.map(createShadow),
  );
}
