import { z } from 'zod';
import {
  createTextSchema,
  longTextSchema,
  numberSchema,
  optionalNameSchema,
  requiredNameSchema,
  timestampSchema,
} from '../http/fieldSchemas.js';

/** Applies to checkpoints, test items, attendees, signatures, parameters and problems. */
export const MAX_LIST_LENGTH = 200;
export const MAX_MEASUREMENT_COUNT = 50;
const MAX_READING_COUNT = 200;
const MAX_SIGNATURE_PATH_LENGTH = 8000;
const SVG_PATH_PATTERN = /^[MmLlHhVvCcSsQqTtAaZz0-9eE.,+\- ]+$/;

export const checkpointLabelSchema = createTextSchema(1000).trim().min(1);

export const checkpointSchema = z
  .object({
    label: checkpointLabelSchema,
    result: z.enum(['pass', 'fail', 'na']),
    note: longTextSchema,
  })
  .meta({ id: 'CheckpointInput', outputId: 'Checkpoint' });

const optionalNumberSchema = numberSchema.nullable().default(null);

const measurementDefinitionFields = {
  name: requiredNameSchema,
  unit: optionalNameSchema,
  isKeyItem: z.boolean().default(false),
  hasRelativeLimits: z.boolean().default(false),
  designValue: optionalNumberSchema,
  lowerLimit: optionalNumberSchema,
  upperLimit: optionalNumberSchema,
  extremeLowerLimit: optionalNumberSchema,
  representativeLowerLimit: optionalNumberSchema,
  confidenceLevel: z.literal([0.9, 0.95, 0.99]).default(0.95),
};

export const measurementDefinitionSchema = z
  .object(measurementDefinitionFields)
  .meta({ id: 'MeasurementDefinitionInput', outputId: 'MeasurementDefinition' });

export const measurementSchema = z
  .object({
    ...measurementDefinitionFields,
    readings: z.array(numberSchema).max(MAX_READING_COUNT).default([]),
  })
  .meta({ id: 'MeasurementInput', outputId: 'Measurement' });

export const signatureSchema = z
  .object({
    attendee: requiredNameSchema,
    trade: optionalNameSchema,
    path: z
      .string()
      .max(MAX_SIGNATURE_PATH_LENGTH)
      .regex(SVG_PATH_PATTERN, 'must contain only SVG path commands and numbers'),
    signedAt: timestampSchema,
    textHash: createTextSchema(128).default(''),
  })
  .meta({ id: 'SignatureInput', outputId: 'Signature' });

const testItemFields = {
  name: requiredNameSchema,
  unit: optionalNameSchema,
  designValue: numberSchema,
  measured: numberSchema,
  tolerance: numberSchema.min(0),
};

export const testItemInputSchema = z.object(testItemFields).meta({ id: 'TestItemInput' });

export const testItemSchema = z
  .object({ ...testItemFields, passed: z.boolean() })
  .meta({ id: 'TestItem' });
