import fc from 'fast-check';

import type { Measurement } from '../../../shared/domain/models';
import { countReadings, evaluateMeasurement } from '../domain/evaluateMeasurement';
import { createMeasurement } from './createMeasurement';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 100 };

function evaluateFields(fields: Partial<Measurement>) {
  return evaluateMeasurement(createMeasurement(fields));
}

describe('published figures', () => {
  it('reproduces the base thickness example', () => {
    const readings = [17.6, 17.9, 18.4, 18.8, 18.1, 18.6, 17.7, 17.8, 19.3, 19.2, 15.8, 17.9];

    const result = evaluateFields({ readings, lowerLimit: 16, confidenceLevel: 0.99 });

    expect(result).toEqual({
      mean: expect.closeTo(18.09),
      representativeValue: expect.closeTo(17.37),
      passCount: 11,
      status: 'pass',
    });
  });

  it.each([
    [0.99, 0.892],
    [0.95, 0.58],
    [0.9, 0.437],
  ] as const)('at confidence %d uses t/√n = %d for ten readings', (confidenceLevel, expected) => {
    // Their mean is 0 and their sample deviation 1.
    const readings = [1.5, 1.5, -1.5, -1.5, 0, 0, 0, 0, 0, 0];

    expect(evaluateFields({ readings, confidenceLevel }).representativeValue).toBeCloseTo(
      -expected,
      3,
    );
  });
});

describe('status', () => {
  it('passes 200.3 against 200 ± 0.3', () => {
    const fields = { designValue: 200, lowerLimit: -0.3, upperLimit: 0.3, readings: [200.3] };

    expect(evaluateFields(fields).status).toBe('pass');
  });

  it.each([
    { isKeyItem: false, passCount: 16, expected: 'pass' },
    { isKeyItem: false, passCount: 15, expected: 'fail' },
    { isKeyItem: true, passCount: 19, expected: 'pass' },
    { isKeyItem: true, passCount: 18, expected: 'fail' },
  ])(
    'is $expected for $passCount of 20 when isKeyItem is $isKeyItem',
    ({ isKeyItem, passCount, expected }) => {
      const readings = Array.from({ length: 20 }, (_, index) => (index < passCount ? 5 : 9));

      expect(evaluateFields({ isKeyItem, upperLimit: 8, readings }).status).toBe(expected);
    },
  );

  it.each([
    [91, 'pass'],
    [90.9, 'fail'],
  ])('with one reading of %d against an extreme limit of 91 is %s', (reading, expected) => {
    const readings = [97, 97, 97, 97, reading];

    expect(evaluateFields({ lowerLimit: 94, extremeLowerLimit: 91, readings }).status).toBe(
      expected,
    );
  });

  it.each([
    ['passes when the representative value reaches it', [98, 98, 98, 98, 95.9], 'pass'],
    ['fails when only the mean reaches it', [94, 99, 96], 'fail'],
    ['passes when every scattered reading reaches it', [96, 100], 'pass'],
    ['fails when the only reading is below it', [95], 'fail'],
  ])('against a representative limit %s', (_title, readings, expected) => {
    expect(evaluateFields({ representativeLowerLimit: 96, readings }).status).toBe(expected);
  });

  it.each([
    ['readings', { lowerLimit: 1 }],
    ['limits', { readings: [1] }],
    ['the design value', { designValue: null, lowerLimit: -1, readings: [1] }],
  ])('is incomplete without %s', (_title, fields) => {
    expect(evaluateFields(fields).status).toBe('incomplete');
  });
});

it('has no representative value for one reading', () => {
  expect(evaluateFields({ readings: [5] })).toMatchObject({ mean: 5, representativeValue: null });
});

it('counts only the readings that have limits', () => {
  const measurements = [
    createMeasurement({ upperLimit: 8, readings: [5, 9] }),
    createMeasurement({ readings: [1, 2, 3] }),
  ];

  expect(countReadings(measurements)).toEqual({ passCount: 1, readingCount: 2 });
});

describe('properties', () => {
  const thousandths = fc.integer({ min: -1e9, max: 1e9 });
  const offsets = fc.array(fc.integer({ min: -50, max: 50 }), { minLength: 2, maxLength: 20 });

  it('includes both limits and nothing beyond them', () => {
    const property = fc.property(thousandths, fc.nat(1e5), (design, tolerance) => {
      const readings = [-tolerance - 1, -tolerance, tolerance, tolerance + 1].map(
        offset => (design + offset) / 1000,
      );
      const limits = { lowerLimit: -tolerance / 1000, upperLimit: tolerance / 1000 };

      expect(evaluateFields({ designValue: design / 1000, ...limits, readings }).passCount).toBe(2);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('judges the same deviations alike at any design value', () => {
    const property = fc.property(thousandths, offsets, (design, deviations) => {
      const getStatusAt = (origin: number) =>
        evaluateFields({
          designValue: origin / 1000,
          lowerLimit: -0.04,
          extremeLowerLimit: -0.045,
          representativeLowerLimit: -0.02,
          readings: deviations.map(deviation => (origin + deviation) / 1000),
        }).status;

      expect(getStatusAt(design)).toBe(getStatusAt(0));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('ignores the order of the readings', () => {
    const property = fc.property(offsets, readings => {
      const expected = evaluateFields({ lowerLimit: -30, readings });

      expect(evaluateFields({ lowerLimit: -30, readings: [...readings].reverse() })).toEqual(
        expected,
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never puts the representative value above the mean', () => {
    const property = fc.property(offsets, readings => {
      const { mean, representativeValue } = evaluateFields({ readings });

      expect(representativeValue).toBeLessThanOrEqual(mean!);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
