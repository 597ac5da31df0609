import { profile } from './schema/logbook';

export async function getProfile(db) {
  return (await db.select().from(profile).get()) ?? null;
}

export async function deleteProfile(db) {
  await db.delete(profile);
}
