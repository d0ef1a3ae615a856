/** A clause or one reading of a list, with the punctuation that ends it. */
const CLAUSE_PATTERN = /[\s\S]+?(?:[,.;:!?]\s+|[，。；：！？、\n]|$)/g;
/** A Latin word or a number is one token, and so is any other character. */
const TOKEN_PATTERN = /-?[A-Za-z0-9]+(?:\.\d+)?|[\s\S]/gu;
const CONTEXT_TOKEN_COUNT = 24;

export interface TextSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

function splitText(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

/** Returns the index pairs of a longest common subsequence, in order. */
function listCommonIndexes(first: string[], second: string[]): [number, number][] {
  // Each cell holds the length of that subsequence for the items from its row and column on.
  const lengths = first.map(() => new Uint16Array(second.length));
  const getLength = (row: number, column: number): number => lengths[row]?.[column] ?? 0;
  for (const [row, cells] of [...lengths.entries()].reverse()) {
    for (let column = second.length - 1; column >= 0; column -= 1) {
      cells[column] =
        first[row] === second[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1));
    }
  }

  const pairs: [number, number][] = [];
  let row = 0;
  let column = 0;
  while (getLength(row, column) > 0) {
    if (first[row] === second[column]) pairs.push([row++, column++]);
    else if (getLength(row + 1, column) >= getLength(row, column + 1)) row += 1;
    else column += 1;
  }
  return pairs;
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

/** Matches whole clauses first, so that a rewritten sentence is not split at every common word. */
function compareClauses(previous: string[], current: string[]): TextSegment[] {
  const commonIndexes = listCommonIndexes(previous, current);
  const endIndexes: [number, number][] = [...commonIndexes, [previous.length, current.length]];
  return endIndexes.flatMap(([previousEnd, currentEnd], index): TextSegment[] => {
    const [previousMatch, currentMatch] = commonIndexes[index - 1] ?? [-1, -1];
    return [
      ...compareTokens(
        previous.slice(previousMatch + 1, previousEnd).join(''),
        current.slice(currentMatch + 1, currentEnd).join(''),
      ),
      { kind: 'unchanged', text: current[currentEnd] ?? '' },
    ];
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
  const segments = mergeAdjacentSegments(
    compareClauses(splitText(previousText, CLAUSE_PATTERN), splitText(currentText, CLAUSE_PATTERN)),
  );
  return segments.map((segment, index) => {
    if (segment.kind !== 'unchanged') return segment;
    const headCount = index === 0 ? 0 : CONTEXT_TOKEN_COUNT;
    const tailCount = index === segments.length - 1 ? 0 : CONTEXT_TOKEN_COUNT;
    return { ...segment, text: shortenText(segment.text, headCount, tailCount) };
  });
}
