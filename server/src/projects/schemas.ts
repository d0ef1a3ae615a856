import { z } from 'zod';
import {
  expectedVersionSchema,
  idSchema,
  optionalNameSchema,
  requiredNameSchema,
  versionSchema,
} from '../http/fieldSchemas.js';
import { createStakeOrderCheck, stakeSchema } from '../http/stakeSchemas.js';
import { roleSchema } from '../members/schemas.js';

const projectFields = {
  name: requiredNameSchema,
  code: requiredNameSchema,
  startStake: stakeSchema,
  endStake: stakeSchema,
  contractorOrg: optionalNameSchema,
  supervisorOrg: optionalNameSchema,
  archived: z.boolean().default(false),
};

export const projectInputSchema = z
  .object({ ...projectFields, version: expectedVersionSchema })
  .check(createStakeOrderCheck('startStake', 'endStake'))
  .meta({ id: 'ProjectInput' });

export const projectSchema = z
  .object({
    id: idSchema,
    ...projectFields,
    createdBy: idSchema,
    version: versionSchema,
    role: roleSchema,
  })
  .meta({ id: 'Project' });

export type ProjectInput = z.output<typeof projectInputSchema>;
export type ProjectWithRole = z.output<typeof projectSchema>;
