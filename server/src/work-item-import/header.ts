import { createCellError, getCellText, getExcerpt, type CellValue } from './cells.js';
import { InvalidFileError } from './errors.js';
import { MAX_HEADER_COLUMN_COUNT } from './limits.js';
import { LEVELS } from './rows.js';
import { containsStake } from './stakes.js';

/** In the form that `normalizeHeader` returns. */
const HEADERS_BY_FIELD = {
  unit: ['unit', 'unitname', '单位工程', '单位工程名称'],
  subunit: ['subunit', 'subunitname', '分部工程', '分部工程名称'],
  item: ['item', 'itemname', 'workitem', '分项工程', '分项工程名称'],
  start: [
    'startstake',
    'fromstake',
    'stakefrom',
    'startchainage',
    '起点桩号',
    '起始桩号',
    '起点里程',
  ],
  end: ['endstake', 'tostake', 'staketo', 'endchainage', '终点桩号', '终止桩号', '终点里程'],
  range: [
    'stake',
    'stakes',
    'range',
    'stakerange',
    'chainage',
    '桩号',
    '起止桩号',
    '起讫桩号',
    '桩号范围',
    '里程桩号',
    '起止里程',
    '起讫里程',
  ],
  code: ['code', '编号', '编码'],
  process: ['process', 'workprocess', '工序'],
};

export type Field = keyof typeof HEADERS_BY_FIELD;

/** These may also head dates, so they count only where no full header does. */
const SHORT_HEADERS_BY_FIELD = {
  start: ['start', 'from', '起点', '起'],
  end: ['end', 'to', '终点', '止', '讫'],
};

const NAME_HEADERS = ['name', '名称', '工程名称'];

const FIELD_BY_HEADER = new Map(
  Object.entries(HEADERS_BY_FIELD).flatMap(([field, headers]) =>
    headers.map(header => [header, field as Field]),
  ),
);

export interface Header {
  columnIndexByField: Map<Field, number>;
  ignoredHeaders: string[];
}

/** Drops width, case, punctuation and a remark in parentheses. */
function normalizeHeader(value?: CellValue): string {
  return getExcerpt(getCellText(value))
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*\)|[^\p{Letter}\p{Number}]/gu, '');
}

function listHeaders(row: CellValue[]): string[] {
  return row.slice(0, MAX_HEADER_COLUMN_COUNT).map(normalizeHeader);
}

export function isHeaderRow(row: CellValue[]): boolean {
  const fields = new Set(listHeaders(row).flatMap(header => FIELD_BY_HEADER.get(header) ?? []));
  return fields.has('unit') && fields.size > 1;
}

export function isNameHeader(value?: CellValue): boolean {
  return NAME_HEADERS.includes(normalizeHeader(value));
}

/** Finds Start and End, as in the second row of a header whose stake cell spans two columns. */
export function findStakeColumns(row: CellValue[]): { start: number; end: number } | null {
  const headers = listHeaders(row);
  const findColumn = (field: 'start' | 'end'): number =>
    headers.findIndex(
      header =>
        SHORT_HEADERS_BY_FIELD[field].includes(header) || FIELD_BY_HEADER.get(header) === field,
    );
  const columns = { start: findColumn('start'), end: findColumn('end') };
  return columns.start >= 0 && columns.end >= 0 ? columns : null;
}

/** Finds start and end columns that have no full header of their own. */
function inferStakeColumns(
  [headerRow = [], ...rows]: CellValue[][],
  rangeIndex: number | undefined,
): { start: number; end: number } | null {
  if (rangeIndex === undefined) {
    return findStakeColumns(headerRow) ?? findStakeColumns(rows[0] ?? []);
  }
  const end = rangeIndex + 1;
  const isMerged =
    getCellText(headerRow[end]) === '' && rows.some(row => containsStake(getCellText(row[end])));
  return isMerged ? { start: rangeIndex, end } : null;
}

/** Handles a level whose header spans two columns, which the next row calls Code and Name. */
function applyLevelSubheaders(
  columnIndexByField: Map<Field, number>,
  [headerRow = [], subheaderRow = []]: CellValue[][],
): void {
  for (const level of LEVELS) {
    const firstIndex = columnIndexByField.get(level);
    if (firstIndex === undefined || getCellText(headerRow[firstIndex + 1]) !== '') {
      continue;
    }
    const indexes = [firstIndex, firstIndex + 1];
    const nameIndex = indexes.find(index => isNameHeader(subheaderRow[index]));
    const codeIndex = indexes.find(
      index => FIELD_BY_HEADER.get(normalizeHeader(subheaderRow[index])) === 'code',
    );
    columnIndexByField.set(level, nameIndex ?? firstIndex);
    if (level === 'item' && codeIndex !== undefined) {
      columnIndexByField.set('code', codeIndex);
    }
  }
}

export function readHeader(rows: CellValue[][], rowIndex: number): Header {
  const columnIndexByField = new Map<Field, number>();
  const ignoredCells = [];
  const headerRow = rows[rowIndex]?.slice(0, MAX_HEADER_COLUMN_COUNT) ?? [];
  for (const [columnIndex, value] of headerRow.entries()) {
    const cell = { text: getCellText(value), rowNumber: rowIndex + 1, columnIndex };
    const field = FIELD_BY_HEADER.get(normalizeHeader(value));
    if (!field) {
      ignoredCells.push(cell);
    } else if (columnIndexByField.has(field)) {
      throw new InvalidFileError([createCellError('column_repeated', cell)]);
    } else {
      columnIndexByField.set(field, columnIndex);
    }
  }

  applyLevelSubheaders(columnIndexByField, rows.slice(rowIndex));
  if (!columnIndexByField.has('start') || !columnIndexByField.has('end')) {
    const columns = inferStakeColumns(rows.slice(rowIndex), columnIndexByField.get('range'));
    if (columns) {
      columnIndexByField.set('start', columns.start).set('end', columns.end).delete('range');
    }
  }
  const usedIndexes = [...columnIndexByField.values()];
  const ignoredHeaders = ignoredCells
    .filter(cell => cell.text !== '' && !usedIndexes.includes(cell.columnIndex))
    .map(cell => getExcerpt(cell.text));
  return { columnIndexByField, ignoredHeaders };
}
