import Big from 'big.js';

import { formatDecimal, parseDecimal } from '../../../shared/domain/decimals';
import type { ApiSchemas } from '../../../shared/domain/models';

export type TestItem = ApiSchemas['TestItem'];
export type TestItemValues = Record<Exclude<keyof TestItem, 'passed'>, string>;
type TestFigures = Pick<TestItem, 'designValue' | 'measured' | 'tolerance'>;

export const BLANK_TEST_ITEM: TestItemValues = {
  name: '',
  unit: '',
  designValue: '',
  tolerance: '',
  measured: '',
};

/** Compares in decimal arithmetic, so 200.3 against 200 ± 0.3 passes. */
export function isTestItemPassed({ designValue, measured, tolerance }: TestFigures): boolean {
  return new Big(measured).minus(designValue).abs().lte(tolerance);
}

/** `+3`, `-0.3` or `0` */
export function formatDeviation({ designValue, measured }: TestFigures): string {
  const deviation = new Big(measured).minus(designValue);
  return `${deviation.gt(0) ? '+' : ''}${deviation.toFixed()}`;
}

/** Returns null until all three figures are valid. */
export function parseTestFigures(values: TestItemValues): TestFigures | null {
  const designValue = parseDecimal(values.designValue);
  const measured = parseDecimal(values.measured);
  const tolerance = parseDecimal(values.tolerance);
  if (designValue === null || measured === null || tolerance === null || tolerance < 0) return null;
  return { designValue, measured, tolerance };
}

export function getTestItemValues(item: TestItem): TestItemValues {
  return {
    name: item.name,
    unit: item.unit,
    designValue: formatDecimal(item.designValue),
    tolerance: formatDecimal(item.tolerance),
    measured: formatDecimal(item.measured),
  };
}
