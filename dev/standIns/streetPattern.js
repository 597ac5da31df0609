// Draws a fictional street plan. Its geometry is a function of Web Mercator coordinates (0 to 1),
// so it stays in place while the camera pans and zooms.

const TILE_SIZE = 256;
const MIN_BLOCK_SIZE = 20;
const GRID_ANGLE = 0.35;
const MARGIN_BLOCK_COUNT = 8;
// Pairs of wavelength and amplitude, in Mercator units, that bend the grid.
const WAVES = [
  [7e-5, 1.6e-6],
  [2.9e-4, 1.1e-5],
  [2.3e-3, 9e-5],
  [1.9e-2, 7e-4],
];

export const getWorldSize = (zoom) => TILE_SIZE * 2 ** zoom;

export function toMercator({ lat, lng }) {
  const y = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y };
}

export function fromMercator({ x, y }) {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: (x - 0.5) * 360 };
}

/** Returns a repeatable pseudo-random number from 0 to 1. */
function getNoise(column, row, salt) {
  const value = Math.sin(column * 12.9898 + row * 78.233 + salt * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

function rotate({ x, y }, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function getBend(coordinate) {
  return WAVES.reduce(
    (total, [wavelength, amplitude]) =>
      total + amplitude * Math.sin((coordinate * 2 * Math.PI) / wavelength),
    0,
  );
}

function createGrid(camera, { width, height }) {
  const worldSize = getWorldSize(camera.zoom);
  const cellSize = 2 ** Math.ceil(Math.log2(MIN_BLOCK_SIZE / worldSize));
  const center = rotate(camera, -GRID_ANGLE);
  // The inverse of the two shears in projectVertex.
  const centerY = center.y - getBend(center.x);
  const centerX = center.x - getBend(centerY);

  function projectVertex(column, row) {
    const x = column * cellSize + getBend(row * cellSize);
    const point = rotate({ x, y: row * cellSize + getBend(x) }, GRID_ANGLE);
    const left = (point.x - camera.x) * worldSize + width / 2;
    const top = (point.y - camera.y) * worldSize + height / 2;
    return `${left.toFixed(1)} ${top.toFixed(1)}`;
  }

  const radius = Math.ceil(Math.hypot(width, height) / 2 / (cellSize * worldSize));
  const listIndexes = (coordinate) =>
    Array.from(
      { length: 2 * radius + MARGIN_BLOCK_COUNT },
      (_, index) => Math.round(coordinate / cellSize) - radius - MARGIN_BLOCK_COUNT / 2 + index,
    );
  return { projectVertex, columns: listIndexes(centerX), rows: listIndexes(centerY) };
}

function getStreetLayer(lineIndex, noise) {
  if (lineIndex % 16 === 0) return 'highways';
  if (lineIndex % 4 === 0) return 'avenues';
  return noise < 0.72 ? 'streets' : null;
}

/** Returns the SVG path data of each layer for `camera`, `{ x, y, zoom }`, in a view of `size`. */
export function createStreetPaths(camera, size) {
  const { projectVertex, columns, rows } = createGrid(camera, size);
  const paths = { parks: '', districts: '', rivers: '', streets: '', avenues: '', highways: '' };
  const getRiverVertex = (column, row) => projectVertex(column + 1.6 * Math.sin(row / 2.6), row);

  for (const column of columns) {
    for (const row of rows) {
      const corner = projectVertex(column, row);
      const right = projectVertex(column + 1, row);
      const below = projectVertex(column, row + 1);
      const block = `M${corner}L${right}L${projectVertex(column + 1, row + 1)}L${below}Z`;
      const landNoise = getNoise(column >> 1, row >> 1, 1);
      if (landNoise < 0.09) paths.parks += block;
      else if (landNoise > 0.8) paths.districts += block;

      const rowLayer = getStreetLayer(row, getNoise(column, row, 2));
      const columnLayer = getStreetLayer(column, getNoise(column, row, 3));
      if (rowLayer) paths[rowLayer] += `M${corner}L${right}`;
      if (columnLayer) paths[columnLayer] += `M${corner}L${below}`;
      if (column % 16 === 6) {
        paths.rivers += `M${getRiverVertex(column, row)}L${getRiverVertex(column, row + 1)}`;
      }
    }
  }
  return paths;
}
