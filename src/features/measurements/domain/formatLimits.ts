import Big from 'big.js';
import { t } from 'i18next';

import { formatNumber } from '../../../shared/domain/decimals';
import { joinParts } from '../../../shared/domain/joinParts';
import type { MeasurementDefinition } from './limits';

function formatOffset(offset: number): string {
  return offset > 0 ? `+${formatNumber(offset)}` : formatNumber(offset);
}

function appendUnit(text: string, { unit }: MeasurementDefinition): string {
  return unit ? `${text} ${unit}` : text;
}

/** `190 mm`, or `design −10 mm` while the design value is missing. */
function formatBound(limit: number, definition: MeasurementDefinition): string {
  const origin = definition.hasRelativeLimits ? definition.designValue : 0;
  if (origin !== null) return appendUnit(formatNumber(new Big(limit).plus(origin)), definition);
  const design = t('measurements.limits.design');
  return limit === 0 ? design : appendUnit(`${design} ${formatOffset(limit)}`, definition);
}

function formatRange(lower: number, upper: number, definition: MeasurementDefinition): string {
  const { hasRelativeLimits, designValue } = definition;
  if (!hasRelativeLimits) {
    const bounds = { lower: formatNumber(lower), upper: formatNumber(upper) };
    return appendUnit(t('measurements.limits.range', bounds), definition);
  }
  const tolerance =
    lower === -upper
      ? `± ${formatNumber(upper)}`
      : `${formatOffset(upper)} / ${formatOffset(lower)}`;
  if (designValue === null) {
    return appendUnit(t('measurements.limits.aroundDesign', { tolerance }), definition);
  }
  if (designValue === 0) {
    return appendUnit(t('measurements.limits.deviation', { tolerance }), definition);
  }
  return `${appendUnit(formatNumber(designValue), definition)} ${tolerance}`;
}

function formatReadingLimits(definition: MeasurementDefinition): string | null {
  const { lowerLimit, upperLimit } = definition;
  if (lowerLimit !== null && upperLimit !== null) {
    return formatRange(lowerLimit, upperLimit, definition);
  }
  if (lowerLimit !== null) return `≥ ${formatBound(lowerLimit, definition)}`;
  return upperLimit === null ? null : `≤ ${formatBound(upperLimit, definition)}`;
}

function listLimitTexts(definition: MeasurementDefinition): string[] {
  const { representativeLowerLimit, extremeLowerLimit, confidenceLevel } = definition;
  return [
    formatReadingLimits(definition),
    representativeLowerLimit !== null &&
      t('measurements.limits.representative', {
        bound: formatBound(representativeLowerLimit, definition),
        confidence: formatConfidenceLevel(confidenceLevel),
      }),
    extremeLowerLimit !== null &&
      t('measurements.limits.extreme', { bound: formatBound(extremeLowerLimit, definition) }),
  ].filter(text => typeof text === 'string');
}

export function formatConfidenceLevel(confidenceLevel: number): string {
  return `${Math.round(confidenceLevel * 100)}%`;
}

/** The main limit: `1600 mm ± 20`, `Deviation +10 / −15 mm` or `≥ 94 %`. */
export function formatLimits(definition: MeasurementDefinition): string {
  return listLimitTexts(definition)[0] ?? t('measurements.limits.none');
}

/** Like `formatLimits`, followed by the other limits and by whether it is a key item. */
export function formatAllLimits(definition: MeasurementDefinition): string {
  return joinParts(
    formatLimits(definition),
    ...listLimitTexts(definition).slice(1),
    definition.isKeyItem && t('measurements.limits.keyItem'),
  );
}

/** Keeps each number of `text` on one line with its comparison sign and its unit. */
export function preventBreaksInFigures(text: string): string {
  return text.replace(/([\d≥≤±]) /g, '$1\u00a0');
}

/** Rounds a mean or a representative value to one decimal more than the readings have. */
export function formatStatistic(value: number, readings: number[]): string {
  const decimalCounts = readings.map(reading => formatNumber(reading).split('.')[1]?.length ?? 0);
  return formatNumber(new Big(value).round(Math.max(...decimalCounts) + 1));
}
