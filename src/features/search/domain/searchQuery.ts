import { type AlignedStake, formatStake, parseAlignedStake } from '../../../shared/domain/stakes';

const SERIAL_QUERY_PATTERN = /^([a-z]{2})[- ]?(\d+)$/;
const SERIAL_DIGIT_COUNT = 4;

export interface TextQuery {
  kind: 'text';
  words: string[];
  serialNo: string | null;
}

export interface StakeQuery extends AlignedStake {
  kind: 'stake';
  /** The words beside the stake, which narrow the search. */
  words: string[];
}

export type SearchQuery = TextQuery | StakeQuery;

function parseStakeQuery(words: string[]): StakeQuery | null {
  // `A K0 + 120` is one stake, but `pier K7+380` is not a stake on the alignment `PIER`.
  const joinedStake = parseAlignedStake(words.join(''));
  if (joinedStake && joinedStake.alignment.length <= 1)
    return { kind: 'stake', ...joinedStake, words: [] };

  for (const word of words) {
    const stake = parseAlignedStake(word);
    if (stake) return { kind: 'stake', ...stake, words: words.filter(other => other !== word) };
  }
  return null;
}

function parseSerialNo(text: string): string | null {
  const [, prefix, number] = SERIAL_QUERY_PATTERN.exec(text.normalize('NFKC')) ?? [];
  return number ? `${prefix}-${number.padStart(SERIAL_DIGIT_COUNT, '0')}` : null;
}

/** Reads `k7+380` or `7+380` as a stake. Text such as `fp13` also matches the serial `FP-0013`. */
export function parseSearchText(searchText: string): SearchQuery | null {
  const text = searchText.trim().toLowerCase();
  if (text === '') return null;
  const words = text.split(/\s+/);
  return parseStakeQuery(words) ?? { kind: 'text', words, serialNo: parseSerialNo(text) };
}

export function formatSearchQuery(query: SearchQuery): string {
  if (query.kind === 'text') return query.words.join(' ');
  return [formatStake(query.meters, query.alignment), ...query.words].join(' ');
}
