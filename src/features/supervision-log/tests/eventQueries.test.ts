import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import {
  listDayDecisions,
  listDayRecords,
  listQueuedDecisions,
} from '../infrastructure/eventQueries';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

function getDay(date: string, utcOffsetMinutes = 480) {
  return { projectId: fixture.projectId, date, utcOffsetMinutes };
}

async function openOfflineWorkspace() {
  const phone = createPhone(fixture.server, fixture.supervisor);
  const workspace = await openTestWorkspace(phone);
  phone.network.isOffline = true;
  return workspace;
}

async function countRecordsByDate(dates: string[], utcOffsetMinutes?: number) {
  const { database } = await openOfflineWorkspace();
  return dates.map(date => listDayRecords(database, getDay(date, utcOffsetMinutes)).length);
}

it('lists standby, patrol and instruction records in the order of the day', async () => {
  fixture.addRecord('instruction', { occurredAt: '2027-03-16T01:50:00.000Z' });
  fixture.addRecord('patrol', { occurredAt: '2027-03-16T01:40:00.000Z' });
  fixture.addRecord('standby');
  fixture.addRecord('qualityCheck');
  const { database } = await openOfflineWorkspace();

  const records = listDayRecords(database, getDay('2027-03-16'));

  expect(records.map(record => record.type)).toEqual(['standby', 'patrol', 'instruction']);
});

it('lists a standby across midnight on both days', async () => {
  fixture.addRecord('standby', {
    extra: { startAt: '2027-03-14T14:00:00.000Z', endAt: '2027-03-14T18:00:00.000Z' },
  });

  expect(await countRecordsByDate(['2027-03-14', '2027-03-15', '2027-03-16'])).toEqual([1, 1, 0]);
});

it('leaves a standby that ends at midnight out of the next day', async () => {
  fixture.addRecord('standby', {
    extra: { startAt: '2027-03-14T14:00:00.000Z', endAt: '2027-03-14T16:00:00.000Z' },
  });

  expect(await countRecordsByDate(['2027-03-14', '2027-03-15'])).toEqual([1, 0]);
});

it('assigns records to days by the offset of the entry, not that of the phone', async () => {
  fixture.addRecord('patrol', { occurredAt: '2027-03-16T01:00:00.000Z' });

  expect(await countRecordsByDate(['2027-03-15', '2027-03-16'], -300)).toEqual([1, 0]);
});

it('includes a patrol that is waiting to upload', async () => {
  const workspace = await openOfflineWorkspace();

  workspace.enqueueWrite(createSubmitRequest(createRecordContent(fixture.workItem, 'patrol')));

  expect(listDayRecords(workspace.database, getDay('2027-03-16'))).toMatchObject([
    { type: 'patrol', outboxState: 'pending' },
  ]);
});

it('lists the decisions of the author alone', async () => {
  const otherSupervisor = fixture.addMember('supervisor', 'Wang Fang');
  fixture.applyAction(fixture.addRecord('qualityCheck'), 'approve', { actor: otherSupervisor });
  fixture.addRecord('firstPiece', { status: 'returned' });
  fixture.addRecord('patrol');
  const { database, userId } = await openOfflineWorkspace();

  expect(listDayDecisions(database, getDay('2027-03-16'), userId)).toMatchObject([
    { serialNo: 'FP-0001', action: 'return' },
  ]);
});

it('includes a decision that is waiting to upload', async () => {
  const record = fixture.addRecord('qualityCheck');
  const workspace = await openOfflineWorkspace();

  workspace.enqueueWrite(createActionRequest(record, 'approve'));

  expect(listQueuedDecisions(workspace.database, getDay('2027-03-16'))).toMatchObject([
    { serialNo: 'QC-0001', action: 'approve' },
  ]);
});
