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

export interface StateRange extends MeterRange {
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

function getCellIndex(meters: number, bounds: MeterRange): number {
  return Math.min(Math.floor(getFraction(meters, bounds) * CELL_COUNT), CELL_COUNT - 1);
}

/** Gives each cell the most urgent state that touches it, and joins equal neighbors. */
export function createStripSegments(ranges: StateRange[], bounds: MeterRange): StripSegment[] {
  const urgencies = new Array<number>(CELL_COUNT).fill(-1);
  for (const { fromMeters, toMeters, state } of ranges) {
    if (toMeters < bounds.fromMeters || fromMeters > bounds.toMeters) continue;
    for (
      let index = getCellIndex(fromMeters, bounds);
      index <= getCellIndex(toMeters, bounds);
      index += 1
    ) {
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
  { firstCellIndex, cellCount }: StripSegment,
  bounds: MeterRange,
): MeterRange {
  const getMeters = (cellIndex: number): number =>
    bounds.fromMeters + Math.round((cellIndex * getLengthMeters(bounds)) / CELL_COUNT);
  return { fromMeters: getMeters(firstCellIndex), toMeters: getMeters(firstCellIndex + cellCount) };
}
