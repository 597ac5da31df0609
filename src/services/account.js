import { createHttpClient } from '../api/client';
import { openDatabase } from '../db/openDatabase';
import { deleteProfile, getProfile } from '../db/profile';
import { createEditor } from '../sync/editor';
import { storeEntities } from '../sync/localEntities';
import { createSyncEngine } from '../sync/syncEngine';
import { removeAllFiles } from './documents/localFiles';
import { queueStoredFiles } from './documents/uploadQueue';
import { deriveId } from './ids';

/** The key follows the address, which survives a server restore that loses the user's id. */
const getStorageKey = ({ email, id }) => deriveId('account', email ?? id);

async function ensureProfile(db, user) {
  if ((await getProfile(db))?.id === user.id) return;
  await deleteProfile(db);
  await storeEntities(db, 'user', [user]);
}

/** Opens the user's own database, and returns the object that every service takes as `account`. */
export async function openAccount(adapters, { token, user }) {
  const { clock, ids, sqlite } = adapters;
  const userId = user.id;
  const storageKey = getStorageKey(user);
  const databaseName = `${storageKey}.db`;
  const database = await openDatabase(await sqlite.open(databaseName));
  await database.write((db) => ensureProfile(db, user));

  const controller = new AbortController();
  const http = createHttpClient({ ...adapters.transport, signal: controller.signal }, token);
  const queueFileUploads = (db, documents) =>
    queueStoredFiles({ adapters, storageKey }, db, documents);
  const sync = createSyncEngine({ database, http, userId, clock, queueFileUploads }, adapters);

  /** Runs `task(editor)` in one transaction, then starts a sync without waiting for it. */
  async function edit(task) {
    const result = await database.write((db) =>
      task(createEditor({ db, userId, nowMs: clock.now(), createId: ids.createId })),
    );
    sync.requestSync();
    return result;
  }

  /** Lets a sync finish, but cancels downloads, which could store a file after its deletion. */
  async function close({ shouldDeleteData = false } = {}) {
    await sync.waitUntilIdle();
    controller.abort();
    await database.close();
    if (!shouldDeleteData) return;
    await removeAllFiles({ adapters, storageKey });
    await sqlite.remove(databaseName);
  }

  return {
    userId,
    token,
    storageKey,
    adapters,
    db: database.reader,
    database,
    http,
    sync,
    edit,
    close,
  };
}
