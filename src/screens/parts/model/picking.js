import { Raycaster, Vector2 } from './three';

// A part can be a few points wide, so a tap that misses also tries rings around the finger.
const RING_RADII = [10, 22];
const TAP_OFFSETS = [
  [0, 0],
  ...RING_RADII.flatMap((radius) =>
    Array.from({ length: 8 }, (_, index) => {
      const angle = (index * Math.PI) / 4;
      return [radius * Math.cos(angle), radius * Math.sin(angle)];
    }),
  ),
];

/** Returns the key of the part of `group` at or near `tap` in a view of `size`, or null. */
export function findTappedPartKey({ group, camera, size }, tap) {
  const partMeshes = group.children.filter(({ userData }) => userData.partKey !== null);
  const raycaster = new Raycaster();
  for (const [offsetX, offsetY] of TAP_OFFSETS) {
    const x = (2 * (tap.x + offsetX)) / size.width - 1;
    const y = 1 - (2 * (tap.y + offsetY)) / size.height;
    raycaster.setFromCamera(new Vector2(x, y), camera);
    const [nearestHit] = raycaster.intersectObjects(partMeshes, false);
    if (nearestHit) return nearestHit.object.userData.partKey;
  }
  return null;
}
