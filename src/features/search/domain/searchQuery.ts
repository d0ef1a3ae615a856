import { normalizeStakeText, parseStake } from '../../../shared/domain/stakes';

const STAKE_QUERY_PATTERN = /^(?:([A-Z]*)K)?(\d+\+\d+)$/;
const SERIAL_QUERY_PATTERN = /^([a-z]{2})[- ]?(\d+)$/;
const SERIAL_DIGIT_COUNT = 4;

export type SearchQuery =
  | { kind: 'stake'; meters: number; alignment: string }
  | { kind: 'text'; words: string[]; serialNo: string | null };

/** Reads `k7+380` or `7+380` as a stake. Text such as `fp13` also matches the serial `FP-0013`. */
export function parseSearchText(searchText: string): SearchQuery | null {
  const [, alignment = '', digits] = STAKE_QUERY_PATTERN.exec(normalizeStakeText(searchText)) ?? [];
  const meters = digits ? parseStake(`K${digits}`) : null;
  if (meters !== null) return { kind: 'stake', meters, alignment };

  const text = searchText.trim().toLowerCase();
  if (text === '') return null;
  const [, prefix, number] = SERIAL_QUERY_PATTERN.exec(text) ?? [];
  return {
    kind: 'text',
    words: text.split(/\s+/),
    serialNo: number ? `${prefix}-${number.padStart(SERIAL_DIGIT_COUNT, '0')}` : null,
  };
}
