import { stallRequests } from '../support/apiFaults';
import { createApiUser } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';
import { createLongTextFixture } from '../support/longTextFixture';
import { createEmptyProjectFixture, createProjectFixture } from '../support/projectFixture';

test('a supervisor', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('supervisor@example.com');
  await phone.expectText(t('home.projectList.nothingWaiting'));
  await openProject(phone);
  await captureScreen(phone, 'project-home--supervisor');
  await phone.getText(t('home.links.workProcesses')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'project-home--scrolled');

  await phone.tapText(t('home.summary.passedFirstTime'));
  await phone.tapText(t('home.summary.notPassedFirstTime'));
  await phone.page
    .getByRole('button', { name: /Bridge 2, pier 2 footing/ })
    .locator('img')
    .waitFor({ state: 'attached' });
  await captureScreen(phone, 'summary-records--returned');
  await phone.tapButton(t('common.back'));

  await phone.tapTab(t('common.tabs.todo'));
  await captureScreen(phone, 'todo--supervisor');
  await phone.tapTab(t('common.tabs.home'));
  await phone.tapText('QS-TJ2');
  await expect(phone.getText(t('home.projectList.downloading'))).toBeHidden();
  await captureScreen(phone, 'project-list--default');

  await openProject(phone, 'Airport Road Widening');
  await phone.tapTab(t('common.tabs.todo'));
  await captureScreen(phone, 'todo--admin');
});

test('a contractor without a signal', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.tapTab(t('common.tabs.todo'));
  await captureScreen(phone, 'todo--contractor');

  await phone.tapTab(t('common.tabs.home'));
  await phone.setOffline(true);
  await phone.expectText(t('sync.offline.title'));
  await captureScreen(phone, 'project-home--offline');
});

test('a new project', async ({ openPhone, t, captureScreen }) => {
  const { admin, supervisor, project } = await createEmptyProjectFixture();
  const adminPhone = await openPhone(admin.email);
  await adminPhone.expectText(t('home.projectList.nothingWaiting'));
  await captureScreen(adminPhone, 'project-list--admin');
  await openProject(adminPhone, project.name);
  await captureScreen(adminPhone, 'project-home--new');
  await adminPhone.tapText(t('home.summary.overdue'));
  await captureScreen(adminPhone, 'summary-records--empty');

  const supervisorPhone = await openPhone(supervisor.email);
  await openProject(supervisorPhone, project.name);
  await captureScreen(supervisorPhone, 'project-home--awaiting-setup');
});

test('an empty to-do list', async ({ openPhone, t, captureScreen }) => {
  const { contractor, project } = await createProjectFixture();
  const phone = await openPhone(contractor.email);
  await openProject(phone, project.name);
  await phone.tapTab(t('common.tabs.todo'));
  await phone.expectText(t('home.todo.emptyTitle'));
  await captureScreen(phone, 'todo--empty');
});

test('a project that is downloading', async ({ openPhone, t, captureScreen }) => {
  const { contractor, project } = await createEmptyProjectFixture();
  const phone = await openPhone(contractor.email);
  await stallRequests(phone, '/projects/*/changes*');
  await phone.tapText(project.name);
  await phone.expectText(t('home.todo.downloadingTitle'));
  await captureScreen(phone, 'project-home--downloading');
});

test('the longest texts', async ({ openPhone, t, captureScreen, language }) => {
  const { project, supervisor } = await createLongTextFixture(language);
  const phone = await openPhone(supervisor.email);
  await openProject(phone, project.name);
  await captureScreen(phone, 'project-home--long-text');
  await phone.tapText(t('readiness.title'));
  await captureScreen(phone, 'team-readiness--long-text');
});

test('a user without projects', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone((await createApiUser('Noor Haddad')).email);
  await phone.expectText(t('home.projectList.emptyTitle'));
  await captureScreen(phone, 'project-list--empty');

  await phone.setOffline(true);
  await phone.page.reload();
  await phone.expectText(t('common.loadFailed'));
  await captureScreen(phone, 'project-list--error');
});
