import { eq } from 'drizzle-orm';
import { runTransaction } from '../db/queries.js';
import { records } from '../db/schema/records.js';
import { recordResource } from '../resources/records.js';
import { republishAuthoredEntities } from './sync/entities.js';
import { mergeFields } from './sync/fieldMerge.js';
import { capClientTimeMs } from './time.js';
import { findUserById, getPublicName, setUserValues } from './users.js';

export function setRecordAuthorName({ database }, authorId, authorName) {
  database.update(records).set({ authorName }).where(eq(records.authorId, authorId)).run();
}

export function updateAccount(context, userId, { editedAt, ...fields }) {
  return runTransaction(context.database, () => {
    const editedAtMs = capClientTimeMs(context, editedAt);
    const { changes, fieldTimes } = mergeFields(findUserById(context, userId), fields, editedAtMs);
    const user = setUserValues(context, userId, { ...changes, fieldTimes });
    if ('displayName' in changes) {
      setRecordAuthorName(context, userId, getPublicName(user));
      republishAuthoredEntities(context, recordResource, userId);
    }
    return user;
  });
}
