import { eq, lte } from 'drizzle-orm';
import { toIsoTime } from '../../../../domain/dates.js';
import { runTransaction } from '../../db/queries.js';
import { signInCodes } from '../../db/schema/accounts.js';
import { ApiError } from '../../errors.js';
import { sendMail } from '../mail.js';
import { getCurrentInstant } from '../time.js';
import { findOrCreateUser } from '../users.js';
import { generateToken, hashSecret } from './secrets.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function createSignInMail(email, code) {
  return {
    to: email,
    subject: `${code} is your Kilomark code`,
    text: [
      `Enter this code in Kilomark to sign in: ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`,
    ].join('\n\n'),
  };
}

/** Stores the code after sending it, so that a failed resend leaves the previous code valid. */
export async function sendSignInCode(context, email) {
  const code = context.generateSignInCode(email);
  await sendMail(context, createSignInMail(email, code));

  const salt = generateToken();
  const values = {
    salt,
    codeHash: hashSecret(salt + code),
    failedAttemptCount: 0,
    expiresAt: toIsoTime(context.clock.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  context.database
    .insert(signInCodes)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCodes.email, set: values })
    .run();
}

/** Deletes the stored code when `code` matches it, and counts a failed attempt otherwise. */
function consumeSignInCode(context, email, code) {
  const { database } = context;
  const hasEmail = eq(signInCodes.email, email);
  const stored = database.select().from(signInCodes).where(hasEmail).get();
  if (!stored || stored.expiresAt <= getCurrentInstant(context)) return false;

  const isMatch = hashSecret(stored.salt + code) === stored.codeHash;
  const failedAttemptCount = stored.failedAttemptCount + 1;
  if (isMatch || failedAttemptCount >= MAX_ATTEMPT_COUNT) {
    database.delete(signInCodes).where(hasEmail).run();
  } else {
    database.update(signInCodes).set({ failedAttemptCount }).where(hasEmail).run();
  }
  return isMatch;
}

export function signInWithCode(context, { email, code, preferences }) {
  const session = runTransaction(context.database, () =>
    consumeSignInCode(context, email, code)
      ? createSession(context, findOrCreateUser(context, email, preferences))
      : null,
  );
  // Thrown after the commit, so that the failed attempt stays counted.
  if (!session) throw new ApiError(401, 'invalid_code', 'The code is wrong, expired or used');
  return session;
}

export function deleteExpiredSignInCodes(context) {
  const isExpired = lte(signInCodes.expiresAt, getCurrentInstant(context));
  context.database.delete(signInCodes).where(isExpired).run();
}
