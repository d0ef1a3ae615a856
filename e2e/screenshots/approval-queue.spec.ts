import { stallRequests } from '../support/apiFaults';
import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createProjectFixture } from '../support/projectFixture';
import { createSubmittedRecord } from '../support/recordBuilders';

test('a supervisor’s queue', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);
  await openModule(phone, t('home.modules.approvalQueue'));
  await captureScreen(phone, 'approval-queue--default');

  await phone.tapButton(new RegExp(`^${t('records.types.inspectionRequest.name')} · \\d+$`));
  await captureScreen(phone, 'approval-queue--filtered');
});

test('the queue during the first download', async ({ openPhone, captureScreen, t }) => {
  const { project, supervisor } = await createProjectFixture();
  const phone = await openPhone(supervisor.email);
  await stallRequests(phone, '/projects/*/changes*');
  await phone.tapText(project.name);
  await openModule(phone, t('home.modules.approvalQueue'));
  await phone.expectText(t('sync.stillDownloading.title'));
  await captureScreen(phone, 'approval-queue--downloading');
});

test('a contractor’s view of the queue', async ({ openPhone, captureScreen, t }) => {
  const fixture = await createProjectFixture();
  const phone = await openPhone(fixture.contractor.email);
  await openProject(phone, fixture.project.name);
  await openModule(phone, t('home.modules.approvalQueue'));
  await captureScreen(phone, 'approval-queue--empty');

  await phone.setOffline(true);
  const record = await createSubmittedRecord(fixture, { photoCount: 1 });
  await phone.setOffline(false);
  await phone.expectText(record.title);
  await captureScreen(phone, 'approval-queue--read-only');

  await phone.updateSettings({ isDatabaseFailing: true });
  await phone.tapText(record.title);
  await phone.getButton(t('common.tryAgain')).waitFor();
  await captureScreen(phone, 'record-detail--error');
});
