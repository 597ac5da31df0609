import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';

import { createAppleAuthAdapter } from './appleAuth';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const TOKENS = { identityToken: 'token', authorizationCode: 'code' };
const signIn = () => createAppleAuthAdapter().signIn({ nonce: 'server-nonce' });
const createCodedError = (code) => Object.assign(new Error(code), { code });

test('signIn passes the nonce unchanged and asks for the name and the address', async () => {
  signInAsync.mockResolvedValue({ ...TOKENS, fullName: null });
  await signIn();
  expect(signInAsync).toHaveBeenLastCalledWith({
    nonce: 'server-nonce',
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
  });
});

test.each([
  [{ givenName: 'Given', familyName: 'Family' }, 'Given Family'],
  [{ givenName: null, familyName: null }, ''],
  [null, ''],
])('signIn converts the name %j to %j', async (fullName, expected) => {
  signInAsync.mockResolvedValue({ ...TOKENS, fullName });
  expect(await signIn()).toEqual({ ...TOKENS, fullName: expected });
});

test('signIn returns null when the user cancels', async () => {
  signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_CANCELED'));
  expect(await signIn()).toBeNull();
});

test('signIn rejects on any other failure', async () => {
  signInAsync.mockRejectedValue(createCodedError('ERR_REQUEST_FAILED'));
  await expect(signIn()).rejects.toMatchObject({ code: 'ERR_REQUEST_FAILED' });
});
