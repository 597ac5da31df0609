/**
 * Routes notification responses to the listeners of their `data.type`. A response without a
 * listener is queued for the first one, since a cold start delivers it before the app subscribes.
 */
export function createResponseDispatcher() {
  let subscriptions = [];
  let queuedResponses = [];

  async function dispatchResponse(response) {
    const matches = subscriptions.filter(({ type }) => type === response.data.type);
    if (matches.length === 0) queuedResponses.push(response);
    await Promise.all(matches.map(({ listener }) => listener(response)));
  }

  function addResponseListener(type, listener) {
    const subscription = { type, listener };
    subscriptions = [...subscriptions, subscription];

    const responses = queuedResponses;
    queuedResponses = [];
    responses.forEach(dispatchResponse);

    return () => {
      subscriptions = subscriptions.filter((other) => other !== subscription);
    };
  }

  return { dispatchResponse, addResponseListener };
}
