import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { InvalidFileError } from '../../src/work-item-import/errors.js';
import { planImport } from '../../src/work-item-import/plan.js';
import { readTable } from '../../src/work-item-import/table.js';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const HEADER = 'Unit,Sub-unit,Item,Start stake,End stake,Code,Process';

export const CLEAN_LINES = [
  HEADER,
  'Subgrade,Earthworks,Earth fill,K0+503,K1+260,001,Compaction',
  'Subgrade,Earthworks,Earth fill,K1+260,K2+000,002,Compaction',
  'Subgrade,Drainage,Side ditch,K0+600,K0+900,003,',
  '青山隧道,Drainage,Side ditch,ZK50+233,ZK53+000,010,模板安装',
];

export function buildCsv(...rows) {
  return [HEADER, ...rows].join('\n');
}

export function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }));
  return writeExcelFile(sheets).toBuffer();
}

export function replaceWorkbookXml(workbookBytes, partPath, pattern, replacement) {
  const parts = unzipSync(workbookBytes);
  const xml = strFromU8(parts[partPath]).replace(pattern, replacement);
  return Buffer.from(zipSync({ ...parts, [partPath]: strToU8(xml) }));
}

/** Plans `content`, which is text or bytes, for an empty project and without a database. */
export async function planFile(content) {
  try {
    const table = await readTable(Buffer.from(content));
    return { nodes: planImport(table, []).map(({ node }) => node), errors: [] };
  } catch (error) {
    if (error instanceof InvalidFileError) {
      return { nodes: [], errors: error.errors };
    }
    throw error;
  }
}

/** Returns one line per node, or per error. */
export async function describeFile(content) {
  const { nodes, errors } = await planFile(content);
  const getPath = ({ parentIndex, name }) =>
    parentIndex === null ? name : `${getPath(nodes[parentIndex])} > ${name}`;
  const nodeLines = nodes.map(node => {
    const stakes = `${node.alignment}${node.stakeFrom}~${node.stakeTo}`;
    return `${getPath(node)}: ${stakes} ${node.code} ${node.workProcess}`;
  });
  const errorLines = errors.map(
    ({ columnLetter, rowNumber, code }) => `${columnLetter ?? ''}${rowNumber ?? ''} ${code}`,
  );
  return [...nodeLines, ...errorLines].map(line => line.trim());
}
