import type { Measurement } from '../../../shared/domain/models';
import { getAbsoluteLimits, isReadingWithinLimits } from './limits';

const LIMIT_MARGIN_RATIO = 0.3;
const READING_MARGIN_RATIO = 0.08;

/** Positions are percentages of the band's width. */
interface BandLayout {
  zoneStart: number;
  zoneEnd: number;
  markers: { position: number; isWithinLimits: boolean }[];
}

/** Lays out the allowed zone and one marker per distinct reading, or returns null without limits. */
export function getBandLayout(measurement: Measurement): BandLayout | null {
  const limits = getAbsoluteLimits(measurement);
  const lower = (limits?.lowerLimit ?? limits?.extremeLowerLimit)?.toNumber();
  const upper = limits?.upperLimit?.toNumber();
  const bounds = [lower, upper].filter(bound => bound !== undefined);
  if (bounds.length === 0) return null;

  const readings = [...new Set(measurement.readings)];
  const spread = Math.max(...bounds, ...readings) - Math.min(...bounds, ...readings) || 1;
  const addMargins = (values: number[], ratio: number): number[] =>
    values.flatMap(value => [value - spread * ratio, value + spread * ratio]);
  const extents = [
    ...addMargins(bounds, LIMIT_MARGIN_RATIO),
    ...addMargins(readings, READING_MARGIN_RATIO),
  ];
  const start = Math.min(...extents);
  const end = Math.max(...extents);
  const getPosition = (value: number): number => ((value - start) / (end - start)) * 100;

  return {
    zoneStart: getPosition(lower ?? start),
    zoneEnd: getPosition(upper ?? end),
    markers: readings.map(reading => ({
      position: getPosition(reading),
      isWithinLimits: isReadingWithinLimits(measurement, reading),
    })),
  };
}
