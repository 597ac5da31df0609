import { and, eq, gt, lte } from 'drizzle-orm';
import { toIsoTime } from '../../../../domain/dates.js';
import { normalizeEmail } from '../../../../domain/preferences.js';
import { runTransaction } from '../../db/queries.js';
import { appleIdentities, appleNonces } from '../../db/schema/accounts.js';
import { ApiError } from '../../errors.js';
import { getCurrentInstant } from '../time.js';
import { findOrCreateUser, findUserById } from '../users.js';
import { generateToken, hashSecret } from './secrets.js';
import { createSession } from './sessions.js';

const NONCE_LIFETIME_MS = 600_000;

function assertConfigured({ appleClient }) {
  if (!appleClient) throw new ApiError(503, 'apple_unavailable', 'Apple sign-in is not configured');
}

export function createAppleNonce(context) {
  assertConfigured(context);
  const nonce = generateToken();
  const expiresAt = toIsoTime(context.clock.now() + NONCE_LIFETIME_MS);
  context.database
    .insert(appleNonces)
    .values({ nonceHash: hashSecret(nonce), expiresAt })
    .run();
  return nonce;
}

function consumeNonce(context, nonce) {
  const isValid = and(
    eq(appleNonces.nonceHash, hashSecret(String(nonce))),
    gt(appleNonces.expiresAt, getCurrentInstant(context)),
  );
  return context.database.delete(appleNonces).where(isValid).run().changes === 1;
}

export function deleteExpiredAppleNonces(context) {
  const isExpired = lte(appleNonces.expiresAt, getCurrentInstant(context));
  context.database.delete(appleNonces).where(isExpired).run();
}

async function verifyIdentityToken(context, identityToken) {
  const claims = await context.appleClient.verifyIdentityToken(identityToken).catch((cause) => {
    throw new ApiError(503, 'apple_unavailable', "Apple's key set did not load", { cause });
  });
  if (!claims || !consumeNonce(context, claims.nonce)) {
    throw new ApiError(401, 'invalid_identity_token', 'identityToken or its nonce is invalid');
  }
  return claims;
}

/** A failed exchange does not block the sign-in: the token is needed only for its revocation. */
async function fetchRefreshToken({ appleClient, logger }, authorizationCode) {
  try {
    return authorizationCode && (await appleClient.exchangeAuthorizationCode(authorizationCode));
  } catch (error) {
    logger.warn({ err: error }, "The exchange of Apple's authorization code failed");
    return undefined;
  }
}

function findOrCreateAppleUser(context, claims, initialValues) {
  const { database } = context;
  const identity = database
    .select()
    .from(appleIdentities)
    .where(eq(appleIdentities.subject, claims.sub))
    .get();
  if (identity) return findUserById(context, identity.userId);

  // Apple sends email_verified as a boolean or as a string.
  if (!claims.email || String(claims.email_verified) !== 'true') {
    throw new ApiError(403, 'email_unverified', 'identityToken has no verified e-mail address');
  }
  const user = findOrCreateUser(context, normalizeEmail(claims.email), initialValues);
  database.insert(appleIdentities).values({ subject: claims.sub, userId: user.id }).run();
  return user;
}

export async function signInWithApple(context, input) {
  const { identityToken, authorizationCode, displayName = '', preferences } = input;
  assertConfigured(context);
  const claims = await verifyIdentityToken(context, identityToken);
  const refreshToken = await fetchRefreshToken(context, authorizationCode);

  return runTransaction(context.database, () => {
    const user = findOrCreateAppleUser(context, claims, { ...preferences, displayName });
    if (refreshToken) {
      const hasSubject = eq(appleIdentities.subject, claims.sub);
      context.database.update(appleIdentities).set({ refreshToken }).where(hasSubject).run();
    }
    return createSession(context, user);
  });
}

async function revokeRefreshToken({ appleClient, logger }, refreshToken) {
  if (!appleClient || !refreshToken) return false;
  try {
    await appleClient.revokeRefreshToken(refreshToken);
    return true;
  } catch (error) {
    logger.warn({ err: error }, "The revocation of Apple's refresh token failed");
    return false;
  }
}

/** Returns false when an Apple identity of the user remains authorised. */
export async function revokeAppleTokens(context, userId) {
  const identities = context.database
    .select()
    .from(appleIdentities)
    .where(eq(appleIdentities.userId, userId))
    .all();
  const results = await Promise.all(
    identities.map(({ refreshToken }) => revokeRefreshToken(context, refreshToken)),
  );
  return results.every(Boolean);
}
