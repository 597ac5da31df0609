import { modelColors } from '../../../constants/modelColors';
import {
  FIELD_OF_VIEW_DEGREES,
  INITIAL_ORBIT,
  positionCamera,
  rotateOrbit,
  VIEW_ASPECT_RATIO,
  zoomOrbit,
} from './orbit';
import { findTappedPartKey } from './picking';
import { Color, PerspectiveCamera, Scene } from './three';
import { buildVehicleModel, disposeModel, paintConditions } from './vehicleModel';

const [NEAR_DISTANCE, FAR_DISTANCE] = [0.3, 30];

/** Holds the scene outside React: a gesture moves the camera and requests one frame, nothing else. */
export function createModelController(vehicle) {
  const { group, framing } = buildVehicleModel(vehicle);
  const scene = new Scene().add(group);
  scene.background = new Color(modelColors.backdrop);
  const camera = new PerspectiveCamera(
    FIELD_OF_VIEW_DEGREES,
    VIEW_ASPECT_RATIO,
    NEAR_DISTANCE,
    FAR_DISTANCE,
  );
  let orbit;
  // Returns @react-three/fiber's state; null until the GL context exists.
  let getCanvasState = null;

  const requestFrame = () => getCanvasState?.().invalidate();

  function setOrbit(nextOrbit) {
    orbit = nextOrbit;
    positionCamera(camera, framing, orbit);
    requestFrame();
  }
  setOrbit(INITIAL_ORBIT);

  return {
    scene,
    camera,
    attachCanvas({ get }) {
      getCanvasState = get;
      requestFrame();
    },
    rotateView: (change) => setOrbit(rotateOrbit(orbit, change)),
    zoomView: (change) => setOrbit(zoomOrbit(orbit, change)),
    resetView: () => setOrbit(INITIAL_ORBIT),
    findPartKey: (tap) =>
      getCanvasState && findTappedPartKey({ group, camera, size: getCanvasState().size }, tap),
    showConditions(parts, selectedKey) {
      paintConditions(group, parts, selectedKey);
      requestFrame();
    },
    disposeModel: () => disposeModel(group),
  };
}
