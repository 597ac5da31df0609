import { getLocalePreferences, MAX_DISPLAY_NAME_LENGTH } from '../../domain/preferences';
import { requestAppleNonce, verifyAppleCredential } from '../api/appleSignIn';

/** Resolves to the account, or to null when the user closes Apple's sheet. */
export async function signInWithApple(runtime) {
  const { appleAuth, locale } = runtime.adapters;
  const credential = await appleAuth.signIn({ nonce: await requestAppleNonce(runtime.http) });
  if (!credential) return null;

  const session = await verifyAppleCredential(runtime.http, {
    identityToken: credential.identityToken,
    authorizationCode: credential.authorizationCode,
    displayName: credential.fullName.slice(0, MAX_DISPLAY_NAME_LENGTH),
    preferences: getLocalePreferences(locale.getLocale()),
  });
  return runtime.signIn(session);
}
