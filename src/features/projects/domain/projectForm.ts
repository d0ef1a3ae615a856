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

type ProjectFormValues = Pick<
  RoadProject,
  'name' | 'code' | 'startStake' | 'endStake' | 'contractorOrg' | 'supervisorOrg'
>;

/** Checks the code against `otherProjects`, so that a known duplicate is refused while offline. */
export function createProjectFormSchema(
  otherProjects: RoadProject[],
): z.ZodType<ProjectFormValues> {
  const isUnusedCode = (code: string): boolean =>
    otherProjects.every(project => project.code.toLowerCase() !== code.toLowerCase());
  return z
    .object({
      name: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('projects.errors.nameRequired')),
      code: createRequiredTextSchema(MAX_NAME_LENGTH, () =>
        t('projects.errors.codeRequired'),
      ).refine(isUnusedCode, { error: () => t('errors.duplicate_project_code') }),
      startStake: stakeSchema,
      endStake: stakeSchema,
      contractorOrg: createTextSchema(MAX_NAME_LENGTH),
      supervisorOrg: createTextSchema(MAX_NAME_LENGTH),
    })
    .check(createStakeOrderCheck('startStake', 'endStake'));
}

export function getProjectFormValues(project: RoadProject): ProjectFormValues {
  const { name, code, startStake, endStake, contractorOrg, supervisorOrg } = project;
  return { name, code, startStake, endStake, contractorOrg, supervisorOrg };
}
