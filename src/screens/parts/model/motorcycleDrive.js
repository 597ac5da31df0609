import { createPartPiece, createPiece } from './assembly';
import { roundCorners } from './outlines';
import {
  createBeltDrive,
  createBlock,
  createDisc,
  createPlate,
  createRod,
  createRow,
  createTube,
} from './shapes';

const CYLINDER_PITCH = -0.4;

/** Returns the point `height` up the axis of the inclined cylinders. */
function getCylinderPoint(height, z = 0) {
  return [0.12 - height * Math.sin(CYLINDER_PITCH), 0.42 + height * Math.cos(CYLINDER_PITCH), z];
}

function createExhaust() {
  const createHeader = (z) =>
    createTube(
      [
        [0.24, 0.54, z],
        [0.345, 0.46, z],
        [0.32, 0.26, z],
        [0.2, 0.165, z * 0.6 + 0.03],
        [-0.16, 0.165, 0.09],
      ],
      0.02,
    );
  return [
    createPartPiece(
      'exhaust',
      createRow(2, 0.13, createHeader),
      createTube(
        [
          [-0.12, 0.165, 0.09],
          [-0.28, 0.19, 0.15],
          [-0.42, 0.28, 0.19],
        ],
        0.028,
      ),
      createRod([-0.38, 0.255, 0.185], [-0.46, 0.305, 0.195], 0.03, 0.055),
      createRod([-0.46, 0.305, 0.195], [-0.72, 0.46, 0.215], 0.055, 0.062),
    ),
    createPiece('trim', createRod([-0.72, 0.46, 0.215], [-0.77, 0.49, 0.219], 0.062, 0.036)),
  ];
}

function createCombustionEngine() {
  const pitch = CYLINDER_PITCH;
  const crankcase = [
    [0.25, 0.3],
    [0.22, 0.44],
    [-0.02, 0.5],
    [-0.2, 0.46],
    [-0.21, 0.3],
    [0, 0.27],
  ];
  return [
    createPiece(
      'casting',
      createPlate(roundCorners(crankcase, 0.05), 0, 0.26),
      createBlock(getCylinderPoint(0.1), [0.15, 0.24, 0.24], { pitch }),
      createBlock(getCylinderPoint(0.22), [0.19, 0.06, 0.28], { pitch }),
      createDisc([0.13, 0.36, 0], 0.065, 0.33),
    ),
    createPiece(
      'alloy',
      createRow(6, 0.024, (height) =>
        createBlock(getCylinderPoint(height + 0.11), [0.2, 0.008, 0.29], { pitch }),
      ),
    ),
    createPartPiece(
      'engine_oil',
      createBlock([0.02, 0.235, 0], [0.36, 0.08, 0.27]),
      createRod([0.22, 0.31, 0], [0.31, 0.3, 0], 0.04),
    ),
    createPartPiece(
      'clutch',
      createDisc([-0.05, 0.385, 0.145], 0.09, 0.04),
      createDisc([-0.05, 0.385, 0.17], 0.06, 0.03),
    ),
    createPartPiece(
      'spark_plugs',
      createRow(2, 2, (side) =>
        createRod(getCylinderPoint(0.2, side * 0.12), getCylinderPoint(0.25, side * 0.2), 0.018),
      ),
    ),
    createPartPiece(
      'air_filter',
      createBlock([0.12, 0.83, 0], [0.22, 0.08, 0.19]),
      createRow(6, 0.033, (x) => createBlock([0.12 + x, 0.875, 0], [0.014, 0.025, 0.16])),
    ),
    ...createExhaust(),
    createPartPiece('traction_battery', createBlock([-0.12, 0.55, 0], [0.14, 0.08, 0.2])),
  ];
}

function createElectricDrive() {
  return [
    createPiece(
      'casting',
      createDisc([-0.12, 0.38, 0], 0.11, 0.22),
      createBlock([0.14, 0.46, 0], [0.36, 0.48, 0.2]),
    ),
    createPartPiece(
      'traction_battery',
      createRow(6, 0.072, (y) => createBlock([0.15, 0.45 + y, 0], [0.32, 0.058, 0.26])),
    ),
  ];
}

export function createMotorcycleDrive(fuelType) {
  return [
    ...(fuelType === 'electric' ? createElectricDrive() : createCombustionEngine()),
    createPartPiece(
      'drive_chain',
      createBeltDrive([-0.15, 0.38, 0.045], [-0.7, 0.315, 0.11], -0.15, 0.012),
    ),
    createPartPiece(
      'coolant',
      createRow(7, 0.03, (y) => createBlock([0.375 + y * 0.25, 0.62 + y, 0], [0.035, 0.02, 0.32])),
      createRow(2, 0.34, (z) =>
        createBlock([0.375, 0.62, z], [0.05, 0.23, 0.03], { pitch: -0.25 }),
      ),
    ),
    createPartPiece(
      'battery',
      createBlock([-0.4, 0.715, 0], [0.14, 0.085, 0.15], { radius: 0.01, pitch: -0.3 }),
    ),
  ];
}
