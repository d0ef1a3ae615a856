import { z } from 'zod';
import {
  expectedVersionSchema,
  idSchema,
  optionalNameSchema,
  referenceSchema,
  requiredNameSchema,
  versionSchema,
} from '../http/fieldSchemas.js';
import { createStakeOrderCheck, stakeSchema } from '../http/stakeSchemas.js';

const workItemFields = {
  projectId: idSchema,
  parentId: referenceSchema,
  level: z.enum(['unit', 'subunit', 'item']),
  name: requiredNameSchema,
  stakeFrom: stakeSchema,
  stakeTo: stakeSchema,
  code: optionalNameSchema,
  alignment: optionalNameSchema,
  workProcess: optionalNameSchema,
  archived: z.boolean().default(false),
};

export const workItemInputSchema = z
  .object({ ...workItemFields, version: expectedVersionSchema })
  .check(createStakeOrderCheck('stakeFrom', 'stakeTo'))
  .meta({ id: 'WorkItemInput' });

export const workItemSchema = z
  .object({ id: idSchema, ...workItemFields, version: versionSchema })
  .meta({ id: 'WorkItem' });

export type WorkItemInput = z.output<typeof workItemInputSchema>;
export type WorkItem = z.output<typeof workItemSchema>;
