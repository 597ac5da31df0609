import { runTransaction } from '../db/queries.js';
import { recordResource } from '../resources/records.js';
import { republishAuthoredEntities } from './sync/entities.js';
import { mergeFields } from './sync/fieldMerge.js';
import { capClientTimeMs } from './time.js';
import { findUserById, setUserValues } from './users.js';

export function updateAccount(context, userId, { editedAt, ...fields }) {
  return runTransaction(context.database, () => {
    const user = findUserById(context, userId);
    const { changes, fieldTimes } = mergeFields(user, fields, capClientTimeMs(context, editedAt));
    // Records carry `authorName`.
    if ('displayName' in changes) republishAuthoredEntities(context, recordResource, userId);
    return setUserValues(context, userId, { ...changes, fieldTimes });
  });
}
