import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { errorSchema } from '../schemas/errors.js';

const errorResponseSchema = z.object({ error: errorSchema }).meta({ id: 'ErrorResponse' });

const describeJson = (schema) => ({ 'application/json': { schema } });

function describeBody({ request, multipart }) {
  if (multipart) {
    return { required: true, content: { 'multipart/form-data': { schema: multipart.schema } } };
  }
  return request?.body && { required: true, content: describeJson(request.body) };
}

function describeResponseContent({ schema, contentTypes }) {
  if (contentTypes) return Object.fromEntries(contentTypes.map((type) => [type, { schema: {} }]));
  return schema && describeJson(schema);
}

function describeRoute(route) {
  const { method, path, summary, access, request, response } = route;
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: access.permission && `Requires the '${access.permission}' vehicle permission.`,
    security: access === 'public' ? [] : [{ bearerAuth: [] }],
    request: { params: request?.params, query: request?.query, body: describeBody(route) },
    responses: {
      [response.status]: { description: 'Success', content: describeResponseContent(response) },
      default: { description: 'Failure', content: describeJson(errorResponseSchema) },
    },
  };
}

export function createOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Kilomark API', version: '1.0.0' },
  });
}
