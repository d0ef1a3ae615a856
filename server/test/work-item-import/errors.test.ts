import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { MAX_DATA_ROW_COUNT, MAX_UNPACKED_BYTES } from '../../src/work-item-import/limits.js';
import {
  buildCsv,
  buildWorkbook,
  describeFile,
  HEADER,
  planFile,
  replaceWorkbookXml,
  SHEET_PATH,
} from '../support/importFiles.js';

const ROWS = [
  ['Unit', 'Stake', 'Code'],
  ['Road', 'K1+000', '01'],
];

async function buildWorkbookWithRow(rowXml) {
  const bytes = await buildWorkbook({ Items: ROWS });
  return replaceWorkbookXml(bytes, SHEET_PATH, '</sheetData>', `${rowXml}$&`);
}

describe('a cell error', () => {
  it.each([
    ['D2 stake_invalid', ['Road,,,K12+50,K13+000']],
    ['E2 stake_invalid', ['Road,,Kerb,K12+000,12.34']],
    ['D2 stake_invalid', ['Road,,,K9999+999.5']],
    ['E2 start_missing', ['Road,,,,K1+000']],
    ['E2 stakes_reversed', ['Road,,,K2+000,K1+000']],
    ['E2 alignment_mismatch', ['Road,,,ZK1+000,YK2+000']],
    ['A2 stakes_missing', ['Road,Base,Kerb']],
    ['A2 name_stakes_ambiguous', ['Culverts K1+000 and K2+000']],
    ['A2 name_stakes_ambiguous', ['Wall K1+000~250']],
    ['C2 unit_missing', [',,Kerb,K1+000']],
    ['F3 name_missing', ['Road,,,K1+000', ',,,,,07']],
    ['F3 code_conflict', ['Road,,Pile,K1+000,,01', ',,Pile,K1+000,,02']],
    ['B2 formula_error', ['Road,#N/A,Kerb,K1+000']],
    ['A2 text_too_long', [`${'a'.repeat(201)},,,K1+000`]],
    ['A2 text_invalid', ['Ro\0ad,,,K1+000']],
    ['A2 text_invalid', ['Ro\uFFFDad,,,K1+000']],
    ['3 quote_unclosed', ['Road,,,K1+000', '"Bridge,,,K2+000']],
  ])('is reported as %s', async (expectedLine, rows) => {
    expect(await describeFile(buildCsv(...rows))).toEqual([expectedLine]);
  });

  it.each([
    ['an error value', '<c r="B3" t="e"><f>#REF!</f><v>#REF!</v></c>'],
    ['no stored result', '<c r="B3"><f>B2</f><v></v></c>'],
  ])('is reported for a formula with %s', async (_description, cellXml) => {
    const bytes = await buildWorkbookWithRow(`<row r="3">${cellXml}</row>`);

    expect(await describeFile(bytes)).toEqual(['B3 formula_error']);
  });

  it('does not hide the errors after it', async () => {
    const text = buildCsv('Road', 'Bridge,,,K1', 'Tunnel,,,K2+000,K1+000');

    expect(await describeFile(text)).toEqual([
      'A2 stakes_missing',
      'D3 stake_invalid',
      'E4 stakes_reversed',
    ]);
  });

  it('has the address and value that a spreadsheet shows', async () => {
    const { errors } = await planFile(`sep=,\n"Title on\ntwo lines"\n\n${buildCsv('Road,,,K1+5')}`);

    expect(errors).toEqual([
      { code: 'stake_invalid', rowNumber: 4, columnLetter: 'D', value: 'K1+5' },
    ]);
  });

  it('names a code that Excel converted to a date', async () => {
    const dateCell = { value: new Date('2027-01-02'), format: 'm-d' };
    const bytes = await buildWorkbook({ Items: [[], ROWS[0], ['Road', 'K1+000', dateCell]] });

    expect(await describeFile(bytes)).toEqual(['C3 cell_is_date']);
  });
});

describe('a file error', () => {
  it.each([
    ['an .xls file', 'legacy_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['GBK text', 'not_utf8', Buffer.from('b5a5cebbb9a4b3cc', 'hex')],
    ['UTF-16 text', 'not_utf8', Buffer.from(`\uFEFF${HEADER}`, 'utf16le')],
    ['an archive that is no workbook', 'workbook_invalid', zipSync({ 'a.txt': strToU8('a') })],
    ['an empty file', 'header_missing', ''],
    ['a header alone', 'no_rows', HEADER],
    ['a column that appears twice', 'H1 column_repeated', `${HEADER},编号`],
    ['20,001 rows', 'too_many_rows', buildCsv('Road,,,K1+000,,,\n'.repeat(MAX_DATA_ROW_COUNT + 1))],
  ])('reports %s as %s', async (_description, expectedLine, content) => {
    expect(await describeFile(content)).toEqual([expectedLine]);
  });

  it('reports a truncated workbook', async () => {
    const bytes = await buildWorkbook({ Items: ROWS });

    expect(await describeFile(bytes.subarray(0, 900))).toEqual(['workbook_invalid']);
  });

  it('names the sheets when several hold work items', async () => {
    const { errors } = await planFile(await buildWorkbook({ Old: ROWS, New: ROWS }));

    expect(errors).toMatchObject([{ code: 'several_sheets', value: 'Old, New' }]);
  });

  it('refuses a workbook that unpacks past the limit', async () => {
    const bytes = zipSync({ [SHEET_PATH]: new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 });

    expect(await describeFile(bytes)).toEqual(['workbook_too_large']);
  });

  it('refuses a workbook with a value in its last cell', async () => {
    const bytes = await buildWorkbookWithRow(
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    );

    expect(await describeFile(bytes)).toEqual(['workbook_too_large']);
  });
});
