import { randomUUID } from 'node:crypto';
import { defineQuery } from './queries.js';
import { serverState } from './schema/sync.js';

// The epoch identifies one history of the database. A phone that sees a new epoch knows that its
// revision cursors are invalid and that the server may lack writes that it acknowledged.

const stateQuery = defineQuery((database) => database.select().from(serverState));

export function getEpoch(database) {
  return stateQuery(database).get().epoch;
}

export function ensureEpoch(database) {
  database.insert(serverState).values({ id: 1, epoch: randomUUID() }).onConflictDoNothing().run();
}

export function renewEpoch(database) {
  database.update(serverState).set({ epoch: randomUUID() }).run();
}
