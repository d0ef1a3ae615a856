import { joinParts } from './joinParts';

const METERS_PER_KILOMETER = 1_000;
const MAX_COMPACT_ALIGNMENT_LENGTH = 3;
const STAKE_PATTERN = /^K(\d{1,4})\+(\d{3})$/;
const ALIGNED_STAKE_PATTERN = /^(?:([A-Z]*)K)?(\d+\+\d+)$/;
const INCOMPLETE_STAKE_PATTERN = /^K(\d{1,4})(?:\+(\d{0,2}))?$/;

/** No prefix, and the left (`Z`) and right (`Y`) carriageways. Any other alignment is a ramp. */
export const MAIN_ALIGNMENTS = ['', 'Z', 'Y'];

export interface StakeRange {
  stakeFrom: string;
  stakeTo: string;
}

export interface AlignedStake {
  alignment: string;
  meters: number;
}

/** Converts full-width characters and lower case and removes white space. No digit changes. */
export function normalizeStakeText(text: string): string {
  return text.normalize('NFKC').replace(/\s+/g, '').toUpperCase();
}

/** Returns the distance in meters of a stake such as `K12+340`, or null for any other text. */
export function parseStake(text: string): number | null {
  const match = STAKE_PATTERN.exec(text) ?? STAKE_PATTERN.exec(normalizeStakeText(text));
  return match ? Number(match[1]) * METERS_PER_KILOMETER + Number(match[2]) : null;
}

/** Reads a stake as it is typed into a search: `K7+380`, `7+380` or `AK0+120`. */
export function parseAlignedStake(text: string): AlignedStake | null {
  const [, alignment = '', digits] = ALIGNED_STAKE_PATTERN.exec(normalizeStakeText(text)) ?? [];
  const meters = digits ? parseStake(`K${digits}`) : null;
  return meters === null ? null : { alignment, meters };
}

/** Returns the distance in meters of a stored stake, which is always valid. */
export function getStakeMeters(stake: string): number {
  const meters = parseStake(stake);
  if (meters === null) throw new Error(`stake must match K<km>+<3 digits>, received "${stake}"`);
  return meters;
}

export function formatStake(meters: number, alignment = ''): string {
  const kilometers = Math.floor(meters / METERS_PER_KILOMETER);
  return `${alignment}K${kilometers}+${String(meters % METERS_PER_KILOMETER).padStart(3, '0')}`;
}

/** Returns empty text for an alignment that is a name, not a prefix: it would displace the stake. */
export function getCompactAlignment(alignment = ''): string {
  return alignment.length > MAX_COMPACT_ALIGNMENT_LENGTH ? '' : alignment;
}

export function formatCompactStake(meters: number, alignment = ''): string {
  return formatStake(meters, getCompactAlignment(alignment));
}

/**
 * Returns one stake for a point and both for a range. A draft may lack either. An alignment that is
 * a name follows the stakes: `K0+120 – K0+300 · North link`.
 */
export function formatStakeRange({ stakeFrom, stakeTo }: StakeRange, alignment = ''): string {
  const prefix = getCompactAlignment(alignment);
  const stakes = [...new Set([stakeFrom, stakeTo])]
    .filter(stake => stake !== '')
    .map(stake => prefix + stake);
  const hasTrailingName = prefix === '' && stakes.length > 0;
  return joinParts(stakes.join(' – '), hasTrailingName && alignment);
}

/** Returns the stake that text with too few meter digits probably means: `K12+050` for `K12+50`. */
export function suggestStake(text: string): string | null {
  const match = INCOMPLETE_STAKE_PATTERN.exec(normalizeStakeText(text));
  return match
    ? formatStake(Number(match[1]) * METERS_PER_KILOMETER + Number(match[2] ?? 0))
    : null;
}

/** Returns whether a valid stake of `range` lies outside `bounds`. */
export function isOutsideRange(range: StakeRange, bounds: StakeRange): boolean {
  const minMeters = getStakeMeters(bounds.stakeFrom);
  const maxMeters = getStakeMeters(bounds.stakeTo);
  return [range.stakeFrom, range.stakeTo]
    .map(parseStake)
    .some(meters => meters !== null && (meters < minMeters || meters > maxMeters));
}

/** Returns null unless both stakes are valid and in order. */
export function getLengthKilometers({ stakeFrom, stakeTo }: StakeRange): number | null {
  const fromMeters = parseStake(stakeFrom);
  const toMeters = parseStake(stakeTo);
  if (fromMeters === null || toMeters === null || toMeters < fromMeters) return null;
  return (toMeters - fromMeters) / METERS_PER_KILOMETER;
}
