import { createAppleAuthStandIn } from './appleAuth';
import { createDatePickerStandIn } from './datePicker';
import { createGlCanvasStandIn } from './glCanvas';
import { createMapViewStandIn } from './mapView';

/** The stand-ins that hold components. */
export function createViewStandIns() {
  return {
    appleAuth: createAppleAuthStandIn(),
    datePicker: createDatePickerStandIn(),
    glCanvas: createGlCanvasStandIn(),
    mapView: createMapViewStandIn(),
  };
}
