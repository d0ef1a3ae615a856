const PADDED_DIGIT_COUNT = 10;

/** Returns a key that orders `D-2` before `D-10`. Long lists sort faster by key than by collator. */
export function getNaturalSortKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, digits => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

export function compareSortKeys(firstKey: string, secondKey: string): number {
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}
