import '../../../shared/i18n/language';
import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  type ProjectFixture,
} from '../../../../test';
import { pullStateTable } from '../../../shared/infrastructure/database/schema';
import type { Form } from '../domain/documentModel';
import { findDocumentVolume } from '../infrastructure/documentQueries';
import { readDocument } from './documentSamples';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

function listRowTexts(form: Form | undefined): string[] {
  return (form?.blocks ?? [])
    .flatMap(block => (block.kind === 'table' ? block.rows : []))
    .map(cells => cells.map(cell => cell.spans.map(span => span.text).join('')).join(' | '));
}

async function readRecordForm(record: { id: string }) {
  return (await readDocument(fixture, { recordId: record.id })).content.forms[0];
}

function addOverriddenRecord() {
  const testItems = [
    { name: 'Thickness', unit: 'mm', designValue: 200, measured: 203, tolerance: 2 },
  ];
  const record = fixture.addRecord('completionTest', { extra: { testItems } });
  fixture.applyAction(record, 'approve', { comment: 'Accepted by the designer' });
  return record;
}

describe('a summary', () => {
  it('holds the accepted records of the whole subtree, with instructions as an appendix', async () => {
    fixture.addRecord('instruction', { status: 'closed' });
    fixture.addRecord('instruction', { status: 'replied' });
    fixture.addRecord('patrol', { workItemId: fixture.unit.id });
    fixture.addRecord('firstPiece', { status: 'approved' });
    fixture.addRecord('qualityCheck', { status: 'rejected' });

    const { content } = await readDocument(fixture, { workItemId: fixture.unit.id });

    expect(content.forms.map(form => [form.reference, form.partName])).toEqual([
      ['FP-0001', undefined],
      ['PI-0001', undefined],
      ['SI-0001', 'Appendix'],
    ]);
  });

  it('names an override in its index', async () => {
    addOverriddenRecord();

    const { content } = await readDocument(fixture, { workItemId: fixture.unit.id });

    expect(JSON.stringify(content.cover?.index)).toMatch('Failed item overridden');
  });

  it('gives the period of its records on the cover', async () => {
    fixture.addRecord('qualityCheck', { status: 'approved' });
    fixture.addRecord('patrol', { occurredAt: '2027-02-01T02:00:00.000Z' });

    const { content } = await readDocument(fixture, { workItemId: fixture.unit.id });

    expect(content.cover?.facts).toContainEqual({
      label: 'Period',
      text: '1 Feb 2027 – 16 Mar 2027',
    });
  });

  it('warns on its cover while the first sync is unfinished', async () => {
    fixture.addRecord('patrol');
    const { database } = await openTestWorkspace(createPhone(fixture.server, fixture.admin));
    database.update(pullStateTable).set({ completedAt: null }).run();

    const volume = findDocumentVolume(database, fixture.project, { workItemId: fixture.unit.id });

    expect(volume?.content.cover?.warning).toMatch('MAY BE INCOMPLETE');
  });
});

describe('a record', () => {
  it('keeps the work item name that it was submitted under', async () => {
    const { admin, server, workItem } = fixture;
    const record = fixture.addRecord('qualityCheck', { status: 'approved' });
    server.callOperation(admin, 'saveWorkItem', {
      id: workItem.id,
      body: { ...workItem, name: 'Renamed' },
    });

    expect(listRowTexts(await readRecordForm(record))).toContain(
      'Work item | River Bridge › Pier caps',
    );
  });

  it.each([
    ['A', 'AK2+000 – AK4+000'],
    ['North ramp', 'K2+000 – K4+000 · North ramp'],
  ])('on the alignment %s has the stakes %s', async (alignment, expected) => {
    const { admin, server, workItem } = fixture;
    server.callOperation(admin, 'saveWorkItem', {
      id: workItem.id,
      body: { ...workItem, alignment },
    });

    const form = await readRecordForm(fixture.addRecord('patrol'));

    expect(listRowTexts(form).join()).toMatch(`Stake | ${expected} |`);
  });

  it.each([
    ['qualityCheck', 'approved', undefined],
    ['qualityCheck', 'rejected', 'NOT APPROVED · Rejected'],
    ['instruction', 'replied', 'NOT CLOSED · Replied'],
    ['instruction', 'closed', undefined],
  ] as const)('of type %s that is %s has the warning %j', async (type, status, expected) => {
    const form = await readRecordForm(fixture.addRecord(type, { status }));

    expect(form?.warning).toBe(expected);
  });

  it('is marked and has no number while it is only queued', async () => {
    const phone = createPhone(fixture.server, fixture.supervisor);
    const workspace = await openTestWorkspace(phone);
    const request = createSubmitRequest(createRecordContent(fixture.workItem, 'patrol'));
    phone.network.isOffline = true;
    workspace.enqueueWrite(request);

    const volume = findDocumentVolume(workspace.database, fixture.project, {
      recordId: request.entityId,
    });

    expect(volume?.content.forms).toMatchObject([
      { reference: 'No number yet', warning: 'NOT FINAL · Waiting to upload' },
    ]);
  });

  it('names an override beside its status', async () => {
    const rowTexts = listRowTexts(await readRecordForm(addOverriddenRecord()));

    expect(rowTexts.join()).toMatch('Status | Approved · Failed item overridden');
  });

  it('prints a failed test item with its deviation', async () => {
    const rowTexts = listRowTexts(await readRecordForm(addOverriddenRecord()));

    expect(rowTexts).toContain('1 | Thickness | mm | 200 | 2 | 203 | +3 | Fail');
  });

  it('marks an override in the timeline', async () => {
    const rowTexts = listRowTexts(await readRecordForm(addOverriddenRecord()));

    expect(rowTexts.at(-1)).toMatch('Failed item overridden\nAccepted by the designer');
  });

  it('marks a reading outside the limits without relying on color', async () => {
    const measurements = [{ name: 'Cover', upperLimit: 30, readings: [28, 35] }];
    const record = fixture.addRecord('qualityCheck', { extra: { measurements } });

    expect(listRowTexts(await readRecordForm(record)).join()).toMatch(
      '28    35*    \n* Outside the limits',
    );
  });

  it('shows the photos of each reply apart', async () => {
    const record = fixture.addRecord('instruction', { photoCount: 1 });
    fixture.applyAction(record, 'reply', { comment: 'Drain cleared', photoCount: 1 });

    const form = await readRecordForm(record);

    expect(form?.blocks.filter(block => block.kind === 'photos')).toMatchObject([
      { title: 'Photos', photos: [{ label: 'Photo 1' }] },
      { title: 'Photos of reply 1', photos: [{ label: 'Photo 2' }] },
    ]);
  });
});

it('prints each log entry of the month with the records of its day', async () => {
  fixture.addLogEntry({ date: '2027-02-28' });
  fixture.addLogEntry({ date: '2027-03-16' });
  fixture.addRecord('standby', { title: 'Pier 2 pour' });

  const { content } = await readDocument(fixture, { logMonth: '2027-03' });

  expect(content.forms).toHaveLength(1);
  expect(listRowTexts(content.forms[0])).toContain(
    '1 | SS-0001 | Standby | Pier 2 pour | 08:00 – 09:30',
  );
});
