/**
 * Each file in cases/ maps 'METHOD /path' to a case:
 * - `allowed`: the callers that succeed (callers.js).
 * - `send(caller, { server, owner, vehicle, callerName })`: prepares and sends a valid request.
 * - `getStatus(response)`, optional: the status to check, where it is not the response's.
 * - `createOverrides()`, optional: entries of the server's context.
 */
const caseModules = import.meta.glob('./cases/*.js', { eager: true, import: 'default' });
export const roleCases = Object.assign({}, ...Object.values(caseModules));

export const getRouteName = ({ method, path }) => `${method.toUpperCase()} ${path}`;
