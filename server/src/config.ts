import { z } from 'zod';
import { emailSchema } from './http/fieldSchemas.js';

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

export const migrationConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  MIGRATION_DATABASE_URL: databaseUrlSchema.optional(),
  ADMIN_EMAILS: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(emailSchema)),
});

export const serverConfigSchema = migrationConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  STORAGE_DIRECTORY: z.string().min(1),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** How many reverse proxies precede the server; decides which address is rate-limited. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Throws an error that names every missing or invalid setting, and none of their values. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}
