import { createPiece, mirrorPieces } from './assembly';
import { createBodywork } from './bodywork';
import { createDoorMirror, createSeat, createSteeringWheel, createWipers } from './cabin';
import { createChassis, createChassisShadows } from './chassis';
import { createEngineBay } from './engineBay';
import { listVanPanels } from './vanPanels';
import { createTube } from './shapes';

const LAYOUT = {
  axleXs: [1.58, -1.52],
  wheelZ: 0.855,
  floorY: 0.22,
  tailX: -2.42,
  wheelSize: {
    radius: 0.365,
    rimRadius: 0.25,
    width: 0.24,
    crown: 0.018,
    spokeCount: 6,
    spokeZ: 0.098,
    brakeZs: [0.05],
  },
};

// x, floor, belt, top, halfWidth, roofHalfWidth, sweep
const STATIONS = [
  [2.5, 0.29, 0.78, 0.83, 0, 0, 0.24],
  [2.5, 0.29, 0.78, 0.83, 0.66, 0.54, 0.24],
  [2.47, 0.21, 0.88, 0.95, 0.91, 0.72, 0.24],
  [2.28, 0.21, 0.99, 1.06, 0.95, 0.76, 0.2],
  [1.95, 0.22, 1.1, 1.17, 0.96, 0.78, 0.18],
  [1.68, 0.22, 1.14, 1.22, 0.96, 0.8, 0.2],
  [1.58, 0.22, 1.15, 1.26, 0.96, 0.8, 0.2],
  [1.22, 0.22, 1.16, 1.6, 0.96, 0.77, 0.17],
  [0.84, 0.22, 1.17, 1.93, 0.96, 0.74, 0.12],
  [0.3, 0.22, 1.18, 2.0, 0.96, 0.76, 0],
  [-0.5, 0.22, 1.19, 2.01, 0.96, 0.77, 0],
  [-1.2, 0.22, 1.2, 2.01, 0.96, 0.77, 0],
  [-1.8, 0.23, 1.21, 2.0, 0.96, 0.77, 0],
  [-2.28, 0.27, 1.21, 1.99, 0.955, 0.76, -0.04],
  [-2.41, 0.29, 1.21, 1.97, 0.94, 0.74, -0.06],
  [-2.44, 0.36, 1.2, 1.86, 0.8, 0.64, -0.06],
  [-2.44, 0.36, 1.2, 1.86, 0, 0, -0.06],
];

function createRoofRail() {
  const path = [
    [0.3, 1.94],
    [0.15, 2.02],
    [-0.2, 2.035],
    [-1.8, 2.03],
    [-2.08, 2.015],
    [-2.2, 1.94],
  ];
  return createPiece(
    'trim',
    createTube(
      path.map(([x, y]) => [x, y, 0.6]),
      0.018,
    ),
  );
}

export function describeVan(fuelType) {
  const axles = { axleXs: LAYOUT.axleXs, wheelRadius: LAYOUT.wheelSize.radius };
  return {
    pieces: [
      ...createBodywork({ stations: STATIONS, panels: listVanPanels(), axles }),
      ...createChassis(LAYOUT, fuelType),
      ...createEngineBay([1.88, 0.74, 0], fuelType),
      ...mirrorPieces([
        createSeat([0.4, 0.85, 0.4], 0.52),
        createRoofRail(),
        ...createDoorMirror([1.15, 1.2, 0.9], 0.22),
      ]),
      createSteeringWheel([1, 1.22]),
      createWipers([1.6, 1.275]),
    ],
    shadows: createChassisShadows(LAYOUT),
    cutaways: [
      [1.88, 0.86, 0.8],
      [0, -0.7, 1.55],
      [-1.85, 0.45, 0.76],
    ],
    framing: { center: [0.1, 0.7, 0], radius: 2.9 },
  };
}
