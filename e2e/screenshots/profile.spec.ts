import type { TFunction } from 'i18next';

import { respondWithError, respondWithRestore, stallRequests } from '../support/apiFaults';
import { test } from '../support/fixtures';
import { createLongTextFixture } from '../support/longTextFixture';
import type { Phone } from '../support/Phone';
import { createProjectFixture } from '../support/projectFixture';
import { applyAction, createSubmittedRecord } from '../support/recordBuilders';
import { chooseInField, openNewRecord } from '../support/recordEditor';

const HOUR_MS = 3_600_000;

async function writeQualityCheck(phone: Phone, t: TFunction, title: string, photoCount: number) {
  await openNewRecord(phone, t, 'qualityCheck');
  await chooseInField(phone, t('workItems.fieldLabel'), 'Earth fill');
  await phone.fillInput(t('records.fields.title'), title);
  await phone.fillInput(t('records.fields.description'), 'Checked after the final roller pass.');
  for (let number = 1; number <= photoCount; number += 1) {
    await phone.tapButton(t('attachments.field.camera'));
    await phone.getButton(t('attachments.photoNumber', { number })).waitFor();
  }
}

async function submitQualityCheck(phone: Phone, t: TFunction, title: string, photoCount: number) {
  await writeQualityCheck(phone, t, title, photoCount);
  await phone.tapButton(t('records.submission.submit.action'));
  await phone.tapButton(t('records.submission.submit.confirm'));
  await phone.waitForSheetToClose();
  await returnToHome(phone, t);
}

async function returnToHome(phone: Phone, t: TFunction) {
  do await phone.tapButton(t('common.back'));
  while (!(await phone.page.getByRole('tablist').isVisible()));
}

/** A network change starts a pull. */
async function pullChanges(phone: Phone) {
  await phone.setOffline(true);
  await phone.setOffline(false);
}

function scrollToAccount(phone: Phone, t: TFunction) {
  return phone
    .getButton(t('profile.editor.title'))
    .evaluate(button => button.scrollIntoView({ block: 'end' }));
}

test('settings and the upload queue', async ({ openPhone, captureScreen, t }) => {
  const { contractor, project } = await createProjectFixture();
  const phone = await openPhone(contractor.email);
  await phone.tapText(project.name);
  await phone.tapTab(t('common.tabs.profile'));
  await captureScreen(phone, 'profile--default');
  await phone.tapText(t('profile.settings.appearance'));
  await captureScreen(phone, 'profile--appearance');
  await phone.tapButton(t('common.dismiss'));
  await phone.tapButton(t('profile.editor.title'));
  await captureScreen(phone, 'profile-editor--default');
  await phone.tapButton(t('common.close'));

  await phone.tapTab(t('common.tabs.home'));
  await respondWithError(phone, '/attachments', 422, 'file_invalid');
  await submitQualityCheck(phone, t, 'Pier 2 verticality', 2);
  await phone.getButton(t('home.syncStatus.refused')).waitFor();
  await phone.page.unrouteAll();
  await phone.setOffline(true);
  await submitQualityCheck(phone, t, 'Lift 6 compaction', 3);
  await submitQualityCheck(phone, t, 'Guardrail post spacing', 1);
  await phone.tapTab(t('common.tabs.profile'));
  await phone.tapText('Lift 6 compaction');
  await captureScreen(phone, 'outbox-item--pending');
  await phone.tapButton(t('common.back'));
  await scrollToAccount(phone, t);
  await captureScreen(phone, 'profile--offline');
  await phone.tapText('Pier 2 verticality');
  await captureScreen(phone, 'outbox-item--refused');
  await phone.tapButton(t('profile.actions.discard'));
  await captureScreen(phone, 'outbox-item--discard');
  await phone.tapButton(t('profile.discard.cancel'));
  await phone.tapButton(t('common.back'));

  await stallRequests(phone, '/attachments', 2);
  await phone.setOffline(false);
  await phone.expectText(t('profile.status.uploadingFile.photo', { fileNumber: 3, fileCount: 3 }));
  await scrollToAccount(phone, t);
  await captureScreen(phone, 'profile--uploading');
  await phone.tapButton(t('auth.signOut'));
  await captureScreen(phone, 'profile--sign-out');
});

test('what only the phone holds', async ({ openPhone, captureScreen, t }) => {
  const fixture = await createProjectFixture();
  const { admin, contractor, supervisor, project } = fixture;
  const record = await createSubmittedRecord(fixture, { photoCount: 1 });
  await applyAction(supervisor, record, 'approve', 'Use this method for all lifts.');
  const phone = await openPhone(contractor.email);
  await phone.tapText(project.name);
  await writeQualityCheck(phone, t, 'Pier 2 verticality', 1);
  await phone.tapButton(t('records.editor.saveDraft'));
  await returnToHome(phone, t);
  await phone.tapTab(t('common.tabs.profile'));

  await admin.saveResource('projects', { ...project, archived: true }, project.id);
  await respondWithRestore(phone);
  await phone.page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await pullChanges(phone);
  await phone.expectText(t('profile.retained.cause'));
  await captureScreen(phone, 'profile--notices');

  await phone.tapText('Pier 2 verticality');
  await captureScreen(phone, 'blocked-draft--default');
  await phone.tapButton(t('common.back'));
  await phone.tapText(t('profile.retained.cause'));
  await captureScreen(phone, 'retained-copies--default');
  await phone.tapText(record.title);
  await captureScreen(phone, 'retained-copy--record');
});

test('recovery after a restore, with the longest texts', async ({
  openPhone,
  captureScreen,
  language,
  t,
}) => {
  const { supervisor, project, records } = await createLongTextFixture(language);
  const phone = await openPhone(supervisor.email);
  await phone.tapText(project.name);
  await phone.tapTab(t('common.tabs.profile'));
  // The to-do badge appears once the records are on the phone.
  await phone.page.getByRole('tab', { name: /\d/ }).waitFor();
  await respondWithRestore(phone);
  await pullChanges(phone);
  await phone.expectText(t('profile.retained.cause'));
  await captureScreen(phone, 'profile--long-text');

  await phone.tapText(t('profile.retained.cause'));
  await captureScreen(phone, 'retained-copies--long-text');
  await phone.tapButton(new RegExp(records.patrol.serialNo ?? ''));
  await captureScreen(phone, 'retained-copy--recoverable');
});
