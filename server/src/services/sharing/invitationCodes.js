import { randomInt } from 'node:crypto';
import { hashSecret } from '../auth/secrets.js';

// The code in an invitation e-mail serves a recipient whose account has another address, such as
// an Apple relay address. The alphabet leaves out characters that are easy to misread.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_COUNT = 3;
const GROUP_LENGTH = 4;

function generateGroup() {
  return Array.from({ length: GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function generateInvitationCode() {
  return Array.from({ length: GROUP_COUNT }, generateGroup).join('-');
}

/** Ignores case, spaces and hyphens. */
export function hashInvitationCode(code) {
  return hashSecret(code.toUpperCase().replace(/[\s-]/g, ''));
}
