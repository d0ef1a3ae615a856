import { z } from 'zod';
import { emailSchema } from './http/fieldSchemas.js';

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const listSchema = z.string().transform(text => text.split(','));

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 hexadecimal bytes separated by colons');

export const listenerConfigSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export const migrationConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  MIGRATION_DATABASE_URL: databaseUrlSchema.optional(),
  ADMIN_EMAILS: listSchema.pipe(z.array(emailSchema)),
});

export const serverConfigSchema = migrationConfigSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    AUTH_SECRET: z.string().min(32),
    STORAGE_DIRECTORY: z.string(),
    ...listenerConfigSchema.shape,
    /** How many reverse proxies precede the server; decides which address is rate-limited. */
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    APP_DOWNLOAD_URL: z.url({ protocol: /^https$/ }).optional(),
    PASSKEY_DOMAIN: z
      .string()
      .toLowerCase()
      .regex(z.regexes.domain, 'must be a domain without a scheme or port')
      .optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits')
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
  })
  .refine(
    config =>
      Boolean(config.PASSKEY_DOMAIN) ===
      Boolean(config.APPLE_TEAM_ID ?? config.ANDROID_CERTIFICATE_FINGERPRINTS),
    {
      path: ['PASSKEY_DOMAIN'],
      error: 'must be set together with APPLE_TEAM_ID or ANDROID_CERTIFICATE_FINGERPRINTS',
    },
  );

export type ServerConfig = z.output<typeof serverConfigSchema>;

/** Throws an error that names every missing or invalid setting, and none of their values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const settings = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(settings), {
    error: issue => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}
