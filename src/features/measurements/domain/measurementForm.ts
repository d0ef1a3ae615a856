import { t } from 'i18next';
import { z } from 'zod';

import { formatDecimal, parseDecimal } from '../../../shared/domain/decimals';
import {
  createRequiredTextSchema,
  createTextSchema,
  optionalDecimalSchema,
} from '../../../shared/domain/fieldSchemas';
import { MAX_NAME_LENGTH } from '../../../shared/domain/limits';
import type { Measurement } from '../../../shared/domain/models';
import type { MeasurementDefinition } from './limits';

export const MAX_MEASUREMENT_COUNT = 50;
export const MAX_READING_COUNT = 200;
export const CONFIDENCE_LEVELS = [0.9, 0.95, 0.99] as const;

export const BLANK_DEFINITION: MeasurementDefinition = {
  name: '',
  unit: '',
  isKeyItem: false,
  hasRelativeLimits: true,
  designValue: null,
  lowerLimit: null,
  upperLimit: null,
  extremeLowerLimit: null,
  representativeLowerLimit: null,
  confidenceLevel: 0.95,
};

const measurementSchema = z
  .object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, () => t('measurements.errors.nameRequired')),
    unit: createTextSchema(MAX_NAME_LENGTH),
    isKeyItem: z.boolean(),
    hasRelativeLimits: z.boolean(),
    designValue: optionalDecimalSchema,
    lowerLimit: optionalDecimalSchema,
    upperLimit: optionalDecimalSchema,
    extremeLowerLimit: optionalDecimalSchema,
    representativeLowerLimit: optionalDecimalSchema,
    confidenceLevel: z.literal(CONFIDENCE_LEVELS),
    readings: z
      .array(optionalDecimalSchema)
      .max(MAX_READING_COUNT, {
        error: () => t('measurements.errors.readingLimit', { maxCount: MAX_READING_COUNT }),
      })
      .transform(readings => readings.filter(reading => reading !== null)),
  })
  .refine(
    ({ lowerLimit, upperLimit }) =>
      typeof lowerLimit !== 'number' || typeof upperLimit !== 'number' || lowerLimit <= upperLimit,
    { path: ['upperLimit'], error: () => t('measurements.errors.limitOrder') },
  );

/** Outputs `Measurement[]`, without the reading cells that were left empty. */
export const measurementListSchema = z.array(measurementSchema).max(MAX_MEASUREMENT_COUNT, {
  error: () => t('measurements.errors.itemLimit', { maxCount: MAX_MEASUREMENT_COUNT }),
});

/** A measurement with every number as the text that was typed. */
export type MeasurementValues = z.input<typeof measurementSchema>;

export function getMeasurementValues(
  source: MeasurementDefinition & { readings?: number[] },
): MeasurementValues {
  return {
    ...source,
    designValue: formatDecimal(source.designValue),
    lowerLimit: formatDecimal(source.lowerLimit),
    upperLimit: formatDecimal(source.upperLimit),
    extremeLowerLimit: formatDecimal(source.extremeLowerLimit),
    representativeLowerLimit: formatDecimal(source.representativeLowerLimit),
    readings: (source.readings ?? []).map(formatDecimal),
  };
}

/** For the live result while typing: text that is not a number yet counts as absent. */
export function parseMeasurementValues(values: MeasurementValues): Measurement {
  return {
    ...values,
    designValue: parseDecimal(values.designValue),
    lowerLimit: parseDecimal(values.lowerLimit),
    upperLimit: parseDecimal(values.upperLimit),
    extremeLowerLimit: parseDecimal(values.extremeLowerLimit),
    representativeLowerLimit: parseDecimal(values.representativeLowerLimit),
    readings: values.readings.map(parseDecimal).filter(reading => reading !== null),
  };
}

export function isInvalidNumber(text: string): boolean {
  return text.trim() !== '' && parseDecimal(text) === null;
}

export function hasTypedText(values: MeasurementValues): boolean {
  return Object.values(values)
    .flat()
    .some(value => typeof value === 'string' && value.trim() !== '');
}

export type MeasurementErrors = Partial<Record<keyof MeasurementValues, string>>;

/** Returns the first message for each invalid field. */
export function getMeasurementErrors(values: MeasurementValues): MeasurementErrors {
  const errors: MeasurementErrors = {};
  for (const issue of measurementSchema.safeParse(values).error?.issues ?? []) {
    errors[issue.path[0] as keyof MeasurementValues] ??= issue.message;
  }
  return errors;
}
