import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../errors.js';
import { getCurrentInstant } from '../time.js';
import { setUserValues } from '../users.js';
import { deleteExchanges } from './exchanges.js';

/** `user` is undefined for an account that was deleted during the request. */
export function assertConsent(user) {
  if (!user?.aiConsentAt) {
    throw new ApiError(403, 'consent_required', "The caller's aiConsentAt is null");
  }
}

export function acceptConsent(context, user) {
  return setUserValues(context, user.id, {
    aiConsentAt: user.aiConsentAt ?? getCurrentInstant(context),
  });
}

export function withdrawConsent(context, user) {
  return runTransaction(context.database, () => {
    deleteExchanges(context, user.id);
    return setUserValues(context, user.id, { aiConsentAt: null });
  });
}
