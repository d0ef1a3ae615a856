import type { RoadProject } from '../../../shared/domain/models';
import { formatCompactStake, getStakeMeters } from '../../../shared/domain/stakes';
import { getLengthMeters, type MeterRange } from './stripSegments';

/** The main line, or one ramp, whose stakes count from its own zero. */
export interface RouteLine extends MeterRange {
  projectId: string;
  ramp: { alignment: string; unitId: string; unitName: string } | null;
}

export interface RouteUnit extends MeterRange {
  id: string;
  name: string;
}

export function getMainLine(project: RoadProject): RouteLine {
  return {
    projectId: project.id,
    ramp: null,
    fromMeters: getStakeMeters(project.startStake),
    toMeters: getStakeMeters(project.endStake),
  };
}

/** Identifies a line while a pull adds or removes others. */
export function getLineKey({ ramp }: RouteLine): string {
  return ramp ? `${ramp.unitId}:${ramp.alignment}` : 'main';
}

/** `K7+380` on the main line and `AK0+120` on ramp A. */
export function formatLineStake({ ramp }: RouteLine, meters: number): string {
  return formatCompactStake(meters, ramp?.alignment);
}

/** Keeps the order of `units`. Of equally near ones the shortest win, as a bridge over the subgrade. */
export function selectNearestUnits(
  units: RouteUnit[],
  meters: number,
  unitCount: number,
): RouteUnit[] {
  const getDistance = (unit: RouteUnit): number =>
    Math.max(unit.fromMeters - meters, meters - unit.toMeters, 0);
  const nearestUnits = [...units]
    .sort(
      (first, second) =>
        getDistance(first) - getDistance(second) ||
        getLengthMeters(first) - getLengthMeters(second),
    )
    .slice(0, unitCount);
  return units.filter(unit => nearestUnits.includes(unit));
}
