import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import { createBounds, getBoundsCenter } from '../../domain/map/bounds.js';

const ANIMATION_MS = 350;
const MARKER_TRACKING_MS = 500;
// Apple Maps ignores `anchor` and always centres a marker.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const GOOGLE_MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

function toRegion(bounds) {
  const { lat, lng } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android subtracts the edges, which is negative across the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return createBounds({ lat: latitude, lng: longitude }, latitudeDelta, lngSpan);
}

function ViewMarker({ marker, onPress }) {
  // Google Maps rasterises a tracked view on every frame, so tracking ends after the first layout.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      anchor={CENTER_ANCHOR}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      tracksViewChanges={tracksViewChanges}
      zIndex={marker.zIndex}
      onPress={() => onPress(marker)}
    >
      {marker.content}
    </Marker>
  );
}

/**
 * Returns `{ isAvailable, MapView }`. MapView fills its parent, and `ref.fitBounds(bounds)` moves it.
 * A marker is `{ key, lat, lng, label, zIndex, content }`; its key must change with its content.
 */
export function createMapViewAdapter() {
  const hasGoogleKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS] === true;

  function MapView({ ref, initialBounds, markers, userPosition, onBoundsChange, onMarkerPress }) {
    const nativeRef = useRef(null);
    const [isReady, setIsReady] = useState(false);
    const [targetBounds, setTargetBounds] = useState(null);

    useImperativeHandle(ref, () => ({ fitBounds: (bounds) => setTargetBounds({ ...bounds }) }));
    // The native view drops a move that is requested before it is ready.
    useEffect(() => {
      if (isReady && targetBounds) {
        nativeRef.current.animateToRegion(toRegion(targetBounds), ANIMATION_MS);
      }
    }, [isReady, targetBounds]);

    return (
      <NativeMapView
        ref={nativeRef}
        style={StyleSheet.absoluteFill}
        provider={hasGoogleKey ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
        initialRegion={toRegion(initialBounds)}
        customMapStyle={GOOGLE_MAP_STYLE}
        userInterfaceStyle="light"
        showsUserLocation={userPosition !== null}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        // A rotated or tilted view is not a bounding box.
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={(region) => onBoundsChange(toBounds(region))}
      >
        {markers.map((marker) => (
          <ViewMarker key={marker.key} marker={marker} onPress={onMarkerPress} />
        ))}
      </NativeMapView>
    );
  }

  // Without a key, the Google SDK crashes on Android, while iOS has Apple Maps.
  return { isAvailable: hasGoogleKey || Platform.OS === 'ios', MapView };
}
