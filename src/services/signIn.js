import { getLocalePreferences, normalizeEmail } from '../../domain/preferences';
import { requestSignInCode, verifySignInCode } from '../api/auth';

export function sendSignInCode(runtime, email) {
  return requestSignInCode(runtime.http, normalizeEmail(email));
}

export async function signInWithCode(runtime, { email, code }) {
  const session = await verifySignInCode(runtime.http, {
    email: normalizeEmail(email),
    code,
    preferences: getLocalePreferences(runtime.adapters.locale.getLocale()),
  });
  return runtime.signIn(session);
}
