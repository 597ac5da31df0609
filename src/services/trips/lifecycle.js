export function startTripMonitoring(account, { navigate }) {
  return () => {};
}

export async function stopTripRecording(account) {}
