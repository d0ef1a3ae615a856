import { randomUUID } from 'node:crypto';
import { describe, it } from 'vitest';
import { expectError, expectFieldErrors } from '../support/client.js';
import { createProjectFixture } from '../support/projects.js';
import { createDraft, postAction, putNewRecord } from '../support/records.js';

const { contractor } = await createProjectFixture();
const TIMESTAMP = '2026-03-01T08:00:00Z';

describe('an invalid field', () => {
  it.each([
    ['a blank title', { title: ' ' }, 'title'],
    ['a title of 101 characters', { title: 'x'.repeat(101) }, 'title'],
    ['U+0000', { description: 'a\0b' }, 'description'],
    ['an unpaired surrogate', { extra: { conclusion: '\ud83d' } }, 'extra.conclusion'],
    ['an unknown type', { type: 'memo' }, 'type'],
    ['a stake with two metre digits', { stakeFrom: 'K12+50' }, 'stakeFrom'],
    ['reversed stakes', { stakeFrom: 'K3+200', stakeTo: 'K2+100' }, 'stakeTo'],
    ['the year 0', { occurredAt: '0000-01-01T00:00:00Z' }, 'occurredAt'],
    ['the year 10000 in UTC', { occurredAt: '9999-12-31T23:59:59-12:00' }, 'occurredAt'],
    ['text as a timestamp', { occurredAt: 'today' }, 'occurredAt'],
    ['a latitude of 91', { lat: 91 }, 'lat'],
    ['a version beyond 32 bits', { version: 2 ** 31 }, 'version'],
    ['an unanswered checkpoint', { checkpoints: [{ label: 'Base' }] }, 'checkpoints.0.result'],
    [
      'markup in a signature',
      {
        type: 'briefing',
        extra: { signatures: [{ attendee: 'Li', path: 'M0 0"/><a', signedAt: TIMESTAMP }] },
      },
      'extra.signatures.0.path',
    ],
    [
      'a standby that ends when it starts',
      { type: 'standby', extra: { startAt: TIMESTAMP, endAt: '2026-03-01T16:00:00+08:00' } },
      'extra.endAt',
    ],
  ])('is named for %s', async (_description, overrides, field) => {
    expectFieldErrors(await putNewRecord(contractor, overrides), field);
  });

  it('is named for 150,000 invalid captions', async () => {
    const attachmentCaptions = { ...Array(150_000).fill(0) };

    const response = await postAction(contractor, await createDraft(contractor), 'submit', {
      attachmentCaptions,
    });

    expectFieldErrors(response, 'attachmentCaptions');
  });

  it('is named for a path id that is no UUID', async () => {
    expectFieldErrors(await contractor.get('/records/1'), 'id');
  });
});

describe('a malformed request', () => {
  it.each(['{"title":', 'null', '[]', ''])('returns 422 for the JSON body %j', async body => {
    const response = await contractor.put(`/records/${randomUUID()}`, body).type('json');

    expectError(response, 422, 'validation_failed');
  });

  it('returns 422 for a body that is not the gzip it claims to be', async () => {
    const response = await contractor.patch('/me', {}).set('Content-Encoding', 'gzip');

    expectError(response, 422, 'validation_failed');
  });

  it('returns 422 for an invalid percent-encoding', async () => {
    expectError(await contractor.get('/records/%E0%A4%A'), 422, 'validation_failed');
  });

  it('returns a coded 404 for an unknown route', async () => {
    expectError(await contractor.get('/unknown'), 404, 'not_found');
  });
});
