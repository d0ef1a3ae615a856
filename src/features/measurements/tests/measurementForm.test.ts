import '../../../shared/i18n/language';

import fc from 'fast-check';

import {
  getMeasurementValues,
  measurementListSchema,
  type MeasurementValues,
} from '../domain/measurementForm';
import { getCellTexts } from '../domain/readingCells';
import { createMeasurement } from './createMeasurement';

const VALUES = getMeasurementValues(createMeasurement());

function parseValues(changes: Partial<MeasurementValues>) {
  return measurementListSchema.safeParse([{ ...VALUES, ...changes }]);
}

it('reads commas and full-width digits, and drops empty cells', () => {
  const { data } = parseValues({ readings: ['1,5', '', '１２', '-0.3', '2.', ' '] });

  expect(data?.[0]?.readings).toEqual([1.5, 12, -0.3, 2]);
});

it.each(['abc', '-', '1.2.3', '1e3'])('reports %s on its own cell', text => {
  expect(parseValues({ readings: ['1', text] }).error?.issues).toMatchObject([
    { path: [0, 'readings', 1] },
  ]);
});

it('refuses an upper limit below the lower limit', () => {
  expect(parseValues({ lowerLimit: '10', upperLimit: '9' }).error?.issues).toMatchObject([
    { path: [0, 'upperLimit'] },
  ]);
});

it('refuses reading 201 and names the limit', () => {
  expect(parseValues({ readings: Array(201).fill('1') }).error?.issues).toMatchObject([
    { message: 'An item holds at most 200 readings.' },
  ]);
});

it('refuses measurement 51 and names the limit', () => {
  expect(measurementListSchema.safeParse(Array(51).fill(VALUES)).error?.issues).toMatchObject([
    { message: 'The limit is 50 measured items.' },
  ]);
});

it('offers no empty cell after reading 200', () => {
  expect(getCellTexts(Array(200).fill('1'))).toHaveLength(200);
});

it('returns any stored measurement unchanged when nothing is edited', () => {
  const decimal = fc.integer().map(value => value / 1000);
  const property = fc.property(fc.option(decimal), fc.array(decimal), (designValue, readings) => {
    const measurement = createMeasurement({ designValue, readings });

    expect(measurementListSchema.parse([getMeasurementValues(measurement)])).toEqual([measurement]);
  });
  fc.assert(property, { seed: 20270109 });
});
