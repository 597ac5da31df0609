import { createStore } from 'zustand/vanilla';

import { createResponseDispatcher } from '../../src/adapters/notificationResponses';

const INITIAL_STATE = {
  permission: 'undetermined',
  // The user's answer to the system prompt.
  permissionAnswer: 'granted',
  presented: [],
  scheduled: [],
  settingsOpenCount: 0,
};

/** Stands in for the notifications adapter. Tests and the control panel read and set `store`. */
export function createNotificationsStandIn(initialState) {
  const store = createStore(() => ({ ...INITIAL_STATE, ...initialState }));
  const { getState, setState } = store;
  const { dispatchResponse, addResponseListener } = createResponseDispatcher();

  function removeFromList(listName, id) {
    setState({ [listName]: getState()[listName].filter((item) => item.id !== id) });
  }

  function putInList(listName, notification) {
    removeFromList(listName, notification.id);
    setState({ [listName]: [...getState()[listName], notification] });
  }

  async function present(notification) {
    if (getState().permission === 'granted') putInList('presented', notification);
  }

  return {
    getPermission: async () => getState().permission,
    async requestPermission() {
      const { permission, permissionAnswer } = getState();
      if (permission === 'undetermined') setState({ permission: permissionAnswer });
      return getState().permission;
    },
    openSettings: async () => setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),
    present,
    schedule: async (notification) => putInList('scheduled', notification),
    listScheduled: async () => getState().scheduled.map(({ id, data }) => ({ id, data })),
    cancelScheduled: async (id) => removeFromList('scheduled', id),
    dismiss: async (id) => removeFromList('presented', id),
    addResponseListener,

    store,
    /** Presents the scheduled notifications whose time is `nowMs` or earlier. */
    async presentDue(nowMs) {
      for (const notification of getState().scheduled.filter(({ fireAtMs }) => fireAtMs <= nowMs)) {
        removeFromList('scheduled', notification.id);
        await present(notification);
      }
    },
    /** Presses an action of `notification`, or its body. As on Android, only the body dismisses. */
    async pressNotification({ id, data }, actionId = null) {
      if (actionId === null) removeFromList('presented', id);
      await dispatchResponse({ notificationId: id, actionId, data });
    },
  };
}
