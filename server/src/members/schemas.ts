import { z } from 'zod';
import { emailSchema, idSchema } from '../http/fieldSchemas.js';

export const roleSchema = z.enum(['admin', 'contractor', 'supervisor']).meta({ id: 'Role' });

const memberFields = { projectId: idSchema, inviteEmail: emailSchema, role: roleSchema };

export const memberInputSchema = z.object(memberFields).meta({ id: 'MemberInput' });

export const memberSchema = z
  .object({
    id: idSchema,
    ...memberFields,
    userId: idSchema.nullable(),
    status: z.enum(['invited', 'active', 'removed']),
    displayName: z.string(),
    organisation: z.string(),
    isInvitationUndeliverable: z
      .boolean()
      .optional()
      .meta({
        description:
          'True while the member is invited and the mail server has refused the invitation ' +
          'permanently. Absent only in a replayed response of version 1.0.0.',
      }),
  })
  .meta({ id: 'Member' });

export type Role = z.output<typeof roleSchema>;
export type MemberInput = z.output<typeof memberInputSchema>;
export type Member = z.output<typeof memberSchema>;
