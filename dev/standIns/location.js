import { createStore } from 'zustand/vanilla';

const INITIAL_STATE = {
  foreground: 'undetermined',
  background: 'undetermined',
  isPrecise: true,
  areServicesEnabled: true,
  // The user's answers to the two system prompts.
  foregroundAnswer: 'granted',
  backgroundAnswer: 'granted',
  position: { lat: 45.764, lng: 4.8357 },
  updateMode: null,
  settingsOpenCount: 0,
};

/** Stands in for the location adapter. Tests and the control panel read and set `store`. */
export function createLocationStandIn(initialState) {
  const store = createStore(() => ({ ...INITIAL_STATE, ...initialState }));
  const { getState, setState } = store;
  let updatesTask = null;

  // As on a phone, a prompt is shown only once.
  function requestPermission(name, answer) {
    if (getState()[name] === 'undetermined') setState({ [name]: answer });
    return getState()[name];
  }

  function canLocate() {
    return getState().foreground === 'granted' && getState().areServicesEnabled;
  }

  return {
    getForegroundPermission: async () => getState().foreground,
    requestForegroundPermission: async () =>
      requestPermission('foreground', getState().foregroundAnswer),
    requestBackgroundPermission: async () =>
      requestPermission('background', getState().backgroundAnswer),
    async getAccess() {
      const { foreground, background, isPrecise, areServicesEnabled } = getState();
      return { foreground, background, isPrecise, areServicesEnabled };
    },
    getCurrentPosition: async () => (canLocate() ? getState().position : null),
    openSettings: async () => setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),
    defineUpdatesTask(handleLocations) {
      updatesTask = handleLocations;
    },
    async startUpdates(mode) {
      if (!canLocate()) throw new Error('startUpdates requires the foreground permission');
      setState({ updateMode: mode });
    },
    hasStartedUpdates: async () => getState().updateMode !== null,
    stopUpdates: async () => setState({ updateMode: null }),

    store,
    /** Runs the background task with `locations`, unless the updates are stopped. */
    async deliverLocations(locations) {
      if (getState().updateMode !== null) await updatesTask(locations);
    },
  };
}
