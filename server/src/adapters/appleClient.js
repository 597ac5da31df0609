import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';

const ISSUER = 'https://appleid.apple.com';
const TIMEOUT_MS = 5000;
const CLIENT_SECRET_LIFETIME_SECONDS = 300;

// The errors that the token causes. Any other means that the key set could not be loaded.
const TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** The client of Sign in with Apple's REST API. `privateKeyPem` is the content of the .p8 file. */
export function createAppleClient({ url, clientId, teamId, keyId, privateKeyPem, clock }) {
  const privateKey = createPrivateKey(privateKeyPem);
  const keySet = createRemoteJWKSet(new URL('/auth/keys', url), { timeoutDuration: TIMEOUT_MS });

  function signClientSecret() {
    const nowSeconds = Math.floor(clock.now() / 1000);
    return new SignJWT({ iss: teamId, sub: clientId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + CLIENT_SECRET_LIFETIME_SECONDS)
      .sign(privateKey);
  }

  async function postForm(path, fields) {
    const credentials = { client_id: clientId, client_secret: await signClientSecret() };
    const response = await fetch(new URL(path, url), {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const responseText = await response.text();
    if (!response.ok) throw new Error(`POST ${path} returned ${response.status}: ${responseText}`);
    return responseText;
  }

  return {
    /** Returns the claims, or null when the signature, issuer, audience or expiry is invalid. */
    async verifyIdentityToken(identityToken) {
      try {
        const { payload } = await jwtVerify(identityToken, keySet, {
          algorithms: ['RS256'],
          issuer: ISSUER,
          audience: clientId,
          requiredClaims: ['sub', 'exp', 'nonce'],
          currentDate: new Date(clock.now()),
        });
        return payload;
      } catch (error) {
        if (TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
        throw error;
      }
    },

    /** Returns the refresh token. */
    async exchangeAuthorizationCode(code) {
      const responseText = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code,
      });
      return JSON.parse(responseText).refresh_token;
    },

    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
