import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_FILE_BYTES } from '../../src/work-item-import/limits.js';
import { expectError } from '../support/client.js';
import { buildCsv, buildWorkbook, CLEAN_LINES } from '../support/importFiles.js';
import { createProjectFixture, listResources } from '../support/projects.js';
import { ownerDatabase } from '../support/testServer.js';

const CLEAN_TEXT = CLEAN_LINES.join('\n');
const NODE_COUNT = 9;

let fixture;

beforeEach(async () => {
  fixture = await createProjectFixture();
  await fixture.admin.delete(`/work-items/${fixture.workItem.id}`).expect(204);
});

function postFile(content, { user = fixture.admin, dryRun = false } = {}) {
  return user
    .post(`/projects/${user.projectId}/work-items/import?dryRun=${dryRun}`)
    .attach('file', Buffer.from(content), 'items.csv');
}

function listWorkItems() {
  return listResources(fixture.admin, '/work-items');
}

describe('POST /projects/:id/work-items/import', () => {
  it('stores each node under its parent', async () => {
    await postFile(buildCsv('Tunnel,Lining,Arch,ZK1+000,ZK2+000,007,Casting')).expect(200);

    const [unit, subunit, item] = await listWorkItems();
    expect(subunit).toMatchObject({ level: 'subunit', name: 'Lining', parentId: unit.id });
    expect(item).toMatchObject({
      parentId: subunit.id,
      name: 'Arch',
      alignment: 'Z',
      stakeFrom: 'K1+000',
      stakeTo: 'K2+000',
      code: '007',
      workProcess: 'Casting',
    });
  });

  it('stores nothing in a dry run', async () => {
    const response = await postFile(CLEAN_TEXT, { dryRun: true });

    expect(response.body.nodes).toHaveLength(NODE_COUNT);
    expect(await listWorkItems()).toEqual([]);
  });

  it('stores nothing when one row has an error', async () => {
    const response = await postFile(`${CLEAN_TEXT}\nBridge,,,K1`);

    expect(response.body).toMatchObject({ isApplied: false, errors: [{ rowNumber: 6 }] });
    expect(await listWorkItems()).toEqual([]);
  });

  it('adds nothing for the same file again', async () => {
    await postFile(CLEAN_TEXT);

    const response = await postFile(CLEAN_TEXT);

    expect(response.body.nodes.filter(node => node.isNew)).toEqual([]);
    expect(await listWorkItems()).toHaveLength(NODE_COUNT);
  });

  it('adds each node once for concurrent requests', async () => {
    await Promise.all(Array.from({ length: 4 }, () => postFile(CLEAN_TEXT).expect(200)));

    expect(await listWorkItems()).toHaveLength(NODE_COUNT);
  });

  it('adds only the new row when it extends the span of its parents', async () => {
    await postFile(CLEAN_TEXT);

    await postFile(`${CLEAN_TEXT}\nSubgrade,Earthworks,Earth fill,K2+000,K3+000`);

    expect(await listWorkItems()).toHaveLength(NODE_COUNT + 1);
  });

  it('lists the columns that it ignored', async () => {
    const response = await postFile('No.,Unit,Stake,Remarks\n1,Road,K1+000,');

    expect(response.body.ignoredHeaders).toEqual(['No.', 'Remarks']);
  });

  it('lists the other sheets that have content', async () => {
    const rows = CLEAN_LINES.map(line => line.split(','));

    const response = await postFile(
      await buildWorkbook({ Cover: [['Lot 2']], Items: rows, Sheet3: [[]] }),
    );

    expect(response.body.ignoredSheetNames).toEqual(['Cover']);
  });

  it('returns 413 for a file over 10 MB', async () => {
    expectError(await postFile(Buffer.alloc(MAX_FILE_BYTES + 1)), 413, 'file_too_large');
  });

  it.each(['contractor', 'supervisor'])('returns 403 for a preview by a %s', async role => {
    expectError(
      await postFile(CLEAN_TEXT, { user: fixture[role], dryRun: true }),
      403,
      'forbidden',
    );
  });

  it('returns 422 for a preview in an archived project', async () => {
    await ownerDatabase('projects').where({ id: fixture.project.id }).update({ archived: true });

    expectError(await postFile(CLEAN_TEXT, { dryRun: true }), 422, 'project_archived');
  });
});
