import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createNotificationsAdapter } from './notifications';

// jest-expo has no mock of the native channel manager, so the package cannot be automocked.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const IS_ANDROID = Platform.OS === 'android';
const DATA = { type: 'trip', tripId: 'trip-1' };
const NOTIFICATION = { id: 'n1', channel: 'trips', title: 'Title', body: 'Body', data: DATA };
const ACTIONS = [
  { id: 'vehicle:12-ab', title: 'Clio' },
  { id: 'other', title: 'Other…', opensApp: true },
];

function createNativeResponse(actionIdentifier, content = { data: DATA }) {
  return { actionIdentifier, notification: { request: { identifier: 'n1', content } } };
}

function addListener(type) {
  const listener = jest.fn();
  createNotificationsAdapter().addResponseListener(type, listener);
  return listener;
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
  ['granted', true, 'granted'],
])(
  'the status %s with canAskAgain %s is the permission %s',
  async (status, canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await createNotificationsAdapter().getPermission()).toBe(expected);
  },
);

test('present registers a category whose id has no colon or hyphen, and uses it', async () => {
  await createNotificationsAdapter().present({ ...NOTIFICATION, actions: ACTIONS });

  const [categoryId] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(categoryId).toBe('vehicle12ab_other');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: expect.objectContaining({ data: DATA, categoryIdentifier: categoryId }),
    trigger: { channelId: 'trips' },
  });
});

test('an action leaves the app in the background on Android only', async () => {
  await createNotificationsAdapter().present({ ...NOTIFICATION, actions: ACTIONS });

  const [, actions] = Notifications.setNotificationCategoryAsync.mock.lastCall;
  expect(actions.map(({ options }) => options.opensAppToForeground)).toEqual([!IS_ANDROID, true]);
});

test('schedule uses a date trigger on the notification’s channel', async () => {
  await createNotificationsAdapter().schedule({ ...NOTIFICATION, fireAtMs: 5000 });

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'date', date: 5000, channelId: 'trips' });
});

test('requestPermission creates the channels on Android only', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  expect(await createNotificationsAdapter().requestPermission()).toBe('granted');
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(IS_ANDROID ? ['trips', 'reminders'] : []);
});

test('a tap on the body has no action id', () => {
  const listener = addListener('trip');
  emitResponse(createNativeResponse(Notifications.DEFAULT_ACTION_IDENTIFIER));
  expect(listener).toHaveBeenCalledWith({ notificationId: 'n1', actionId: null, data: DATA });
});

test('a listener receives no response of another type', () => {
  const listener = addListener('reminder');
  emitResponse(createNativeResponse('other'));
  expect(listener).not.toHaveBeenCalled();
});

test('the response that launched the app reaches a later listener, and is cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createNativeResponse('other'));

  expect(addListener('trip')).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

if (IS_ANDROID) {
  test('the background task parses the data of an action pressed while the app is killed', async () => {
    const listener = addListener('trip');
    const [taskName, runTask] = TaskManager.defineTask.mock.lastCall;

    await runTask({ data: createNativeResponse('other', { dataString: JSON.stringify(DATA) }) });

    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
    expect(listener).toHaveBeenCalledWith({ notificationId: 'n1', actionId: 'other', data: DATA });
  });
}
