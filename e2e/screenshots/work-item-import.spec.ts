import { readFile } from 'node:fs/promises';

import type { TFunction } from 'i18next';

import { stallRequests } from '../support/apiFaults';
import { test } from '../support/fixtures';
import { pickFile } from '../support/pdfFiles';
import type { Phone } from '../support/Phone';
import { createEmptyProjectFixture } from '../support/projectFixture';

const SHEET = `Valley Road work breakdown

No.,Unit,Sub-unit,Item,Stakes,Code,Process,Remarks
1,Subgrade,,,K0+000~K4+800,01
2,,Earthworks,Earth fill,K0+503-K1+260,0101,Compaction
3,,,Rock cutting,K1+260~K2+140.6,0102
4,,Culverts,Box culvert K2+281.4,,0103
5,Pine Ridge Tunnel,,,ZK2+400~ZK3+950,02
6,,Lining,Secondary lining,,0201,Concrete pouring
7,East Interchange,Ramp H,Asphalt surface,HK0+129.05～HK0+341.49,0301`;

const INVALID_SHEET = SHEET.replace('K0+503', 'K0+53')
  .replace('K1+260~', 'K3+260~')
  .replace('ZK3+950', 'YK3+950');

function chooseSheet(phone: Phone, buttonName: string, content: string | Buffer) {
  const file = { name: 'Valley Road breakdown.csv', mimeType: 'text/csv' };
  return pickFile(phone, buttonName, { ...file, buffer: Buffer.from(content) });
}

async function openImport(openPhone: (email: string) => Promise<Phone>, t: TFunction) {
  const { admin, project } = await createEmptyProjectFixture();
  const phone = await openPhone(admin.email);
  await phone.tapText(project.name);
  await phone.tapText(t('home.links.workItems'));
  await phone.tapButton(t('workItemImport.open'));
  return phone;
}

test('work item import', async ({ openPhone, captureScreen, t }) => {
  const phone = await openImport(openPhone, t);
  await phone.expectText(t('workItemImport.guide.title'));
  await captureScreen(phone, 'work-item-import--default');

  await chooseSheet(phone, t('workItemImport.chooseFile'), Buffer.from('b5a5cebb', 'hex'));
  await phone.expectText(t('workItemImport.errors.not_utf8'));
  await captureScreen(phone, 'work-item-import--unreadable');

  await chooseSheet(phone, t('workItemImport.chooseAnother'), INVALID_SHEET);
  await phone.expectText(t('workItemImport.problems.title', { count: 3 }));
  await captureScreen(phone, 'work-item-import--errors');

  await chooseSheet(phone, t('workItemImport.chooseAnother'), SHEET);
  await phone.expectText('Earth fill');
  await captureScreen(phone, 'work-item-import--preview');
  await phone.tapText(t('workItemImport.preview.adjusted'));
  await captureScreen(phone, 'work-item-import--adjusted');

  await phone.tapButton(t('workItemImport.confirm', { count: 12 }));
  await phone.expectText(t('workItemImport.imported', { count: 12 }));
  await captureScreen(phone, 'work-items--imported');

  await phone.tapButton(t('workItemImport.openShort'));
  await chooseSheet(phone, t('workItemImport.chooseFile'), SHEET);
  await phone.expectText(t('workItemImport.preview.nothingNew'));
  await captureScreen(phone, 'work-item-import--nothing-new');
});

test('import template and a weak connection', async ({ openPhone, captureScreen, t }) => {
  const phone = await openImport(openPhone, t);
  const download = phone.page.waitForEvent('download');
  await phone.tapText(t('workItemImport.template.share'));
  const template = await readFile(await (await download).path());
  await chooseSheet(phone, t('workItemImport.chooseFile'), template);
  await phone.expectText(t('workItemImport.confirm', { count: 7 }));

  await phone.setOffline(true);
  await chooseSheet(phone, t('workItemImport.chooseAnother'), SHEET);
  await phone.expectText(t('errors.network'));
  await captureScreen(phone, 'work-item-import--offline');

  await phone.setOffline(false);
  await stallRequests(phone, '/projects/*/work-items/import*');
  await phone.tapButton(t('common.tryAgain'));
  await phone.expectText(t('workItemImport.uploading'));
  await captureScreen(phone, 'work-item-import--uploading');
});
