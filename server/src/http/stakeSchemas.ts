import { z } from 'zod';

const STAKE_PATTERN = /^K\d{1,4}\+\d{3}$/;

export const stakeSchema = z
  .string()
  .regex(STAKE_PATTERN, { error: 'must have the form K12+340', abort: true });

function getStakeMetres(stake: string): number {
  const [kilometres, metres] = stake.slice(1).split('+');
  return Number(kilometres) * 1000 + Number(metres);
}

/** Returns an object check that reports on `toField` when its stake precedes that of `fromField`. */
export function createStakeOrderCheck<Field extends string>(
  fromField: Field,
  toField: Field,
): z.core.$ZodCheck<Record<Field, string>> {
  return z.refine<Record<Field, string>>(
    value => getStakeMetres(value[fromField]) <= getStakeMetres(value[toField]),
    { path: [toField], error: `must not be less than ${fromField}` },
  );
}
