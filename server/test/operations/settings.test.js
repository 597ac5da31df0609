import { expect, test } from 'vitest';
import { readSettings, serverSettingsSchema } from '../../src/settings/settings.js';

const REQUIRED_SETTINGS = {
  DATA_DIRECTORY: 'data',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Kilomark <kilomark@example.com>',
};

const readServerSettings = (settings) =>
  readSettings(serverSettingsSchema, { ...REQUIRED_SETTINGS, ...settings });

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readServerSettings()).toMatchObject({ HOST: '127.0.0.1', TRUSTED_PROXY_COUNT: 0 });
});

test.each(Object.keys(REQUIRED_SETTINGS))('%s is required', (name) => {
  expect(() => readServerSettings({ [name]: '' })).toThrow(name);
});

test('SMTP_URL has to be an SMTP address', () => {
  expect(() => readServerSettings({ SMTP_URL: 'http://127.0.0.1' })).toThrow('SMTP_URL');
});

test('partial Apple credentials are refused', () => {
  expect(() => readServerSettings({ APPLE_CLIENT_ID: 'com.example.kilomark' })).toThrow(
    'APPLE_KEY_PATH',
  );
});
