import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  buildCsv,
  buildWorkbook,
  CLEAN_LINES,
  describeFile,
  HEADER,
} from '../support/importFiles.js';

const CLEAN_TEXT = CLEAN_LINES.join('\n');
const CLEAN_ROWS = CLEAN_LINES.map(line => line.split(','));
const CLEAN_TREE = [
  'Subgrade: K0+503~K2+000',
  'Subgrade > Earthworks: K0+503~K2+000',
  'Subgrade > Earthworks > Earth fill: K0+503~K1+260 001 Compaction',
  'Subgrade > Earthworks > Earth fill: K1+260~K2+000 002 Compaction',
  'Subgrade > Drainage: K0+600~K0+900',
  'Subgrade > Drainage > Side ditch: K0+600~K0+900 003',
  '青山隧道: ZK50+233~K53+000',
  '青山隧道 > Drainage: ZK50+233~K53+000',
  '青山隧道 > Drainage > Side ditch: ZK50+233~K53+000 010 模板安装',
];

function replaceHeader(header) {
  return CLEAN_TEXT.replace(HEADER, header);
}

function joinStakeColumns(header, separator) {
  return CLEAN_TEXT.replace('Start stake,End stake', header).replace(
    /(?<=\+\d{3}),(?=Z?K)/g,
    separator,
  );
}

const TEXT_BY_FORM = {
  'no irregularity': CLEAN_TEXT,
  'title rows': `Work breakdown; contract 2\nUnit\n\n${CLEAN_TEXT}`,
  'empty rows': CLEAN_LINES.join('\n\n,,,,,,\n'),
  'extra columns': CLEAN_LINES.map((line, index) => `${index || 'No.'},${line},Note`).join('\n'),
  'reversed columns': CLEAN_ROWS.map(row => row.toReversed().join()).join('\n'),
  'upper-case headers': replaceHeader(HEADER.toUpperCase()),
  'lower-case stakes': CLEAN_TEXT.replace(/Z?K\d/g, text => text.toLowerCase()),
  'a parent in another case': CLEAN_TEXT.replace('Subgrade,Drainage', 'SUBGRADE,Drainage'),
  'a parent with a final period': CLEAN_TEXT.replace('Subgrade,Drainage', 'Subgrade.,Drainage'),
  'empty parent cells': buildCsv(
    CLEAN_LINES[1],
    CLEAN_LINES[2].replace('Subgrade,Earthworks', ','),
    CLEAN_LINES[3].replace('Subgrade', ''),
    CLEAN_LINES[4],
  ),
  'parents on rows of their own': CLEAN_TEXT.replace('青山隧道,Drainage', '青山隧道\n,Drainage\n,'),
  semicolons: CLEAN_TEXT.replaceAll(',', ';'),
  tabs: CLEAN_TEXT.replaceAll(',', '\t'),
  'tabs and an empty parent cell': CLEAN_TEXT.replace('Subgrade,Dr', ',Dr').replaceAll(',', '\t'),
  'a byte order mark': `\uFEFF${CLEAN_TEXT}`,
  CRLF: CLEAN_LINES.join('\r\n'),
  'a sep= line': `sep=;\r\n${CLEAN_TEXT.replaceAll(',', ';')}`,
  'quoted cells': CLEAN_ROWS.map(row => `"${row.join('", "')}"`).join('\n'),
  'padded cells': CLEAN_TEXT.replaceAll(',', '\u00a0, '),
  'a dash for no value': CLEAN_TEXT.replace('003,', '003,—'),
  'ditto marks': CLEAN_TEXT.replace(CLEAN_LINES[2], '同上,〃,Earth fill,K1+260,K2+000,002,Ditto'),
  'a footer': `${CLEAN_TEXT}\n编制：张三,,复核：李四\nNote: stakes follow the 2026 design`,
  'rows of totals': [...CLEAN_LINES.toSpliced(3, 0, ',,小 计', ',Subtotal'), 'Total:'].join('\n'),
  'totals beside their parents': CLEAN_TEXT.replace(
    CLEAN_LINES[3],
    'Subgrade,Earthworks,Subtotal,/,/\n$&\nSubgrade,合计',
  ),
  'a total that starts its unit': CLEAN_TEXT.replace('青山隧道', '青山隧道,合计\n'),
  'a note below a unit that has the title as its name': `青山隧道\n${CLEAN_TEXT.replace(
    '青山隧道',
    '$&\nNote: left bore only\n',
  )}`,
  'a repeated header': CLEAN_LINES.toSpliced(3, 0, HEADER).join('\n'),
  'a repeated title and header': ['Title', ...CLEAN_LINES.toSpliced(3, 0, 'Title', HEADER)].join(
    '\n',
  ),
  'full-width headers': CLEAN_TEXT.replace('Unit,Sub-unit', 'Ｕｎｉｔ,\u3000Ｓｕｂ－ｕｎｉｔ '),
  'full-width stakes': CLEAN_TEXT.replace('K0+503', 'Ｋ０＋５０３'),
  'Chinese headers': replaceHeader(
    '单位工程,分 部 工 程,分项工程,起点桩号,终点桩号,编号,工序（选填）',
  ),
  'a header of two rows': replaceHeader('单位工程,分部工程,分项工程,桩号,,编号,工序\n,,,起点,终点'),
  'a range column with ~': joinStakeColumns('桩号', '~'),
  'a range column with ～': joinStakeColumns('起止桩号', '～'),
  'a range column with -': joinStakeColumns('Stake range', '-'),
  'a range column with "to"': joinStakeColumns('Stakes', ' to '),
};

describe('a CSV file', () => {
  it.each(Object.entries(TEXT_BY_FORM))('gives the clean tree with %s', async (_form, text) => {
    expect(await describeFile(text)).toEqual(CLEAN_TREE);
  });

  it('reads a work item named Total that has stakes', async () => {
    const text = buildCsv('Service areas,,Total,K1+000');

    expect(await describeFile(text)).toContain('Service areas > Total: K1+000~K1+000');
  });

  it('reads levels that have a code column and a name column each', async () => {
    const text = [
      '单位工程,,分项工程,,桩号',
      '编号,名称,编号,名称',
      '01,路基,0101,填方,K1+000~K2+000',
    ].join('\n');

    expect(await describeFile(text)).toEqual([
      '路基: K1+000~K2+000',
      '路基 > 填方: K1+000~K2+000 0101',
    ]);
  });
});

describe('a workbook', () => {
  it('is read as LibreOffice saves it, with formulas and merged headers, names and stakes', async () => {
    const bytes = await readFile(new URL('libreOfficeWorkbook.xlsx', import.meta.url));

    expect(await describeFile(bytes)).toEqual([
      '路基工程: K1+200~K3+420',
      '路基工程 > 土石方: K1+200~K2+000',
      '路基工程 > 土石方 > 土方路基: K1+200~K2+000 0101 碾压',
      '路基工程 > 土石方 > 软基处理: K1+200~K2+000 0102 碾压',
      '路基工程 > 排水工程: K2+000~K3+101',
      '路基工程 > 排水工程 > 边沟: K2+000~K2+600 0103 砌筑',
      '路基工程 > 排水工程 > 边沟: K2+600~K3+101 0104 砌筑',
      '路基工程 > K3+420 盖板涵: K3+420~K3+420 0105',
      '青山隧道: ZK50+233~K53+000',
      '青山隧道 > 洞身衬砌: ZK50+233~K53+000',
      '青山隧道 > 洞身衬砌 > 喷射混凝土: ZK50+233~K53+000 0201',
      '青山隧道 > 洞身衬砌 > 仰拱: ZK50+233~K53+000 0202',
    ]);
  });

  it('gives a merged stake cell to the rows that it covers and to no other', async () => {
    const bytes = await buildWorkbook({
      Items: [
        ['Unit', 'Item', 'Stakes'],
        ['Road', null, 'K0+000~K9+000'],
        [null, 'Kerb', { value: 'K1+000~K2+000', rowSpan: 2 }],
        [null, 'Drain', null],
        [null, 'Fence', null],
      ],
    });

    expect((await describeFile(bytes)).slice(2)).toEqual([
      'Road > Drain: K1+000~K2+000',
      'Road > Fence: K0+000~K9+000',
    ]);
  });

  it('keeps a merged sub-unit when every row names the unit', async () => {
    const rows = structuredClone(CLEAN_ROWS);
    rows[1][1] = { value: 'Earthworks', rowSpan: 2 };
    rows[2][1] = null;
    const bytes = await buildWorkbook({ Items: rows });

    expect(await describeFile(bytes)).toEqual(CLEAN_TREE);
  });

  it('gives the clean tree after a cover sheet', async () => {
    const bytes = await buildWorkbook({ Cover: [['Contract 2']], Items: CLEAN_ROWS });

    expect(await describeFile(bytes)).toEqual(CLEAN_TREE);
  });

  it('reads numbers that are formatted as a stake or with leading zeros', async () => {
    const stake = { value: 50_233, format: '\\K0\\+000' };
    const code = { value: 7, format: '000' };
    const bytes = await buildWorkbook({
      Items: [
        ['Unit', 'Stake', 'Code'],
        ['Road', stake, code],
      ],
    });

    expect(await describeFile(bytes)).toEqual(['Road: K50+233~K50+233 007']);
  });

  it.each(['0.00', '0.00_ '])('keeps the trailing zero of a code in format %j', async format => {
    const bytes = await buildWorkbook({
      Items: [
        ['Unit', 'Stake', 'Code'],
        ['Road', 'K1+000', { value: 1.1, format }],
      ],
    });

    expect(await describeFile(bytes)).toEqual(['Road: K1+000~K1+000 1.10']);
  });

  it('gives the clean tree with merged parent cells', async () => {
    const [header, first, second, third, fourth] = CLEAN_ROWS;
    const bytes = await buildWorkbook({
      Items: [
        header,
        [{ value: 'Subgrade', rowSpan: 3 }, { value: 'Earthworks', rowSpan: 2 }, ...first.slice(2)],
        [null, null, ...second.slice(2)],
        [null, ...third.slice(1)],
        fourth,
      ],
    });

    expect(await describeFile(bytes)).toEqual(CLEAN_TREE);
  });
});
