import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';

export const HOUR_MS = 3_600_000;

/** Allows `limit` requests per `windowMs` for each `getKey(input)`; by default, each client IP. */
export function limitRate({ rateLimitMultiplier = 1 }, { limit, windowMs, getKey }) {
  const message = `More than ${limit * rateLimitMultiplier} requests in ${windowMs / 1000} s`;
  return rateLimit({
    limit: limit * rateLimitMultiplier,
    windowMs,
    standardHeaders: true,
    legacyHeaders: false,
    ...(getKey && { keyGenerator: (_request, response) => getKey(response.locals) }),
    handler: (_request, _response, next) => next(new ApiError(429, 'rate_limited', message)),
  });
}

export const getUserKey = ({ user }) => user.id;
export const getEmailKey = ({ body }) => body.email;
