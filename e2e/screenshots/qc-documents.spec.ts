import { MAX_VOLUME_RECORD_COUNT } from '../../src/features/documents/domain/volumes';
import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { waitForPdfPage } from '../support/pdfFiles';
import { createProjectFixture } from '../support/projectFixture';
import { createSubmittedRecord } from '../support/recordBuilders';
import { closeSheet } from '../support/recordDetail';

const PREVIEW_URL = /attachments\/.*size=preview/;

test('the list, a summary and a month of the log', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('admin@example.com');
  await openProject(phone);
  await openModule(phone, t('home.modules.documents'));
  const searchInput = phone.getInput(t('documents.list.search'));
  await searchInput.waitFor();
  await captureScreen(phone, 'qc-documents--list');

  await searchInput.fill('Tunnel lining');
  await phone.expectText(t('common.noMatch.title'));
  await captureScreen(phone, 'qc-documents--no-match');

  await searchInput.fill('Box culvert 1 completion');
  await phone.tapButton(
    new RegExp(t('documents.list.showRecords', { count: 2 }).replace('2', '\\d+')),
  );
  await captureScreen(phone, 'qc-documents--records');

  const group = phone.getButton(new RegExp(t('records.types.completionTest.name')));
  await phone.page.route(PREVIEW_URL, () => undefined);
  await group.click();
  await phone.expectText(/^[1-9]\d*%$/);
  await captureScreen(phone, 'qc-document--preparing');

  await phone.page.unroute(PREVIEW_URL);
  await waitForPdfPage(phone);
  await captureScreen(phone, 'qc-document--summary');

  await phone.tapButton(t('common.back'));
  await phone.setOffline(true);
  await searchInput.fill('Soft spots in lift 4');
  await phone.tapButton(new RegExp(`Subgrade.*${t('records.types.patrol.name')}`));
  await waitForPdfPage(phone);
  await captureScreen(phone, 'qc-document--offline');
  await phone.tapButton(/^\d+ (photo|张照片)/);
  await captureScreen(phone, 'qc-document--missing-photos');
  await closeSheet(phone, t);

  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.back'));
  await openModule(phone, t('home.modules.log'));
  // In its first days, the current month may have no entry yet.
  if (new Date().getDate() <= 3) await phone.tapButton(t('log.calendar.previousMonth'));
  await phone.tapButton(t('log.share'));
  await waitForPdfPage(phone);
  await captureScreen(phone, 'qc-document--log');
});

test('a summary of two volumes', async ({ openPhone, captureScreen, t }) => {
  const fixture = await createProjectFixture();
  for (let number = 1; number <= MAX_VOLUME_RECORD_COUNT + 1; number += 1) {
    await createSubmittedRecord(fixture, {
      type: 'patrol',
      title: `Patrol ${number}`,
      author: fixture.supervisor,
    });
  }
  const phone = await openPhone(fixture.supervisor.email);
  await openProject(phone, fixture.project.name);
  await openModule(phone, t('home.modules.documents'));
  await phone.tapText(fixture.workItem.name);
  await waitForPdfPage(phone);
  await captureScreen(phone, 'qc-document--volume');

  await phone.tapButton(t('documents.volumeOf', { volumeNumber: 1, volumeCount: 2 }));
  await captureScreen(phone, 'qc-document--volume-choice');
});

test('before anything is approved', async ({ openPhone, captureScreen, t }) => {
  const fixture = await createProjectFixture();
  const record = await createSubmittedRecord(fixture, {
    type: 'concealedWork',
    title: 'Culvert 2 bedding',
    photoCount: 2,
  });
  const phone = await openPhone(fixture.supervisor.email);
  await openProject(phone, fixture.project.name);
  await openModule(phone, t('home.modules.documents'));
  await phone.expectText(t('documents.list.emptyTitle'));
  await captureScreen(phone, 'qc-documents--empty');

  await phone.tapButton(t('common.back'));
  await phone.tapText(record.title);
  await phone.tapButton(t('approvals.detail.share'));
  await waitForPdfPage(phone);
  await captureScreen(phone, 'qc-document--not-approved');
});
