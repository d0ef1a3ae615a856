import fc from 'fast-check';

import { formatStake } from '../../domain/stakes';
import { maskStakeText } from '../fields/maskStakeText';

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

it.each([
  ['3', 'K3'],
  ['K12.', 'K12+'],
  ['12,340', 'K12+340'],
  ['ｋ１２＋３４０', 'K12+340'],
])('turns "%s" into "%s"', (text, maskedText) => {
  expect(maskStakeText(text)).toBe(maskedText);
});

it('never adds, drops or reorders a digit', () => {
  const property = fc.property(
    fc.string({ unit: fc.constantFrom(...'0123456789Kk+., ') }),
    text => {
      expect(getDigits(maskStakeText(text))).toBe(getDigits(text));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('leaves what remains after any number of backspaces unchanged', () => {
  const property = fc.property(fc.nat(9_999_999), fc.nat(9), (meters, length) => {
    const prefix = formatStake(meters).slice(0, length);
    expect(maskStakeText(prefix)).toBe(prefix);
  });
  fc.assert(property, { seed: 1 });
});
