import { z } from 'zod';
import {
  expectedVersionSchema,
  idSchema,
  optionalNameSchema,
  requiredNameSchema,
  versionSchema,
} from '../http/fieldSchemas.js';

const MAX_PROCESS_COUNT = 200;
const MAX_WORKER_COUNT = 500;

const workerSchema = z.object({ name: requiredNameSchema, trade: optionalNameSchema });

const workTeamFields = {
  projectId: idSchema,
  name: requiredNameSchema,
  leader: optionalNameSchema,
  workProcesses: z.array(requiredNameSchema).max(MAX_PROCESS_COUNT).default([]),
  roster: z.array(workerSchema).max(MAX_WORKER_COUNT).default([]),
  archived: z.boolean().default(false),
};

export const workTeamInputSchema = z
  .object({ ...workTeamFields, version: expectedVersionSchema })
  .meta({ id: 'WorkTeamInput' });

export const workTeamSchema = z
  .object({ id: idSchema, ...workTeamFields, version: versionSchema })
  .meta({ id: 'WorkTeam' });

export type WorkTeamInput = z.output<typeof workTeamInputSchema>;
export type WorkTeam = z.output<typeof workTeamSchema>;
