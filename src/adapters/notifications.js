import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { createResponseDispatcher } from './notificationResponses';

const RESPONSE_TASK_NAME = 'kilomark-notification-responses';
const CHANNEL_NAMES = { trips: 'Trips to confirm', reminders: 'Reminders' };

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android 13 reports 'denied' before its first prompt, so 'denied' here means no more prompts. */
function toPermission({ status, canAskAgain }) {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [channel, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channel, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Button titles belong to a category, so each list of actions has its own, and none is deleted. */
async function registerCategory(actions) {
  const categoryId = actions.map(({ id }) => id.replace(/\W/g, '')).join('_');
  await Notifications.setNotificationCategoryAsync(
    categoryId,
    actions.map(({ id, title, opensApp = false }) => ({
      identifier: id,
      buttonTitle: title,
      // iOS guarantees no execution time to an action that leaves the app in the background.
      options: { opensAppToForeground: opensApp || Platform.OS === 'ios' },
    })),
  );
  return categoryId;
}

async function submitRequest({ id, title, body, data, actions = [] }, trigger) {
  await createChannels();
  const category = actions.length > 0 && { categoryIdentifier: await registerCategory(actions) };
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true, ...category },
    trigger,
  });
}

function toResponse({ actionIdentifier, notification: { request } }, data = request.content.data) {
  const isBodyTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
  return {
    notificationId: request.identifier,
    actionId: isBodyTap ? null : actionIdentifier,
    data: data ?? {},
  };
}

function subscribeToResponses(dispatchResponse) {
  function handleResponse(response) {
    // Without this, the next JavaScript reload would deliver the response again.
    Notifications.clearLastNotificationResponse();
    dispatchResponse(toResponse(response));
  }
  Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  if (Platform.OS !== 'android') return;
  // Only this task runs for an action pressed while the app is killed. Its payload is not mapped.
  TaskManager.defineTask(RESPONSE_TASK_NAME, async ({ data: payload }) => {
    if (!payload?.actionIdentifier) return;
    const data = JSON.parse(payload.notification.request.content.dataString);
    await dispatchResponse(toResponse(payload, data));
  });
  Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

/**
 * Must be called at module scope of the entry, since it defines a background task.
 * A notification is `{ id, channel, title, body, data: { type }, actions }`, and an action is
 * `{ id, title, opensApp }`. A response, `{ notificationId, actionId, data }`, can arrive twice.
 */
export function createNotificationsAdapter() {
  const { dispatchResponse, addResponseListener } = createResponseDispatcher();
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  subscribeToResponses(dispatchResponse);

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    present: (notification) => submitRequest(notification, { channelId: notification.channel }),
    schedule: (notification) =>
      submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.fireAtMs,
        channelId: notification.channel,
      }),
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({ id: identifier, data: content.data }));
    },
    cancelScheduled: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    addResponseListener,
  };
}
