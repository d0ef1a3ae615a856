const BYTE_ORDER_MARK = '\uFEFF';
/** Spreadsheets evaluate such a cell even when it is quoted, in some locales also in full width. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

type CsvCell = string | number;

function formatCell(cell: CsvCell): string {
  if (typeof cell === 'number') return String(cell);
  const text = FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return `"${text.replace(/"/g, '""')}"`;
}

/** RFC 4180 text, with the byte order mark that Excel needs to read it as UTF-8. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + rows.map(row => `${row.map(formatCell).join(',')}\r\n`).join('');
}
