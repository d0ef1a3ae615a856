import { t } from 'i18next';
import { z } from 'zod';

import { emailSchema } from '../../../shared/domain/fieldSchemas';
import type { Member } from '../../../shared/domain/models';
import { ROLES } from './memberRules';

type InvitationFormValues = Pick<Member, 'inviteEmail' | 'role'>;

/** Checks for a duplicate on the phone too, so that it is refused while offline. */
export function createInvitationSchema(otherMembers: Member[]): z.ZodType<InvitationFormValues> {
  return z.object({
    inviteEmail: emailSchema.refine(
      email => otherMembers.every(member => member.inviteEmail !== email),
      { error: () => t('errors.duplicate_member') },
    ),
    role: z.enum(ROLES),
  });
}

export function getInvitationFormValues({ inviteEmail, role }: Member): InvitationFormValues {
  return { inviteEmail, role };
}
