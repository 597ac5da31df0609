import { FREE_RECORD_LIMIT } from '../../domain/plans';

const MESSAGES_BY_CODE = {
  unreachable: 'We can’t reach Kilomark. Check your connection and try again.',
  unauthenticated: 'Your session has ended. Sign in again to continue.',
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  rate_limited: 'Too many attempts. Wait a few minutes, then try again.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
  storage_full: 'The server is out of space. Try again later.',
  payload_too_large: 'This is larger than the server accepts.',
  validation_failed: 'The server didn’t accept one of the values.',
  forbidden: 'You no longer have permission to do this.',
  not_found: 'This no longer exists, or you no longer have access to it.',
  deleted: 'This was deleted on another device.',
  vehicle_deleted: 'Its vehicle was deleted on another device.',
  vehicle_limit_reached: 'The free plan holds one vehicle. Premium has no limit.',
  record_limit_reached: `The free plan holds ${FREE_RECORD_LIMIT} records a vehicle. Premium has no limit.`,
  read_only: 'This is beyond the free plan, so it is read-only.',
  premium_required: 'This needs Kilomark Premium.',
  device_storage_full: 'Your phone is out of space. Free some up, then try again.',
};

const GENERIC_MESSAGE = 'Something went wrong. Please try again.';

export function describeErrorCode(code, messagesByCode = {}) {
  return messagesByCode[code] ?? MESSAGES_BY_CODE[code] ?? GENERIC_MESSAGE;
}

/** Returns `error` in the user's words. `messagesByCode` adds a screen's own codes. */
export function describeError(error, messagesByCode) {
  // SQLite's text for SQLITE_FULL.
  const isDiskFull = /database or disk is full/.test(error.message);
  return describeErrorCode(isDiskFull ? 'device_storage_full' : error.code, messagesByCode);
}
