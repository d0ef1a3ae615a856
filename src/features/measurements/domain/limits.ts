import Big from 'big.js';

import type { Measurement } from '../../../shared/domain/models';

export type MeasurementDefinition = Omit<Measurement, 'readings'>;

const LIMIT_KEYS = [
  'lowerLimit',
  'upperLimit',
  'extremeLowerLimit',
  'representativeLowerLimit',
] as const;

/** Limits on the scale of the readings, with the design value already added to relative ones. */
type AbsoluteLimits = Record<(typeof LIMIT_KEYS)[number], Big | null>;

/** Returns null when there is no limit, or when relative limits have no design value. */
export function getAbsoluteLimits(definition: MeasurementDefinition): AbsoluteLimits | null {
  const origin = definition.hasRelativeLimits ? definition.designValue : 0;
  if (origin === null || LIMIT_KEYS.every(key => definition[key] === null)) return null;

  const addOrigin = (limit: number | null): Big | null =>
    limit === null ? null : new Big(limit).plus(origin);
  return {
    lowerLimit: addOrigin(definition.lowerLimit),
    upperLimit: addOrigin(definition.upperLimit),
    extremeLowerLimit: addOrigin(definition.extremeLowerLimit),
    representativeLowerLimit: addOrigin(definition.representativeLowerLimit),
  };
}

/** Every value reaches an absent limit. */
export function isAtLeast(value: number, limit: Big | null): boolean {
  return limit === null || limit.lte(value);
}

export function isWithinLimits(reading: number, limits: AbsoluteLimits): boolean {
  const { lowerLimit, upperLimit } = limits;
  return isAtLeast(reading, lowerLimit) && (upperLimit === null || upperLimit.gte(reading));
}

/** Returns false only when `reading` breaks a limit, so a reading without limits is never marked. */
export function isReadingWithinLimits(definition: MeasurementDefinition, reading: number): boolean {
  const limits = getAbsoluteLimits(definition);
  if (!limits) return true;
  return isWithinLimits(reading, limits) && isAtLeast(reading, limits.extremeLowerLimit);
}

/** A design value that only one side has is no difference: a process leaves it to each record. */
export function hasSameLimits(
  first: MeasurementDefinition,
  second: MeasurementDefinition,
): boolean {
  const hasTwoDesignValues =
    first.hasRelativeLimits && first.designValue !== null && second.designValue !== null;
  return (
    LIMIT_KEYS.every(key => first[key] === second[key]) &&
    first.unit === second.unit &&
    first.isKeyItem === second.isKeyItem &&
    first.hasRelativeLimits === second.hasRelativeLimits &&
    (!hasTwoDesignValues || first.designValue === second.designValue) &&
    (first.representativeLowerLimit === null || first.confidenceLevel === second.confidenceLevel)
  );
}
