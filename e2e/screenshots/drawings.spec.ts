import { stallRequests } from '../support/apiFaults';
import { test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';
import {
  createLockedPdfBytes,
  createPdfFile,
  pickFile,
  uploadDrawing,
  waitForPdfPage,
} from '../support/pdfFiles';
import { createEmptyProjectFixture } from '../support/projectFixture';

test('drawings and their viewer', async ({ openPhone, captureScreen, t }) => {
  const phone = await openPhone('admin@example.com');
  await openProject(phone);
  await phone.tapTab(t('common.tabs.drawings'));
  await phone
    .getButton(/Bearing layout/)
    .locator('img')
    .waitFor({ state: 'attached', timeout: 60_000 });
  await captureScreen(phone, 'drawings--folder');

  await stallRequests(phone, '/attachments/*', 1);
  await phone.tapButton(/^Subgrade/);
  await phone.tapButton(t('drawings.offline.save'));
  await captureScreen(phone, 'drawings--saving');
  await phone.tapButton(t('drawings.offline.stop'));
  await phone.tapButton(/^Bridges/);

  await phone.fillInput(t('drawings.search'), 'Tunnel');
  await captureScreen(phone, 'drawings--no-match');
  await phone.fillInput(t('drawings.search'), 'General layout');
  await captureScreen(phone, 'drawings--search');

  await phone.tapText(t('drawings.statuses.superseded'));
  await waitForPdfPage(phone);
  await captureScreen(phone, 'drawing-viewer--superseded');
  await phone.tapButton(t('drawings.viewer.openCurrent', { revision: 'B' }));
  await waitForPdfPage(phone);
  await captureScreen(phone, 'drawing-viewer--current');
  const { width, height } = phone.page.viewportSize()!;
  await phone.page.setViewportSize({ width: height, height: width });
  await captureScreen(phone, 'drawing-viewer--landscape');
  await phone.page.setViewportSize({ width, height });
  await phone.page.locator('canvas').last().dblclick();
  await captureScreen(phone, 'drawing-viewer--zoomed');
  await phone.tapButton(t('drawings.viewer.revisions', { count: 2 }));
  await captureScreen(phone, 'drawing-viewer--history');
  await phone.tapButton(t('common.dismiss'));

  // The phone stays offline from here, so the queued revision never reaches the demo project.
  await phone.setOffline(true);
  await phone.tapButton(t('drawings.upload.newRevision'));
  await pickFile(
    phone,
    new RegExp(t('drawings.upload.choosePdf')),
    await createPdfFile('D-01 General layout C'),
  );
  await phone.expectText(t('drawings.upload.changePdf'));
  await captureScreen(phone, 'drawing-upload--revision');
  await phone.tapButton(t('drawings.upload.action'));
  await captureScreen(phone, 'drawing-upload--confirmation');
  await phone.tapButton(t('drawings.upload.confirm.action'));
  await waitForPdfPage(phone);
  await captureScreen(phone, 'drawing-viewer--queued');

  await phone.tapButton(t('common.back'));
  await phone.tapButton(t('common.clearSearch'));
  await captureScreen(phone, 'drawings--offline');
  await phone.tapButton(/^Drainage/);
  await phone.expectText(t('drawings.offline.save'));
  await phone.tapText(t('drawings.statuses.current'));
  await captureScreen(phone, 'drawing-viewer--not-on-phone');
});

test('the first drawing of a project', async ({ openPhone, captureScreen, t }) => {
  const { project, admin } = await createEmptyProjectFixture();
  const phone = await openPhone(admin.email);
  await phone.tapText(project.name);
  await phone.tapTab(t('common.tabs.drawings'));
  await phone.expectText(t('drawings.empty.title'));
  await captureScreen(phone, 'drawings--empty');

  await phone.tapButton(t('drawings.upload.newDrawing'));
  await captureScreen(phone, 'drawing-upload--empty');
  const file = await createPdfFile('General layout');
  await pickFile(phone, new RegExp(t('drawings.upload.choosePdf')), {
    ...file,
    buffer: file.buffer.subarray(0, 200),
  });
  await phone.tapButton(t('drawings.upload.action'));
  await phone.expectText(t('attachments.rejections.pdfTruncated'));
  await captureScreen(phone, 'drawing-upload--errors');

  await pickFile(phone, new RegExp(t('drawings.upload.choosePdf')), file);
  await phone.expectText(file.name);
  await phone.fillInput(t('drawings.fields.number'), 'D-01');
  await phone.fillInput(t('drawings.fields.revision'), 'A');
  await phone.fillInput(t('drawings.fields.title'), 'General layout');
  await stallRequests(phone, '/drawings/*');
  await phone.tapButton(t('drawings.upload.action'));
  await captureScreen(phone, 'drawing-upload--uploading');
});

test('many folders, long names and files that do not open', async ({
  openPhone,
  captureScreen,
  t,
}) => {
  const { project, admin, contractor } = await createEmptyProjectFixture();
  const commonFields = {
    projectId: project.id,
    revision: 'P01',
    folder: 'Bridges and retaining structures',
  };
  const lockedTitle = 'Prestressed box girder reinforcement and tendon layout, spans 3 to 9';
  const damagedBytes = Buffer.from('%PDF-1.7\ndamaged\n%%EOF');
  await uploadDrawing(
    admin,
    { ...commonFields, number: 'VR-BR-02-DR-S-1104', title: lockedTitle },
    await createLockedPdfBytes(),
  );
  await uploadDrawing(admin, { ...commonFields, number: 'D-02', title: 'Bearings' }, damagedBytes);
  for (const folder of ['Drainage', 'Landscaping', 'Lighting', 'Pavement', 'Signs', 'Tunnels']) {
    await uploadDrawing(
      admin,
      { ...commonFields, folder, number: folder, title: folder },
      damagedBytes,
    );
  }

  const phone = await openPhone(contractor.email);
  await phone.tapText(project.name);
  await phone.tapTab(t('common.tabs.drawings'));
  await phone.tapText(lockedTitle);
  await phone.expectText(t('attachments.pdf.passwordProtected.title'));
  await captureScreen(phone, 'drawing-viewer--password-protected');
  await phone.tapButton(t('common.back'));
  await captureScreen(phone, 'drawings--many-folders');
  await phone.tapText('Bearings');
  await phone.expectText(t('attachments.pdf.unreadable.title'));
  await captureScreen(phone, 'drawing-viewer--unreadable');
});
