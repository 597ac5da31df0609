import { getLocalValue, setLocalValue } from '../../db/localValues';

const PREFERENCES_KEY = 'mapPreferences';

/** Panning writes often, which must not rerun the logbook's queries. */
export const MAP_TOPIC = 'map';

/** Returns those of `{ area, fuel, connector, navigationAppId }` that this phone has saved. */
export async function getMapPreferences(account) {
  return (await getLocalValue(account.db, PREFERENCES_KEY)) ?? {};
}

export function saveMapPreferences(account, changes) {
  async function mergeChanges(db) {
    const preferences = await getLocalValue(db, PREFERENCES_KEY);
    await setLocalValue(db, PREFERENCES_KEY, { ...preferences, ...changes });
  }
  return account.database.write(mergeChanges, { topic: MAP_TOPIC });
}
