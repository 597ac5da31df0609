/**
 * Returns `refreshQueries(topic)`, which reruns the mounted queries of `topic`. Calls made during a
 * refresh share the next one, so that a long sync cannot keep the screens from loading.
 */
export function createQueryRefresher(queryClient) {
  const pendingTopics = new Set();
  let isRunning = false;

  return async function refreshQueries(topic) {
    pendingTopics.add(topic);
    if (isRunning) return;
    isRunning = true;
    // The iterator also visits the topics that are added while it waits.
    for (const pendingTopic of pendingTopics) {
      const queryKey = [pendingTopic];
      // A query in progress may have read data from before the write: it finishes, then reruns.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      pendingTopics.delete(pendingTopic);
      await queryClient.invalidateQueries({ queryKey });
    }
    isRunning = false;
  };
}
