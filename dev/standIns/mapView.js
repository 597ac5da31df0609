import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { PanResponder, Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CountryOutline } from './CountryOutline';
import { fitCamera, getCameraBounds, panCamera, projectPosition, zoomCamera } from './mapCamera';
import { createStreetPaths } from './streetPattern';

const IDLE_DELAY_MS = 120;
const DRAG_THRESHOLD = 4;
const WHEEL_DISTANCE_PER_ZOOM = 300;
const ANCHOR_SIZE = 160;
const MIN_STREET_ZOOM = 10;

const LAYERS = [
  { name: 'districts', fill: '#F3EBDD' },
  { name: 'parks', fill: '#CDE8CB' },
  { name: 'streets', stroke: '#FFFFFF', strokeWidth: 2 },
  { name: 'rivers', stroke: '#A9D4F2', strokeWidth: 15 },
  { name: 'avenues', stroke: '#D5D9E0', strokeWidth: 6 },
  { name: 'avenues', stroke: '#FFFFFF', strokeWidth: 4.4 },
  { name: 'highways', stroke: '#EBC56B', strokeWidth: 7.5 },
  { name: 'highways', stroke: '#FDE7A4', strokeWidth: 5.5 },
];

function StreetPlan({ camera, size }) {
  const paths = useMemo(() => createStreetPaths(camera, size), [camera, size]);
  return (
    <Svg width={size.width} height={size.height}>
      {LAYERS.map(({ name, ...paint }, index) => (
        <Path key={index} d={paths[name]} fill="none" strokeLinecap="round" {...paint} />
      ))}
    </Svg>
  );
}

function ZoomButton({ label, symbol, onPress }) {
  return (
    <Pressable role="button" aria-label={label} style={styles.zoomButton} onPress={onPress}>
      <Text style={styles.zoomSymbol}>{symbol}</Text>
    </Pressable>
  );
}

function createPanHandlers(setCamera) {
  let previous;
  return PanResponder.create({
    onMoveShouldSetPanResponder: (event, { dx, dy }) => Math.hypot(dx, dy) > DRAG_THRESHOLD,
    onPanResponderGrant() {
      previous = { dx: 0, dy: 0 };
    },
    onPanResponderMove(event, { dx, dy }) {
      const step = { dx: dx - previous.dx, dy: dy - previous.dy };
      previous = { dx, dy };
      setCamera((camera) => panCamera(camera, step));
    },
    onPanResponderTerminationRequest: () => false,
  }).panHandlers;
}

function MapCanvas({ size, targetBounds, markers, userPosition, onBoundsChange, onMarkerPress }) {
  const [camera, setCamera] = useState(() => fitCamera(targetBounds, size));
  const [panHandlers] = useState(() => createPanHandlers(setCamera));
  const [fittedBounds, setFittedBounds] = useState(targetBounds);
  if (fittedBounds !== targetBounds) {
    setFittedBounds(targetBounds);
    setCamera(fitCamera(targetBounds, size));
  }

  const reportBounds = useEffectEvent(() => onBoundsChange(getCameraBounds(camera, size)));
  useEffect(() => {
    const timer = setTimeout(() => reportBounds(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  const changeZoom = (zoomChange) => setCamera((current) => zoomCamera(current, zoomChange));
  const Background = camera.zoom < MIN_STREET_ZOOM ? CountryOutline : StreetPlan;
  const getAnchorStyle = (position) => [styles.anchor, projectPosition(position, camera, size)];

  return (
    <View {...panHandlers} onWheel={({ deltaY }) => changeZoom(-deltaY / WHEEL_DISTANCE_PER_ZOOM)}>
      <Background camera={camera} size={size} />
      {userPosition && (
        <View style={[getAnchorStyle(userPosition), styles.userAnchor]}>
          <View style={styles.userDot} />
        </View>
      )}
      {markers.map((marker) => (
        <View key={marker.key} style={[getAnchorStyle(marker), { zIndex: marker.zIndex }]}>
          <Pressable role="button" aria-label={marker.label} onPress={() => onMarkerPress(marker)}>
            {marker.content}
          </Pressable>
        </View>
      ))}
      <View style={styles.zoomButtons}>
        <ZoomButton label="Zoom in" symbol="+" onPress={() => changeZoom(1)} />
        <ZoomButton label="Zoom out" symbol="−" onPress={() => changeZoom(-1)} />
      </View>
    </View>
  );
}

function MapView({ ref, initialBounds, ...props }) {
  const [size, setSize] = useState(null);
  const [targetBounds, setTargetBounds] = useState(initialBounds);
  useImperativeHandle(ref, () => ({ fitBounds: (bounds) => setTargetBounds({ ...bounds }) }));

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen has no size in the browser.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  return (
    <View testID="map-view" style={styles.map} onLayout={handleLayout}>
      {size && <MapCanvas size={size} targetBounds={targetBounds} {...props} />}
    </View>
  );
}

/** Stands in for the map adapter; `isAvailable: false` is an Android build without a Google key. */
export function createMapViewStandIn({ isAvailable = true } = {}) {
  return { isAvailable, MapView };
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: '#ECEEF1',
    userSelect: 'none',
    touchAction: 'none',
  },
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  userAnchor: { zIndex: 50, pointerEvents: 'none' },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: 9,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#2F7BF5',
    boxShadow: '0 0 0 12px rgba(47, 123, 245, 0.18)',
  },
  zoomButtons: {
    position: 'absolute',
    zIndex: 100,
    left: 12,
    bottom: 12,
    borderRadius: 10,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 1px 4px rgba(17, 24, 39, 0.25)',
  },
  zoomButton: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  zoomSymbol: { fontSize: 22, color: '#374151' },
});
