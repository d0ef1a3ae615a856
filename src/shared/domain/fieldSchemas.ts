import { t } from 'i18next';
import { z } from 'zod';

import { parseDecimal } from './decimals';
import { MAX_NAME_LENGTH } from './limits';
import { isSameName } from './names';
import { formatStake, parseStake, suggestStake } from './stakes';

// Each schema takes a field's text and outputs the stored value. Messages are functions, so they
// are translated at validation time.

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, {
      error: issue => t('validation.tooLong', { maxLength, length: String(issue.input).length }),
    });
}

export function createRequiredTextSchema(maxLength: number, getMessage: () => string): z.ZodString {
  return createTextSchema(maxLength).min(1, { error: getMessage });
}

/** Refuses a duplicate on the phone, so that an offline user learns of it before the upload. */
export function createUniqueNameSchema(
  takenNames: string[],
  getMessage: () => string,
): z.ZodString {
  return createRequiredTextSchema(MAX_NAME_LENGTH, getMessage).refine(
    name => !takenNames.some(takenName => isSameName(takenName, name)),
    { error: () => t('errors.duplicate_name') },
  );
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(
    z
      .email({ error: () => t('validation.email') })
      .max(254, { error: () => t('validation.email') }),
  );

function getStakeErrorMessage(text: string): string {
  if (text.trim() === '') return t('validation.stakeRequired');
  const suggestion = suggestStake(text);
  return suggestion ? t('validation.stakeSuggestion', { suggestion }) : t('validation.stakeFormat');
}

export const stakeSchema = z
  .string()
  .refine(text => parseStake(text) !== null, {
    error: issue => getStakeErrorMessage(String(issue.input)),
  })
  .overwrite(text => {
    const meters = parseStake(text);
    return meters === null ? text : formatStake(meters);
  });

/** Returns a check for `z.object(…).check()` that runs even when other fields are invalid. */
export function createStakeOrderCheck<Key extends string>(
  fromKey: Key,
  toKey: Key,
): z.core.$ZodCheck<Record<Key, string>> {
  return z.refine<Record<Key, string>>(
    values => (parseStake(values[fromKey]) ?? 0) <= (parseStake(values[toKey]) ?? Infinity),
    {
      path: [toKey],
      when: () => true,
      error: issue =>
        t('validation.stakeOrder', { stake: (issue.input as Record<Key, string>)[fromKey] }),
    },
  );
}

/** Outputs null for empty text. Other text that is not a number is an error, never 0. */
export const optionalDecimalSchema = z
  .string()
  .refine(text => text.trim() === '' || parseDecimal(text) !== null, {
    error: () => t('validation.number'),
  })
  .transform(parseDecimal);

export const decimalSchema = optionalDecimalSchema.pipe(
  z.number({ error: () => t('validation.numberRequired') }),
);
