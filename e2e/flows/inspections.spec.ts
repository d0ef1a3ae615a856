import type { TFunction } from 'i18next';

import type { QualityRecord, RecordType } from '../../src/shared/domain/models';
import { expect, test } from '../support/fixtures';
import { openProject } from '../support/homeNavigation';
import type { Phone } from '../support/Phone';
import { createProjectFixture, type ProjectFixture } from '../support/projectFixture';
import { submitRecord } from '../support/recordDetail';
import { chooseInField, openNewRecord } from '../support/recordEditor';

let fixture: ProjectFixture;
let phone: Phone;

test.beforeEach(async ({ openPhone }) => {
  fixture = await createProjectFixture();
  phone = await openPhone(fixture.contractor.email);
  await openProject(phone, fixture.project.name);
});

async function startRecord(t: TFunction, type: RecordType) {
  await openNewRecord(phone, t, type);
  await chooseInField(phone, t('workItems.fieldLabel'), fixture.workItem.name);
}

async function listServerRecords() {
  const { items } = await fixture.supervisor.sendRequest<{ items: QualityRecord[] }>(
    'GET',
    `/projects/${fixture.project.id}/records`,
  );
  return items;
}

test('an inspection request reaches the server with its process and time', async ({ t }) => {
  await startRecord(t, 'inspectionRequest');
  await phone.tapButton(t('inspections.requestedFor'));
  await phone.tapButton(t('common.done'));
  await phone.waitForSheetToClose();

  await submitRecord(phone, t, 'submit');

  await phone.expectText('IR-0001');
  expect(await listServerRecords()).toMatchObject([
    { extra: { processName: 'Embankment fill', requestedFor: expect.any(String) } },
  ]);
});

test('a quality check reaches the server with its readings', async ({ t }) => {
  await startRecord(t, 'qualityCheck');
  await phone.tapButton(t('measurements.addItem'));
  await phone.fillInput(t('measurements.fields.name'), 'Level');
  await phone.tapButton(t('common.done'));
  await phone.waitForSheetToClose();
  await phone.getInput(t('measurements.readingLabel', { name: 'Level', number: 1 })).click();
  for (const reading of ['1,5', '-4']) {
    await phone.page.keyboard.type(reading);
    await phone.tapButton(t('measurements.next'));
  }

  await submitRecord(phone, t, 'submit');

  await phone.expectText('QC-0001');
  expect(await listServerRecords()).toMatchObject([
    { extra: { measurements: [{ name: 'Level', readings: [1.5, -4] }] } },
  ]);
});

test('a completion test at the edge of its tolerance passes on the server', async ({ t }) => {
  await startRecord(t, 'completionTest');
  await phone.fillInput(t('inspections.testItems.name', { number: 1 }), 'Thickness');
  await phone.fillInput(t('inspections.testItems.designValue'), '200');
  await phone.fillInput(t('inspections.testItems.tolerance'), '0.3');
  await phone.fillInput(t('inspections.testItems.measured'), '200.3');

  await submitRecord(phone, t, 'submit');

  await phone.expectText('CT-0001');
  expect(await listServerRecords()).toMatchObject([
    { extra: { testItems: [{ measured: 200.3, passed: true }] } },
  ]);
});
