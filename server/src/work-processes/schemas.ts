import { z } from 'zod';
import {
  expectedVersionSchema,
  idSchema,
  longTextSchema,
  requiredNameSchema,
  versionSchema,
} from '../http/fieldSchemas.js';
import {
  checkpointLabelSchema,
  MAX_LIST_LENGTH,
  MAX_MEASUREMENT_COUNT,
  measurementDefinitionSchema,
} from '../records/contentSchemas.js';

const workProcessFields = {
  projectId: idSchema,
  name: requiredNameSchema,
  method: longTextSchema,
  qualityRequirements: longTextSchema,
  safetyMeasures: longTextSchema,
  checkpoints: z.array(checkpointLabelSchema).max(MAX_LIST_LENGTH).default([]),
  measurements: z.array(measurementDefinitionSchema).max(MAX_MEASUREMENT_COUNT).default([]),
  parameterNames: z.array(requiredNameSchema).max(MAX_LIST_LENGTH).default([]),
  archived: z.boolean().default(false),
};

export const workProcessInputSchema = z
  .object({ ...workProcessFields, version: expectedVersionSchema })
  .meta({ id: 'WorkProcessInput' });

export const workProcessSchema = z
  .object({ id: idSchema, ...workProcessFields, version: versionSchema })
  .meta({ id: 'WorkProcess' });

export type WorkProcessInput = z.output<typeof workProcessInputSchema>;
export type WorkProcess = z.output<typeof workProcessSchema>;
