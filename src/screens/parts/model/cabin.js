import { TorusGeometry } from './three';
import { createPartPiece, createPiece } from './assembly';
import { createBlock, createRod, createTube } from './shapes';

export function createSeat([x, y, z], width) {
  return createPiece(
    'upholstery',
    createBlock([x + 0.22, y, z], [0.5, 0.14, width], { radius: 0.06, pitch: 0.12 }),
    createBlock([x - 0.09, y + 0.27, z], [0.13, 0.58, width], { radius: 0.06, pitch: 0.26 }),
    createBlock([x - 0.18, y + 0.64, z], [0.09, 0.16, 0.24], { radius: 0.04, pitch: 0.1 }),
  );
}

/** Returns a steering wheel on the left side, with its hub at `[x, y]`. */
export function createSteeringWheel([x, y]) {
  const rim = new TorusGeometry(0.16, 0.018, 6, 24).rotateY(Math.PI / 2).rotateZ(-0.35);
  return createPiece(
    'trim',
    rim.translate(x, y, -0.37),
    createBlock([x, y, -0.37], [0.04, 0.07, 0.31], { pitch: -0.35 }),
    createRod([x, y, -0.37], [x + 0.3, y - 0.11, -0.37], 0.035),
  );
}

/** Returns both wipers, parked at `[x, y]` on the foot of the windscreen. */
export function createWipers([x, y]) {
  const getPoint = (z, lift) => [x - 0.22 * z * z - lift * 1.5, y + lift - 0.05 * z * z, z];
  const createWiper = (z) =>
    createTube([getPoint(z, -0.01), getPoint(z + 0.25, 0.03), getPoint(z + 0.56, 0.055)], 0.014);
  return createPartPiece('wipers', createWiper(-0.56), createWiper(-0.02));
}

/** Returns the right door mirror, mounted on the body at `[x, y, z]`. */
export function createDoorMirror([x, y, z], height) {
  const center = [x - 0.03, y + height / 2, z + 0.14];
  return [
    createPiece('paint', createBlock(center, [0.09, height, 0.19], { radius: 0.042 })),
    createPiece(
      'trim',
      createRod([x, y - 0.01, z - 0.02], [x - 0.03, y + 0.02, z + 0.12], 0.02),
      createBlock([center[0] - 0.04, center[1], center[2]], [0.02, height * 0.75, 0.15]),
    ),
  ];
}
