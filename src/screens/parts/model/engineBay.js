import { createPartPiece, createPiece, movePieces } from './assembly';
import {
  createBeltDrive,
  createBlock,
  createDisc,
  createRod,
  createRow,
  createTube,
} from './shapes';

// Coordinates here are relative to the centre of a transverse engine.

function createCombustionEngine() {
  return [
    createPiece(
      'casting',
      createBlock([0, -0.02, 0.05], [0.3, 0.3, 0.5]),
      createRod([0, -0.1, -0.3], [0, -0.1, -0.52], 0.13, 0.08),
      createRow(4, 0.11, (z) =>
        createTube(
          [
            [0.1, 0.08, z + 0.05],
            [0.2, 0.06, z + 0.05],
            [0.21, -0.1, z + 0.05],
          ],
          0.025,
        ),
      ),
    ),
    createPartPiece(
      'engine_oil',
      createBlock([0, -0.22, 0.05], [0.32, 0.12, 0.5]),
      createBlock([0.04, 0.16, 0.05], [0.24, 0.08, 0.5]),
      createRod([0.07, 0.19, 0.2], [0.07, 0.225, 0.2], 0.042),
    ),
    createPartPiece(
      'spark_plugs',
      createRow(4, 0.11, (z) => [
        createRod([-0.14, 0.1, z + 0.05], [-0.16, 0.25, z + 0.05], 0.02),
        createBlock([-0.16, 0.26, z + 0.05], [0.08, 0.045, 0.06]),
      ]).flat(),
    ),
    createPartPiece(
      'timing_belt',
      createBeltDrive([0.02, 0.12, 0.075], [0.04, -0.16, 0.06], 0.34, 0.02),
    ),
    createPartPiece('clutch', createDisc([0, -0.08, -0.26], 0.17, 0.09)),
    createPartPiece(
      'air_filter',
      createBlock([0.2, 0.1, -0.42], [0.22, 0.11, 0.24]),
      createRow(5, 0.04, (z) => createBlock([0.2, 0.16, z - 0.42], [0.17, 0.02, 0.016])),
      createTube(
        [
          [0.18, 0.1, -0.32],
          [0.15, 0.12, -0.24],
          [0.08, 0.1, -0.18],
        ],
        0.04,
      ),
    ),
    createPartPiece(
      'fuel_filter',
      createRod([0.2, -0.02, 0.5], [0.2, 0.14, 0.5], 0.055),
      createRod([0.2, 0.14, 0.5], [0.2, 0.17, 0.5], 0.062),
    ),
  ];
}

function createElectricMotor() {
  return [
    createPiece(
      'casting',
      createDisc([0, -0.1, 0.05], 0.15, 0.5),
      createRow(7, 0.06, (z) => createDisc([0, -0.1, z + 0.05], 0.17, 0.018)),
      createBlock([-0.04, -0.12, -0.3], [0.36, 0.28, 0.16]),
    ),
    createPiece('trim', createBlock([0, 0.13, 0.05], [0.32, 0.11, 0.44])),
  ];
}

function createAncillaries() {
  return [
    createPartPiece(
      'coolant',
      createRow(7, 0.045, (y) => createBlock([0.42, y - 0.06, 0], [0.05, 0.03, 0.72])),
      createRow(2, 0.76, (z) => createBlock([0.42, -0.06, z], [0.07, 0.34, 0.06])),
      createTube(
        [
          [0.41, 0.07, 0.36],
          [0.3, 0.09, 0.38],
          [0.14, 0.04, 0.28],
        ],
        0.02,
      ),
    ),
    createPartPiece(
      'battery',
      createBlock([-0.12, 0.17, -0.4], [0.24, 0.16, 0.17], { radius: 0.015 }),
      createRow(2, 0.15, (x) => createRod([x - 0.12, 0.24, -0.4], [x - 0.12, 0.28, -0.4], 0.018)),
    ),
    createPartPiece(
      'brake_fluid',
      createBlock([-0.4, 0.26, -0.3], [0.13, 0.1, 0.12], { radius: 0.035 }),
      createRod([-0.4, 0.3, -0.3], [-0.4, 0.335, -0.3], 0.035),
      createRod([-0.48, 0.17, -0.3], [-0.3, 0.17, -0.3], 0.03),
    ),
    createPartPiece(
      'cabin_filter',
      createRow(7, 0.04, (z) => createBlock([-0.42, 0.26, z + 0.3], [0.18, 0.07, 0.026])),
    ),
  ];
}

export function createEngineBay(center, fuelType) {
  const drive = fuelType === 'electric' ? createElectricMotor() : createCombustionEngine();
  return movePieces([...drive, ...createAncillaries()], center);
}
