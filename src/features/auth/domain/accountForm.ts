import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredTextSchema } from '../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../shared/domain/limits';

export const accountFormSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('auth.account.nameRequired')),
  organisation: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
    t('auth.account.organisationRequired'),
  ),
});

export type AccountFormValues = z.input<typeof accountFormSchema>;
