import { test } from '../support/fixtures';
import { createPdfFile, pickFile, waitForPdfPage } from '../support/pdfFiles';
import { createEmptyProjectFixture } from '../support/projectFixture';

test('a contractor opens both revisions that an admin uploaded, and again offline', async ({
  openPhone,
}) => {
  const { project, admin, contractor } = await createEmptyProjectFixture();

  await test.step('the admin uploads revisions A and B', async () => {
    const phone = await openPhone(admin.email);
    await phone.tapText(project.name);
    await phone.tapTab('Drawings');
    await phone.tapButton('Upload drawing');
    await pickFile(phone, /^Choose a PDF/, await createPdfFile('Layout A', 2));
    await phone.expectText('Layout A.pdf');
    await phone.fillInput('Drawing number', 'D-01');
    await phone.fillInput('Revision', 'A');
    await phone.fillInput('Title', 'General layout');
    await phone.tapButton('Upload');

    await phone.tapButton('New revision');
    await pickFile(phone, /^Choose a PDF/, await createPdfFile('Layout B', 3));
    await phone.expectText('Layout B.pdf');
    await phone.tapButton('Upload');
    await phone.tapButton('Upload and supersede');
    await phone.expectText('Page 1 of 3');
    await phone.expectText('Current');
  });

  const phone = await openPhone(contractor.email);

  await test.step('the superseded revision leads to the current one', async () => {
    await phone.tapText(project.name);
    await phone.tapTab('Drawings');
    await phone.tapButton(/Rev A.*Superseded/);
    await phone.expectText('Page 1 of 2');
    await phone.tapButton('Open the current Rev B');
    await phone.expectText('Page 1 of 3');
  });

  await test.step('the current revision opens offline after a restart', async () => {
    await waitForPdfPage(phone);
    await phone.setOffline(true);
    await phone.page.reload();
    await phone.tapText(project.name);
    await phone.tapTab('Drawings');
    await phone.tapButton(/Rev B.*Current/);
    await phone.tapButton('Next page');
    await phone.expectText('Page 2 of 3');
    await waitForPdfPage(phone);
  });
});
