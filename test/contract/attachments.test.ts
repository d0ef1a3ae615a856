import { randomUUID } from 'node:crypto';

import { createJpegBytes, createPdfBytes } from '../support/sampleFiles';
import { type ContractCase, runOnBothServers } from './support/runOnBothServers';

const CASES: ContractCase[] = [
  [
    'an upload repeated after the submission',
    'success',
    async ({ contractor, supervisor, addRecord }) => {
      const draft = await addRecord('concealedWork', 'draft');
      const { id } = await contractor.uploadPhoto(draft);
      await contractor.applyAction(draft, 'submit');
      await contractor.uploadPhoto(draft, { id });
      await supervisor.callOperation('downloadAttachment', { id });
    },
  ],
  [
    'a resubmission that removes, adds and reorders files',
    'success',
    async ({ contractor, addRecord }) => {
      const returned = await addRecord('concealedWork', 'returned', { photoCount: 3 });
      const [removedId, , keptId = ''] = returned.attachments.map(attachment => attachment.id);
      await contractor.callOperation('removeAttachment', { id: removedId });
      const { id } = await contractor.uploadPhoto(returned);
      await contractor.applyAction(returned, 'submit', {
        attachmentIds: [id, keptId],
        attachmentCaptions: { [id]: 'Spacers' },
      });
    },
  ],
  [
    'a download from another user’s draft',
    'not_found',
    async ({ contractor, supervisor, addRecord }) => {
      const { id } = await contractor.uploadPhoto(await addRecord('briefing', 'draft'));
      await supervisor.callOperation('downloadAttachment', { id });
    },
  ],
  [
    'a download from a reply that is not sent yet',
    'not_found',
    async ({ contractor, supervisor, addRecord }) => {
      const { id } = await contractor.uploadPhoto(await addRecord('instruction', 'issued'));
      await supervisor.callOperation('downloadAttachment', { id });
    },
  ],
  [
    'a download of a file that the submission left out',
    'not_found',
    async ({ contractor, supervisor, addRecord }) => {
      const draft = await addRecord('briefing', 'draft');
      const { id } = await contractor.uploadPhoto(draft);
      await contractor.applyAction(draft, 'submit', { attachmentIds: [] });
      await supervisor.callOperation('downloadAttachment', { id });
    },
  ],
  [
    'an upload to a submitted record',
    'invalid_transition',
    async ({ contractor, addRecord }) =>
      contractor.uploadPhoto(await addRecord('briefing', 'submitted')),
  ],
  [
    'an upload to an instruction that has its reply',
    'invalid_transition',
    async ({ contractor, addRecord }) =>
      contractor.uploadPhoto(await addRecord('instruction', 'replied')),
  ],
  [
    'a submission that lists a file never uploaded',
    'attachment_missing',
    async ({ contractor, addRecord }) =>
      contractor.applyAction(await addRecord('briefing', 'draft'), 'submit', {
        attachmentIds: [randomUUID()],
      }),
  ],
  [
    'a 31st photo',
    'attachment_limit',
    ({ addRecord }) => addRecord('briefing', 'draft', { photoCount: 31 }),
  ],
];

it.each(CASES)('answers %s with %s', async (_description, outcome, scenario) => {
  expect(await runOnBothServers(scenario)).toBe(outcome);
});

it.each([
  ['a photo of 2 MB', 'success', { file: createJpegBytes(2_097_152) }],
  ['a photo over 2 MB', 'file_too_large', { file: createJpegBytes(2_097_153) }],
  ['an empty photo', 'file_invalid', { file: new Uint8Array() }],
  ['a truncated photo', 'file_invalid', { file: createJpegBytes().slice(0, 100) }],
  ['a photo with another checksum', 'file_invalid', { sha256: '0'.repeat(64) }],
  ['a PDF sent as a photo', 'file_invalid', { file: createPdfBytes() }],
  ['a truncated PDF', 'file_invalid', { kind: 'pdf', file: createPdfBytes().slice(0, 50) }],
] as const)('answers the upload of %s with %s', async (_description, expectedOutcome, fields) => {
  const outcome = await runOnBothServers(async ({ contractor, addRecord }) =>
    contractor.uploadPhoto(await addRecord('briefing', 'draft'), fields),
  );

  expect(outcome).toBe(expectedOutcome);
});
