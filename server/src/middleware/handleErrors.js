import { ApiError, createFieldError } from '../errors.js';

const STORAGE_FULL_CODES = ['SQLITE_FULL', 'ENOSPC', 'EDQUOT'];

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (STORAGE_FULL_CODES.includes(error.code)) {
    return new ApiError(507, 'storage_full', "The server's disk is full");
  }
  if (error.type === 'entity.parse.failed')
    return createFieldError('body', 'Expected a JSON object');
  if (error.status === 413) {
    return new ApiError(413, 'payload_too_large', `The body exceeds ${error.limit} bytes`);
  }
  // The error of `response.sendFile`, whose message holds the file's path on the server.
  if (error.status === 404) return new ApiError(404, 'not_found', 'The stored file is missing');
  // Express and its body parser give a 4xx status to errors in the request's encoding.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'bad_request', error.message);
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleUnknownRoute(request) {
  throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function handleErrors({ logger }) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    // A download has described its file before it fails.
    response.removeHeader('Content-Disposition');
    response.status(apiError.status).type('json').json({ error: apiError });
  };
}
