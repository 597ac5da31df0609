import { mirrorPieces } from './assembly';
import { createBodywork } from './bodywork';
import { createDoorMirror, createSeat, createSteeringWheel, createWipers } from './cabin';
import { createChassis, createChassisShadows } from './chassis';
import { createEngineBay } from './engineBay';
import { listCarPanels } from './carPanels';

const LAYOUT = {
  axleXs: [1.3, -1.34],
  wheelZ: 0.795,
  floorY: 0.18,
  tailX: -2.1,
  wheelSize: {
    radius: 0.345,
    rimRadius: 0.255,
    width: 0.24,
    crown: 0.018,
    spokeCount: 5,
    spokeZ: 0.098,
    brakeZs: [0.05],
  },
};

// x, floor, belt, top, halfWidth, roofHalfWidth, sweep
const STATIONS = [
  [2.2, 0.24, 0.62, 0.66, 0, 0, 0.3],
  [2.2, 0.24, 0.62, 0.66, 0.6, 0.48, 0.3],
  [2.18, 0.17, 0.69, 0.75, 0.84, 0.66, 0.3],
  [1.98, 0.17, 0.78, 0.84, 0.885, 0.7, 0.22],
  [1.55, 0.18, 0.88, 0.94, 0.895, 0.72, 0.18],
  [1.08, 0.18, 0.93, 1.0, 0.895, 0.74, 0.22],
  [0.96, 0.18, 0.94, 1.02, 0.895, 0.74, 0.22],
  [0.6, 0.18, 0.95, 1.25, 0.89, 0.67, 0.18],
  [0.2, 0.18, 0.96, 1.45, 0.885, 0.6, 0.12],
  [-0.4, 0.18, 0.98, 1.48, 0.885, 0.6, 0],
  [-1.1, 0.18, 1.01, 1.44, 0.895, 0.58, -0.06],
  [-1.62, 0.2, 1.03, 1.37, 0.89, 0.54, -0.14],
  [-1.72, 0.22, 1.02, 1.3, 0.885, 0.55, -0.16],
  [-2.03, 0.25, 0.98, 1.05, 0.87, 0.68, -0.22],
  [-2.1, 0.28, 0.9, 0.97, 0.82, 0.66, -0.22],
  [-2.13, 0.34, 0.74, 0.8, 0.6, 0.5, -0.22],
  [-2.13, 0.34, 0.74, 0.8, 0, 0, -0.22],
];

export function describeCar(fuelType) {
  const axles = { axleXs: LAYOUT.axleXs, wheelRadius: LAYOUT.wheelSize.radius };
  return {
    pieces: [
      ...createBodywork({ stations: STATIONS, panels: listCarPanels(), axles }),
      ...createChassis(LAYOUT, fuelType),
      ...createEngineBay([1.5, 0.56, 0], fuelType),
      ...mirrorPieces([
        createSeat([-0.15, 0.48, 0.37], 0.48),
        createSeat([-1, 0.52, 0.3], 0.56),
        ...createDoorMirror([0.55, 0.98, 0.83], 0.11),
      ]),
      createSteeringWheel([0.42, 0.9]),
      createWipers([0.98, 1.035]),
    ],
    shadows: createChassisShadows(LAYOUT),
    cutaways: [
      [1.5, 0.7, 0.76],
      [0, -0.6, 1.32],
      [-1.65, 0.4, 0.68],
    ],
    framing: { center: [0.1, 0.42, 0], radius: 2.5 },
  };
}
