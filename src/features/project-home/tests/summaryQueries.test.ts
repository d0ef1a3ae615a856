import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  DAY_MS,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import { getSummaryFigures, listSelectedRecords } from '../infrastructure/summaryQueries';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

function getFigures({ database, serverClock }: Workspace) {
  return getSummaryFigures(database, fixture.projectId, serverClock.getTimeMs());
}

async function readFigures() {
  return getFigures(await openTestWorkspace(createPhone(fixture.server, fixture.admin)));
}

it("counts approved submissions and not the supervisor's final records", async () => {
  fixture.addRecord('firstPiece', { status: 'approved' });
  fixture.addRecord('briefing');
  fixture.addRecord('patrol');

  expect((await readFigures()).approvedCount).toBe(1);
});

it('counts an approval once although both the push and the pull store it', async () => {
  const record = fixture.addRecord('firstPiece');
  const workspace = await openTestWorkspace(createPhone(fixture.server, fixture.supervisor));

  workspace.enqueueWrite(createActionRequest(record, 'approve'));
  await workspace.syncEngine.syncNow();

  expect(getFigures(workspace).approvedCount).toBe(1);
});

it('counts an approval once after a role change downloads the project again', async () => {
  fixture.addRecord('firstPiece', { status: 'approved' });
  const workspace = await openTestWorkspace(createPhone(fixture.server, fixture.contractor));

  fixture.changeRole(fixture.contractor, 'supervisor');
  await workspace.syncEngine.syncNow();

  expect(getFigures(workspace).approvedCount).toBe(1);
});

it('counts only unanswered instructions past their due date as overdue', async () => {
  const { clock } = fixture.server;
  fixture.addRecord('instruction', { dueAt: clock.getTimestamp(-DAY_MS) });
  fixture.addRecord('instruction', { dueAt: clock.getTimestamp(-DAY_MS), status: 'replied' });
  fixture.addRecord('instruction', { dueAt: clock.getTimestamp(DAY_MS) });

  expect((await readFigures()).overdueCount).toBe(1);
});

it('rates the first review of every record that has had one', async () => {
  fixture.addRecord('firstPiece', { status: 'approved' });
  fixture.addRecord('firstPiece', { status: 'returned' });
  fixture.addRecord('firstPiece', { status: 'rejected' });
  const resubmitted = fixture.applyAction(
    fixture.addRecord('briefing', { status: 'returned' }),
    'submit',
  );
  fixture.applyAction(resubmitted, 'approve');
  fixture.addRecord('qualityCheck');

  expect((await readFigures()).passedFirstTimePercentage).toBe(25);
});

it('has no pass rate before the first review', async () => {
  fixture.addRecord('firstPiece');

  expect((await readFigures()).passedFirstTimePercentage).toBeNull();
});

it('lists what did not pass first time, with the latest action first', async () => {
  const returned = fixture.addRecord('briefing', { title: 'Resubmitted', status: 'returned' });
  fixture.addRecord('firstPiece', { title: 'Rejected', status: 'rejected' });
  fixture.addRecord('firstPiece', { title: 'Returned', status: 'returned' });
  fixture.addRecord('firstPiece', { title: 'Passed', status: 'approved' });
  fixture.applyAction(returned, 'submit');
  const { database, serverClock } = await openTestWorkspace(
    createPhone(fixture.server, fixture.admin),
  );

  const records = listSelectedRecords(
    database,
    fixture.projectId,
    'notPassedFirstTime',
    serverClock.getTimeMs(),
    30,
  );

  expect(records.map(record => record.title)).toEqual(['Resubmitted', 'Returned', 'Rejected']);
});
