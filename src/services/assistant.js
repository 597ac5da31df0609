import {
  deleteConsent,
  deleteHistory,
  fetchMessages,
  postConsent,
  postQuestion,
} from '../api/assistant';
import { ApiError } from '../api/client';
import { getProfile } from '../db/profile';
import { listRecordsByIds } from '../db/records';
import { storeServerUser } from './profile';

async function assertConsent(account) {
  if ((await getProfile(account.db)).aiConsentAt === null) {
    throw new ApiError({ code: 'consent_required', message: 'aiConsentAt is null' });
  }
}

export async function acceptConsent(account) {
  await storeServerUser(account, await postConsent(account.http));
}

/** Deletes the chat history from the server, and withdraws the consent. Needs a connection. */
export async function withdrawConsent(account) {
  await deleteHistory(account.http);
  await storeServerUser(account, await deleteConsent(account.http));
}

export async function listMessages(account, requestOptions) {
  await assertConsent(account);
  return fetchMessages(account.http, requestOptions);
}

export function clearMessages(account) {
  return deleteHistory(account.http);
}

/** Returns the user's ChatMessage, before it is sent. Its id makes a retry safe. */
export function createQuestion(account, text, vehicleId) {
  return { id: account.adapters.ids.createId(), role: 'user', text, vehicleId };
}

/** Sends a result of `createQuestion`, and returns the answer. */
export async function askQuestion(account, { id, text, vehicleId }) {
  const { clock, locale } = account.adapters;
  // The answer must count this phone's unsent records, and its citations must be on this phone.
  await account.sync.requestSync();
  await assertConsent(account);
  return postQuestion(account.http, {
    id,
    text,
    vehicleId,
    locale: locale.getLocale().languageTag,
    utcOffsetMinutes: -new Date(clock.now()).getTimezoneOffset(),
  });
}

/** Lists the records of `recordIds` in that order, without those deleted since. */
export async function listCitedRecords(account, recordIds) {
  const records = await listRecordsByIds(account.db, recordIds);
  return recordIds.flatMap((recordId) => records.find(({ id }) => id === recordId) ?? []);
}
