import { t } from 'i18next';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  createStakeOrderCheck,
  createTextSchema,
  stakeSchema,
} from '../../../shared/domain/fieldSchemas';
import {
  MAX_CHECKPOINT_LABEL_LENGTH,
  MAX_LIST_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
} from '../../../shared/domain/limits';
import { measurementListSchema } from '../../measurements';

export const MAX_TITLE_LENGTH = 100;

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);
/** An id or a timestamp that a picker sets. */
export const pickedValueSchema = z.string().nullable();

export function getListFullMessage(): string {
  return t('records.errors.listFull', { maxCount: MAX_LIST_LENGTH });
}

export function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z.array(itemSchema).max(MAX_LIST_LENGTH, { error: getListFullMessage });
}

const checkpointSchema = z.object({
  label: createRequiredTextSchema(MAX_CHECKPOINT_LABEL_LENGTH, () =>
    t('records.errors.pointRequired'),
  ),
  result: z.enum(['pass', 'fail', 'na'], { error: () => t('records.errors.resultRequired') }),
  note: longTextSchema,
});

/** Each type adds its `type` and `extra` with `safeExtend`, which keeps the stake order check. */
export const commonRecordSchema = z
  .object({
    projectId: z.string(),
    workItemId: z.string({ error: () => t('records.errors.workItemRequired') }),
    title: createRequiredTextSchema(MAX_TITLE_LENGTH, () => t('records.errors.titleRequired')),
    stakeFrom: stakeSchema,
    stakeTo: stakeSchema,
    occurredAt: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    description: longTextSchema,
    checkpoints: createListSchema(checkpointSchema),
    dueAt: pickedValueSchema,
  })
  .check(createStakeOrderCheck('stakeFrom', 'stakeTo'));

export const inspectionExtraSchema = z.object({
  workProcess: nameSchema,
  measurements: measurementListSchema,
  sampleRecordId: pickedValueSchema,
});
