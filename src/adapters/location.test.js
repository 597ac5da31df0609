import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { createLocationAdapter } from './location';

jest.mock('expo-location');
jest.mock('expo-task-manager');

const adapter = createLocationAdapter();
const getStartOptions = () => Location.startLocationUpdatesAsync.mock.lastCall[1];

beforeEach(() => {
  jest.resetAllMocks();
  AppState.currentState = 'active';
});

test.each([
  [{ ios: 'full', android: 'fine' }, true],
  [{ ios: 'reduced', android: 'coarse' }, false],
])('getAccess reads the accuracy %j as isPrecise %s', async (accuracies, isPrecise) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'granted',
    [Platform.OS]: { accuracy: accuracies[Platform.OS] },
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);

  expect(await adapter.getAccess()).toEqual({
    foreground: 'granted',
    background: 'denied',
    isPrecise,
    areServicesEnabled: true,
  });
});

test('startUpdates starts the foreground service while the app is active', async () => {
  await adapter.startUpdates('parked');
  expect(getStartOptions().foregroundService).toMatchObject({ killServiceOnDestroy: false });
});

test('startUpdates omits the foreground service in the background', async () => {
  AppState.currentState = 'background';
  await adapter.startUpdates('driving');
  expect(getStartOptions()).not.toHaveProperty('foregroundService');
});

test('startUpdates asks for unfiltered, unpaused satellite fixes while driving', async () => {
  await adapter.startUpdates('driving');
  expect(getStartOptions()).toMatchObject({
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });
});

test('startUpdates starts the task that defineUpdatesTask defines', async () => {
  adapter.defineUpdatesTask(jest.fn());
  await adapter.startUpdates('parked');
  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, expect.anything());
});

test('the task passes on locations and skips errors', async () => {
  const handleLocations = jest.fn();
  adapter.defineUpdatesTask(handleLocations);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;

  await runTask({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });
  await runTask({ data: { locations: [{ timestamp: 1 }] }, error: null });

  expect(handleLocations.mock.calls).toEqual([[[{ timestamp: 1 }]]]);
});

test('stopUpdates does not stop a task that is not registered, which would reject', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  await adapter.stopUpdates();
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('getCurrentPosition takes a new fix when no recent one is cached', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 45, longitude: 5 } });
  expect(await adapter.getCurrentPosition()).toEqual({ lat: 45, lng: 5 });
});

test('getCurrentPosition returns null without the permission', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Not authorized'));
  expect(await adapter.getCurrentPosition()).toBeNull();
});

test('getCurrentPosition returns null when no fix arrives', async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = adapter.getCurrentPosition();
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await position).toBeNull();
});
