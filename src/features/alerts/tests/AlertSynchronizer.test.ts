import '../../../shared/i18n/language';
import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  DAY_MS,
  type FakePhone,
  HOUR_MS,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { listPlannedAlerts } from '../infrastructure/alertQueries';
import { AlertSynchronizer } from '../infrastructure/AlertSynchronizer';

let fixture: ProjectFixture;
let phone: FakePhone;

beforeEach(() => {
  fixture = createProjectFixture();
  phone = createPhone(fixture.server, fixture.contractor);
});

function addInstruction(dueInMs: number) {
  return fixture.addRecord('instruction', { dueAt: fixture.server.clock.getTimestamp(dueInMs) });
}

async function openAlerts() {
  const workspace = await openTestWorkspace(phone);
  const synchronizer = new AlertSynchronizer(phone, workspace);
  async function updateAlerts() {
    await synchronizer.updateAlerts(listPlannedAlerts(workspace.database, workspace.userId));
    return phone.alertScheduler.alerts;
  }
  async function submitRecord(attemptCount: number) {
    workspace.enqueueWrite(
      createSubmitRequest(createRecordContent(fixture.workItem, 'qualityCheck')),
    );
    await workspace.syncEngine.push();
    for (let attempt = 1; attempt < attemptCount; attempt += 1)
      await workspace.syncEngine.pushNow();
  }
  return { workspace, synchronizer, updateAlerts, submitRecord };
}

describe('overdue instructions', () => {
  it('schedules an alert for the due time, corrected for a wrong device clock', async () => {
    const { dueAt } = addInstruction(DAY_MS);
    phone.clock.advanceTime(HOUR_MS);
    const { updateAlerts } = await openAlerts();

    const [alert] = await updateAlerts();

    expect(alert?.showAtMs).toBeCloseTo(Date.parse(dueAt!) + HOUR_MS, -4);
  });

  it('alerts the supervisor who issued it', async () => {
    addInstruction(-DAY_MS);
    phone = createPhone(fixture.server, fixture.supervisor);
    const { updateAlerts } = await openAlerts();

    expect(await updateAlerts()).toMatchObject([{ title: 'Instruction SI-0001 is overdue' }]);
  });

  it('does not alert another supervisor', async () => {
    addInstruction(-DAY_MS);
    phone = createPhone(fixture.server, fixture.addMember('supervisor', 'Wang Fang'));
    const { updateAlerts } = await openAlerts();

    expect(await updateAlerts()).toEqual([]);
  });

  it('shows at most five alerts of a backlog', async () => {
    for (let dayCount = 1; dayCount <= 7; dayCount += 1) addInstruction(-dayCount * DAY_MS);
    const { updateAlerts } = await openAlerts();
    await updateAlerts();

    expect(await updateAlerts()).toHaveLength(5);
  });

  it('does not repeat a dismissed alert after a restart', async () => {
    addInstruction(-DAY_MS);
    await (await openAlerts()).updateAlerts();
    phone.alertScheduler.alerts = [];

    expect(await (await openAlerts()).updateAlerts()).toEqual([]);
  });

  it('cancels the alert for a reply that is only queued', async () => {
    const record = addInstruction(DAY_MS);
    const { workspace, updateAlerts } = await openAlerts();
    await updateAlerts();
    phone.network.isOffline = true;

    workspace.enqueueWrite(createActionRequest(record, 'reply', { comment: 'Drain cleared' }));

    expect(await updateAlerts()).toEqual([]);
  });

  it('schedules again an alert that a sign-out cancelled before its time', async () => {
    addInstruction(DAY_MS);
    const { synchronizer, updateAlerts } = await openAlerts();
    await updateAlerts();
    await phone.sessionStorage.clearSession();
    await synchronizer.cancelAlertsIfSignedOut();

    expect(await updateAlerts()).toHaveLength(1);
  });

  it('keeps the alerts when the app closes without a sign-out', async () => {
    addInstruction(DAY_MS);
    const { synchronizer, updateAlerts } = await openAlerts();
    await updateAlerts();

    await synchronizer.cancelAlertsIfSignedOut();

    expect(phone.alertScheduler.alerts).toHaveLength(1);
  });
});

describe('uploads', () => {
  it.each([
    [3, []],
    [4, [{ title: 'An upload keeps failing' }]],
  ])('after %i server errors shows %j', async (attemptCount, expected) => {
    const { submitRecord, updateAlerts } = await openAlerts();
    phone.network.respondWithError(/PUT/, 'internal_error', Infinity);

    await submitRecord(attemptCount);

    expect(await updateAlerts()).toMatchObject(expected);
  });

  it('schedules one reminder, an hour ahead, for everything that is queued offline', async () => {
    const { submitRecord, updateAlerts } = await openAlerts();
    phone.network.isOffline = true;

    await submitRecord(5);
    await submitRecord(5);

    expect(await updateAlerts()).toMatchObject([{ showAtMs: phone.clock.getTimeMs() + HOUR_MS }]);
  });

  it('shows one alert when several uploads keep failing', async () => {
    const { submitRecord, updateAlerts } = await openAlerts();
    phone.network.respondWithError(/PUT/, 'internal_error', Infinity);

    await submitRecord(4);
    await submitRecord(4);

    expect(await updateAlerts()).toHaveLength(1);
  });

  it('reminds of a refused record', async () => {
    const { submitRecord, updateAlerts } = await openAlerts();
    phone.network.respondWithError(/PUT/, 'forbidden');

    await submitRecord(1);

    expect(await updateAlerts()).toMatchObject([{ title: 'An upload was refused' }]);
  });

  it('cancels the reminder once the upload succeeds', async () => {
    const { workspace, submitRecord, updateAlerts } = await openAlerts();
    phone.network.isOffline = true;
    await submitRecord(1);
    await updateAlerts();

    phone.network.isOffline = false;
    await workspace.syncEngine.pushNow();

    expect(await updateAlerts()).toEqual([]);
  });
});

describe('permission', () => {
  it('is not requested while there is nothing to report', async () => {
    fixture.addRecord('instruction');

    await (await openAlerts()).updateAlerts();

    expect(phone.alertScheduler.permission).toBe('undetermined');
  });

  it('is not requested again after a refusal', async () => {
    addInstruction(-DAY_MS);
    phone.alertScheduler.promptAnswer = 'denied';
    const requestPermission = jest.spyOn(phone.alertScheduler, 'requestPermission');
    const { updateAlerts } = await openAlerts();

    await updateAlerts();
    await updateAlerts();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});
