import { randomUUID } from 'node:crypto';

import type { RecordInput } from '../../src/shared/domain/models';
import { createRecordContent, RECORD_TYPES } from '../support/recordSamples';
import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

const FAILED_TEST = {
  extra: { testItems: [{ name: 'Thickness', designValue: 200, measured: 203, tolerance: 2 }] },
};

const CASES: ContractCase[] = [
  [
    'a return, a correction and an approval',
    'success',
    async ({ contractor, supervisor, addRecord }) => {
      const returned = await addRecord('firstPiece', 'returned');
      const corrected = await contractor.callOperation('saveRecord', {
        id: returned.id,
        body: { ...returned, title: 'Pier 4 cap' },
      });
      await supervisor.applyAction(await contractor.applyAction(corrected, 'submit'), 'approve');
    },
  ],
  [
    'an instruction with two replies',
    'success',
    async ({ contractor, supervisor, addRecord }) => {
      const sentBack = await supervisor.applyAction(
        await addRecord('instruction', 'replied'),
        'return',
      );
      const photo = await contractor.uploadPhoto(sentBack);
      const replied = await contractor.applyAction(sentBack, 'reply', {
        comment: 'Done',
        attachmentIds: [photo.id],
      });
      await supervisor.applyAction(replied, 'close');
    },
  ],
  [
    'lists filtered by type and status',
    'success',
    async ({ supervisor, projectId, addRecord }) => {
      await addRecord('briefing', 'rejected');
      await addRecord('briefing', 'draft');
      await addRecord('briefing', 'returned');
      await addRecord('instruction', 'issued');
      await supervisor.callOperation('listRecords', { id: projectId, query: { type: 'briefing' } });
      await supervisor.callOperation('listRecords', {
        id: projectId,
        query: { status: 'returned,issued' },
      });
    },
  ],
  [
    'a patrol from a contractor',
    'forbidden',
    ({ contractor, workItem }) =>
      contractor.callOperation('saveRecord', {
        id: randomUUID(),
        body: createRecordContent(workItem, 'patrol'),
      }),
  ],
  [
    'a supervisor who reads a contractor’s draft',
    'not_found',
    async ({ supervisor, addRecord }) => {
      const { id } = await addRecord('briefing', 'draft');
      await supervisor.callOperation('getRecord', { id });
    },
  ],
  [
    'an edit of a submitted record',
    'invalid_transition',
    async ({ contractor, addRecord }) => {
      const record = await addRecord('briefing', 'submitted');
      await contractor.callOperation('saveRecord', { id: record.id, body: record });
    },
  ],
  [
    'the deletion of a draft',
    'success',
    async ({ contractor, projectId, addRecord }) => {
      const { id } = await addRecord('briefing', 'draft', { photoCount: 1 });
      await contractor.callOperation('deleteRecord', { id });
      await contractor.callOperation('listChanges', { id: projectId });
    },
  ],
  [
    'the deletion of a returned record',
    'invalid_transition',
    async ({ contractor, addRecord }) => {
      const { id } = await addRecord('briefing', 'returned');
      await contractor.callOperation('deleteRecord', { id });
    },
  ],
  [
    'a first piece without a process',
    'validation_failed',
    ({ addRecord }) => addRecord('firstPiece', 'submitted', { extra: { workProcess: '' } }),
  ],
  [
    'a completion test without items',
    'validation_failed',
    ({ addRecord }) => addRecord('completionTest', 'submitted', { extra: { testItems: [] } }),
  ],
  [
    'a decision on a stale version',
    'version_conflict',
    async ({ supervisor, addRecord }) =>
      supervisor.applyAction(await addRecord('briefing', 'submitted'), 'approve', { version: 1 }),
  ],
  [
    'a decision that follows an unknown timeline entry',
    'version_conflict',
    async ({ supervisor, addRecord }) =>
      supervisor.applyAction(await addRecord('briefing', 'submitted'), 'approve', {
        lastActionId: randomUUID(),
      }),
  ],
  [
    'a submission whose sample is not approved',
    'validation_failed',
    async ({ addRecord }) => {
      const { id } = await addRecord('firstPiece', 'submitted');
      await addRecord('qualityCheck', 'submitted', { extra: { sampleRecordId: id } });
    },
  ],
  [
    'a return with a short comment',
    'comment_required',
    async ({ supervisor, addRecord }) =>
      supervisor.applyAction(await addRecord('briefing', 'submitted'), 'return', {
        comment: ' Redo ',
      }),
  ],
  [
    'a decision on one’s own submission',
    'self_decision',
    async ({ contractor, addRecord }) => {
      const record = await addRecord('briefing', 'submitted');
      await contractor.changeRole('supervisor');
      await contractor.applyAction(record, 'approve');
    },
  ],
  [
    'an approval of concealed works without a photo',
    'photo_required',
    ({ addRecord }) => addRecord('concealedWork', 'approved'),
  ],
  [
    'an approval of a failed test without a comment',
    'override_comment_required',
    async ({ supervisor, addRecord }) => {
      const record = await addRecord('completionTest', 'submitted', FAILED_TEST);
      await supervisor.applyAction(record, 'approve', { comment: '' });
    },
  ],
  [
    'an override of a failed test',
    'success',
    ({ addRecord }) => addRecord('completionTest', 'approved', FAILED_TEST),
  ],
  [
    'a test item exactly at its tolerance',
    'success',
    ({ addRecord }) =>
      addRecord('completionTest', 'draft', {
        extra: {
          testItems: [{ name: 'Crossfall', designValue: 2, measured: 2.1, tolerance: 0.1 }],
        },
      }),
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});

it.each(RECORD_TYPES)('submits a %s', async type => {
  const outcome = await runOnBothServers(async ({ addRecord, getAuthor }) =>
    getAuthor(type).applyAction(await addRecord(type, 'draft'), 'submit'),
  );

  expect(outcome).toBe('success');
});

it.each([
  { title: ' ' },
  { stakeTo: 'K12+50' },
  { stakeTo: 'K0+100' },
  { lat: 91 },
  { workItemId: '00000000-0000-4000-8000-000000000000' },
  { checkpoints: [{ label: 'Cover', result: null }] },
  { extra: { sampleRecordId: '00000000-0000-4000-8000-000000000000' } },
  { extra: { measurements: [{ name: 'Cover', readings: ['45'] }] } },
])('refuses a record with %j', async fields => {
  const outcome = await runOnBothServers(({ contractor, workItem }) => {
    const body = { ...createRecordContent(workItem, 'qualityCheck'), ...fields } as RecordInput;
    return contractor.callOperation('saveRecord', { id: randomUUID(), body });
  });

  expect(outcome).toBe('validation_failed');
});
