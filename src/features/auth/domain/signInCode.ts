export const CODE_LENGTH = 6;

const CODE_IN_TEXT_PATTERN = /\b\d{6}\b/;

/** Returns the digits of typed text, or the code within a pasted sentence. */
export function extractCodeDigits(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const digits =
    CODE_IN_TEXT_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '');
  return digits.slice(0, CODE_LENGTH);
}
