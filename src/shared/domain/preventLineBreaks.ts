/** Replaces spaces with no-break spaces, so that a date or a duration wraps as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
