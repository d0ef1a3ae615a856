import {
  CELL_COUNT,
  getCellIndex,
  getFraction,
  getLengthMeters,
  getSegmentRange,
  type MeterRange,
} from './stripSegments';

const DRAG_STEP_METERS = 10;

/** A stake on a line, and the range around it whose work items and records are listed. */
export interface RouteCursor extends MeterRange {
  meters: number;
}

function clampMeters(meters: number, { fromMeters, toMeters }: MeterRange): number {
  return Math.min(Math.max(meters, fromMeters), toMeters);
}

export function getExactCursor(meters: number): RouteCursor {
  return { meters, fromMeters: meters, toMeters: meters };
}

/** A finger cannot hit a point structure, so the range is the touched cell and half a cell each way. */
export function getDraggedCursor(fraction: number, line: MeterRange): RouteCursor {
  const exactMeters = line.fromMeters + fraction * getLengthMeters(line);
  const roundedMeters = Math.round(exactMeters / DRAG_STEP_METERS) * DRAG_STEP_METERS;
  const meters = clampMeters(roundedMeters, line);
  const cell = getSegmentRange({ firstCellIndex: getCellIndex(fraction), cellCount: 1 }, line);
  const toleranceMeters = Math.ceil(getLengthMeters(cell) / 2);
  return {
    meters,
    fromMeters: Math.min(cell.fromMeters, meters - toleranceMeters),
    toMeters: Math.max(cell.toMeters, meters + toleranceMeters),
  };
}

/** Returns the position after one step of a screen reader: a cell, or a drag step if that is longer. */
export function getSteppedFraction(meters: number, direction: 1 | -1, line: MeterRange): number {
  const stepMeters = Math.max(getLengthMeters(line) / CELL_COUNT, DRAG_STEP_METERS);
  return getFraction(meters + direction * stepMeters, line);
}

/** Returns where a new record starts: on the cursor's only work item, at its nearest stake. */
export function getNewRecordPosition(
  { meters }: RouteCursor,
  workItems: (MeterRange & { id: string })[],
): { meters: number; workItemId?: string } {
  const [workItem, ...otherWorkItems] = workItems;
  if (!workItem || otherWorkItems.length > 0) return { meters };
  return { meters: clampMeters(meters, workItem), workItemId: workItem.id };
}
