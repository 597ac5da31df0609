import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';

export const HOUR_MS = 3_600_000;

// Not `skipFailedRequests`, which also skips a request whose client disconnects early.
const SKIP_UNAVAILABLE_OPTIONS = {
  skipSuccessfulRequests: true,
  requestWasSuccessful: (_request, response) => response.statusCode === 503,
};

/**
 * Allows `limit` requests per `windowMs` for each `getKey(input)`; by default, each client IP.
 * With `skipsUnavailable`, a request answered with 503 does not count, so that the retries during
 * an outage do not lock the user out after it.
 */
export function limitRate({ rateLimitMultiplier = 1 }, options) {
  const { limit, windowMs, getKey, skipsUnavailable } = options;
  const message = `More than ${limit * rateLimitMultiplier} requests in ${windowMs / 1000} s`;
  return rateLimit({
    limit: limit * rateLimitMultiplier,
    windowMs,
    standardHeaders: true,
    legacyHeaders: false,
    ...(getKey && { keyGenerator: (_request, response) => getKey(response.locals) }),
    ...(skipsUnavailable && SKIP_UNAVAILABLE_OPTIONS),
    handler: (_request, _response, next) => next(new ApiError(429, 'rate_limited', message)),
  });
}

export const getUserKey = ({ user }) => user.id;
export const getEmailKey = ({ body }) => body.email;
