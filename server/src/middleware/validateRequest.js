import { parseInput } from '../schemas/parse.js';

/** Sets `response.locals.params`, `query` and `body`, each parsed by its entry in `schemas`. */
export function validateRequest(schemas) {
  const entries = Object.entries(schemas);
  return (request, response, next) => {
    for (const [part, schema] of entries) {
      response.locals[part] = parseInput(schema, request[part], part);
    }
    next();
  };
}
