import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createProjectFixture } from '../support/projectFixture';

test('setting up work processes', async ({ openPhone, captureScreen, t }) => {
  const { admin, project } = await createProjectFixture();
  const starterName = t('workProcesses.starters.processes.embankmentFill.name');
  const phone = await openPhone(admin.email);
  await phone.tapText(project.name);
  await phone.tapText(t('workProcesses.title'));
  await captureScreen(phone, 'work-processes--empty');

  await phone.tapText(t('workProcesses.creation.fromLibrary'));
  await phone.tapText(starterName);
  await captureScreen(phone, 'work-process-editor--starter');

  await phone.tapText(t('workProcesses.starters.items.level'));
  await captureScreen(phone, 'work-process-editor--limits');
  await phone.tapButton(t('common.done'));
  await phone.waitForSheetToClose();
  await phone.tapText(t('workProcesses.starters.items.compaction'));
  await captureScreen(phone, 'work-process-editor--more-limits');
  await phone.tapButton(t('common.done'));
  await phone.waitForSheetToClose();
  await phone.getInput(t('workProcesses.checkpoints.row', { number: 6 })).focus();
  await captureScreen(phone, 'work-process-editor--checklist');

  await phone.tapButton(t('common.save'));
  await phone.expectText(t('workProcesses.library.added'));
  await phone.getText(t('workProcesses.saved')).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'starter-processes--default');

  await phone.tapText(starterName);
  await captureScreen(phone, 'work-process--default');
  await phone.tapButton(t('common.more'));
  await captureScreen(phone, 'work-process--menu');
  await phone.setOffline(true);
  await phone.tapText(t('common.lookup.archive'));
  await phone.expectText(t('common.lookup.archivedNotice'));
  await captureScreen(phone, 'work-process--archived-offline');

  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('workProcesses.create'));
  await captureScreen(phone, 'work-processes--new');
});

test('choosing a process and typing readings', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);
  await phone.tapText(t('workProcesses.title'));
  await captureScreen(phone, 'work-processes--default');
  await phone.tapButton(t('common.back'));

  await openModule(phone, t('records.types.firstPiece.module'));
  await phone.tapButton(t('common.new'));
  await phone.tapButton(t('workProcesses.field'));
  await captureScreen(phone, 'work-process-picker--default');
  await phone.page.getByRole('radio', { name: 'Embankment fill' }).click();
  await phone.waitForSheetToClose();

  await phone.tapButton(t('workTeams.field'));
  await phone.fillInput(t('common.lookup.search'), 'Earthworks');
  await captureScreen(phone, 'work-team-picker--new-name');
  await phone.tapButton(t('common.dismiss'));
  await phone.waitForSheetToClose();

  await phone.getInput(t('measurements.readingLabel', { name: 'Compaction', number: 1 })).click();
  await phone.page.keyboard.type('96,8\n97.4\n96.1\n97.9\n96.5\n97\n\n4\n16\n1..2\n9', {
    delay: 20,
  });
  await phone.page
    .getByRole('button', { name: t('measurements.next'), exact: true })
    .locator('..')
    .getByLabel(t('common.toggleSign'))
    .click();
  await captureScreen(phone, 'record-editor--typing-readings');
});
