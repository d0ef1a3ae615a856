import { createCellError, type Cell } from './cells.js';
import type { StakeRange } from './ranges.js';
import type { Adjustment, ImportError } from './schemas.js';

/** K9999+999 */
const MAX_STAKE_METERS = 9_999_999;
const ALIGNMENT = String.raw`[A-Z][A-Z\d]{0,2}`;
const METERS = String.raw`\d{3}(?:[.,]\d+)?`;
const STAKE = new RegExp(String.raw`^(?:(${ALIGNMENT})?K)?(\d{1,4})\+(${METERS})$`);
const RANGE_SEPARATOR = / ?(?:[~〜∼至\p{Dash}]+|\bTO\b) ?/gu;
/** Also matches a malformed stake, so that it is reported instead of overlooked. */
const STAKES_IN_NAME = new RegExp(
  String.raw`(?:(?<![A-Z])${ALIGNMENT})?K\d+\+\d+(?:\.\d+)?(?:~(?:(?:${ALIGNMENT})?K)?(?:\d*\+\d+|\d{3,})(?:\.\d+)?)?`,
  'g',
);

interface Stake {
  alignment: string;
  meters: number;
}

export interface ParsedStakes {
  range: StakeRange;
  adjustments: Adjustment[];
}

export type StakeResult = ParsedStakes | { error: ImportError };

function normalizeStakeText(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(RANGE_SEPARATOR, '~')
    .replace(/ ?\+ ?/g, '+');
}

export function containsStake(text: string): boolean {
  return /\d\+\d/.test(normalizeStakeText(text));
}

function parseStake(text: string): Stake | null {
  const [, alignment = '', kilometers, meters] = STAKE.exec(text.replaceAll(' ', '')) ?? [];
  return meters
    ? { alignment, meters: Number(kilometers) * 1000 + Number(meters.replace(',', '.')) }
    : null;
}

/** Returns the one or two stakes of `text`, or none when any part of it is malformed. */
function parseStakeList(text: string): Stake[] {
  const stakes = normalizeStakeText(text).split('~').map(parseStake);
  return stakes.length <= 2 && stakes.every(stake => stake !== null) ? stakes : [];
}

function createRange(from: Stake, to: Stake, cell: Cell): StakeResult {
  // The end often omits the prefix: ZK50+233~K53+000.
  if (to.alignment !== '' && to.alignment !== from.alignment) {
    return { error: createCellError('alignment_mismatch', cell) };
  }
  if (to.meters < from.meters) {
    return { error: createCellError('stakes_reversed', cell) };
  }
  const { alignment } = from;
  const range = { alignment, fromMeters: Math.floor(from.meters), toMeters: Math.ceil(to.meters) };
  if (range.toMeters > MAX_STAKE_METERS) {
    return { error: createCellError('stake_invalid', cell) };
  }

  const adjustments: Adjustment[] = [];
  if (alignment !== '') {
    adjustments.push({ code: 'alignment_moved', value: alignment });
  }
  if (range.fromMeters !== from.meters || range.toMeters !== to.meters) {
    adjustments.push({ code: 'decimals_widened', value: cell.text });
  }
  return { range, adjustments };
}

/** Without `endCell`, `startCell` holds a range or the single stake of a point. */
export function parseStakeCells(startCell: Cell, endCell?: Cell): StakeResult {
  const [from, rangeEnd] = parseStakeList(startCell.text);
  if (!from || (rangeEnd && endCell)) {
    return { error: createCellError('stake_invalid', startCell) };
  }
  if (!endCell) {
    return createRange(from, rangeEnd ?? from, startCell);
  }
  const [to, extraStake] = parseStakeList(endCell.text);
  if (!to || extraStake) {
    return { error: createCellError('stake_invalid', endCell) };
  }
  return createRange(from, to, { ...endCell, text: `${startCell.text} – ${endCell.text}` });
}

/** Returns null for a name without a stake. */
export function parseNameStakes(nameCell: Cell): StakeResult | null {
  const [text, otherText] = normalizeStakeText(nameCell.text).match(STAKES_IN_NAME) ?? [];
  if (!text) {
    return null;
  }
  const result = parseStakeCells({ ...nameCell, text });
  if (otherText || 'error' in result) {
    return { error: createCellError('name_stakes_ambiguous', nameCell) };
  }
  const adjustment: Adjustment = { code: 'stakes_from_name', value: text };
  return { range: result.range, adjustments: [adjustment, ...result.adjustments] };
}
