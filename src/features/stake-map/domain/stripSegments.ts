import type { RecordStatus } from '../../../shared/domain/models';

/** A strip has this many cells, so a point structure is one cell wide and stays visible. */
export const CELL_COUNT = 48;

/** Least urgent first. */
export const STRIP_STATES = [
  'notStarted',
  'approved',
  'inReview',
  'returned',
  'instruction',
] as const;

export type StripState = (typeof STRIP_STATES)[number];

export interface MeterRange {
  fromMeters: number;
  toMeters: number;
}

/** Both ends are inclusive, and may lie beyond the strip. */
export interface CellRange {
  firstCellIndex: number;
  lastCellIndex: number;
}

export interface StateRange extends CellRange {
  state: StripState;
}

export interface StripSegment {
  firstCellIndex: number;
  cellCount: number;
  /** Null where there is no work. */
  state: StripState | null;
}

export function getOpenState(status: RecordStatus): StripState {
  if (status === 'submitted') return 'inReview';
  return status === 'returned' ? 'returned' : 'instruction';
}

export function getLengthMeters({ fromMeters, toMeters }: MeterRange): number {
  return Math.max(toMeters - fromMeters, 1);
}

/** Returns the position of `meters` within `bounds`, from 0 to 1. */
export function getFraction(meters: number, bounds: MeterRange): number {
  return Math.min(Math.max((meters - bounds.fromMeters) / getLengthMeters(bounds), 0), 1);
}

function clampCellIndex(cellIndex: number): number {
  return Math.min(Math.max(cellIndex, 0), CELL_COUNT - 1);
}

export function getCellIndex(fraction: number): number {
  return clampCellIndex(Math.floor(fraction * CELL_COUNT));
}

/** Gives each cell the most urgent state that touches it, and joins equal neighbors. */
export function createStripSegments(ranges: StateRange[]): StripSegment[] {
  const urgencies = new Array<number>(CELL_COUNT).fill(-1);
  for (const { firstCellIndex, lastCellIndex, state } of ranges) {
    const lastIndex = clampCellIndex(lastCellIndex);
    for (let index = clampCellIndex(firstCellIndex); index <= lastIndex; index += 1) {
      urgencies[index] = Math.max(urgencies[index] ?? -1, STRIP_STATES.indexOf(state));
    }
  }

  const segments: StripSegment[] = [];
  urgencies.forEach((urgency, index) => {
    const state = STRIP_STATES[urgency] ?? null;
    const lastSegment = segments.at(-1);
    if (lastSegment?.state === state) lastSegment.cellCount += 1;
    else segments.push({ firstCellIndex: index, cellCount: 1, state });
  });
  return segments;
}

export function getSegmentRange(
  { firstCellIndex, cellCount }: Omit<StripSegment, 'state'>,
  bounds: MeterRange,
): MeterRange {
  const getMeters = (cellIndex: number): number =>
    bounds.fromMeters + Math.round((cellIndex * getLengthMeters(bounds)) / CELL_COUNT);
  return { fromMeters: getMeters(firstCellIndex), toMeters: getMeters(firstCellIndex + cellCount) };
}
