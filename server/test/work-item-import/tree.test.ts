import { describe, expect, it } from 'vitest';
import { buildCsv, describeFile, planFile } from '../support/importFiles.js';

async function planRows(...rows) {
  return (await planFile(buildCsv(...rows))).nodes;
}

describe('stakes', () => {
  const STAKE_FORMS = [
    ['ZK50+233~ZK53+000', { alignment: 'Z', stakeFrom: 'K50+233', stakeTo: 'K53+000' }],
    ['HK0+129.05～HK0+341.49', { alignment: 'H', stakeFrom: 'K0+129', stakeTo: 'K0+342' }],
    ['K0+503-K1+260', { alignment: '', stakeFrom: 'K0+503', stakeTo: 'K1+260' }],
    ['k44+281.4', { alignment: '', stakeFrom: 'K44+281', stakeTo: 'K44+282' }],
    ['YK1+000至K1+999.5', { alignment: 'Y', stakeFrom: 'K1+000', stakeTo: 'K2+000' }],
  ];

  it.each(STAKE_FORMS)('reads %s from a cell', async (text, expected) => {
    expect(await planRows(`Bridge,,,${text}`)).toMatchObject([expected]);
  });

  it.each(STAKE_FORMS)('reads %s from a name', async (text, expected) => {
    expect(await planRows(`Culvert ${text}`, `${text}路基`)).toMatchObject([expected, expected]);
  });

  it('prefers the stake columns to the name', async () => {
    const [unit] = await planRows('K1+500 Bridge,,,K1+400,K1+600');

    expect(unit).toMatchObject({ stakeFrom: 'K1+400', stakeTo: 'K1+600', adjustments: [] });
  });

  it('gives an item without stakes those of its parent', async () => {
    const lines = await describeFile(buildCsv('Bridge,,,AK0+100,AK0+200', ',Piers,Caps'));

    expect(lines.at(-1)).toBe('Bridge > Piers > Caps: AK0+100~K0+200');
  });

  it('spans both carriageways but no ramp', async () => {
    const [unit] = await planRows('Junction,,Left,ZK5+000', ',,Right,YK6+000', ',,Ramp,AK0+100');

    expect(unit).toMatchObject({ alignment: '', stakeFrom: 'K5+000', stakeTo: 'K6+000' });
  });
});

describe('identity', () => {
  it('puts an item under the parent of that name which contains it', async () => {
    const text = buildCsv('Road,,,K0+000,K1+000', 'Road,,,K1+000,K2+000', 'Road,,Kerb,K0+500');

    expect(await describeFile(text)).toEqual([
      'Road: K0+000~K1+000',
      'Road > Kerb: K0+500~K0+500',
      'Road: K1+000~K2+000',
    ]);
  });

  it('accepts the row of a parent below its children', async () => {
    const text = buildCsv('Road,,Kerb', 'Road,,,K0+000,K1+000');

    expect(await describeFile(text)).toEqual(['Road: K0+000~K1+000', 'Road > Kerb: K0+000~K1+000']);
  });

  it('puts an item whose sub-unit is a slash directly under the unit', async () => {
    const lines = await describeFile(buildCsv('Road,Base,Kerb,K1+000', ',/,Sign,K2+000'));

    expect(lines.at(-1)).toBe('Road > Sign: K2+000~K2+000');
  });

  it('treats typographic and plain punctuation in a name as equal', async () => {
    const nodes = await planRows("King's Road 1-2,,Kerb,K1+000", 'King’s Road 1–2,,Sign,K1+000');

    expect(nodes.map(node => node.level)).toEqual(['unit', 'item', 'item']);
  });

  it('merges rows with the same path and stakes', async () => {
    expect(await planRows('Road,,,K1+000', ',,Kerb', ',,kerb,K01+000')).toHaveLength(2);
  });
});

describe('adjustments', () => {
  it.each([
    ['alignment_moved', 'Z', ['Road,,,ZK1+000']],
    ['decimals_widened', 'K1+000.5 – K2+000', ['Road,,,K1+000.5,K2+000']],
    ['stakes_from_name', 'K1+000', ['Culvert K1+000']],
    ['stakes_inherited', '', ['Road,,,K1+000', ',,Kerb']],
    ['stakes_spanned', '', ['Road,,Kerb,K1+000']],
    ['name_repeated', '', ['Road,,Kerb,K1+000', ',,,K2+000']],
    ['subunit_empty', '', ['Road,Base,Kerb,K1+000', 'Road,,Sign,K1+000']],
    ['rows_merged', '', ['Road,,Kerb,K1+000', 'Road,,Kerb,K1+000']],
    ['process_ignored', 'Curing', ['Road,,Kerb,K1+000,,,Casting', ',,,,,,Curing']],
  ])('reports %s', async (code, value, rows) => {
    const nodes = await planRows(...rows);

    expect(nodes.flatMap(node => node.adjustments)).toContainEqual({ code, value });
  });
});
