import { t } from 'i18next';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  createStakeOrderCheck,
  createTextSchema,
  stakeSchema,
} from '../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../shared/domain/limits';
import type { RoadProject } from '../../../shared/domain/models';

export const projectFormSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('projects.errors.nameRequired')),
    code: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('projects.errors.codeRequired')),
    startStake: stakeSchema,
    endStake: stakeSchema,
    contractorOrg: createTextSchema(MAX_NAME_LENGTH),
    supervisorOrg: createTextSchema(MAX_NAME_LENGTH),
  })
  .check(createStakeOrderCheck('startStake', 'endStake'));

export type ProjectFormValues = z.input<typeof projectFormSchema>;

export function getProjectFormValues(project: RoadProject): ProjectFormValues {
  const { name, code, startStake, endStake, contractorOrg, supervisorOrg } = project;
  return { name, code, startStake, endStake, contractorOrg, supervisorOrg };
}
