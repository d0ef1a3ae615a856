const MAX_LINE_LENGTH = 240;

/** Makes a user's text one bounded line, so that it cannot pose as a header or a paragraph. */
export function formatSingleLine(text: string): string {
  const line = text.replace(/[\s\p{Control}\p{Bidi_Control}]+/gu, ' ').trim();
  const codePoints = Array.from(line);
  return codePoints.length > MAX_LINE_LENGTH
    ? `${codePoints.slice(0, MAX_LINE_LENGTH).join('')}…`
    : line;
}
