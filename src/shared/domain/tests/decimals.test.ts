import Big from 'big.js';
import fc from 'fast-check';

import { formatDecimal, parseDecimal, toggleSign } from '../decimals';

const MAX_MILLIONTHS = 999_999_999_999_999n;
const decimalTexts = fc
  .bigInt(-MAX_MILLIONTHS, MAX_MILLIONTHS)
  .map(millionths => Big(String(millionths)).div(1e6).toFixed());

describe('parseDecimal', () => {
  it.each([
    ['1,5', 1.5],
    ['1。5', 1.5],
    ['１２．５', 12.5],
    ['1.', 1],
    ['.5', 0.5],
    ['−0.3', -0.3],
    [' +5 ', 5],
    ['-0', 0],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseDecimal(text)).toBe(value);
  });

  it.each([
    '',
    ' ',
    '-',
    '.',
    '1,234.5',
    '1 5',
    '1e3',
    '0x10',
    'Infinity',
    '0.1234567',
    '10²',
    '①',
  ])('refuses "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('keeps every digit that it accepts', () => {
    const property = fc.property(decimalTexts, text => {
      expect(formatDecimal(parseDecimal(text))).toBe(text);
    });
    fc.assert(property, { seed: 1 });
  });
});

it('formats a small number without an exponent', () => {
  expect(formatDecimal(0.0000001)).toBe('0.0000001');
});

it.each([
  ['', '-'],
  ['5', '-5'],
  ['+5', '-5'],
  ['−0,3', '0,3'],
])('toggles the sign of "%s" to "%s"', (text, toggledText) => {
  expect(toggleSign(text)).toBe(toggledText);
});
