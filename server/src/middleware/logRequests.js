/**
 * Logs one line per response. Headers, bodies and query strings are left out: they carry tokens,
 * codes and map positions.
 */
export function logRequests({ logger }) {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      const { method, path } = request;
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
