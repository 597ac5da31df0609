import { postCreated } from '../support/fixtures.js';
import { OWNER, READERS, WRITERS } from './callers.js';

/** The cases of `createSyncedRoutes(path)`. `buildEntity(vehicle)` returns a valid create body. */
export function createSyncedCases(path, buildEntity, changes) {
  async function addEntity({ owner, vehicle }) {
    const { id } = await postCreated(owner, path, buildEntity(vehicle));
    return `${path}/${id}`;
  }
  return {
    [`POST ${path}`]: {
      allowed: WRITERS,
      send: (caller, { vehicle }) => caller.post(path, buildEntity(vehicle)),
    },
    [`GET ${path}/:id`]: {
      allowed: READERS,
      send: async (caller, fixture) => caller.get(await addEntity(fixture)),
    },
    [`PATCH ${path}/:id`]: {
      allowed: WRITERS,
      send: async (caller, fixture) => caller.patch(await addEntity(fixture), changes),
    },
    // The owner added the entity, and an editor deletes only their own.
    [`DELETE ${path}/:id`]: {
      allowed: OWNER,
      send: async (caller, fixture) => caller.delete(await addEntity(fixture)),
    },
  };
}
