import { z } from 'zod';
import { emailSchema } from '../http/fieldSchemas.js';
import { languageSchema, userSchema } from '../users/schemas.js';

export const codeRequestInputSchema = z
  .object({ email: emailSchema, language: languageSchema.default('en') })
  .meta({ id: 'CodeRequestInput' });

export const codeVerificationInputSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, 'must have 6 digits'),
  })
  .meta({ id: 'CodeVerificationInput' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type CodeRequestInput = z.output<typeof codeRequestInputSchema>;
export type CodeVerificationInput = z.output<typeof codeVerificationInputSchema>;
export type Session = z.output<typeof sessionSchema>;
