import { and, eq, isNull } from 'drizzle-orm';
import { runTransaction } from '../db/queries.js';
import { signInCodes, users } from '../db/schema/accounts.js';
import { memberships, transfers } from '../db/schema/sharing.js';
import { syncedResources } from '../resources/index.js';
import { setRecordAuthorName } from './account.js';
import { revokeAppleTokens } from './auth/appleSignIn.js';
import { deleteUnattachedDocuments } from './documents/cleanup.js';
import { purgeDeletedFiles } from './fileDeletions.js';
import { republishAuthoredEntities } from './sync/entities.js';
import { removeUserTripSummaries } from './trips/tripSummaries.js';
import { listOwnedVehicles } from './vehicles/access.js';
import { removeVehicle } from './vehicles/vehicles.js';

/** An invitation or transfer that another account claimed with its code belongs to that account. */
function deleteRowsWithEmail({ database }, email) {
  database.delete(signInCodes).where(eq(signInCodes.email, email)).run();
  database
    .delete(memberships)
    .where(and(eq(memberships.invitedEmail, email), isNull(memberships.userId)))
    .run();
  database
    .delete(transfers)
    .where(and(eq(transfers.toEmail, email), isNull(transfers.toUserId)))
    .run();
}

function removeUser(context, user) {
  removeUserTripSummaries(context, user.id);
  for (const vehicle of listOwnedVehicles(context, user.id)) removeVehicle(context, vehicle);
  deleteUnattachedDocuments(context, user.id);
  // What the user added to other people's vehicles stays; the foreign key clears its author.
  setRecordAuthorName(context, user.id, null);
  for (const resource of syncedResources) republishAuthoredEntities(context, resource, user.id);
  deleteRowsWithEmail(context, user.email);
  context.database.delete(users).where(eq(users.id, user.id)).run();
}

/** A failed revocation at Apple does not block the deletion; the result reports it. */
export async function deleteAccount(context, user) {
  const areAppleTokensRevoked = await revokeAppleTokens(context, user.id);
  runTransaction(context.database, () => removeUser(context, user));
  await purgeDeletedFiles(context);
  return { needsManualAppleUnlink: !areAppleTokensRevoked };
}
