import { describe, expect, it } from 'vitest';
import { sendRequest } from '../../dev/requests/apiRequest.js';
import { buildRecordRequest } from '../../dev/requests/recordRequests.js';
import { replaceField } from '../support/fieldPaths.js';
import { createProjectFixture } from '../support/projects.js';
import { PASSING_TEST_ITEM } from '../support/records.js';
import { createSampleProject } from '../support/sampleProjects.js';
import { apiUrl } from '../support/testServer.js';

const MAX_JSON_BYTES = 2 * 1_048_576;

const fixture = await createProjectFixture();

describe.each([
  ['checkpoints', 200, 'qualityCheck', { label: 'Base cleared', result: 'pass' }],
  ['extra.testItems', 200, 'completionTest', PASSING_TEST_ITEM],
  ['extra.attendees', 200, 'briefing', 'Li Wei'],
  [
    'extra.signatures',
    200,
    'briefing',
    { attendee: 'Li Wei', path: 'M0 0'.repeat(2000), signedAt: new Date(0) },
  ],
  ['extra.measurements', 50, 'firstPiece', { name: 'Level' }],
  ['extra.measurements.0.readings', 200, 'firstPiece', 96.5],
])('%s, limited to %i entries', (fieldPath, maxCount, type, entry) => {
  async function saveRecord(entries) {
    const request = buildRecordRequest(createSampleProject(fixture), type);
    const changedRequest = replaceField(request, ['body', ...fieldPath.split('.')], entries);
    const { status, bytes } = await sendRequest(apiUrl, 'saveRecord', changedRequest);
    return { status, fields: JSON.parse(bytes).fields };
  }
  const refusal = { status: 422, fields: { [fieldPath]: expect.stringContaining(`${maxCount}`) } };

  it('accepts the limit', async () => {
    expect(await saveRecord(Array(maxCount).fill(entry))).toEqual({ status: 200 });
  });

  it('refuses one more, naming the field and the limit', async () => {
    expect(await saveRecord(Array(maxCount + 1).fill(entry))).toEqual(refusal);
  });

  it('refuses 400,000 invalid entries without reporting on each', async () => {
    expect(await saveRecord(Array(400_000).fill(null))).toEqual(refusal);
  });
});

describe('a JSON body', () => {
  function sendPaddedBody(sizeBytes) {
    return fixture.contractor.patch('/me', '{}'.padEnd(sizeBytes)).type('json');
  }

  it('is accepted at 2 MB', async () => {
    expect((await sendPaddedBody(MAX_JSON_BYTES)).status).toBe(200);
  });

  it('is refused at one byte more, naming the limit', async () => {
    expect(await sendPaddedBody(MAX_JSON_BYTES + 1)).toMatchObject({
      status: 413,
      body: { code: 'request_too_large', message: expect.stringContaining(`${MAX_JSON_BYTES}`) },
    });
  });
});
