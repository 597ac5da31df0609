// An orbit is the camera's position around the model: `{ azimuth, elevation, zoom }`, in radians.

export const VIEW_ASPECT_RATIO = 1.3;
export const FIELD_OF_VIEW_DEGREES = 22;
export const INITIAL_ORBIT = { azimuth: 0.85, elevation: 0.34, zoom: 1 };

const RADIANS_PER_POINT = 0.01;
const ELEVATION_RANGE = [0.03, 1.3];
const ZOOM_RANGE = [0.8, 2.5];

const clamp = (value, [min, max]) => Math.min(max, Math.max(min, value));

export function rotateOrbit(orbit, { changeX, changeY }) {
  return {
    ...orbit,
    azimuth: orbit.azimuth + changeX * RADIANS_PER_POINT,
    elevation: clamp(orbit.elevation + changeY * RADIANS_PER_POINT, ELEVATION_RANGE),
  };
}

export function zoomOrbit(orbit, { scaleChange }) {
  return { ...orbit, zoom: clamp(orbit.zoom * scaleChange, ZOOM_RANGE) };
}

/** At zoom 1, `framing.radius` either side of `framing.center` spans the width of the view. */
export function positionCamera(camera, { center, radius }, { azimuth, elevation, zoom }) {
  const halfWidthSlope = Math.tan((FIELD_OF_VIEW_DEGREES * Math.PI) / 360) * camera.aspect;
  const distance = radius / halfWidthSlope / zoom;
  // Zooming also moves towards the end that faces the camera, since the parts are at the ends.
  const x = center[0] + radius * (1 - 1 / zoom) * Math.cos(azimuth);
  const [, y, z] = center;
  camera.position.set(
    x + distance * Math.cos(elevation) * Math.cos(azimuth),
    y + distance * Math.sin(elevation),
    z + distance * Math.cos(elevation) * Math.sin(azimuth),
  );
  camera.lookAt(x, y, z);
  camera.updateMatrixWorld();
}
