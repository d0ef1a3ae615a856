import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { getColumnNumber, type Sheet } from './cells.js';
import { createFileError, InvalidFileError } from './errors.js';
import { MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELL_COUNT } from './limits.js';
import { applyPaddingFormats, readPaddingFormats } from './numberFormats.js';
import {
  convertFormulaErrors,
  listSheetTabs,
  readHiddenRowNumbers,
  readMergedRanges,
} from './workbookXml.js';

/** DEFLATE expands about 1,000 times at most, which bounds the output of one step. */
const INFLATE_STEP_BYTES = 8_192;
const WORKBOOK_PART_PATH = /^xl\/(?!externalLinks\/).*\.(xml|rels)$/;
const REFERENCE_ATTRIBUTE = /(?<!xmlns)[\s:]r\s*=\s*["']([A-Z]{0,3})([^"']*)/g;

/** Counts the bytes as they inflate, because the sizes that an archive declares may be false. */
function unpackParts(bytes: Buffer): Map<string, string> {
  const xmlByPath = new Map<string, string>();
  let unpackedBytes = 0;
  const archive = new Unzip(entry => {
    if (!WORKBOOK_PART_PATH.test(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) {
        xmlByPath.set(entry.name, Buffer.concat(chunks).toString());
      }
    };
    entry.start();
  });
  archive.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += INFLATE_STEP_BYTES) {
    const endOffset = offset + INFLATE_STEP_BYTES;
    archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw createFileError('workbook_too_large');
    }
  }
  return xmlByPath;
}

/** read-excel-file allocates a sheet's whole grid, so one distant cell could exhaust the memory. */
function countGridCells(xml: string): number {
  if (!xml.includes('sheetData')) {
    return 0;
  }
  let rowCount = xml.match(/<(\w+:)?row\b/g)?.length ?? 0;
  let columnCount = 1;
  for (const [, columnLetters = '', rowNumber] of xml.matchAll(REFERENCE_ATTRIBUTE)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnLetters));
  }
  if (Number.isNaN(rowCount)) {
    throw createFileError('workbook_invalid');
  }
  return rowCount * columnCount;
}

/** Makes each cell hold what a spreadsheet application shows for it. */
function convertCells(xmlByPath: Map<string, string>): Map<string, string> {
  const formatByStyle = readPaddingFormats(xmlByPath.get('xl/styles.xml') ?? '');
  return new Map(
    Array.from(xmlByPath, ([path, xml]) => [
      path,
      applyPaddingFormats(convertFormulaErrors(xml), formatByStyle),
    ]),
  );
}

/** Packs without compression, so that read-excel-file reads only what was measured. */
function packParts(xmlByPath: Map<string, string>): Buffer {
  const entries = Array.from(xmlByPath, ([path, xml]) => [path, Buffer.from(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const xmlByPath = convertCells(unpackParts(bytes));
    const cellCount = [...xmlByPath.values()].reduce(
      (total, xml) => total + countGridCells(xml),
      0,
    );
    if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
      throw createFileError('workbook_too_large');
    }
    const tabs = listSheetTabs(xmlByPath);
    // Tabs that share one part would multiply the work that the limits allow.
    const existingPaths = tabs.map(tab => tab.path).filter(path => xmlByPath.has(path));
    if (new Set(existingPaths).size < existingPaths.length) {
      throw createFileError('workbook_invalid');
    }
    const sheets = await readExcelFile(packParts(xmlByPath));
    // A chart sheet has no `data`.
    return sheets.map(({ sheet, data = [] }, index) => {
      const { path = '', isHidden = false } = tabs[index] ?? {};
      const sheetXml = xmlByPath.get(path) ?? '';
      return {
        name: sheet,
        isHidden,
        rows: data,
        hiddenRowNumbers: readHiddenRowNumbers(sheetXml),
        mergedRanges: readMergedRanges(sheetXml),
      };
    });
  } catch (error) {
    throw error instanceof InvalidFileError ? error : createFileError('workbook_invalid');
  }
}
