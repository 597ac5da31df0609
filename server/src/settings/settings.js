import { z } from 'zod';
import { appleSettings, checkAppleCredentials } from './apple.js';
import { assistantSettings } from './assistant.js';
import { documentSettings } from './documents.js';
import { mapSettings } from './map.js';

export const storageSettingsSchema = z.object({
  DATA_DIRECTORY: z.string(),
});

export const serverSettingsSchema = storageSettingsSchema
  .extend({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).default(1),
    ...appleSettings,
    ...documentSettings,
    ...mapSettings,
    ...assistantSettings,
  })
  .superRefine(checkAppleCredentials);

/** Parses `environment` with `schema`. An empty variable counts as unset. */
export function readSettings(schema, environment) {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
