import { createPartPiece, createPiece, mirrorPieces } from './assembly';
import { createBlock, createRod, createRow, createSpring, createTube } from './shapes';
import { createWheel, createWheelShadow } from './wheel';

const AXLE_NAMES = ['front', 'rear'];

function createCorner(x, axleIndex, { wheelZ, wheelSize }) {
  const hubY = wheelSize.radius;
  const strutZ = wheelZ - 0.22;
  const getStrutPoint = (height) => [x - height * 0.12, hubY + height, strutZ - height * 0.06];
  return [
    ...createWheel(AXLE_NAMES[axleIndex], [x, wheelZ], wheelSize),
    createPiece('casting', createRod([x, hubY, 0], [x, hubY, wheelZ], 0.028)),
    createPartPiece(
      'suspension',
      createSpring(getStrutPoint(0.2), getStrutPoint(0.46), 0.06),
      createRod(getStrutPoint(0), getStrutPoint(0.46), 0.026),
      createRod(getStrutPoint(0.46), getStrutPoint(0.485), 0.075),
    ),
  ];
}

function createExhaust({ axleXs: [frontX, rearX], floorY, tailX }) {
  const y = floorY + 0.1;
  const mufflerX = rearX - 0.42;
  return createPartPiece(
    'exhaust',
    createTube(
      [
        [frontX, y + 0.25, 0.05],
        [frontX - 0.25, y + 0.03, 0.05],
        [frontX - 0.7, y, 0],
        [rearX + 0.5, y, 0],
        [rearX, y + 0.16, -0.15],
        [mufflerX, y + 0.1, -0.25],
      ],
      0.032,
    ),
    createBlock([frontX - 0.85, y, 0], [0.42, 0.12, 0.18], { radius: 0.055 }),
    createBlock([mufflerX, y + 0.1, 0], [0.28, 0.17, 0.8], { radius: 0.08 }),
    createRod([mufflerX, y + 0.08, 0.3], [tailX + 0.02, y + 0.08, 0.42], 0.034, 0.045),
  );
}

function createTractionBattery({ axleXs: [frontX, rearX], floorY }, fuelType) {
  const rowCount = fuelType === 'electric' ? 6 : 2;
  const centerX = fuelType === 'electric' ? (frontX + rearX) / 2 : rearX + 0.72;
  const createModule = (x) =>
    createBlock([centerX + x, floorY + 0.12, 0.42], [0.26, 0.13, 0.62], { radius: 0.02 });
  return createPartPiece('traction_battery', createRow(rowCount, 0.29, createModule));
}

/** Returns what lies under a car's or van's body: wheels, suspension, exhaust and battery pack. */
export function createChassis(layout, fuelType) {
  const corners = layout.axleXs.flatMap((x, axleIndex) => createCorner(x, axleIndex, layout));
  return [
    ...mirrorPieces([...corners, createTractionBattery(layout, fuelType)]),
    createExhaust(layout),
  ];
}

export function createChassisShadows({ axleXs, wheelZ, wheelSize, tailX }) {
  const wheelShadows = axleXs.flatMap((x) =>
    [wheelZ, -wheelZ].map((z) => createWheelShadow([x, z], wheelSize)),
  );
  const halfSize = [-tailX - 0.3, wheelZ - 0.16];
  return [{ center: [0.03, 0], halfSize, blur: 0.85, opacity: 0.72 }, ...wheelShadows];
}
