import { expect, test } from 'vitest';
import { routes } from '../../src/routes/index.js';
import { addMember, addVehicle } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { EVERYONE } from './callers.js';
import { getRouteName, roleCases } from './roleCases.js';

// Every caller has Premium, so that only the role can refuse.
const PREMIUM = { premium: true };
const CALLER_FACTORIES = {
  owner: ({ owner }) => owner,
  editor: ({ server, vehicle }) => addMember(server, vehicle, 'editor', PREMIUM),
  viewer: ({ server, vehicle }) => addMember(server, vehicle, 'viewer', PREMIUM),
  revoked: ({ server, vehicle }) =>
    addMember(server, vehicle, 'editor', { ...PREMIUM, status: 'revoked' }),
  stranger: ({ server }) => server.signIn(PREMIUM),
  signedOut: ({ server }) => server.anonymous,
};

function getExpectedOutcome({ allowed }, callerName) {
  if (allowed.includes(callerName)) return 'success';
  return callerName === 'signedOut' ? 401 : 403;
}

/** Returns 'success', 'invalid response' when the body violates its schema, or the error status. */
async function callRoute(server, route, roleCase, callerName) {
  const owner = server.signIn(PREMIUM);
  const fixture = { server, owner, vehicle: await addVehicle(owner), callerName };
  const response = await roleCase.send(CALLER_FACTORIES[callerName](fixture), fixture);

  const status = roleCase.getStatus?.(response) ?? response.status;
  if (status >= 300) return status;
  const schemaError = route.response.schema?.safeParse(response.body).error;
  return schemaError ? `invalid response: ${schemaError.message}` : 'success';
}

test('the table has one case for each route', () => {
  expect(Object.keys(roleCases).sort()).toEqual(routes.map(getRouteName).sort());
});

test.each(routes.map((route) => [getRouteName(route), route]))(
  '%s admits only its allowed callers',
  async (routeName, route) => {
    const roleCase = roleCases[routeName];
    const server = await startTestServer(await roleCase.createOverrides?.());

    const outcomes = {};
    const expectedOutcomes = {};
    for (const callerName of EVERYONE) {
      outcomes[callerName] = await callRoute(server, route, roleCase, callerName);
      expectedOutcomes[callerName] = getExpectedOutcome(roleCase, callerName);
    }

    expect(outcomes).toEqual(expectedOutcomes);
  },
);
