import { test } from '../support/fixtures';
import { openModule, openProject } from '../support/homeNavigation';
import { createPdfFile, pickFile, waitForPdfPage } from '../support/pdfFiles';
import { createProjectFixture } from '../support/projectFixture';
import { takePhoto } from '../support/recordDetail';
import { openNewRecord } from '../support/recordEditor';

test('attaching photos and PDFs', async ({ openPhone, captureScreen, t }) => {
  const { project, contractor } = await createProjectFixture();
  const phone = await openPhone(contractor.email);
  await openProject(phone, project.name);
  await openNewRecord(phone, t, 'concealedWork');

  for (const number of [1, 2, 3]) await takePhoto(phone, t, number);
  const file = await createPdfFile('Mix design');
  await pickFile(phone, t('attachments.field.pdf'), file);
  await phone.getButton(file.name).waitFor();

  await phone.tapButton(t('attachments.photoNumber', { number: 1 }));
  await phone.fillInput(t('attachments.details.caption'), 'North face after stripping');
  await captureScreen(phone, 'attachments--caption');
  await phone.tapButton(t('common.remove'));
  await captureScreen(phone, 'attachments--removal');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('common.done'));
  await captureScreen(phone, 'attachments--filled');

  await pickFile(phone, t('attachments.field.pdf'), { ...file, buffer: Buffer.from('plain text') });
  await phone.expectText(t('attachments.rejections.notPdf'));
  await captureScreen(phone, 'attachments--rejected');

  await phone.updateSettings({ isCameraDenied: true });
  await phone.tapButton(t('attachments.field.camera'));
  await captureScreen(phone, 'attachments--camera-denied');
});

test('viewing photos and PDFs', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('supervisor@example.com');
  await openProject(phone);
  await openModule(phone, t('records.types.firstPiece.module'));
  await phone.page.getByRole('searchbox').fill('Embankment trial section');
  await phone.tapText('Embankment trial section');

  await phone.tapButton(
    new RegExp(t('attachments.gallery.openPhoto', { number: 1, photoCount: '\\d+' })),
  );
  await phone.page.locator('[aria-modal] img').nth(1).waitFor({ state: 'attached' });
  await captureScreen(phone, 'photo-viewer--default');
  const { mouse } = phone.page;
  await mouse.move(340, 420);
  await mouse.down();
  await mouse.move(40, 420, { steps: 8 });
  await mouse.up();
  await phone.expectText(
    new RegExp(`^${t('attachments.photo.position', { number: 2, photoCount: '\\d+' })}$`),
  );
  await mouse.dblclick(120, 420);
  await captureScreen(phone, 'photo-viewer--zoomed');
  await phone.tapButton(t('common.close'));

  await phone.tapButton(/\.pdf/);
  await waitForPdfPage(phone);
  await captureScreen(phone, 'pdf-viewer--attachment');
});
