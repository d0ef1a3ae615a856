import { formatStake, getStakeMeters } from '../stakes.js';
import type { WorkItem } from '../work-items/schemas.js';

/** No prefix, and the left and right carriageways. Any other alignment is a ramp. */
const MAIN_ALIGNMENTS = ['', 'Z', 'Y'];

type StakeFields = Pick<WorkItem, 'alignment' | 'stakeFrom' | 'stakeTo'>;

export interface StakeRange {
  alignment: string;
  fromMeters: number;
  toMeters: number;
}

export function formatRange({ alignment, fromMeters, toMeters }: StakeRange): StakeFields {
  return { alignment, stakeFrom: formatStake(fromMeters), stakeTo: formatStake(toMeters) };
}

export function getRange({ alignment, stakeFrom, stakeTo }: StakeFields): StakeRange {
  return { alignment, fromMeters: getStakeMeters(stakeFrom), toMeters: getStakeMeters(stakeTo) };
}

export function getRangeKey({ alignment, fromMeters, toMeters }: StakeRange): string {
  return `${alignment.toUpperCase()}:${fromMeters}:${toMeters}`;
}

function isOnMainLine({ alignment }: StakeRange): boolean {
  return MAIN_ALIGNMENTS.includes(alignment);
}

export function containsRange(outer: StakeRange, inner: StakeRange): boolean {
  return (
    outer.fromMeters <= inner.fromMeters &&
    inner.toMeters <= outer.toMeters &&
    (outer.alignment === inner.alignment || (outer.alignment === '' && isOnMainLine(inner)))
  );
}

/** Consecutive sections, which share only their boundary, do not overlap. */
export function hasOverlap(first: StakeRange, second: StakeRange): boolean {
  const isPartialOverlap =
    first.alignment === second.alignment &&
    first.fromMeters < second.toMeters &&
    second.fromMeters < first.toMeters;
  return isPartialOverlap || containsRange(first, second) || containsRange(second, first);
}

/** Ramps count from their own zero, so they extend a span only when nothing is on the main line. */
export function getEnclosingRange(ranges: StakeRange[]): StakeRange | null {
  const spannedRanges = ranges.some(isOnMainLine) ? ranges.filter(isOnMainLine) : ranges;
  if (spannedRanges.length === 0) {
    return null;
  }
  return spannedRanges.reduce((span, range) => ({
    alignment: isOnMainLine(span) && span.alignment !== range.alignment ? '' : span.alignment,
    fromMeters: Math.min(span.fromMeters, range.fromMeters),
    toMeters: Math.max(span.toMeters, range.toMeters),
  }));
}
