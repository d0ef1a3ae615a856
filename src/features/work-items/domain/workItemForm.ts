import { t } from 'i18next';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  createStakeOrderCheck,
  createTextSchema,
  stakeSchema,
} from '../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../shared/domain/limits';
import type { RoadProject, WorkItem } from '../../../shared/domain/models';
import type { StakeRange } from '../../../shared/domain/stakes';

export const workItemFormSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('workItems.editor.nameRequired')),
    stakeFrom: stakeSchema,
    stakeTo: stakeSchema,
    code: createTextSchema(MAX_NAME_LENGTH),
    alignment: createTextSchema(MAX_NAME_LENGTH).toUpperCase(),
    workProcess: createTextSchema(MAX_NAME_LENGTH),
  })
  .check(createStakeOrderCheck('stakeFrom', 'stakeTo'));

type WorkItemFormValues = z.input<typeof workItemFormSchema>;

export function getWorkItemFormValues(workItem: WorkItem): WorkItemFormValues {
  const { name, stakeFrom, stakeTo, code, alignment, workProcess } = workItem;
  return { name, stakeFrom, stakeTo, code, alignment, workProcess };
}

/** Returns what a node is expected to lie within: its parent, or the project for a unit. */
export function getEnclosingRange(
  project: RoadProject,
  parent: WorkItem | undefined,
): StakeRange & { name: string } {
  return parent ?? { name: project.name, stakeFrom: project.startStake, stakeTo: project.endStake };
}
