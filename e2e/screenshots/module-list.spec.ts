import { expect, test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import type { Phone } from '../support/Phone';
import { createProjectFixture } from '../support/projectFixture';
import { chooseInField } from '../support/recordEditor';

/** A thumbnail is an empty frame until it has downloaded. */
function waitForThumbnails(phone: Phone) {
  const emptyFrames = phone.page.getByRole('button').locator('[aria-hidden] > div:empty');
  return expect(emptyFrames).toHaveCount(0);
}

test('module lists and their filters', async ({ openPhone, t, captureScreen }) => {
  const phone = await openPhone('contractor@example.com');
  await openProject(phone);

  for (const type of ['inspectionRequest', 'instruction', 'standby'] as const) {
    await openModule(phone, t(`records.types.${type}.module`));
    await phone.getButton(t('records.list.csv.share')).waitFor();
    await waitForThumbnails(phone);
    await captureScreen(phone, `module-list--${type.replace('Request', '-request')}`);
    await phone.tapButton(t('common.back'));
  }

  await openModule(phone, t('records.types.firstPiece.module'));
  await phone.expectText('Pier column 3-1');
  await waitForThumbnails(phone);
  await captureScreen(phone, 'module-list--first-piece');

  await phone.tapButton(t('records.list.filters.status'));
  await captureScreen(phone, 'module-list--status-filter');
  await phone.tapText(t('records.statuses.approved'));
  await phone.waitForSheetToClose();
  await chooseInField(phone, t('records.fields.workItem'), 'Mill Creek Bridge');
  await captureScreen(phone, 'module-list--filtered');

  await phone.tapButton(t('records.list.filters.date'));
  await captureScreen(phone, 'module-list--date-filter');
  await phone.tapText(t('dates.today'));
  await phone.expectText(t('common.noMatch.title'));
  await captureScreen(phone, 'module-list--no-match');
});

test('a module list from empty to a draft and a queued record', async ({
  openPhone,
  t,
  captureScreen,
}) => {
  const { contractor, project, workItem } = await createProjectFixture();
  const phone = await openPhone(contractor.email);
  await openProject(phone, project.name);
  await phone.updateSettings({ isDatabaseFailing: true });
  await openModule(phone, t('records.types.concealedWork.module'));
  await phone.expectText(t('common.loadFailed'));
  await captureScreen(phone, 'module-list--error');
  await phone.updateSettings({ isDatabaseFailing: false });
  await phone.tapButton(t('common.back'));

  await openModule(phone, t('records.types.concealedWork.module'));
  await phone.expectText(t('records.types.concealedWork.emptyTitle'));
  await captureScreen(phone, 'module-list--empty');

  await phone.setOffline(true);
  await phone.tapButton(t('common.new'));
  await chooseInField(phone, t('workItems.fieldLabel'), workItem.name);
  await phone.tapButton(t('records.submission.submit.action'));
  await phone.tapButton(t('records.submission.submit.confirm'));
  await phone.expectText(t('sync.states.pending'));
  await phone.tapButton(t('common.new'));
  await chooseInField(phone, t('workItems.fieldLabel'), workItem.name);
  await phone.fillInput(
    t('records.fields.title'),
    'Geogrid under lift 3, left carriageway, before the next lift is spread and rolled',
  );
  await phone.tapButton(t('records.editor.saveDraft'));
  await phone.getText(t('records.editor.draftSaved')).waitFor({ state: 'hidden' });
  await captureScreen(phone, 'module-list--offline');
});
