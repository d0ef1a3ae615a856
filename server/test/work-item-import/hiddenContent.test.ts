import { describe, expect, it } from 'vitest';
import { readTable } from '../../src/work-item-import/table.js';
import {
  buildWorkbook,
  describeFile,
  replaceWorkbookXml,
  SHEET_PATH,
} from '../support/importFiles.js';

const HEADER_ROW = ['Unit', 'Stake'];
const ROAD_ROW = ['Road', 'K1+000'];
const BRIDGE_ROW = ['Bridge', 'K2+000'];

describe('a hidden row', () => {
  async function buildWorkbookWithHiddenRow(row, attributes = 'hidden="1"') {
    const bytes = await buildWorkbook({ Items: [HEADER_ROW, ROAD_ROW, row] });
    return replaceWorkbookXml(bytes, SHEET_PATH, '<row r="3"', `$& ${attributes}`);
  }

  it('is imported', async () => {
    const bytes = await buildWorkbookWithHiddenRow(BRIDGE_ROW);

    expect(await describeFile(bytes)).toContain('Bridge: K2+000~K2+000');
  });

  it.each([
    ['hidden="1"', [3]],
    ['hidden="true" outlineLevel="1"', [3]],
    ['hidden="false" outlineLevel="1"', []],
  ])('with %s is reported as %j', async (attributes, expectedNumbers) => {
    const table = await readTable(await buildWorkbookWithHiddenRow(BRIDGE_ROW, attributes));

    expect(table.hiddenRowNumbers).toEqual(expectedNumbers);
  });

  it('is not reported when it holds no work item', async () => {
    const table = await readTable(await buildWorkbookWithHiddenRow(['Note: draft']));

    expect(table.hiddenRowNumbers).toEqual([]);
  });
});

describe('a hidden sheet', () => {
  async function buildWorkbookWithHiddenSheet(visibleRows) {
    const bytes = await buildWorkbook({ Old: [HEADER_ROW, BRIDGE_ROW], New: visibleRows });
    return replaceWorkbookXml(bytes, 'xl/workbook.xml', 'name="Old"', '$& state="hidden"');
  }

  it('is not imported', async () => {
    const bytes = await buildWorkbookWithHiddenSheet([HEADER_ROW, ROAD_ROW]);

    expect(await describeFile(bytes)).toEqual(['Road: K1+000~K1+000']);
  });

  it('is reported', async () => {
    const table = await readTable(await buildWorkbookWithHiddenSheet([HEADER_ROW, ROAD_ROW]));

    expect(table.ignoredSheetNames).toEqual(['Old']);
  });

  it('does not replace a visible sheet that has no header', async () => {
    const bytes = await buildWorkbookWithHiddenSheet([ROAD_ROW]);

    expect(await describeFile(bytes)).toEqual(['header_missing']);
  });
});
