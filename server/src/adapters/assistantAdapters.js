import { createModelClient } from './modelClient.js';

/** Without MODEL_SERVER_URL, the context has no `modelClient` and answers are worded by rule. */
export function createAssistantAdapters({ settings }) {
  if (!settings.MODEL_SERVER_URL) return {};
  return {
    modelClient: createModelClient({
      baseUrl: settings.MODEL_SERVER_URL,
      modelName: settings.MODEL_NAME,
      apiKey: settings.MODEL_SERVER_API_KEY,
      timeoutMs: 1000 * settings.MODEL_TIMEOUT_SECONDS,
    }),
  };
}
