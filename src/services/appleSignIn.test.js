import { randomUUID } from 'node:crypto';

import { createFakeAppleCredential } from '../../dev/standIns/appleCredential';
import { createTestAdapters } from '../../dev/testing/devices';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/preferences';
import { signInWithApple } from './appleSignIn';
import { getUser } from './profile';
import { createRuntime } from './runtime';

function createAppleRuntime(signIn) {
  const adapters = createTestAdapters({ apiUrl: process.env.TEST_SERVER_URL });
  return createRuntime({ ...adapters, appleAuth: { signIn } });
}

async function signInAs(identity) {
  const signIn = async ({ nonce }) => createFakeAppleCredential({ nonce, ...identity });
  return getUser(await signInWithApple(createAppleRuntime(signIn)));
}

const createIdentity = (values) => ({
  subject: randomUUID(),
  email: `${randomUUID()}@example.com`,
  fullName: 'Apple User',
  ...values,
});

test('a later sign-in, for which Apple sends no name, keeps the first name', async () => {
  const identity = createIdentity();
  const { id } = await signInAs(identity);
  const user = await signInAs({ ...identity, fullName: '' });
  expect(user).toMatchObject({ id, displayName: 'Apple User' });
});

test('a name past the limit is shortened, not refused', async () => {
  const { displayName } = await signInAs(createIdentity({ fullName: 'n'.repeat(200) }));
  expect(displayName).toHaveLength(MAX_DISPLAY_NAME_LENGTH);
});

test('a token with another nonce is refused', async () => {
  await expect(signInAs(createIdentity({ nonce: 'unknown' }))).rejects.toMatchObject({
    code: 'invalid_identity_token',
  });
});

test('closing Apple’s sheet leaves the user signed out', async () => {
  const runtime = createAppleRuntime(async () => null);
  await signInWithApple(runtime);
  expect(await runtime.getAccount()).toBeNull();
});
