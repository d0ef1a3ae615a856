const CJK_CHARACTER = /[\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef]/;
const CLOSING_PUNCTUATION = /[，。、；：！？）》」』】”’％%℃,.;:!?)]/;
const OPENING_PUNCTUATION = /[（《「『【“‘(]/;

export interface MeasuredCharacter {
  character: string;
  width: number;
}

export function getLineWidth(line: MeasuredCharacter[]): number {
  return line.reduce((total, { width }) => total + width, 0);
}

function canBreakBetween(previous: string, next: string): boolean {
  if (next === ' ') return false;
  if (previous === ' ') return true;
  if (CLOSING_PUNCTUATION.test(next) || OPENING_PUNCTUATION.test(previous)) return false;
  return CJK_CHARACTER.test(previous) || CJK_CHARACTER.test(next);
}

function trimEnd<Item extends MeasuredCharacter>(line: Item[]): Item[] {
  let length = line.length;
  while (line[length - 1]?.character === ' ') length -= 1;
  return line.slice(0, length);
}

/**
 * Breaks at line feeds, after spaces and between Chinese characters. A word that is wider than
 * `maxWidth` breaks where it overflows. Returns at least one line.
 */
export function wrapLines<Item extends MeasuredCharacter>(
  characters: Item[],
  maxWidth: number,
): Item[][] {
  const lines: Item[][] = [];
  let line: Item[] = [];
  let lineWidth = 0;
  let breakIndex = 0;

  const breakLine = (index: number): void => {
    lines.push(trimEnd(line.slice(0, index)));
    line = line.slice(index);
    lineWidth = getLineWidth(line);
    breakIndex = 0;
  };

  for (const item of characters) {
    if (item.character === '\n') {
      breakLine(line.length);
      continue;
    }
    const previous = line.at(-1);
    if (previous && canBreakBetween(previous.character, item.character)) breakIndex = line.length;
    while (item.character !== ' ' && line.length > 0 && lineWidth + item.width > maxWidth) {
      breakLine(breakIndex || line.length);
    }
    line.push(item);
    lineWidth += item.width;
  }
  breakLine(line.length);
  return lines;
}
