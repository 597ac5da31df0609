import { createPartPiece, createPiece, mirrorPieces } from './assembly';
import { createPod } from './loft';
import { createMotorcycleDrive } from './motorcycleDrive';
import { roundCorners } from './outlines';
import {
  createBlock,
  createDisc,
  createPlate,
  createRevolved,
  createRod,
  createSpring,
  createTube,
} from './shapes';
import { createWheel, createWheelShadow } from './wheel';

const FRONT_AXLE = [0.72, 0.305];
const REAR_AXLE = [-0.7, 0.315];
const RAKE = 0.43;

const RIM = { rimRadius: 0.222, spokeCount: 5, spokeZ: 0 };
const FRONT_WHEEL = {
  ...RIM,
  radius: FRONT_AXLE[1],
  width: 0.12,
  crown: 0.04,
  brakeZs: [-0.06, 0.06],
};
const REAR_WHEEL = { ...RIM, radius: REAR_AXLE[1], width: 0.18, crown: 0.05, brakeZs: [0.075] };

/** Returns the point `length` up the steering axis from the front axle. */
function getForkPoint(length, z = 0) {
  return [FRONT_AXLE[0] - length * Math.sin(RAKE), FRONT_AXLE[1] + length * Math.cos(RAKE), z];
}

function createMudguard([x, y], halfWidth, angles) {
  const radius = y + 0.028;
  const outerSide = [
    [radius - 0.04, -halfWidth],
    [radius - 0.01, -halfWidth * 0.7],
    [radius, 0],
    [radius - 0.01, halfWidth * 0.7],
    [radius - 0.04, halfWidth],
  ];
  const innerSide = outerSide.map(([sideRadius, z]) => [sideRadius - 0.004, z]).reverse();
  return [outerSide, innerSide].map((side) => createRevolved(side, angles).translate(x, y, 0));
}

function createRightControls() {
  const handlebar = [
    [0.385, 1, 0],
    [0.385, 1.005, 0.1],
    [0.365, 1.04, 0.2],
    [0.32, 1.05, 0.36],
  ];
  const mirror = [
    [0.395, 1.165, 1.195, 0.025],
    [0.375, 1.145, 1.215, 0.06],
    [0.355, 1.145, 1.215, 0.06],
  ];
  return [
    createPiece(
      'alloy',
      createRod(getForkPoint(-0.03, 0.1), getForkPoint(0.32, 0.1), 0.02),
      createTube(handlebar, 0.012),
      createTube(
        [
          [0.39, 1.045, 0.21],
          [0.41, 1.04, 0.27],
          [0.385, 1.035, 0.37],
        ],
        0.006,
      ),
      createRod([-0.25, 0.36, 0.14], [-0.25, 0.36, 0.26], 0.012),
    ),
    createPartPiece(
      'suspension',
      createRod(getForkPoint(0.3, 0.1), getForkPoint(0.73, 0.1), 0.028),
    ),
    createPiece(
      'trim',
      createRod([0.35, 1.045, 0.26], [0.315, 1.05, 0.385], 0.019),
      createRod([0.365, 1.04, 0.21], [0.37, 1.16, 0.28], 0.006),
      createPod(mirror).translate(0, 0, 0.3),
      createBlock(getForkPoint(0.02, 0.1), [0.055, 0.11, 0.045], { pitch: RAKE }),
    ),
  ];
}

function createRightFrame() {
  const head = [0.42, 0.88, 0.03];
  const lowerHead = [0.45, 0.79, 0.03];
  const upperRail = [head, [0.2, 0.78, 0.15], [-0.05, 0.7, 0.15], [-0.22, 0.62, 0.125]];
  const lowerRail = [lowerHead, [0.26, 0.66, 0.165], [0.02, 0.57, 0.16], [-0.22, 0.5, 0.13]];
  const braces = [1, 2].flatMap((index) => [
    createRod(upperRail[index], lowerRail[index], 0.011),
    createRod(upperRail[index], lowerRail[index + 1], 0.011),
  ]);
  const pivotPlate = [
    [-0.18, 0.64],
    [-0.26, 0.62],
    [-0.29, 0.42],
    [-0.25, 0.28],
    [-0.2, 0.3],
  ];
  const swingarm = [
    [-0.25, 0.45],
    [-0.45, 0.43],
    [-0.74, 0.335],
    [-0.74, 0.295],
    [-0.25, 0.36],
  ];
  return [
    createPiece(
      'trim',
      createTube(upperRail, 0.016),
      createTube(lowerRail, 0.016),
      braces,
      createPlate(roundCorners(pivotPlate, 0.03), 0.135, 0.03),
      createRod([-0.2, 0.68, 0.11], [-0.78, 0.85, 0.06], 0.012),
      createRod([-0.26, 0.52, 0.12], [-0.66, 0.81, 0.075], 0.012),
    ),
    createPiece('alloy', createPlate(roundCorners(swingarm, 0.03), 0.12, 0.032)),
  ];
}

function createBodywork() {
  // x, bottom, top, halfWidth
  const tank = [
    [0.39, 0.82, 0.93, 0.08],
    [0.32, 0.73, 0.98, 0.19],
    [0.14, 0.73, 1.03, 0.2],
    [-0.04, 0.72, 0.98, 0.15],
    [-0.13, 0.71, 0.85, 0.11],
    [-0.2, 0.72, 0.8, 0.09],
  ];
  const seat = [
    [-0.1, 0.8, 0.87, 0.07],
    [-0.2, 0.76, 0.835, 0.12],
    [-0.4, 0.77, 0.83, 0.16],
    [-0.52, 0.8, 0.88, 0.14],
    [-0.57, 0.85, 0.93, 0.11],
    [-0.78, 0.9, 0.96, 0.075],
  ];
  const tail = [
    [-0.16, 0.66, 0.78, 0.1],
    [-0.38, 0.65, 0.8, 0.15],
    [-0.58, 0.74, 0.89, 0.15],
    [-0.8, 0.85, 0.95, 0.1],
    [-0.95, 0.92, 0.97, 0.045],
  ];
  const shroud = [
    [0.49, 0.76, 0.78, 0.006],
    [0.42, 0.7, 0.84, 0.02],
    [0.36, 0.66, 0.86, 0.024],
    [0.28, 0.74, 0.86, 0.02],
    [0.16, 0.79, 0.82, 0.006],
  ];
  const flyscreen = [
    [0.62, 0.92, 0.95, 0.06],
    [0.56, 0.92, 1.01, 0.1],
    [0.49, 0.98, 1.08, 0.085],
    [0.46, 1.07, 1.1, 0.05],
  ];
  const shells = [createPod(tank, { shoulder: 0.7 }), createPod(tail, { shoulder: 0.75 })];
  return [
    createPiece('interior', shells),
    createPiece('clearPaint', shells),
    createPiece('upholstery', createPod(seat, { shoulder: 0.4 })),
    ...mirrorPieces([createPiece('paint', createPod(shroud).translate(0, 0, 0.178))]),
    createPiece('paint', createMudguard(FRONT_AXLE, 0.075, { startAngle: 0.95, arc: 1.6 })),
    createPiece('glass', createPod(flyscreen)),
    createPiece('alloy', createRod([0.2, 1, 0], [0.203, 1.018, 0], 0.045)),
    createPiece(
      'trim',
      createMudguard(REAR_AXLE, 0.1, { startAngle: 0.55, arc: 1.1 }),
      createRod([-0.84, 0.88, 0], [-1.02, 0.73, 0], 0.016),
      createBlock([-1.03, 0.69, 0], [0.012, 0.13, 0.17], { pitch: -0.4 }),
    ),
    createPiece('tailLight', createBlock([-0.945, 0.94, 0], [0.04, 0.03, 0.1])),
  ];
}

function createHeadstock() {
  return [
    createPiece(
      'trim',
      [0.53, 0.71].map((length) =>
        createBlock(getForkPoint(length), [0.08, 0.03, 0.27], { pitch: RAKE }),
      ),
      createRod(getForkPoint(0.5), getForkPoint(0.77), 0.028),
      createRod([0.5, 0.86, 0], [0.6, 0.855, 0], 0.05, 0.09),
      createRod([0.6, 0.855, 0], [0.64, 0.853, 0], 0.09),
      createBlock([0.44, 1.03, 0], [0.02, 0.08, 0.13], { pitch: -0.7 }),
    ),
    createPiece('headlight', createRod([0.64, 0.853, 0], [0.652, 0.852, 0], 0.078, 0.06)),
    createPartPiece('brake_fluid', createRod([0.4, 1.05, 0.16], [0.4, 1.1, 0.16], 0.028)),
  ];
}

export function describeMotorcycle(fuelType) {
  const wheelCenters = [FRONT_AXLE, REAR_AXLE].map(([x]) => [x, 0]);
  return {
    pieces: [
      ...createWheel('front', wheelCenters[0], FRONT_WHEEL),
      ...createWheel('rear', wheelCenters[1], REAR_WHEEL),
      createPiece(
        'alloy',
        createDisc([...FRONT_AXLE, 0], 0.016, 0.26),
        createDisc([...REAR_AXLE, 0], 0.018, 0.32),
      ),
      ...mirrorPieces([...createRightControls(), ...createRightFrame()]),
      createPartPiece(
        'suspension',
        createSpring([-0.37, 0.44, 0], [-0.27, 0.64, 0], 0.038),
        createRod([-0.39, 0.4, 0], [-0.25, 0.68, 0], 0.016),
      ),
      ...createBodywork(),
      ...createHeadstock(),
      ...createMotorcycleDrive(fuelType),
    ],
    shadows: [
      { center: [0, 0], halfSize: [0.7, 0.03], blur: 0.55, opacity: 0.42 },
      ...wheelCenters.map((center) => createWheelShadow(center, FRONT_WHEEL)),
    ],
    cutaways: [
      [0.12, 0.83, 0.17],
      [-0.4, 0.7, 0.14],
    ],
    framing: { center: [0.04, 0.46, 0], radius: 1.2 },
  };
}
