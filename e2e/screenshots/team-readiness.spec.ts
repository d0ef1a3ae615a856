import { test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';
import { createProjectFixture } from '../support/projectFixture';

test('team readiness', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.tapText(t('readiness.title'));
  await captureScreen(phone, 'team-readiness--default');
  await phone.tapButton(t('readiness.filters.notCleared'));
  await captureScreen(phone, 'team-readiness--not-cleared');
  await phone.tapButton(t('readiness.filters.all'));

  await phone.fillInput(t('readiness.search'), 'Pier');
  await captureScreen(phone, 'team-readiness--search');
  await phone.fillInput(t('readiness.search'), 'Tunnel');
  await captureScreen(phone, 'team-readiness--no-match');
});

test('a project without teams', async ({ openPhone, captureScreen, t }) => {
  const { contractor, project } = await createProjectFixture();
  const phone = await openPhone(contractor.email);
  await phone.tapText(project.name);
  await phone.tapText(t('readiness.title'));
  await captureScreen(phone, 'team-readiness--empty');

  await phone.tapButton(t('readiness.empty.action'));
  await captureScreen(phone, 'work-teams--empty');
});
