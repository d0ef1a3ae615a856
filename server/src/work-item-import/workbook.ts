import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { getColumnNumber, type Sheet } from './cells.js';
import { createFileError, InvalidFileError } from './errors.js';
import { MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELL_COUNT } from './limits.js';
import { applyPaddingFormats, readPaddingFormats } from './numberFormats.js';

/** DEFLATE expands about 1,000 times at most, which bounds the output of one step. */
const INFLATE_STEP_BYTES = 8_192;
const WORKBOOK_PART_PATH = /^xl\/(?!externalLinks\/).*\.(xml|rels)$/;
const REFERENCE_ATTRIBUTE = /(?<!xmlns)[\s:]r\s*=\s*["']([A-Z]{0,3})([^"']*)/g;

/** Counts the bytes as they inflate, because the sizes that an archive declares may be false. */
function unpackParts(bytes: Buffer): Record<string, Buffer> {
  const partsByPath: Record<string, Buffer> = {};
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
        partsByPath[entry.name] = Buffer.concat(chunks);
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
  return partsByPath;
}

/** read-excel-file allocates a sheet's whole grid, so one distant cell could exhaust the memory. */
function countGridCells(part: Buffer): number {
  if (!part.includes('sheetData')) {
    return 0;
  }
  const xml = part.toString();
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

function formatPaddedNumbers(parts: Record<string, Buffer>): Record<string, Buffer> {
  const formatByStyle = readPaddingFormats(parts['xl/styles.xml']?.toString() ?? '');
  if (formatByStyle.size === 0) {
    return parts;
  }
  return Object.fromEntries(
    Object.entries(parts).map(([path, part]) => [
      path,
      Buffer.from(applyPaddingFormats(part.toString(), formatByStyle)),
    ]),
  );
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const parts = formatPaddedNumbers(unpackParts(bytes));
    const cellCount = Object.values(parts).reduce((total, part) => total + countGridCells(part), 0);
    if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
      throw createFileError('workbook_too_large');
    }
    // Repacked without compression, so that the library reads only what was measured.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    throw error instanceof InvalidFileError ? error : createFileError('workbook_invalid');
  }
}
