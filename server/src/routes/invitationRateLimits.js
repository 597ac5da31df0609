import { DAY_MS } from '../../../domain/dates.js';
import { getUserKey, HOUR_MS } from '../middleware/limitRate.js';

/** The limits of a route that e-mails the address in the body field `emailField`. */
export function createInvitationRateLimits(emailField) {
  // Per sender, so that a refusal tells nothing about other users' invitations to the address.
  const getRecipientKey = ({ user, body }) => `${user.id} ${body[emailField]}`;
  return [
    { limit: 100, windowMs: HOUR_MS },
    { limit: 30, windowMs: DAY_MS, getKey: getUserKey, skipsUnavailable: true },
    { limit: 5, windowMs: DAY_MS, getKey: getRecipientKey, skipsUnavailable: true },
  ];
}
