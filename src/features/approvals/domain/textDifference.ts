import { diffArrays } from 'diff';

/** A clause or one reading of a list, with the punctuation that ends it. */
const CLAUSE_PATTERN = /[\s\S]+?(?:[,.;:!?]\s+|[，。；：！？、\n]|$)/g;
/** A Latin word or a number is one token, and so is any other character. */
const TOKEN_PATTERN = /-?[A-Za-z0-9]+(?:\.\d+)?|[\s\S]/gu;
const CONTEXT_TOKEN_COUNT = 24;
/** The time to match clauses grows with the square of this. A text with more counts as rewritten. */
const MAX_EDITED_CLAUSE_COUNT = 100;

export interface TextSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

function splitText(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

function countCommonTokens(first: string[], second: string[]): number {
  const index = first.findIndex((token, tokenIndex) => token !== second[tokenIndex]);
  return index === -1 ? first.length : index;
}

/** Marks one span, from the first to the last token in which the two texts differ. */
function compareTokens(previousText: string, currentText: string): TextSegment[] {
  const previous = splitText(previousText, TOKEN_PATTERN);
  const current = splitText(currentText, TOKEN_PATTERN);
  const prefixCount = countCommonTokens(previous, current);
  const suffixCount = countCommonTokens(
    previous.slice(prefixCount).reverse(),
    current.slice(prefixCount).reverse(),
  );
  return [
    { kind: 'unchanged', text: current.slice(0, prefixCount).join('') },
    { kind: 'removed', text: previous.slice(prefixCount, previous.length - suffixCount).join('') },
    { kind: 'added', text: current.slice(prefixCount, current.length - suffixCount).join('') },
    { kind: 'unchanged', text: current.slice(current.length - suffixCount).join('') },
  ];
}

/** Compares clause by clause when none was added or removed. */
function compareReplacement(removedClauses: string[], addedClauses: string[]): TextSegment[] {
  return removedClauses.length === addedClauses.length
    ? removedClauses.flatMap((clause, index) => compareTokens(clause, addedClauses[index] ?? ''))
    : compareTokens(removedClauses.join(''), addedClauses.join(''));
}

/** Matches whole clauses first, so that a rewritten sentence is not split at every common word. */
function compareClauses(previousText: string, currentText: string): TextSegment[] {
  // Appended text that repeats the last clause would otherwise be marked before it.
  if (currentText.startsWith(previousText)) return compareTokens(previousText, currentText);
  const changes = diffArrays(
    splitText(previousText, CLAUSE_PATTERN),
    splitText(currentText, CLAUSE_PATTERN),
    { maxEditLength: MAX_EDITED_CLAUSE_COUNT },
  );
  if (!changes) return compareTokens(previousText, currentText);

  // A replacement is a removal that an addition follows.
  return changes.flatMap(({ added, removed, value }, index): TextSegment[] => {
    const text = value.join('');
    const nextChange = changes[index + 1];
    if (removed) return compareReplacement(value, nextChange?.added ? nextChange.value : []);
    if (added) return changes[index - 1]?.removed ? [] : [{ kind: 'added', text }];
    return [{ kind: 'unchanged', text }];
  });
}

function mergeAdjacentSegments(segments: TextSegment[]): TextSegment[] {
  const mergedSegments: TextSegment[] = [];
  for (const { kind, text } of segments) {
    const lastSegment = mergedSegments.at(-1);
    if (lastSegment?.kind === kind) lastSegment.text += text;
    else if (text !== '') mergedSegments.push({ kind, text });
  }
  return mergedSegments;
}

/** Keeps the first `headCount` and the last `tailCount` tokens. */
function shortenText(text: string, headCount: number, tailCount: number): string {
  const tokens = splitText(text, TOKEN_PATTERN);
  if (tokens.length <= headCount + tailCount) return text;
  return [...tokens.slice(0, headCount), '…', ...tokens.slice(tokens.length - tailCount)].join('');
}

/** Returns each edit in reading order, with at most `CONTEXT_TOKEN_COUNT` tokens on either side. */
export function getTextDifference(previousText: string, currentText: string): TextSegment[] {
  const segments = mergeAdjacentSegments(compareClauses(previousText, currentText));
  return segments.map((segment, index) => {
    if (segment.kind !== 'unchanged') return segment;
    const headCount = index === 0 ? 0 : CONTEXT_TOKEN_COUNT;
    const tailCount = index === segments.length - 1 ? 0 : CONTEXT_TOKEN_COUNT;
    return { ...segment, text: shortenText(segment.text, headCount, tailCount) };
  });
}
