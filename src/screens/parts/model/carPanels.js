import { createPanelFactory } from './bodywork';
import { createRectangle, createStrokes, roundCorners } from './outlines';

const onSide = createPanelFactory('side', [0.5, Infinity]);
const onFront = createPanelFactory('end', [1.68, Infinity]);
const onWindscreen = createPanelFactory('end', [0.1, 1.1]);
const onRear = createPanelFactory('end', [-Infinity, -1.66]);
const onBonnet = createPanelFactory('top', [0.7, 1.05]);
const onRoof = createPanelFactory('top', [1.3, Infinity]);

function listSidePanels() {
  const windows = [
    [0.72, 0.975],
    [0.16, 1.315],
    [-0.15, 1.365],
    [-0.6, 1.37],
    [-1.1, 1.325],
    [-1.5, 1.17],
    [-1.28, 1.05],
  ];
  return [
    ...onSide(
      'trim',
      ...createStrokes(
        [
          [-0.24, 1.01],
          [-0.31, 1.368],
        ],
        0.085,
      ),
      ...createStrokes(
        [
          [-1.1, 1.044],
          [-1.03, 1.33],
        ],
        0.035,
      ),
    ),
    ...onSide('glass', roundCorners(windows, 0.12)),
    ...onSide('trim', createRectangle([-1, 0.1], [1, 0.25])),
    ...onSide(
      'trim',
      ...createStrokes(
        [
          [0.72, 0.97],
          [0.8, 0.75],
          [0.78, 0.25],
        ],
        0.009,
      ),
      ...createStrokes(
        [
          [-0.24, 1.01],
          [-0.2, 0.7],
          [-0.22, 0.25],
        ],
        0.009,
      ),
      ...createStrokes(
        [
          [-1.22, 1.05],
          [-1.2, 0.88],
          [-0.92, 0.66],
          [-0.82, 0.25],
        ],
        0.009,
      ),
    ),
    ...onSide(
      'alloy',
      roundCorners(createRectangle([-0.13, 0.84], [0.07, 0.875]), 0.015),
      roundCorners(createRectangle([-1.08, 0.88], [-0.88, 0.915]), 0.015),
    ),
  ];
}

function listFrontPanels() {
  return [
    ...onFront(
      'headlight',
      ...createStrokes(
        [
          [0.44, 0.645],
          [0.74, 0.665],
          [0.83, 0.715],
        ],
        0.02,
      ),
      ...createStrokes(
        [
          [0.56, 0.69],
          [0.72, 0.705],
        ],
        0.026,
      ),
    ),
    ...onFront(
      'trim',
      roundCorners(
        [
          [0.38, 0.615],
          [0.78, 0.635],
          [0.88, 0.755],
          [0.48, 0.715],
        ],
        0.03,
      ),
      createRectangle([-0.1, 0.625], [0.45, 0.665]),
      roundCorners(
        [
          [0.66, 0.29],
          [0.8, 0.29],
          [0.8, 0.52],
          [0.74, 0.5],
        ],
        0.03,
      ),
      createRectangle([-0.1, 0.1], [0.95, 0.215]),
    ),
    ...onFront(
      'trim',
      ...[0.32, 0.39, 0.46].map((y) =>
        createRectangle([-0.1, y], [0.58 - (y - 0.27) * 0.5, y + 0.025]),
      ),
    ),
    ...onFront(
      'glass',
      roundCorners(
        [
          [-0.3, 0.26],
          [0.62, 0.26],
          [0.48, 0.54],
          [-0.3, 0.54],
        ],
        0.05,
      ),
    ),
    ...onWindscreen(
      'glass',
      roundCorners(
        [
          [-0.3, 1.025],
          [0.7, 0.995],
          [0.5, 1.36],
          [-0.3, 1.42],
        ],
        0.06,
      ),
    ),
    ...onBonnet(
      'trim',
      ...createStrokes(
        [
          [0.85, 0.7],
          [1.55, 0.62],
          [2.02, 0.42],
        ],
        0.008,
      ),
    ),
    ...onRoof('glass', roundCorners(createRectangle([-1.0, -0.3], [0.02, 0.42]), 0.08)),
  ];
}

function listRearPanels() {
  return [
    ...onRear(
      'glass',
      roundCorners(
        [
          [-0.3, 1.07],
          [0.62, 1.07],
          [0.48, 1.27],
          [-0.3, 1.31],
        ],
        0.06,
      ),
    ),
    ...onRear(
      'tailLight',
      roundCorners(
        [
          [0.36, 0.89],
          [0.5, 0.84],
          [0.9, 0.85],
          [0.9, 0.95],
          [0.36, 0.94],
        ],
        0.02,
      ),
      createRectangle([-0.1, 0.91], [0.4, 0.935]),
    ),
    ...onRear('alloy', roundCorners(createRectangle([-0.3, 0.62], [0.26, 0.73]), 0.015)),
    ...onRear(
      'trim',
      roundCorners(
        [
          [-0.3, 0.1],
          [0.9, 0.1],
          [0.7, 0.42],
          [-0.3, 0.42],
        ],
        0.05,
      ),
    ),
  ];
}

/** Earlier panels are cut first, so a detail precedes the panel that surrounds it. */
export function listCarPanels() {
  return [...listSidePanels(), ...listFrontPanels(), ...listRearPanels()];
}
