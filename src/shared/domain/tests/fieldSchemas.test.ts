import '../../i18n/language';

import fc from 'fast-check';
import { z } from 'zod';

import {
  createRequiredTextSchema,
  createStakeOrderCheck,
  decimalSchema,
  emailSchema,
  optionalDecimalSchema,
  stakeSchema,
} from '../fieldSchemas';
import { formatStake } from '../stakes';

const titleSchema = createRequiredTextSchema(5, () => 'Enter a title.');
const rangeSchema = z
  .object({ title: titleSchema, from: stakeSchema, to: stakeSchema })
  .check(createStakeOrderCheck('from', 'to'));

it.each<[string, unknown, z.ZodType]>([
  [' Cap ', 'Cap', titleSchema],
  ['Inspector@Example.com ', 'inspector@example.com', emailSchema],
  ['k012+340', 'K12+340', stakeSchema],
  ['1,5', 1.5, decimalSchema],
  ['', null, optionalDecimalSchema],
])('stores "%s" as %p', (text, value, schema) => {
  expect(schema.parse(text)).toBe(value);
});

it.each<[string, string, z.ZodType]>([
  ['  ', 'Enter a title.', titleSchema],
  ['Pier cap', 'Use at most 5 characters. This has 8.', titleSchema],
  ['inspector@', 'Enter an e-mail address like name@company.com.', emailSchema],
  ['', 'Enter the stake, like K12+340.', stakeSchema],
  ['K12+50', 'The metres need three digits. Did you mean K12+050?', stakeSchema],
  ['12 km', 'Write the stake like K12+340.', stakeSchema],
  ['', 'Enter a number.', decimalSchema],
  ['n/a', 'Enter a number, like 12.5.', optionalDecimalSchema],
])('answers "%s" with "%s"', (text, message, schema) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(message);
});

describe('the stake order check', () => {
  it('reports on the end stake while another field is invalid too', () => {
    const { error } = rangeSchema.safeParse({ title: '', from: 'K3+200', to: 'K2+100' });

    expect(error?.issues).toContainEqual(
      expect.objectContaining({ path: ['to'], message: 'The end stake can’t be before K3+200.' }),
    );
  });

  it('compares distances and not text', () => {
    const property = fc.property(fc.nat(200_000), fc.nat(200_000), (fromMeters, toMeters) => {
      const values = { title: 'Cap', from: formatStake(fromMeters), to: formatStake(toMeters) };
      expect(rangeSchema.safeParse(values).success).toBe(fromMeters <= toMeters);
    });
    fc.assert(property, { seed: 1 });
  });
});
