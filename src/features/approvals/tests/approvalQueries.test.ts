import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { findRecordDetail, listRecordSteps } from '../infrastructure/detailQueries';
import { findNextRecord, getQueuePage } from '../infrastructure/queueQueries';

const FIRST_PAGE = { type: null, limit: 30 };

async function openQueries({ server, project, supervisor }: ProjectFixture) {
  const phone = createPhone(server, supervisor);
  const workspace = await openTestWorkspace(phone);
  phone.network.isOffline = true;
  const scope = [workspace.database, { ...project, role: 'supervisor' }, workspace.userId] as const;
  return { workspace, database: workspace.database, scope };
}

describe('getQueuePage', () => {
  it('orders a resubmitted record by its resubmission', async () => {
    const fixture = createProjectFixture();
    const returned = fixture.addRecord('firstPiece', { title: 'Resubmitted', status: 'returned' });
    fixture.addRecord('qualityCheck', { title: 'Waiting' });
    fixture.applyAction(returned, 'submit');
    const { scope } = await openQueries(fixture);

    expect(getQueuePage(...scope, FIRST_PAGE).entries).toMatchObject([
      { title: 'Waiting', submitterName: 'Li Wei' },
      { title: 'Resubmitted' },
    ]);
  });

  it('leaves out a record with a queued decision', async () => {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('firstPiece');
    const { scope, workspace } = await openQueries(fixture);

    workspace.enqueueWrite(createActionRequest(record, 'approve'));

    expect(getQueuePage(...scope, FIRST_PAGE).totalCount).toBe(0);
  });

  it.each([
    ['qualityCheck', ['qualityCheck']],
    ['briefing', ['firstPiece', 'qualityCheck']],
  ] as const)('applies the filter %s only while it has records', async (type, expectedTypes) => {
    const fixture = createProjectFixture();
    fixture.addRecord('firstPiece');
    fixture.addRecord('qualityCheck');
    const { scope } = await openQueries(fixture);

    const { entries } = getQueuePage(...scope, { type, limit: 30 });

    expect(entries.map(entry => entry.type)).toEqual(expectedTypes);
  });
});

it('offers a submitted record next, before an older reply', async () => {
  const fixture = createProjectFixture();
  fixture.addRecord('instruction', { status: 'replied' });
  const openRecord = fixture.addRecord('firstPiece');
  const expectedRecord = fixture.addRecord('qualityCheck');
  const { scope } = await openQueries(fixture);

  expect(findNextRecord(...scope, openRecord.id)).toMatchObject({
    record: { id: expectedRecord.id },
    remainingCount: 2,
  });
});

describe('findRecordDetail', () => {
  it('keeps the submitted path after the work item is renamed', async () => {
    const fixture = createProjectFixture();
    const { server, admin, workItem } = fixture;
    const record = fixture.addRecord('firstPiece');
    server.callOperation(admin, 'saveWorkItem', {
      id: workItem.id,
      body: { ...workItem, name: 'Crossheads' },
    });
    const { scope } = await openQueries(fixture);

    expect(findRecordDetail(...scope, record.id)).toMatchObject({
      workItemPath: ['River Bridge', 'Pier caps'],
    });
  });

  it('allows no action in an archived project', async () => {
    const fixture = createProjectFixture();
    const record = fixture.addRecord('firstPiece');
    const [database, project, userId] = (await openQueries(fixture)).scope;

    const detail = findRecordDetail(database, { ...project, archived: true }, userId, record.id);

    expect(detail).toMatchObject({ allowedActions: [] });
  });
});

it('shows a first piece’s own state in its step, although another is approved', async () => {
  const fixture = createProjectFixture();
  fixture.addRecord('firstPiece', { status: 'approved' });
  const record = fixture.addRecord('firstPiece', { status: 'returned' });
  const { database } = await openQueries(fixture);

  expect(listRecordSteps(database, record.id).map(step => step.state)).toEqual([
    'missing',
    'returned',
    'missing',
  ]);
});
