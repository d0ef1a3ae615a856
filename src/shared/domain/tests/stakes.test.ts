import fc from 'fast-check';

import {
  formatCompactStake,
  formatStake,
  formatStakeRange,
  getLengthKilometers,
  isOutsideRange,
  parseStake,
  suggestStake,
} from '../stakes';

describe('parseStake', () => {
  it.each([
    ['K0+000', 0],
    ['K12+340', 12_340],
    [' k12 + 340 ', 12_340],
    ['Ｋ１２＋３４０', 12_340],
  ])('reads "%s" as %d m', (text, meters) => {
    expect(parseStake(text)).toBe(meters);
  });

  it.each(['', '12+340', 'K12', 'K12+50', 'K12+3400', 'K-1+000', 'K12345+000', 'K1+000.5'])(
    'refuses "%s"',
    text => {
      expect(parseStake(text)).toBeNull();
    },
  );

  it('inverts formatStake', () => {
    const property = fc.property(fc.nat(9_999_999), meters => {
      expect(parseStake(formatStake(meters))).toBe(meters);
    });
    fc.assert(property, { seed: 1 });
  });
});

it.each([
  ['K12+50', 'K12+050'],
  ['K12', 'K12+000'],
  ['K12+3400', null],
])('suggests for "%s" the stake %s', (text, suggestion) => {
  expect(suggestStake(text)).toBe(suggestion);
});

it.each([
  ['K1+000', 'K2+000', 'K1+000 – K2+000'],
  ['K1+000', 'K1+000', 'K1+000'],
  ['', 'K2+000', 'K2+000'],
])('formats the range "%s" to "%s" as "%s"', (stakeFrom, stakeTo, text) => {
  expect(formatStakeRange({ stakeFrom, stakeTo })).toBe(text);
});

it.each([
  ['K9+000', 'K10+000', false],
  ['K8+999', 'K10+000', true],
  ['K9+000', 'K10+001', true],
  ['K9+000', 'K1', false],
])('finds %s to %s outside K9+000 to K10+000: %s', (stakeFrom, stakeTo, isOutside) => {
  expect(isOutsideRange({ stakeFrom, stakeTo }, { stakeFrom: 'K9+000', stakeTo: 'K10+000' })).toBe(
    isOutside,
  );
});

it.each([
  ['K9+500', 'K12+000', 2.5],
  ['K3+200', 'K2+100', null],
])('measures %s to %s as %s km', (stakeFrom, stakeTo, kilometers) => {
  expect(getLengthKilometers({ stakeFrom, stakeTo })).toBe(kilometers);
});

it.each([
  ['A', 'AK0+120 – AK0+300'],
  ['North link', 'K0+120 – K0+300 · North link'],
])('formats a range on alignment %s as %s', (alignment, text) => {
  expect(formatStakeRange({ stakeFrom: 'K0+120', stakeTo: 'K0+300' }, alignment)).toBe(text);
});

describe('formatCompactStake', () => {
  it('keeps a short alignment', () => {
    expect(formatCompactStake(120, 'A')).toBe('AK0+120');
  });

  it('leaves out an alignment that is a name', () => {
    expect(formatCompactStake(120, 'North link')).toBe('K0+120');
  });
});
