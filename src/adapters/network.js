import NetInfo from '@react-native-community/netinfo';

export function createNetworkAdapter() {
  // The reachability probe would contact a third party; a failed sync gives the same answer.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `listener(isOnline)` with the current state and on each change. */
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
