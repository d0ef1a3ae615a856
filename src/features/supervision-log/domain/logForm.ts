import { t } from 'i18next';
import { z } from 'zod';

import { formatDecimal } from '../../../shared/domain/decimals';
import { createTextSchema, optionalDecimalSchema } from '../../../shared/domain/fieldSchemas';
import { MAX_LONG_TEXT_LENGTH } from '../../../shared/domain/limits';
import type { RoadProject, SupervisionLogEntry } from '../../../shared/domain/models';

const TEMPERATURE_LIMIT_C = 100;

export const LOG_TEXT_KEYS = ['activities', 'problems', 'actions'] as const;
const FIELD_KEYS = ['weather', 'temperatureC', ...LOG_TEXT_KEYS] as const;

type LogFields = Record<(typeof FIELD_KEYS)[number], string>;

export interface LogFormValues extends LogFields {
  /** The saved entry that these values already account for, or null for none. */
  base: LogFields | null;
}

const textSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

export const logFormSchema = z
  .object({
    weather: z.string(),
    temperatureC: optionalDecimalSchema.refine(
      value => value === null || Math.abs(value) <= TEMPERATURE_LIMIT_C,
      { error: () => t('log.errors.temperatureRange', { limit: TEMPERATURE_LIMIT_C }) },
    ),
    activities: textSchema,
    problems: textSchema,
    actions: textSchema,
  })
  .refine(fields => FIELD_KEYS.some(key => fields[key] !== '' && fields[key] !== null), {
    path: ['activities'],
    error: () => t('log.errors.empty'),
  });

export function canWriteLog({ role, archived }: RoadProject): boolean {
  return role === 'supervisor' && !archived;
}

export function getLogFields(entry: SupervisionLogEntry | null): LogFields {
  return {
    weather: entry?.weather ?? '',
    temperatureC: formatDecimal(entry?.temperatureC ?? null),
    activities: entry?.activities ?? '',
    problems: entry?.problems ?? '',
    actions: entry?.actions ?? '',
  };
}

/**
 * Returns whether saving `values` would overwrite text that the user has not seen. It compares
 * content, because a queued write and another phone's write can claim the same version.
 */
export function hasUnseenChanges(
  { base }: LogFormValues,
  entry: SupervisionLogEntry | null,
): boolean {
  const savedFields = getLogFields(entry);
  return entry !== null && FIELD_KEYS.some(key => base?.[key] !== savedFields[key]);
}

/** Returns `savedText` followed by the lines of `localText` that it lacks. */
export function mergeTexts(savedText: string, localText: string): string {
  if (savedText === '') return localText;
  const savedLines = new Set(savedText.split('\n').map(line => line.trim()));
  const addedLines = localText.split('\n').filter(line => !savedLines.has(line.trim()));
  return [savedText, ...addedLines].join('\n').trim();
}

export function mergeWithEntry(
  values: LogFormValues,
  entry: SupervisionLogEntry | null,
): LogFormValues {
  const base = getLogFields(entry);
  // A value that this phone did not change must not undo the other phone's correction.
  const selectValue = (key: 'weather' | 'temperatureC'): string =>
    values[key] === values.base?.[key] ? base[key] || values[key] : values[key] || base[key];
  return {
    weather: selectValue('weather'),
    temperatureC: selectValue('temperatureC'),
    activities: mergeTexts(base.activities, values.activities),
    problems: mergeTexts(base.problems, values.problems),
    actions: mergeTexts(base.actions, values.actions),
    base,
  };
}
