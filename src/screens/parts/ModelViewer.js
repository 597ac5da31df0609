import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '../../components/IconButton';
import { useAdapters } from '../../context/RuntimeContext';
import { createModelController } from './model/modelController';
import { VIEW_ASPECT_RATIO } from './model/orbit';

// A drag that starts sideways turns the model; one that starts vertically scrolls the page.
const DRAG_THRESHOLD = 8;

function createGesture(controller, onSelectPart) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onChange(controller.rotateView);
  const pinch = Gesture.Pinch().runOnJS(true).onChange(controller.zoomView);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd((event) => {
      const partKey = controller.findPartKey(event);
      if (partKey) onSelectPart(partKey);
    });
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** Importing this file evaluates three. Remount it when `type` or `fuelType` changes. */
export function ModelViewer({ type, fuelType, parts, selectedKey, onSelectPart }) {
  const { glCanvas } = useAdapters();
  const [{ Canvas, controller }] = useState(() => ({
    Canvas: glCanvas.loadCanvas(),
    controller: createModelController({ type, fuelType }),
  }));
  useEffect(() => controller.showConditions(parts, selectedKey), [controller, parts, selectedKey]);
  useEffect(() => controller.disposeModel, [controller]);

  return (
    <View>
      <GestureDetector gesture={createGesture(controller, onSelectPart)}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label="3D model of the vehicle. Its parts are listed below."
          style={styles.view}
        >
          <View style={styles.canvas}>
            <Canvas
              frameloop="demand"
              camera={controller.camera}
              scene={controller.scene}
              onCreated={controller.attachCanvas}
            />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon={RotateCcw}
        size={18}
        label="Reset the view"
        onPress={controller.resetView}
        style={styles.resetButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { aspectRatio: VIEW_ASPECT_RATIO },
  // The canvas has touch handlers of its own, which would compete with the gestures.
  canvas: { flex: 1, pointerEvents: 'none' },
  resetButton: { position: 'absolute', top: 0, right: 0 },
});
