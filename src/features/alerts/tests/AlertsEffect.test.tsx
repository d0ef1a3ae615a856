import {
  createPhone,
  createProjectFixture,
  DAY_MS,
  flushUpdates,
  pressButton,
  renderApp,
} from '../../../../test';

async function renderWithOverdueInstruction() {
  const { server, admin, contractor, addRecord } = createProjectFixture();
  const record = addRecord('instruction', { dueAt: server.clock.getTimestamp(-DAY_MS) });
  const phone = createPhone(server, contractor);
  const app = await renderApp(phone, 'Profile');
  return { admin, app, phone, record, alert: phone.alertScheduler.alerts[0]! };
}

it('opens the instruction when its alert is pressed', async () => {
  const { alert, app, phone, record } = await renderWithOverdueInstruction();

  await flushUpdates(() => phone.alertScheduler.pressAlert(alert));

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'RecordDetail',
    params: { recordId: record.id },
  });
});

it('opens the upload whose alert launched the app', async () => {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server, contractor);
  const data = { userId: contractor.id, itemId: 'queued-item' };
  phone.alertScheduler.pressAlert({ id: 'alert', title: '', body: '', showAtMs: 0, data });

  const app = await renderApp(phone);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'OutboxItem',
    params: { itemId: 'queued-item' },
  });
});

it('cancels the alerts on sign-out', async () => {
  const { phone } = await renderWithOverdueInstruction();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(phone.alertScheduler.alerts).toEqual([]);
});

it('cancels the alerts of the phone’s previous user', async () => {
  const { admin, app, phone } = await renderWithOverdueInstruction();

  phone.storeSession(admin);
  await app.restartApp();

  expect(phone.alertScheduler.alerts).toEqual([]);
});

it('ignores a press on the alert of another user', async () => {
  const { admin, alert, app, phone } = await renderWithOverdueInstruction();
  phone.storeSession(admin);
  await app.restartApp();

  await flushUpdates(() => phone.alertScheduler.pressAlert(alert));

  expect(app.getCurrentRoute()).toMatchObject({ name: 'ProjectList' });
});
