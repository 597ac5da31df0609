import { MAX_MODEL_TIMEOUT_SECONDS } from '../../domain/assistant';

// Longer than the server waits for its model, after which it answers by rule.
const ANSWER_TIMEOUT_MS = 1000 * (MAX_MODEL_TIMEOUT_SECONDS + 5);

/** @typedef {import('./schema').components['schemas']['ChatMessage']} ChatMessage */
/** @typedef {import('./schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export async function postConsent(http) {
  return (await http.post('/assistant/consent')).data;
}

/** @returns {Promise<User>} */
export async function deleteConsent(http) {
  return (await http.delete('/assistant/consent')).data;
}

/** @returns {Promise<ChatMessage[]>} */
export async function fetchMessages(http, { signal }) {
  return (await http.get('/assistant/messages', { signal })).data.items;
}

/** @returns {Promise<ChatMessage>} The answer. */
export async function postQuestion(http, body) {
  return (await http.post('/assistant/messages', body, { timeout: ANSWER_TIMEOUT_MS })).data;
}

export async function deleteHistory(http) {
  await http.delete('/assistant/history');
}
