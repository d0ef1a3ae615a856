import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planImport } from '../../src/work-item-import/plan.js';
import { readTable } from '../../src/work-item-import/table.js';
import { workItemInputSchema } from '../../src/work-items/schemas.js';
import { buildCsv, buildWorkbook, CLEAN_LINES, HEADER, planFile } from '../support/importFiles.js';

const SEED = 20_270_109;

const name = fc.constantFrom('', 'Road', 'road', '路基', 'Culvert K1+200');
const stakes = fc.constantFrom('', 'K1+200', 'K0+000~K2+000', 'ZK1+000.5-ZK3+000', 'ak0+120');
const plausibleRow = fc.tuple(name, name, name, stakes);
const arbitraryCell = fc.oneof(
  name,
  stakes,
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[ZK\d+~. -]{1,20}$/),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.boolean(),
);
const arbitraryRows = fc.array(fc.oneof(plausibleRow, fc.array(arbitraryCell)), { maxLength: 5 });

function formatRow(cells) {
  return cells.map(cell => `"${String(cell).replaceAll('"', '""')}"`).join();
}

async function expectValidNodesOrErrors(content) {
  const { nodes, errors } = await planFile(content);
  expect(nodes.length > 0).toBe(errors.length === 0);
  for (const node of nodes) {
    expect(
      workItemInputSchema.safeParse({ ...node, projectId: randomUUID() }).error,
    ).toBeUndefined();
  }
}

function assertProperty(arbitrary, runCount, predicate) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: SEED, numRuns: runCount });
}

it('gives valid nodes or errors for arbitrary CSV cells', () =>
  assertProperty(arbitraryRows, 1000, rows =>
    expectValidNodesOrErrors(buildCsv(...rows.map(formatRow))),
  ));

it('gives valid nodes or errors for arbitrary text after a header', () =>
  assertProperty(fc.string(), 500, text => expectValidNodesOrErrors(buildCsv(text))));

it('gives valid nodes or errors for arbitrary workbook cells', () =>
  assertProperty(arbitraryRows, 50, async rows =>
    expectValidNodesOrErrors(await buildWorkbook({ Items: [HEADER.split(','), ...rows] })),
  ));

it('gives valid nodes or errors for a workbook with a corrupt byte', async () => {
  const bytes = await buildWorkbook({ Items: CLEAN_LINES.map(line => line.split(',')) });

  await assertProperty(fc.nat(bytes.length - 1), 200, index =>
    expectValidNodesOrErrors(Uint8Array.from(bytes).with(index, ~bytes[index])),
  );
});

it('finds nothing new in a sheet that was imported', () =>
  assertProperty(fc.array(plausibleRow, { minLength: 1 }), 500, async rows => {
    const text = buildCsv('Road,,Kerb,K1+000', ...rows.map(formatRow));
    fc.pre((await planFile(text)).errors.length === 0);
    const table = await readTable(Buffer.from(text));
    const storedItems = planImport(table, []).map(({ node, ...ids }) => ({ ...node, ...ids }));

    expect(planImport(table, storedItems).filter(({ node }) => node.isNew)).toEqual([]);
  }));
