import { t } from 'i18next';

import { formatDecimal } from '../../../shared/domain/decimals';
import type { ApiSchemas } from '../../../shared/domain/models';

export type TestItem = ApiSchemas['TestItem'];

export function formatQuantity(value: number, unit: string): string {
  return `${formatDecimal(value)} ${unit}`.trim();
}

/** `200 mm ± 2` */
export function formatTestLimits({ designValue, tolerance, unit }: TestItem): string {
  return `${formatQuantity(designValue, unit)} ± ${formatDecimal(tolerance)}`;
}

/** `203 mm against 200 mm ± 2` */
export function formatTestResult(item: TestItem): string {
  return t('approvals.detail.testResult', {
    measured: formatQuantity(item.measured, item.unit),
    limits: formatTestLimits(item),
  });
}
