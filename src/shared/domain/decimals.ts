import Big from 'big.js';

const DECIMAL_PATTERN = /^[+-]?(\d{1,9}(\.\d{0,6})?|\.\d{1,6})$/;
/** Superscript, subscript and enclosed numbers, which normalization would turn into digits. */
const STYLED_NUMBER_PATTERN = /[²³¹\u2070-\u208e\u2460-\u24ff]/;
const MINUS_SIGN_PATTERN = /^\s*[-−–－]/;

/**
 * Returns the number in typed text, or null when the text is empty or not a number. A comma is a
 * decimal separator. Nine integer and six fraction digits are the most that a double keeps exactly.
 */
export function parseDecimal(text: string): number | null {
  if (STYLED_NUMBER_PATTERN.test(text)) return null;
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(MINUS_SIGN_PATTERN, '-')
    .replace(/[,。]/, '.');
  if (!DECIMAL_PATTERN.test(normalizedText)) return null;
  const value = Number(normalizedText);
  return Object.is(value, -0) ? 0 : value;
}

/** Returns `value` without an exponent, or empty text for null. */
export function formatDecimal(value: number | null): string {
  return value === null ? '' : new Big(value).toFixed();
}

/** For display only: it has a true minus sign instead of a hyphen. */
export function formatNumber(value: Big.BigSource): string {
  return new Big(value).toFixed().replace('-', '−');
}

export function toggleSign(text: string): string {
  if (MINUS_SIGN_PATTERN.test(text)) return text.replace(MINUS_SIGN_PATTERN, '');
  return `-${text.trim().replace(/^\+/, '')}`;
}
