import { z } from 'zod';
import { getStakeMeters } from '../stakes.js';

const STAKE_PATTERN = /^K\d{1,4}\+\d{3}$/;

export const stakeSchema = z
  .string()
  .regex(STAKE_PATTERN, { error: 'must have the form K12+340', abort: true });

/** Returns an object check that reports on `toField` when its stake precedes that of `fromField`. */
export function createStakeOrderCheck<Field extends string>(
  fromField: Field,
  toField: Field,
): z.core.$ZodCheck<Record<Field, string>> {
  return z.refine<Record<Field, string>>(
    value => getStakeMeters(value[fromField]) <= getStakeMeters(value[toField]),
    { path: [toField], error: `must not be less than ${fromField}` },
  );
}
