import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import NativeMapView from 'react-native-maps';
import { createMapViewAdapter } from './mapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion = jest.fn();
    render() {
      return <View {...this.props} />;
    }
  }
  return { __esModule: true, default: MapView, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const BOUNDS = { south: 45, west: 4, north: 46, east: 6 };
const REGION = { latitude: 45.5, longitude: 5, latitudeDelta: 1, longitudeDelta: 2 };

function createAdapter({ hasKey }) {
  Constants.expoConfig.extra.hasGoogleMapsKey = { [Platform.OS]: hasKey };
  return createMapViewAdapter();
}

function renderMap(props, { hasKey = true } = {}) {
  const { MapView } = createAdapter({ hasKey });
  render(<MapView initialBounds={BOUNDS} markers={[]} userPosition={null} {...props} />);
  return screen.UNSAFE_getByType(NativeMapView);
}

test('without a Google key, only iOS has a map', () => {
  expect(createAdapter({ hasKey: false }).isAvailable).toBe(Platform.OS === 'ios');
});

test.each([
  [true, 'google'],
  [false, undefined],
])('hasKey %s selects the provider %s', (hasKey, provider) => {
  expect(renderMap({}, { hasKey }).props.provider).toBe(provider);
});

test('reports the region as bounds', () => {
  const onBoundsChange = jest.fn();
  fireEvent(renderMap({ onBoundsChange }), 'regionChangeComplete', REGION);
  expect(onBoundsChange).toHaveBeenCalledWith(BOUNDS);
});

test('clamps a region that crosses the antimeridian', () => {
  const onBoundsChange = jest.fn();
  const region = { ...REGION, longitude: 179, longitudeDelta: -356 };
  fireEvent(renderMap({ onBoundsChange }), 'regionChangeComplete', region);
  expect(onBoundsChange).toHaveBeenCalledWith({ ...BOUNDS, west: 177, east: 180 });
});

test('defers a move until the map is ready', () => {
  const ref = createRef();
  const map = renderMap({ ref });
  act(() => ref.current.fitBounds(BOUNDS));
  expect(map.instance.animateToRegion).not.toHaveBeenCalled();
  fireEvent(map, 'mapReady');
  expect(map.instance.animateToRegion).toHaveBeenCalledWith(REGION, expect.any(Number));
});

test('passes the pressed marker to onMarkerPress', () => {
  const marker = { key: 'a', lat: 45.5, lng: 5, label: 'Station', content: <Text>1.789</Text> };
  const onMarkerPress = jest.fn();
  renderMap({ markers: [marker], onMarkerPress });
  fireEvent.press(screen.getByLabelText('Station'));
  expect(onMarkerPress).toHaveBeenCalledWith(marker);
});
