import {
  createCellError,
  findCellErrorCode,
  getCellText,
  getExcerpt,
  type CellValue,
  type Sheet,
} from './cells.js';
import { readCsv } from './csv.js';
import { createFileError } from './errors.js';
import { findStakeColumns, isHeaderRow, isNameHeader, readHeader, type Header } from './header.js';
import { MAX_DATA_ROW_COUNT, MAX_HEADER_ROW_NUMBER } from './limits.js';
import { LEVELS, removePlaceholders, removeTotalLabel, RowResolver, type Row } from './rows.js';
import type { ImportError } from './schemas.js';
import { readWorkbook } from './workbook.js';

const ZIP_SIGNATURE = '504b0304';
/** The container of an .xls file, and of an .xlsx file that has a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const FOOTER_LABEL =
  /^((编制|制表|复核|审核|审批|批准)人?|日期|备?注|说明|(prepared|checked|approved) by|date|notes?) ?[:：]/i;

interface SheetTable {
  sheetName: string;
  rows: Row[];
  hiddenRowNumbers: number[];
  ignoredHeaders: string[];
  errors: ImportError[];
}

export interface Table extends SheetTable {
  ignoredSheetNames: string[];
}

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createFileError('legacy_workbook');
  }
  return signature === ZIP_SIGNATURE ? readWorkbook(bytes) : [readCsv(bytes)];
}

function readRow(
  values: CellValue[],
  rowNumber: number,
  header: Header,
  errors: ImportError[],
): Row {
  const row: Row = {};
  for (const [field, columnIndex] of header.columnIndexByField) {
    const cell = { text: getCellText(values[columnIndex]), rowNumber, columnIndex };
    const errorCode = findCellErrorCode(cell.text, values[columnIndex]);
    if (errorCode) {
      errors.push(createCellError(errorCode, cell));
      row[field] = { ...cell, text: getExcerpt(cell.text) };
    } else if (cell.text !== '') {
      row[field] = cell;
    }
  }
  return row;
}

function getRowKey(row: Row): string {
  return JSON.stringify(Object.entries(row).map(([field, cell]) => [field, cell.text]));
}

/** False for an empty row, a header that each printed page repeats, and a footer. */
function isDataRow(row: Row): boolean {
  const texts = Object.values(removePlaceholders(row)).map(cell => cell.text);
  const hasName = LEVELS.some(level => row[level]);
  const isSubheader = hasName ? isNameHeader(row.unit?.text) : findStakeColumns(texts) !== null;
  return texts.some(text => !FOOTER_LABEL.test(text)) && !isSubheader && !isHeaderRow(texts);
}

/** Reads hidden rows too, as saving the sheet as CSV does: a filter or a collapsed group is a view. */
function readSheetTable({ name, rows, hiddenRowNumbers, mergedRanges }: Sheet): SheetTable | null {
  const headerIndex = rows.slice(0, MAX_HEADER_ROW_NUMBER).findIndex(isHeaderRow);
  if (headerIndex < 0) {
    return null;
  }
  const header = readHeader(rows, headerIndex);
  const { ignoredHeaders } = header;
  const table: SheetTable = {
    sheetName: name,
    rows: [],
    hiddenRowNumbers: [],
    ignoredHeaders,
    errors: [],
  };
  const titleKeys = new Set(
    rows
      .slice(0, headerIndex)
      .map((values, index) => getRowKey(readRow(values, index + 1, header, []))),
  );
  const rowResolver = new RowResolver(mergedRanges);
  for (let rowIndex = headerIndex + 1; rowIndex < rows.length; rowIndex++) {
    const rowNumber = rowIndex + 1;
    const values = rows[rowIndex] ?? [];
    const row = removeTotalLabel(readRow(values, rowNumber, header, table.errors));
    if (isDataRow(row)) {
      table.rows.push(rowResolver.resolveRow(row, rowNumber));
      if (hiddenRowNumbers.has(rowNumber)) {
        table.hiddenRowNumbers.push(rowNumber);
      }
    } else if (row.unit && isHeaderRow(values)) {
      // The title rows repeat directly above a repeated header.
      table.rows.length = table.rows.findLastIndex(other => !titleKeys.has(getRowKey(other))) + 1;
    }
    if (table.rows.length > MAX_DATA_ROW_COUNT) {
      throw createFileError('too_many_rows');
    }
  }
  return table;
}

function hasContent({ rows }: Sheet): boolean {
  return rows.some(row => row.some(value => getCellText(value) !== ''));
}

/** Returns the one visible table of an XLSX or CSV file, or throws an InvalidFileError. */
export async function readTable(bytes: Buffer): Promise<Table> {
  const sheets = await readSheets(bytes);
  const tables = sheets
    .filter(sheet => !sheet.isHidden)
    .flatMap(sheet => readSheetTable(sheet) ?? []);
  const filledTables = tables.filter(({ rows }) => rows.length > 0);
  const [table] = filledTables;
  if (!table) {
    throw createFileError(tables.length === 0 ? 'header_missing' : 'no_rows');
  }
  if (filledTables.length > 1) {
    const sheetNames = filledTables.map(({ sheetName }) => sheetName);
    throw createFileError('several_sheets', { value: getExcerpt(sheetNames.join(', ')) });
  }
  const ignoredSheets = sheets.filter(sheet => sheet.name !== table.sheetName && hasContent(sheet));
  return { ...table, ignoredSheetNames: ignoredSheets.map(sheet => getExcerpt(sheet.name)) };
}
