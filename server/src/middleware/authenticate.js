import { ApiError } from '../errors.js';
import { findSessionUser } from '../services/auth/sessions.js';

/** Sets `response.locals.user` and `token` from the bearer token. */
export function authenticate(context) {
  return (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const user = token && findSessionUser(context, token);
    if (!user) throw new ApiError(401, 'unauthenticated', 'The bearer token is missing or revoked');
    Object.assign(response.locals, { user, token });
    next();
  };
}
