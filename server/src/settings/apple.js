import { z } from 'zod';

const CREDENTIAL_NAMES = ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_PATH'];

export const appleSettings = {
  ...Object.fromEntries(CREDENTIAL_NAMES.map((name) => [name, z.string().optional()])),
  APPLE_URL: z.url({ protocol: /^https?$/ }).default('https://appleid.apple.com'),
};

/** A zod refinement: the credentials are set all together, or not at all. */
export function checkAppleCredentials(settings, refinement) {
  const missingNames = CREDENTIAL_NAMES.filter((name) => settings[name] === undefined);
  if (missingNames.length === CREDENTIAL_NAMES.length) return;
  for (const name of missingNames) {
    refinement.addIssue({ code: 'custom', path: [name], message: 'Required for Apple sign-in' });
  }
}
