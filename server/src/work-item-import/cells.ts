import { MAX_NAME_LENGTH } from '../http/fieldSchemas.js';
import type { ImportError } from './schemas.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const EXCEL_SIGNIFICANT_DIGITS = 15;
const MAX_EXCERPT_LENGTH = 80;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const UNREADABLE_CHARACTER = /[\p{Control}\p{Surrogate}\ufffd]/u;
/** `#REF!`, `#DIV/0!`, `#NAME?`, `#N/A`, or LibreOffice's `Err:502`. */
const FORMULA_ERROR = /^(#[A-Z/0]+[!?]|#N\/A|(Err|错误):\d{3})$/;

export type CellValue = string | number | boolean | Date | null;

export interface Sheet {
  name: string;
  isHidden: boolean;
  rows: CellValue[][];
  hiddenRowNumbers: Set<number>;
  /** The last row number of each merged range, by the address of its first cell. */
  mergedRanges: Map<string, number>;
}

export interface Cell {
  text: string;
  rowNumber: number;
  columnIndex: number;
}

export function getCellText(value: CellValue = null): string {
  if (value instanceof Date) {
    return Number.isNaN(value.getTime()) ? '?' : value.toISOString().slice(0, 10);
  }
  if (typeof value === 'number') {
    return String(Number(value.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  }
  return String(value ?? '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize();
}

export function findCellErrorCode(text: string, value?: CellValue): ImportError['code'] | null {
  if (value instanceof Date) {
    return 'cell_is_date';
  }
  if (FORMULA_ERROR.test(text)) {
    return 'formula_error';
  }
  if (UNREADABLE_CHARACTER.test(text)) {
    return 'text_invalid';
  }
  return text.length > MAX_NAME_LENGTH ? 'text_too_long' : null;
}

function getColumnLetter(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / ALPHABET.length) - 1;
  const prefix = prefixIndex < 0 ? '' : getColumnLetter(prefixIndex);
  return prefix + ALPHABET.charAt(columnIndex % ALPHABET.length);
}

export function getCellAddress({ columnIndex, rowNumber }: Cell): string {
  return `${getColumnLetter(columnIndex)}${rowNumber}`;
}

/** Returns 1 for `A` and 27 for `AA`. */
export function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (total, letter) => total * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
    0,
  );
}

export function getExcerpt(text: string): string {
  const excerpt = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return excerpt.toWellFormed();
}

export function createCellError(code: ImportError['code'], cell: Cell): ImportError {
  return {
    code,
    rowNumber: cell.rowNumber,
    columnLetter: getColumnLetter(cell.columnIndex),
    value: getExcerpt(cell.text),
  };
}
