import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  openTestWorkspace,
} from '../../../../test';
import { listDocumentGroups, MIN_COMMON_MATCH_COUNT } from '../infrastructure/groupQueries';

it('counts the approved records of a work item by type', async () => {
  const { server, admin, projectId, addRecord } = createProjectFixture();
  addRecord('qualityCheck', { status: 'approved' });
  addRecord('qualityCheck', { status: 'approved' });
  addRecord('qualityCheck', { status: 'returned' });
  addRecord('firstPiece', { status: 'approved' });
  const { database } = await openTestWorkspace(createPhone(server, admin));

  expect(listDocumentGroups(database, projectId, '', 30)).toMatchObject([
    {
      ancestorNames: ['River Bridge'],
      typeCounts: [
        { type: 'firstPiece', count: 1 },
        { type: 'qualityCheck', count: 2 },
      ],
    },
  ]);
});

it('leaves out an approval that the server has not confirmed', async () => {
  const { server, supervisor, projectId, addRecord } = createProjectFixture();
  const record = addRecord('qualityCheck');
  const phone = createPhone(server, supervisor);
  const workspace = await openTestWorkspace(phone);
  phone.network.isOffline = true;

  workspace.enqueueWrite(createActionRequest(record, 'approve'));

  expect(listDocumentGroups(workspace.database, projectId, '', 30)).toEqual([]);
});

it('finds a group by a record that was approved after its first one', async () => {
  const { server, admin, projectId, addRecord } = createProjectFixture();
  addRecord('qualityCheck', { status: 'approved' });
  const { database, syncEngine } = await openTestWorkspace(createPhone(server, admin));
  addRecord('qualityCheck', { status: 'approved', title: 'Honeycomb repair' });

  await syncEngine.syncNow();

  expect(listDocumentGroups(database, projectId, 'honeycomb', 30)).toHaveLength(1);
});

it('finds every group that has a common word', async () => {
  const { server, admin, projectId, addRecord, addWorkItem } = createProjectFixture();
  const expectedCount = MIN_COMMON_MATCH_COUNT + 1;
  addRecord('patrol', { title: 'Night round' });
  for (let index = 0; index < expectedCount; index += 1) {
    const workItem = addWorkItem({ name: `Culvert ${index}` });
    addRecord('patrol', { title: 'Morning round', workItemId: workItem.id });
  }
  const { database } = await openTestWorkspace(createPhone(server, admin));

  expect(listDocumentGroups(database, projectId, 'morning', 300)).toHaveLength(expectedCount);
});

it('finds no group by a record that is not approved', async () => {
  const { server, admin, projectId, addRecord } = createProjectFixture();
  addRecord('qualityCheck', { status: 'approved' });
  addRecord('qualityCheck', { title: 'Honeycomb repair' });
  const { database } = await openTestWorkspace(createPhone(server, admin));

  expect(listDocumentGroups(database, projectId, 'honeycomb', 30)).toEqual([]);
});

it('finds no group by a record of another project', async () => {
  const { server, admin, addRecord } = createProjectFixture();
  addRecord('qualityCheck', { status: 'approved', title: 'Honeycomb repair' });
  const { database } = await openTestWorkspace(createPhone(server, admin));

  expect(listDocumentGroups(database, 'other-project-id', 'honeycomb', 30)).toEqual([]);
});

it.each([
  ['pier caps', 1],
  ['river', 1],
  ['K3+000', 1],
  ['honeycomb', 1],
  ['qc-0001', 1],
  ['%', 0],
  ['*', 0],
  ['[h]', 0],
  ['tunnel', 0],
])('finds for %j %i groups', async (searchText, expected) => {
  const { server, admin, projectId, addRecord } = createProjectFixture();
  addRecord('qualityCheck', { status: 'approved', title: 'Honeycomb repair' });
  const { database } = await openTestWorkspace(createPhone(server, admin));

  expect(listDocumentGroups(database, projectId, searchText, 30)).toHaveLength(expected);
});
