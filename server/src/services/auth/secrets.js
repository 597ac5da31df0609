import { hash, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '../../../../domain/preferences.js';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function generateSignInCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function hashSecret(secret) {
  return hash('sha256', secret);
}
