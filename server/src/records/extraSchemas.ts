import { z } from 'zod';
import {
  longTextSchema,
  optionalNameSchema,
  referenceSchema,
  requiredNameSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';
import {
  MAX_LIST_LENGTH,
  MAX_MEASUREMENT_COUNT,
  measurementSchema,
  signatureSchema,
  testItemInputSchema,
  testItemSchema,
} from './contentSchemas.js';

const measurementsSchema = z.array(measurementSchema).max(MAX_MEASUREMENT_COUNT).default([]);
const inspectionFields = { measurements: measurementsSchema, sampleRecordId: referenceSchema };

export const briefingExtraSchema = z
  .object({
    topic: longTextSchema,
    attendees: z.array(requiredNameSchema).max(MAX_LIST_LENGTH).default([]),
    level: z.enum(['project', 'section', 'team']).nullable().default(null),
    workProcess: optionalNameSchema,
    teamName: optionalNameSchema,
    briefer: optionalNameSchema,
    method: longTextSchema,
    qualityRequirements: longTextSchema,
    safetyMeasures: longTextSchema,
    signatures: z.array(signatureSchema).max(MAX_LIST_LENGTH).default([]),
  })
  .meta({ id: 'BriefingExtraInput', outputId: 'BriefingExtra' });

const parameterSchema = z.object({ name: requiredNameSchema, value: longTextSchema });
const problemSchema = z.object({ problem: longTextSchema, treatment: longTextSchema });

const firstPieceFields = {
  teamName: optionalNameSchema,
  workProcess: optionalNameSchema,
  briefingRecordId: referenceSchema,
  parameters: z.array(parameterSchema).max(MAX_LIST_LENGTH).default([]),
  measurements: measurementsSchema,
  problems: z.array(problemSchema).max(MAX_LIST_LENGTH).default([]),
  conclusion: longTextSchema,
};

export const firstPieceExtraSchema = z
  .object(firstPieceFields)
  .meta({ id: 'FirstPieceExtraInput', outputId: 'FirstPieceExtra' });

export const teamFirstPieceExtraSchema = z
  .object({ ...firstPieceFields, sampleRecordId: referenceSchema })
  .meta({ id: 'TeamFirstPieceExtraInput', outputId: 'TeamFirstPieceExtra' });

export const inspectionRequestExtraSchema = z
  .object({
    processName: optionalNameSchema,
    requestedFor: timestampSchema.nullable().default(null),
    ...inspectionFields,
  })
  .meta({ id: 'InspectionRequestExtraInput', outputId: 'InspectionRequestExtra' });

export const concealedWorkExtraSchema = z
  .object({ coveringWork: longTextSchema, workProcess: optionalNameSchema, ...inspectionFields })
  .meta({ id: 'ConcealedWorkExtraInput', outputId: 'ConcealedWorkExtra' });

export const qualityCheckExtraSchema = z
  .object({ workProcess: optionalNameSchema, ...inspectionFields })
  .meta({ id: 'QualityCheckExtraInput', outputId: 'QualityCheckExtra' });

const completionTestFields = { workProcess: optionalNameSchema, ...inspectionFields };

export const completionTestExtraInputSchema = z
  .object({
    testItems: z.array(testItemInputSchema).max(MAX_LIST_LENGTH).default([]),
    ...completionTestFields,
  })
  .meta({ id: 'CompletionTestExtraInput' });

export const completionTestExtraSchema = z
  .object({ testItems: z.array(testItemSchema), ...completionTestFields })
  .meta({ id: 'CompletionTestExtra' });

export const standbyExtraSchema = z
  .object({ operation: longTextSchema, startAt: timestampSchema, endAt: timestampSchema })
  .refine(extra => extra.endAt > extra.startAt, { path: ['endAt'], error: 'must be after startAt' })
  .meta({ id: 'StandbyExtraInput', outputId: 'StandbyExtra' });

const instructionFields = {
  targetOrg: optionalNameSchema,
  requirement: longTextSchema,
  sourceRecordId: referenceSchema,
};

export const instructionExtraInputSchema = z
  .object(instructionFields)
  .meta({ id: 'InstructionExtraInput' });

export const instructionExtraSchema = z
  .object({ ...instructionFields, replyText: z.string() })
  .meta({ id: 'InstructionExtra' });

export const patrolExtraSchema = z
  .object({ findings: longTextSchema })
  .meta({ id: 'PatrolExtraInput', outputId: 'PatrolExtra' });
