import { CsvError, parse, type Options } from 'csv-parse/sync';
import type { Sheet } from './cells.js';
import { createFileError } from './errors.js';
import { isHeaderRow } from './header.js';
import { MAX_CSV_ROW_COUNT, MAX_HEADER_ROW_NUMBER } from './limits.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 65_536;
/** Excel does not show this line, so it has no row number. */
const SEPARATOR_LINE = /^"?sep=(.)"?(\r\n|\n|\r)/i;
const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError('not_utf8');
  }
}

/** Returns the delimiter that yields a header. Title rows would mislead a count of characters. */
function findDelimiter(text: string): string | undefined {
  return DELIMITERS.find(delimiter =>
    parse(text.slice(0, HEADER_SEARCH_LENGTH), {
      ...PARSER_OPTIONS,
      delimiter,
      to: MAX_HEADER_ROW_NUMBER,
      skip_records_with_error: true,
    }).some(isHeaderRow),
  );
}

function parseRows(text: string, delimiter: string): string[][] {
  try {
    return parse(text, { ...PARSER_OPTIONS, delimiter, to: MAX_CSV_ROW_COUNT + 1 });
  } catch (error) {
    if (error instanceof CsvError) {
      throw createFileError('quote_unclosed', { rowNumber: Number(error.records) + 1 });
    }
    throw error;
  }
}

export function readCsv(bytes: Buffer): Sheet {
  const text = decodeText(bytes);
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? findDelimiter(text);
  if (!delimiter) {
    throw createFileError('header_missing');
  }
  const rows = parseRows(text.replace(SEPARATOR_LINE, ''), delimiter);
  if (rows.length > MAX_CSV_ROW_COUNT) {
    throw createFileError('too_many_rows');
  }
  return { name: '', isHidden: false, rows, hiddenRowNumbers: new Set(), mergedRanges: new Map() };
}
