const DEFAULT_IDENTITY = {
  subject: 'fake-apple-user',
  email: 'relay@private.example.com',
  fullName: 'Apple User',
};

/** Returns a credential that dev/server/fakeAppleClient.mjs accepts. */
export function createFakeAppleCredential({ nonce, ...identity }) {
  const { subject, email, fullName } = { ...DEFAULT_IDENTITY, ...identity };
  return {
    identityToken: `fake-apple-token|${subject}|${email}|${nonce}`,
    authorizationCode: 'fake-apple-code',
    fullName,
  };
}
