import '../../../shared/i18n/language';

import { formatAllLimits, formatLimits, preventBreaksInFigures } from '../domain/formatLimits';
import { hasSameLimits } from '../domain/limits';
import { getBandLayout } from '../domain/toleranceBand';
import { createMeasurement } from './createMeasurement';

describe('formatting', () => {
  it.each([
    ['1600 mm ± 20', { designValue: 1600, lowerLimit: -20, upperLimit: 20 }],
    ['Deviation +10 / −15 mm', { designValue: 0, lowerLimit: -15, upperLimit: 10 }],
    ['Design ± 20 mm', { designValue: null, lowerLimit: -20, upperLimit: 20 }],
    ['≥ 190 mm', { designValue: 200, lowerLimit: -10 }],
    ['≥ design −10 mm', { designValue: null, lowerLimit: -10 }],
    ['≥ design', { designValue: null, lowerLimit: 0 }],
    ['≥ 94 %', { unit: '%', lowerLimit: 94 }],
    ['≤ 15 mm', { upperLimit: 15 }],
    ['160 to 200 mm', { lowerLimit: 160, upperLimit: 200 }],
    ['No limits set', {}],
  ])('writes %s', (expected, fields) => {
    expect(formatLimits(createMeasurement(fields))).toBe(expected);
  });

  it('keeps a number with its sign and unit on one line', () => {
    expect(preventBreaksInFigures('each ≥ 91 % · key item')).toBe(
      'each ≥\u00a091\u00a0% · key item',
    );
  });

  it('lists every limit of a key item', () => {
    const measurement = createMeasurement({
      unit: '%',
      isKeyItem: true,
      lowerLimit: 94,
      representativeLowerLimit: 96,
      extremeLowerLimit: 91,
    });

    expect(formatAllLimits(measurement)).toBe(
      '≥ 94 % · representative ≥ 96 % (95% confidence) · none below 91 % · key item',
    );
  });
});

describe('hasSameLimits', () => {
  const definition = createMeasurement({ designValue: 200, lowerLimit: -10 });

  it('accepts any design value where the process leaves it open', () => {
    expect(hasSameLimits({ ...definition, designValue: null }, definition)).toBe(true);
  });

  it.each([{ designValue: 190 }, { lowerLimit: -15 }, { isKeyItem: true }, { unit: 'cm' }])(
    'detects the change %j',
    changes => {
      expect(hasSameLimits(definition, { ...definition, ...changes })).toBe(false);
    },
  );
});

it('plots a far outlier beyond the allowed zone but inside the band', () => {
  const layout = getBandLayout(
    createMeasurement({ lowerLimit: 0, upperLimit: 10, readings: [500] }),
  )!;

  expect(layout.markers[0]!.position).toBeGreaterThan(layout.zoneEnd);
  expect(layout.markers[0]!.position).toBeLessThan(100);
});
