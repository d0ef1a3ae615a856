import { t } from 'i18next';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  createTextSchema,
  createUniqueNameSchema,
} from '../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../shared/domain/limits';
import type { WorkTeam } from '../../../shared/domain/models';
import { getNameKey } from '../../../shared/domain/names';
import { parseRoster } from './parseRoster';

const MAX_PROCESS_COUNT = 200;
export const MAX_WORKER_COUNT = 500;

type TeamContent = Pick<WorkTeam, 'name' | 'leader' | 'workProcesses' | 'roster'>;

export interface TeamFormValues extends TeamContent {
  /** Workers who were typed or pasted but not added yet. Saving adds them too. */
  rosterText: string;
}

const workerSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('workTeams.errors.workerNameRequired')),
  trade: createTextSchema(MAX_NAME_LENGTH),
});

/** Briefings know a worker by name alone, so two workers of a team cannot share one. */
function checkRoster({ roster, rosterText }: TeamFormValues, context: z.RefinementCtx): void {
  const typedWorkers = parseRoster(rosterText);
  const workers = [...roster, ...typedWorkers];
  const addIssue = (index: number, message: string): void => {
    const path = index < roster.length ? ['roster', index, 'name'] : ['rosterText'];
    context.addIssue({ code: 'custom', path, message });
  };

  if (workers.length > MAX_WORKER_COUNT) {
    addIssue(MAX_WORKER_COUNT, getWorkerLimitMessage());
  }
  const typedIssue = z.array(workerSchema).safeParse(typedWorkers).error?.issues[0];
  if (typedIssue) addIssue(roster.length, typedIssue.message);

  const seenKeys = new Set<string>();
  workers.forEach(({ name }, index) => {
    const key = getNameKey(name);
    if (seenKeys.has(key)) addIssue(index, t('workTeams.errors.duplicateWorker', { name }));
    seenKeys.add(key);
  });
}

export function getWorkerLimitMessage(): string {
  return t('workTeams.errors.workerLimit', { maxCount: MAX_WORKER_COUNT });
}

export function createTeamFormSchema(takenNames: string[]): z.ZodType<TeamContent> {
  return z
    .object({
      name: createUniqueNameSchema(takenNames, () => t('workTeams.errors.nameRequired')),
      leader: createTextSchema(MAX_NAME_LENGTH),
      workProcesses: z.array(z.string()).max(MAX_PROCESS_COUNT, {
        error: () => t('workTeams.errors.processLimit', { maxCount: MAX_PROCESS_COUNT }),
      }),
      roster: z.array(workerSchema),
      rosterText: z.string(),
    })
    .superRefine(checkRoster)
    .transform(({ rosterText, ...team }) => ({
      ...team,
      roster: [...team.roster, ...parseRoster(rosterText)],
    }));
}

export function getTeamFormValues({
  name,
  leader,
  workProcesses,
  roster,
}: TeamContent): TeamFormValues {
  return { name, leader, workProcesses, roster, rosterText: '' };
}
