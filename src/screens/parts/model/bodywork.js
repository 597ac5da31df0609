import { createPiece, mirrorPieces } from './assembly';
import { createLoft } from './loft';
import { createCircle } from './outlines';
import { createFaceGeometry, cutPanel, listHalfFaces } from './panels';

const ARCH_GAP = 0.045;
const ARCH_TRIM_WIDTH = 0.022;
const FLARE_DEPTH = 0.035;
const FLARE_WIDTH = 0.24;

/**
 * A station is the body's cross-section at `x`. `belt` is the height where the side turns into the
 * glass or the bonnet, and `sweep` is how far the section trails behind `x` at its full width.
 */
function createSection([x, floor, belt, top, halfWidth, roofHalfWidth, sweep]) {
  const sideHeight = belt - floor;
  const crown = Math.min(0.075, (top - belt) * 0.55);
  return [
    [floor, halfWidth * 0.8],
    [floor, halfWidth * 0.97],
    [floor + sideHeight * 0.18, halfWidth * 0.995],
    [floor + sideHeight * 0.34, halfWidth * 0.965],
    [floor + sideHeight * 0.76, halfWidth * 1.01],
    [floor + sideHeight * 0.86, halfWidth * 0.99],
    [belt, halfWidth * 0.945],
    [belt + (top - crown - belt) * 0.12, halfWidth * 0.925],
    [top - crown * 1.3, roofHalfWidth * 1.04],
    [top - crown * 0.55, roofHalfWidth * 0.88],
    [top, roofHalfWidth * 0.35],
  ].map(([y, z]) => [x - sweep * (z / 0.9) ** 2, y, z]);
}

/** Returns the displacement that swells the wings around the wheels. */
function createFlare({ axleXs, wheelRadius }) {
  return ([x, y, z]) => {
    const distance = Math.min(...axleXs.map((axleX) => Math.hypot(x - axleX, y - wheelRadius)));
    const share = Math.min(1, Math.max(0, 1 - (distance - wheelRadius) / FLARE_WIDTH));
    return [x, y, z * (1 + FLARE_DEPTH * share * share * (3 - 2 * share))];
  };
}

function listArchPanels({ axleXs, wheelRadius }) {
  return axleXs.flatMap((x) => {
    const createArch = (finish, gap) => ({
      finish,
      view: 'side',
      outline: createCircle([x, wheelRadius], wheelRadius + gap),
      depth: [0.55, Infinity],
    });
    return [createArch(null, ARCH_GAP), createArch('trim', ARCH_GAP + ARCH_TRIM_WIDTH)];
  });
}

/**
 * Builds a car's or van's shell from `stations` (see `createSection`), front first. Each of `panels`
 * (see `cutPanel`) takes its `finish` in turn; what remains is translucent paint.
 */
export function createBodywork({ stations, panels, axles }) {
  const shell = createLoft(stations.map(createSection), { displace: createFlare(axles) });
  const shellFaces = listHalfFaces(shell);
  const pieces = [createPiece('interior', createFaceGeometry(shellFaces))];
  let paintFaces = shellFaces;
  for (const panel of [...listArchPanels(axles), ...panels]) {
    const { panelFaces, otherFaces } = cutPanel(paintFaces, panel);
    if (panel.finish) pieces.push(createPiece(panel.finish, createFaceGeometry(panelFaces)));
    paintFaces = otherFaces;
  }
  return mirrorPieces([...pieces, createPiece('clearPaint', createFaceGeometry(paintFaces))]);
}

/** Returns a function that makes panels of one `view` and `depth` from a finish and outlines. */
export function createPanelFactory(view, depth) {
  return (finish, ...outlines) => outlines.map((outline) => ({ finish, view, outline, depth }));
}
