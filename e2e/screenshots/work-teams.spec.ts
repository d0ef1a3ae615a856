import { test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';

test('work teams', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.tapText(t('workTeams.title'));
  await captureScreen(phone, 'work-teams--default');

  await phone.tapText('Bridge 2');
  await captureScreen(phone, 'work-team--unbriefed');
  await phone.tapButton(t('workTeams.edit'));
  await captureScreen(phone, 'work-team-editor--name-in-use');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('common.back'));

  await phone.setOffline(true);
  await phone.tapButton(t('workTeams.create'));
  await phone.fillInput(t('workTeams.fields.name'), 'Bridge 3');
  await phone.fillInput(t('workTeams.fields.leader'), 'Omar Haddad');
  await phone.fillInput(t('workTeams.roster.input'), 'Omar Haddad, Foreman\nZhao Min, Welder');
  await phone.tapButton(t('workTeams.roster.add', { count: 2 }));
  await phone.fillInput(t('workTeams.roster.input'), 'Zhao Min, Carpenter');
  await phone.tapButton(t('common.save'));
  await captureScreen(phone, 'work-team-editor--roster-error');

  await phone.fillInput(t('workTeams.roster.input'), 'Zhao Ming, Carpenter');
  await phone.tapButton(t('common.save'));
  await phone.expectText(t('sync.states.pending'));
  await captureScreen(phone, 'work-teams--offline');
  await phone.tapText('Bridge 3');
  await captureScreen(phone, 'work-team--no-processes');
});
