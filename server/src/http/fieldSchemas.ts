import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
const MAX_LONG_TEXT_LENGTH = 5000;
const MAX_MAGNITUDE = 1e15;
const MIN_TIME_MS = Date.parse('1900-01-01T00:00:00.000Z');
const MAX_TIME_MS = Date.parse('9999-12-31T23:59:59.999Z');
const TIME_RANGE_ISSUE = { error: 'must be between the years 1900 and 9999', abort: true };

/** PostgreSQL rejects U+0000 in `text` and `jsonb`, and unpaired surrogates in `jsonb`. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

function isInTimeRange(text: string): boolean {
  const timeMs = Date.parse(text);
  return timeMs >= MIN_TIME_MS && timeMs <= MAX_TIME_MS;
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(isStorableText, 'must not contain U+0000 or an unpaired surrogate');
}

export const requiredNameSchema = createTextSchema(MAX_NAME_LENGTH).trim().min(1);
export const optionalNameSchema = createTextSchema(MAX_NAME_LENGTH).trim().default('');
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH).default('');

export const idSchema = z.guid().toLowerCase();
export const referenceSchema = idSchema.nullable().default(null);
export const idParamsSchema = z.object({ id: idSchema });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .regex(z.regexes.email, 'must be an e-mail address');

export const numberSchema = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);

/** Accepts any UTC offset and normalises to UTC with milliseconds. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isInTimeRange, TIME_RANGE_ISSUE)
  .overwrite(text => new Date(text).toISOString());

export const dateSchema = z.iso.date({ abort: true }).refine(isInTimeRange, TIME_RANGE_ISSUE);

export const versionSchema = z.int32().min(0);
export const expectedVersionSchema = versionSchema
  .nullish()
  .meta({ description: 'The current version. Required when the row exists.' });
