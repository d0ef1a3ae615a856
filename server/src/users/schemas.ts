import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  requiredNameSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';

export const languageSchema = z.enum(['en', 'zh']).meta({ id: 'Language' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    organisation: z.string(),
    createdAt: timestampSchema,
    canCreateProjects: z.boolean(),
    language: languageSchema,
    isDigestEnabled: z.boolean(),
  })
  .meta({ id: 'User' });

export const profileInputSchema = z
  .object({
    displayName: requiredNameSchema,
    organisation: createTextSchema(MAX_NAME_LENGTH).trim(),
    language: languageSchema,
    isDigestEnabled: z.boolean(),
  })
  .partial()
  .meta({ id: 'ProfileInput' });

export type Language = z.output<typeof languageSchema>;
export type User = z.output<typeof userSchema>;
export type ProfileInput = z.output<typeof profileInputSchema>;
