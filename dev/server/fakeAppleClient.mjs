/** Accepts the tokens of the preview's Apple stand-in: `fake-apple-token|SUBJECT|EMAIL|NONCE`. */
export const fakeAppleClient = {
  async verifyIdentityToken(identityToken) {
    const [prefix, sub, email, nonce] = identityToken.split('|');
    return prefix === 'fake-apple-token' ? { sub, email, nonce, email_verified: true } : null;
  },
  exchangeAuthorizationCode: async () => 'fake-apple-refresh-token',
  revokeRefreshToken: async () => {},
};
