import { createPhone, createProjectFixture, DAY_MS, openTestWorkspace } from '../../../../test';
import { getSummaryFigures, listSelectedRecords } from '../infrastructure/summaryQueries';

let fixture: ReturnType<typeof createProjectFixture>;

beforeEach(() => {
  fixture = createProjectFixture();
});

async function readFigures() {
  const { database, serverClock } = await openTestWorkspace(
    createPhone(fixture.server, fixture.admin),
  );
  return getSummaryFigures(database, fixture.projectId, serverClock.getTimeMs());
}

it("counts approved submissions and not the supervisor's final records", async () => {
  fixture.addRecord('firstPiece', { status: 'approved' });
  fixture.addRecord('briefing');
  fixture.addRecord('patrol');

  expect((await readFigures()).approvedCount).toBe(1);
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
