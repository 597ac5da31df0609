import { fromMercator, getWorldSize, toMercator } from './streetPattern';

// A camera is `{ x, y, zoom }`, with its centre in Web Mercator coordinates.

const MIN_ZOOM = 3;
const MAX_ZOOM = 19;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

export function zoomCamera(camera, zoomChange) {
  return { ...camera, zoom: clamp(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
}

export function panCamera({ x, y, zoom }, { dx, dy }) {
  const worldSize = getWorldSize(zoom);
  return { x: clamp(x - dx / worldSize, 0, 1), y: clamp(y - dy / worldSize, 0, 1), zoom };
}

export function fitCamera({ south, west, north, east }, { width, height }) {
  const topLeft = toMercator({ lat: north, lng: west });
  const bottomRight = toMercator({ lat: south, lng: east });
  const worldSize = Math.min(
    width / (bottomRight.x - topLeft.x),
    height / (bottomRight.y - topLeft.y),
  );
  const center = { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 };
  return zoomCamera({ ...center, zoom: 0 }, Math.log2(worldSize / getWorldSize(0)));
}

export function getCameraBounds(camera, { width, height }) {
  const topLeft = fromMercator(panCamera(camera, { dx: width / 2, dy: height / 2 }));
  const bottomRight = fromMercator(panCamera(camera, { dx: -width / 2, dy: -height / 2 }));
  return { south: bottomRight.lat, west: topLeft.lng, north: topLeft.lat, east: bottomRight.lng };
}

/** Returns the `{ left, top }` of `position` in the view. */
export function projectPosition(position, camera, { width, height }) {
  const { x, y } = toMercator(position);
  const worldSize = getWorldSize(camera.zoom);
  return {
    left: (x - camera.x) * worldSize + width / 2,
    top: (y - camera.y) * worldSize + height / 2,
  };
}
