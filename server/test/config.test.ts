import { describe, expect, it } from 'vitest';
import { parseConfig, serverConfigSchema } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://api:password@localhost/kilopost',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Kilopost <no-reply@example.com>',
  AUTH_SECRET: 's'.repeat(32),
  STORAGE_DIRECTORY: '/var/lib/kilopost',
  ADMIN_EMAILS: 'Owner@Example.com, lead@example.com',
};

describe('parseConfig', () => {
  it('normalises ADMIN_EMAILS', () => {
    const config = parseConfig(serverConfigSchema, ENVIRONMENT);

    expect(config.ADMIN_EMAILS).toEqual(['owner@example.com', 'lead@example.com']);
  });

  it('treats an empty optional setting as unset', () => {
    const config = parseConfig(serverConfigSchema, {
      ...ENVIRONMENT,
      PORT: '',
      PASSKEY_DOMAIN: '',
    });

    expect(config).toEqual(parseConfig(serverConfigSchema, ENVIRONMENT));
  });

  it.each([{ PASSKEY_DOMAIN: 'kilopost.example.com' }, { APPLE_TEAM_ID: 'ABCDE12345' }])(
    'refuses %j without the other passkey settings',
    settings => {
      expect(() => parseConfig(serverConfigSchema, { ...ENVIRONMENT, ...settings })).toThrow(
        'must be set together',
      );
    },
  );

  it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', name => {
    const environment = { ...ENVIRONMENT, [name]: undefined };

    expect(() => parseConfig(serverConfigSchema, environment)).toThrow(name);
  });

  it.each([
    ['AUTH_SECRET', 's'.repeat(31)],
    ['DATABASE_URL', 'mysql://localhost/kilopost'],
    ['PORT', '70000'],
    ['STORAGE_DIRECTORY', ''],
    ['APP_DOWNLOAD_URL', 'example.com/app'],
    ['PASSKEY_DOMAIN', 'https://kilopost.example.com'],
    ['APPLE_TEAM_ID', 'team'],
    ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfig(serverConfigSchema, { ...ENVIRONMENT, [name]: value })).toThrow(name);
  });
});
