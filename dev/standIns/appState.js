export function createAppStateStandIn() {
  const listeners = new Set();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground: () => listeners.forEach((listener) => listener()),
  };
}
