import { type AlignedStake, formatStake, parseAlignedStake } from '../../../shared/domain/stakes';

const SERIAL_QUERY_PATTERN = /^([a-z]{2})[- ]?(\d+)$/;
const SERIAL_DIGIT_COUNT = 4;

export interface TextQuery {
  kind: 'text';
  words: string[];
  serialNo: string | null;
}

export type SearchQuery = TextQuery | ({ kind: 'stake' } & AlignedStake);

/** Reads `k7+380` or `7+380` as a stake. Text such as `fp13` also matches the serial `FP-0013`. */
export function parseSearchText(searchText: string): SearchQuery | null {
  const stake = parseAlignedStake(searchText);
  if (stake) return { kind: 'stake', ...stake };

  const text = searchText.trim().toLowerCase();
  if (text === '') return null;
  const [, prefix, number] = SERIAL_QUERY_PATTERN.exec(text) ?? [];
  return {
    kind: 'text',
    words: text.split(/\s+/),
    serialNo: number ? `${prefix}-${number.padStart(SERIAL_DIGIT_COUNT, '0')}` : null,
  };
}

export function formatSearchQuery(query: SearchQuery): string {
  return query.kind === 'stake'
    ? formatStake(query.meters, query.alignment)
    : query.words.join(' ');
}
