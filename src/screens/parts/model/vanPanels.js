import { createPanelFactory } from './bodywork';
import { createRectangle, createStrokes, roundCorners } from './outlines';

const onSide = createPanelFactory('side', [0.7, Infinity]);
const onFront = createPanelFactory('end', [2, Infinity]);
const onWindscreen = createPanelFactory('end', [0.7, 1.7]);
const onRear = createPanelFactory('end', [-Infinity, -2.28]);
const onBonnet = createPanelFactory('top', [0.9, 1.24]);

function listSidePanels() {
  return [
    ...onSide(
      'trim',
      ...createStrokes(
        [
          [1.03, 1.2],
          [0.98, 1.56],
        ],
        0.04,
      ),
    ),
    ...onSide(
      'glass',
      roundCorners(
        [
          [1.38, 1.17],
          [0.72, 1.78],
          [0.18, 1.8],
          [0.16, 1.26],
        ],
        0.09,
      ),
    ),
    ...onSide(
      'trim',
      createRectangle([-2.5, 0.1], [1.3, 0.33]),
      roundCorners(createRectangle([-1, 0.52], [1.05, 0.59]), 0.03),
      createRectangle([-2.15, 1.13], [-1.05, 1.155]),
      roundCorners(createRectangle([0.17, 1.04], [0.37, 1.085]), 0.02),
      roundCorners(createRectangle([-0.2, 1.04], [0, 1.085]), 0.02),
    ),
    ...onSide(
      'trim',
      ...createStrokes(
        [
          [1.38, 1.17],
          [1.3, 0.9],
          [1.1, 0.65],
          [1.06, 0.33],
        ],
        0.01,
      ),
      ...createStrokes(
        [
          [0.08, 0.33],
          [0.08, 1.85],
          [-1.05, 1.85],
          [-1.05, 0.33],
        ],
        0.01,
      ),
    ),
    ...onSide('glass', roundCorners(createRectangle([-0.97, 1.28], [0, 1.8]), 0.08)),
  ];
}

function listFrontPanels() {
  return [
    ...onFront(
      'headlight',
      ...createStrokes(
        [
          [0.56, 0.8],
          [0.82, 0.82],
          [0.89, 0.93],
        ],
        0.022,
      ),
      ...createStrokes(
        [
          [0.62, 0.865],
          [0.79, 0.885],
        ],
        0.045,
      ),
    ),
    ...onFront(
      'trim',
      roundCorners(
        [
          [0.5, 0.765],
          [0.86, 0.785],
          [0.95, 1],
          [0.56, 0.92],
        ],
        0.04,
      ),
      ...[0.58, 0.65, 0.72, 0.79, 0.86].map((y) =>
        createRectangle([-0.1, y], [0.42 + (y - 0.58) * 0.3, y + 0.04]),
      ),
    ),
    ...onFront(
      'glass',
      roundCorners(
        [
          [-0.3, 0.54],
          [0.42, 0.54],
          [0.54, 0.92],
          [-0.3, 0.92],
        ],
        0.04,
      ),
    ),
    ...onFront('headlight', roundCorners(createRectangle([0.66, 0.39], [0.8, 0.43]), 0.015)),
    ...onFront('trim', createRectangle([-0.1, 0.1], [1.1, 0.49])),
    ...onWindscreen(
      'glass',
      roundCorners(
        [
          [-0.3, 1.27],
          [0.78, 1.24],
          [0.64, 1.8],
          [-0.3, 1.85],
        ],
        0.08,
      ),
    ),
    ...onBonnet(
      'trim',
      ...createStrokes(
        [
          [1.5, 0.76],
          [2, 0.68],
          [2.36, 0.52],
        ],
        0.009,
      ),
    ),
  ];
}

function listRearPanels() {
  return [
    ...onRear(
      'glass',
      roundCorners(
        [
          [0.06, 1.28],
          [0.7, 1.28],
          [0.62, 1.78],
          [0.06, 1.78],
        ],
        0.07,
      ),
    ),
    ...onRear(
      'tailLight',
      roundCorners(createRectangle([0.8, 0.72], [1, 1.24]), 0.03),
      createRectangle([-0.1, 1.87], [0.18, 1.9]),
    ),
    ...onRear(
      'trim',
      createRectangle([-0.1, 0.1], [1.1, 0.52]),
      roundCorners(createRectangle([0.05, 1.02], [0.24, 1.07]), 0.02),
    ),
    ...onRear('trim', createRectangle([-0.1, 0.5], [0.006, 1.87])),
  ];
}

/** Earlier panels are cut first, so a detail precedes the panel that surrounds it. */
export function listVanPanels() {
  return [...listSidePanels(), ...listFrontPanels(), ...listRearPanels()];
}
