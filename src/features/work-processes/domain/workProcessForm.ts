import { t } from 'i18next';
import { z } from 'zod';

import { createTextSchema, createUniqueNameSchema } from '../../../shared/domain/fieldSchemas';
import {
  MAX_CHECKPOINT_LABEL_LENGTH,
  MAX_LIST_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from '../../../shared/domain/limits';
import {
  getMeasurementValues,
  measurementListSchema,
  type MeasurementValues,
} from '../../measurements';
import type { ProcessContent } from './workProcesses';

interface ProcessFormValues extends Omit<ProcessContent, 'measurements'> {
  measurements: MeasurementValues[];
}

/** Drops the rows that were left empty. */
function createTextListSchema(maxTextLength: number): z.ZodType<string[]> {
  return z
    .array(createTextSchema(maxTextLength))
    .transform(texts => texts.filter(text => text !== ''))
    .refine(texts => texts.length <= MAX_LIST_LENGTH, {
      error: () => t('workProcesses.errors.listLimit', { maxCount: MAX_LIST_LENGTH }),
    });
}

export function createProcessFormSchema(takenNames: string[]): z.ZodType<ProcessContent> {
  return z.object({
    name: createUniqueNameSchema(takenNames, () => t('workProcesses.errors.nameRequired')),
    method: createTextSchema(MAX_LONG_TEXT_LENGTH),
    qualityRequirements: createTextSchema(MAX_LONG_TEXT_LENGTH),
    safetyMeasures: createTextSchema(MAX_LONG_TEXT_LENGTH),
    checkpoints: createTextListSchema(MAX_CHECKPOINT_LABEL_LENGTH),
    parameterNames: createTextListSchema(MAX_NAME_LENGTH),
    measurements: measurementListSchema.transform(measurements =>
      measurements.map(({ readings, ...definition }) => definition),
    ),
  });
}

export function getProcessFormValues(process: ProcessContent): ProcessFormValues {
  return { ...process, measurements: process.measurements.map(getMeasurementValues) };
}
