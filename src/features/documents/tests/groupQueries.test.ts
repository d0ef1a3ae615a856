import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  openTestWorkspace,
} from '../../../../test';
import { listDocumentGroups } from '../infrastructure/groupQueries';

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

it.each([
  ['pier caps', 1],
  ['river', 1],
  ['K3+000', 1],
  ['honeycomb', 1],
  ['qc-0001', 1],
  ['%', 0],
  ['tunnel', 0],
])('finds for %j %i groups', async (searchText, expected) => {
  const { server, admin, projectId, addRecord } = createProjectFixture();
  addRecord('qualityCheck', { status: 'approved', title: 'Honeycomb repair' });
  const { database } = await openTestWorkspace(createPhone(server, admin));

  expect(listDocumentGroups(database, projectId, searchText, 30)).toHaveLength(expected);
});
