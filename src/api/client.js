import axios from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

/** `code` is the API's error code, or 'unreachable' when the API itself did not answer. */
export class ApiError extends Error {
  constructor({ code, message, status = null, details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}

function toApiError(error) {
  if (!axios.isAxiosError(error) || axios.isCancel(error)) return error;
  const { status, data } = error.response ?? {};
  // A proxy's size limit is final too: the same request would never pass.
  if (status === 413 && !data?.error?.code) {
    return new ApiError({ code: 'payload_too_large', message: error.message, status });
  }
  const apiError = data?.error;
  // A response without the API's error body comes from a proxy or a captive portal.
  if (!apiError?.code) return new ApiError({ code: 'unreachable', message: error.message });
  return new ApiError({ ...apiError, status });
}

/** Creates the axios instance that the modules of this directory take as `http`. */
export function createHttpClient(transport, token) {
  const http = axios.create({
    ...transport,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(undefined, (error) => Promise.reject(toApiError(error)));
  return http;
}
