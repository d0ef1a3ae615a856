import { z } from 'zod';
import { attachmentSchema } from '../attachments/schemas.js';
import {
  createTextSchema,
  expectedVersionSchema,
  idSchema,
  longTextSchema,
  timestampSchema,
  versionSchema,
} from '../http/fieldSchemas.js';
import { pageQuerySchema } from '../http/pageSchemas.js';
import { createStakeOrderCheck, stakeSchema } from '../http/stakeSchemas.js';
import { approvalActionSchema } from './actionSchemas.js';
import { checkpointSchema, MAX_LIST_LENGTH } from './contentSchemas.js';
import * as extras from './extraSchemas.js';

const recordTypeSchema = z
  .enum([
    'briefing',
    'firstPiece',
    'teamFirstPiece',
    'inspectionRequest',
    'concealedWork',
    'qualityCheck',
    'completionTest',
    'standby',
    'instruction',
    'patrol',
  ])
  .meta({ id: 'RecordType' });

const recordStatusSchema = z
  .enum(['draft', 'submitted', 'returned', 'approved', 'rejected', 'issued', 'replied', 'closed'])
  .meta({ id: 'RecordStatus' });

const contentFields = {
  projectId: idSchema,
  workItemId: idSchema,
  stakeFrom: stakeSchema,
  stakeTo: stakeSchema,
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  title: createTextSchema(100).trim().min(1),
  description: longTextSchema,
  checkpoints: z.array(checkpointSchema).max(MAX_LIST_LENGTH).default([]),
  dueAt: timestampSchema.nullable().default(null).meta({ description: 'Instructions only.' }),
};

const inputBaseSchema = z.object({
  ...contentFields,
  occurredAt: timestampSchema.optional().meta({ description: 'Defaults to the time of creation.' }),
  version: expectedVersionSchema,
});

const outputBaseSchema = z.object({
  id: idSchema,
  ...contentFields,
  occurredAt: timestampSchema,
  serialNo: z.string().nullable(),
  status: recordStatusSchema,
  createdBy: idSchema,
  updatedAt: timestampSchema,
  version: versionSchema,
  actions: z.array(approvalActionSchema),
  attachments: z.array(attachmentSchema),
});

export const recordInputSchema = z
  .discriminatedUnion('type', [
    inputBaseSchema.extend({
      type: z.literal('briefing'),
      extra: extras.briefingExtraSchema.prefault({}),
    }),
    inputBaseSchema.extend({
      type: z.literal('firstPiece'),
      extra: extras.firstPieceExtraSchema.prefault({}),
    }),
    inputBaseSchema.extend({
      type: z.literal('teamFirstPiece'),
      extra: extras.teamFirstPieceExtraSchema.prefault({}),
    }),
    inputBaseSchema.extend({
      type: z.literal('inspectionRequest'),
      extra: extras.inspectionRequestExtraSchema.prefault({}),
    }),
    inputBaseSchema.extend({
      type: z.literal('concealedWork'),
      extra: extras.concealedWorkExtraSchema.prefault({}),
    }),
    inputBaseSchema.extend({
      type: z.literal('qualityCheck'),
      extra: extras.qualityCheckExtraSchema.prefault({}),
    }),
    inputBaseSchema.extend({
      type: z.literal('completionTest'),
      extra: extras.completionTestExtraInputSchema.prefault({}),
    }),
    inputBaseSchema.extend({ type: z.literal('standby'), extra: extras.standbyExtraSchema }),
    inputBaseSchema.extend({
      type: z.literal('instruction'),
      extra: extras.instructionExtraInputSchema.prefault({}),
    }),
    inputBaseSchema.extend({
      type: z.literal('patrol'),
      extra: extras.patrolExtraSchema.prefault({}),
    }),
  ])
  .check(createStakeOrderCheck('stakeFrom', 'stakeTo'))
  .meta({ id: 'RecordInput' });

export const qualityRecordSchema = z
  .discriminatedUnion('type', [
    outputBaseSchema.extend({ type: z.literal('briefing'), extra: extras.briefingExtraSchema }),
    outputBaseSchema.extend({ type: z.literal('firstPiece'), extra: extras.firstPieceExtraSchema }),
    outputBaseSchema.extend({
      type: z.literal('teamFirstPiece'),
      extra: extras.teamFirstPieceExtraSchema,
    }),
    outputBaseSchema.extend({
      type: z.literal('inspectionRequest'),
      extra: extras.inspectionRequestExtraSchema,
    }),
    outputBaseSchema.extend({
      type: z.literal('concealedWork'),
      extra: extras.concealedWorkExtraSchema,
    }),
    outputBaseSchema.extend({
      type: z.literal('qualityCheck'),
      extra: extras.qualityCheckExtraSchema,
    }),
    outputBaseSchema.extend({
      type: z.literal('completionTest'),
      extra: extras.completionTestExtraSchema,
    }),
    outputBaseSchema.extend({ type: z.literal('standby'), extra: extras.standbyExtraSchema }),
    outputBaseSchema.extend({
      type: z.literal('instruction'),
      extra: extras.instructionExtraSchema,
    }),
    outputBaseSchema.extend({ type: z.literal('patrol'), extra: extras.patrolExtraSchema }),
  ])
  .meta({ id: 'QualityRecord' });

export const recordListQuerySchema = pageQuerySchema.extend({
  type: recordTypeSchema.optional(),
  status: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(recordStatusSchema))
    .optional()
    .meta({ description: 'A comma-separated list of statuses.' }),
});

export type RecordType = z.output<typeof recordTypeSchema>;
export type RecordInput = z.output<typeof recordInputSchema>;
export type QualityRecord = z.output<typeof qualityRecordSchema>;
export type RecordListQuery = z.output<typeof recordListQuerySchema>;
