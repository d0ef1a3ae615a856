import { formatStake } from '../../../shared/domain/stakes';
import { CELL_COUNT, getLengthMeters, type MeterRange } from './stripSegments';

const DRAG_STEP_METERS = 10;

/** The main line, or one ramp, whose stakes count from its own zero. */
export interface RouteLine extends MeterRange {
  projectId: string;
  ramp: { alignment: string; unitId: string; unitName: string } | null;
}

export interface RouteCursor {
  meters: number;
  /** 0 for a typed stake. A finger cannot hit a point structure, so a drag also matches nearby. */
  toleranceMeters: number;
}

export function getDraggedCursor(fraction: number, line: MeterRange): RouteCursor {
  const exactMeters = line.fromMeters + fraction * getLengthMeters(line);
  const roundedMeters = Math.round(exactMeters / DRAG_STEP_METERS) * DRAG_STEP_METERS;
  return {
    meters: Math.min(Math.max(roundedMeters, line.fromMeters), line.toMeters),
    toleranceMeters: Math.max(
      Math.ceil(getLengthMeters(line) / CELL_COUNT / 2),
      DRAG_STEP_METERS / 2,
    ),
  };
}

export function getCursorRange({ meters, toleranceMeters }: RouteCursor): MeterRange {
  return { fromMeters: meters - toleranceMeters, toMeters: meters + toleranceMeters };
}

/** `K7+380` on the main line and `AK0+120` on ramp A. */
export function formatLineStake({ ramp }: RouteLine, meters: number): string {
  return (ramp?.alignment ?? '') + formatStake(meters);
}
