import { expect, test } from 'vitest';
import openApiDocument from '../../openapi.json';
import { routes } from '../../src/routes/index.js';
import { createOpenApiDocument } from '../../src/openapi/createOpenApiDocument.js';
import { createFastOverrides, uploadFile } from '../documents/documentFixtures.js';
import { roleCases } from '../roles/roleCases.js';
import { startServerWithVehicle } from '../support/fixtures.js';
import {
  BOUNDARY_VALUES,
  listBoundaryBodies,
  listInvalidBodies,
  listOutOfRangeValues,
} from '../support/jsonSchemaValues.js';

const JSON_TYPE = 'application/json';
const MALFORMED_BODIES = [
  { text: '{"a":' },
  { text: '' },
  { text: `"${'x'.repeat(200_000)}"` },
  { text: '{}', headers: { 'Content-Type': 'text/plain' } },
  { text: '{}', headers: { 'Content-Type': `${JSON_TYPE}; charset=unknown` } },
  { text: '{}', headers: { 'Content-Encoding': 'gzip' } },
  { text: '--a\r\n', headers: { 'Content-Type': 'multipart/form-data' } },
  {
    text: '--a\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
    headers: { 'Content-Type': 'multipart/form-data; boundary=a' },
  },
];

const operations = Object.entries(openApiDocument.paths).flatMap(([template, pathItem]) =>
  Object.entries(pathItem).map(([method, { parameters = [], requestBody }]) => ({
    name: `${method.toUpperCase()} ${template.replace(/{(\w+)}/g, ':$1')}`,
    method,
    template,
    parameters,
    requestBody,
  })),
);

/** Runs the route's role case, and returns its valid request, which is sent without a token. */
async function captureValidRequest(fixture, { name, method, template }) {
  const { server, owner } = fixture;
  const pathPattern = new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}(\\?|$)`);
  let validRequest;
  function interceptRequest(path, body) {
    if (!pathPattern.test(path)) return owner[method](path, body);
    const response = server.anonymous[method](path, body);
    return response.on('response', ({ req }) => (validRequest = { path: req.path, body }));
  }
  await roleCases[name].send({ ...owner, [method]: interceptRequest }, fixture);
  return validRequest;
}

function replaceParameter(path, template, parameter, value) {
  const url = new URL(path, 'http://localhost');
  if (parameter.in === 'query') {
    url.searchParams.set(parameter.name, value);
    return url.pathname + url.search;
  }
  const segments = url.pathname.split('/');
  const segmentIndex = template.split('/').indexOf(`{${parameter.name}}`);
  return segments.with(segmentIndex, value).join('/') + url.search;
}

/** Returns the requests that must get a 4xx (`invalid`), and those that must not get 500. */
function listRequests({ template, parameters, requestBody }, { path, body }) {
  const createParameterRequests = (listValues) =>
    parameters.flatMap((parameter) =>
      listValues(parameter.schema).map((value) => ({
        path: replaceParameter(path, template, parameter, value),
        text: JSON.stringify(body),
      })),
    );
  const bodySchema = requestBody?.content[JSON_TYPE]?.schema;
  const createBodyRequests = (listBodies) =>
    bodySchema
      ? listBodies(bodySchema, body).map((value) => ({ path, text: JSON.stringify(value) }))
      : [];

  return {
    invalid: [
      ...createParameterRequests(listOutOfRangeValues),
      ...createBodyRequests(listInvalidBodies),
    ],
    boundary: [
      ...createParameterRequests(() => [...BOUNDARY_VALUES, '%E0%A4%A']),
      ...createBodyRequests(listBoundaryBodies),
      ...(requestBody ? MALFORMED_BODIES.map((malformedBody) => ({ path, ...malformedBody })) : []),
    ],
  };
}

async function listFailures({ server, owner }, method, requests, isAcceptable) {
  const failures = [];
  for (const { path, text, headers } of requests) {
    const response = await fetch(server.url + path, {
      method: method.toUpperCase(),
      headers: { Authorization: `Bearer ${owner.token}`, 'Content-Type': JSON_TYPE, ...headers },
      body: text,
    });
    await response.arrayBuffer();
    if (!isAcceptable(response.status))
      failures.push(`${response.status} for ${path} ${text?.slice(0, 400)}`);
  }
  return failures;
}

test('openapi.json describes the current routes', () => {
  expect(JSON.parse(JSON.stringify(createOpenApiDocument(routes)))).toEqual(openApiDocument);
});

test.each(operations.filter(({ parameters, requestBody }) => requestBody || parameters.length > 0))(
  '$name refuses invalid requests and never gives 500',
  async (operation) => {
    const { name, method } = operation;
    const fixture = await startServerWithVehicle(await roleCases[name].createOverrides?.());
    const { invalid, boundary } = listRequests(
      operation,
      await captureValidRequest(fixture, operation),
    );

    expect(
      await listFailures(fixture, method, invalid, (status) => status >= 400 && status < 500),
    ).toEqual([]);
    expect(await listFailures(fixture, method, boundary, (status) => status !== 500)).toEqual([]);
  },
);

test('POST /documents refuses invalid form fields and never gives 500', async () => {
  const { owner, vehicle } = await startServerWithVehicle(createFastOverrides());
  const { content } = openApiDocument.paths['/documents'].post.requestBody;
  const { file, ...fieldSchemas } = content['multipart/form-data'].schema.properties;
  async function listStatuses(listValues) {
    const statuses = [];
    for (const [name, schema] of Object.entries(fieldSchemas)) {
      for (const value of listValues(schema)) {
        statuses.push((await uploadFile(owner, { vehicleId: vehicle.id, [name]: value })).status);
      }
    }
    return statuses;
  }

  expect(new Set(await listStatuses(listOutOfRangeValues))).toEqual(new Set([400]));
  expect(
    await listStatuses(() => BOUNDARY_VALUES.filter((value) => typeof value === 'string')),
  ).not.toContain(500);
});
