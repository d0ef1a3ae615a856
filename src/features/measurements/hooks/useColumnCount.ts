import { GUTTER, useWindowLayout } from '../../../shared/ui';

const MAX_COLUMN_COUNT = 5;
const CARD_PADDING = 12;
const CELL_PADDING = 14;
const CHARACTER_WIDTH = 9;

/** Returns how many cells fit in a row of a card without cutting off the longest of `texts`. */
export function useColumnCount(texts: string[]): number {
  const { scaledWidth, fontScale } = useWindowLayout();
  const characterCount = Math.max(0, ...texts.map(text => text.length));
  const textWidth = characterCount * CHARACTER_WIDTH * fontScale;
  const rowWidth = scaledWidth * fontScale - 2 * (GUTTER + CARD_PADDING);
  const fittingCount = Math.floor(rowWidth / (textWidth + CELL_PADDING));
  return Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
}
