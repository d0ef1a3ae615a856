import { z } from 'zod';
import { idSchema, requiredNameSchema, timestampSchema } from '../http/fieldSchemas.js';

// WebAuthn allows 1,023 bytes.
const MAX_CREDENTIAL_ID_LENGTH = 1364;
const MAX_RESPONSE_FIELD_LENGTH = 16_384;

function createBase64UrlSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+$/, 'must be base64url');
}

const credentialIdSchema = createBase64UrlSchema(MAX_CREDENTIAL_ID_LENGTH);
const responseFieldSchema = createBase64UrlSchema(MAX_RESPONSE_FIELD_LENGTH);

export const passkeySupportSchema = z
  .object({ isEnabled: z.boolean() })
  .meta({ id: 'PasskeySupport' });

export const passkeyChallengeSchema = z
  .object({
    challengeId: idSchema,
    options: z
      .record(z.string(), z.unknown())
      .meta({ description: "WebAuthn's creation or request options, in their JSON form." }),
  })
  .meta({ id: 'PasskeyChallenge' });

export const passkeyRegistrationInputSchema = z
  .object({
    challengeId: idSchema,
    name: requiredNameSchema,
    credential: z.object({
      id: credentialIdSchema,
      response: z.object({
        clientDataJSON: responseFieldSchema,
        attestationObject: responseFieldSchema,
      }),
    }),
  })
  .meta({ id: 'PasskeyRegistrationInput' });

export const passkeySignInInputSchema = z
  .object({
    challengeId: idSchema,
    credential: z.object({
      id: credentialIdSchema,
      response: z.object({
        clientDataJSON: responseFieldSchema,
        authenticatorData: responseFieldSchema,
        signature: responseFieldSchema,
      }),
    }),
  })
  .meta({ id: 'PasskeySignInInput' });

export const passkeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

export const appleAssociationSchema = z.object({
  webcredentials: z.object({ apps: z.array(z.string()) }),
});

export const androidAssociationSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

export type PasskeyChallenge = z.output<typeof passkeyChallengeSchema>;
export type PasskeyRegistrationInput = z.output<typeof passkeyRegistrationInputSchema>;
export type PasskeySignInInput = z.output<typeof passkeySignInInputSchema>;
export type Passkey = z.output<typeof passkeySchema>;
export type AppleAssociation = z.output<typeof appleAssociationSchema>;
export type AndroidAssociation = z.output<typeof androidAssociationSchema>;
