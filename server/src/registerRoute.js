import express from 'express';
import { authenticate } from './middleware/authenticate.js';
import { limitRate } from './middleware/limitRate.js';
import { requireVehiclePermission } from './middleware/requireVehiclePermission.js';
import { validateRequest } from './middleware/validateRequest.js';

/**
 * A route is data: `registerRoute` serves it, and src/openapi/ describes it.
 *
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path In Express syntax.
 * @property {string} summary
 * @property {'public' | 'user' | { permission: string, getVehicleId: Function }} access
 * @property {{ params?, query?, body? }} [request] One zod schema for each part that is read.
 * @property {string} [bodyLimit] The maximum size of a JSON body; the default is '100kb'.
 * @property {{ schema, createParser: Function }} [multipart] Replaces the JSON parser with the
 *   middleware `createParser(context)`. `schema` describes the whole form, with its files.
 * @property {object[]} [rateLimits] Each holds the options of `limitRate`.
 * @property {{ status: number, schema?, contentTypes?: string[] }} response
 * @property {Function} handle `(context, { user, access, params, query, body, request, response })`
 *   returns the JSON body or its promise. With `response.contentTypes`, it sends the response itself.
 */

function listBodyParsers(context, { request, multipart, bodyLimit }) {
  if (multipart) return [multipart.createParser(context)];
  return request?.body ? [express.json({ limit: bodyLimit })] : [];
}

function createHandler(context, route) {
  const { status, schema, contentTypes } = route.response;
  return async (request, response) => {
    const result = await route.handle(context, { request, response, ...response.locals });
    if (contentTypes) return;
    response.status(status).setHeader('Cache-Control', 'no-store');
    if (schema) response.json(result);
    else response.end();
  };
}

/** @param {Route} route */
export function registerRoute(router, context, route) {
  const { method, path, access, request = {}, rateLimits = [] } = route;
  router[method](
    path,
    access === 'public' ? [] : authenticate(context),
    listBodyParsers(context, route),
    validateRequest(request),
    rateLimits.map((rateLimit) => limitRate(context, rateLimit)),
    typeof access === 'string' ? [] : requireVehiclePermission(context, access),
    createHandler(context, route),
  );
}
