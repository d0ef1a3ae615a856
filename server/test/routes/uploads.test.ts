import { createHash, randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { anonymous, createUser, expectError, expectFieldErrors } from '../support/client.js';
import {
  buildPdfBytes,
  createImage,
  PHOTO_BYTES,
  postAttachment,
  uploadPhoto,
} from '../support/files.js';
import { createProjectFixture } from '../support/projects.js';
import { applyAction, createDraft, getIds, getRecord } from '../support/records.js';
import { apiUrl, services, storageDirectory } from '../support/testServer.js';

const MEGABYTE = 1_048_576;

async function createUploadFixture() {
  const fixture = await createProjectFixture();
  const draft = await createDraft(fixture.contractor);
  const postFile = (bytes, fields) =>
    postAttachment(fixture.contractor, { recordId: draft.id, ...fields }, bytes);
  return { ...fixture, draft, postFile };
}

function listTemporaryDirectories() {
  return readdir(path.join(storageDirectory, 'temporary'));
}

/** Returns a multipart body with the boundary `b` that ends in the middle of its file. */
function buildIncompleteBody(draft) {
  const fields = { id: randomUUID(), projectId: draft.projectId, recordId: draft.id, kind: 'pdf' };
  const partStart = '--b\r\nContent-Disposition: form-data; name=';
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  return `${fieldParts.join('')}${partStart}"file"; filename="a.pdf"\r\n\r\n${buildPdfBytes()}`;
}

/** Starts an upload that never ends, and returns a function that disconnects it. */
function startStalledUpload(user, draft) {
  const request = http.request(`${apiUrl}/attachments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  });
  request.write(buildIncompleteBody(draft));
  return () => new Promise(resolve => request.once('error', resolve).destroy());
}

describe('POST /attachments', () => {
  it('returns the attachment with its size and checksum', async () => {
    const { contractor, postFile } = await createUploadFixture();
    const fields = {
      name: '路基.jpg',
      caption: 'Left shoulder',
      takenAt: '2026-03-01T08:00:00.000Z',
    };

    const response = await postFile(PHOTO_BYTES, fields);

    expect(response.body).toMatchObject({
      ...fields,
      createdBy: contractor.id,
      sizeBytes: PHOTO_BYTES.length,
      sha256: createHash('sha256').update(PHOTO_BYTES).digest('hex'),
    });
  });

  it('adds the file to the record without changing its version', async () => {
    const { contractor, draft } = await createUploadFixture();

    const photo = await uploadPhoto(contractor, draft);

    expect(await getRecord(contractor, draft.id)).toEqual({ ...draft, attachments: [photo] });
  });

  it.each([
    ['an empty file', Buffer.alloc(0), {}],
    ['a truncated JPEG', PHOTO_BYTES.subarray(0, -10), {}],
    ['a PDF declared as a photo', buildPdfBytes(), {}],
    ['an SVG declared as a photo', Buffer.from('<svg width="1" height="1"/>'), {}],
    ['a photo declared as a PDF', PHOTO_BYTES, { kind: 'pdf' }],
    ['a truncated PDF', buildPdfBytes().subarray(0, -10), { kind: 'pdf' }],
    ['a wrong checksum', PHOTO_BYTES, { sha256: '0'.repeat(64) }],
  ])('refuses %s', async (_description, bytes, fields) => {
    const { postFile } = await createUploadFixture();

    expectError(await postFile(bytes, fields), 422, 'file_invalid');
  });

  it('accepts a PDF of exactly 50 MB', async () => {
    const { postFile } = await createUploadFixture();

    expect((await postFile(buildPdfBytes(50 * MEGABYTE), { kind: 'pdf' })).status).toBe(200);
  });

  it.each([
    ['photo', 2 * MEGABYTE + 1],
    ['photo', 20 * MEGABYTE],
    ['pdf', 50 * MEGABYTE + 1],
  ])('returns 413 for a %s of %i bytes', async (kind, sizeBytes) => {
    const { postFile } = await createUploadFixture();

    expectError(await postFile(Buffer.alloc(sizeBytes), { kind }), 413, 'file_too_large');
  });

  it('returns 401, not a connection error, for a large file without a token', async () => {
    const response = await postAttachment(
      anonymous,
      { projectId: randomUUID() },
      buildPdfBytes(20 * MEGABYTE),
    );

    expectError(response, 401, 'unauthenticated');
  });

  it.each([
    ['supervisor', 404, 'not_found'],
    ['admin', 403, 'forbidden'],
  ])("refuses role %s on a contractor's draft with %i", async (role, status, code) => {
    const fixture = await createUploadFixture();

    expectError(await postAttachment(fixture[role], { recordId: fixture.draft.id }), status, code);
  });

  it('refuses a submitted record', async () => {
    const { contractor, draft, postFile } = await createUploadFixture();
    await applyAction(contractor, draft, 'submit');

    expectError(await postFile(PHOTO_BYTES), 422, 'invalid_transition');
  });

  it('accepts exactly 30 of 32 concurrent files', async () => {
    const { postFile } = await createUploadFixture();

    const responses = await Promise.all(Array.from({ length: 32 }, () => postFile(PHOTO_BYTES)));

    const errorCodes = responses
      .filter(response => !response.ok)
      .map(response => response.body.code);
    expect(errorCodes).toEqual(['attachment_limit', 'attachment_limit']);
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', '--b\r\nmalformed header\r\n\r\n'],
    ['multipart/form-data; boundary=b', '--b--\r\n'],
  ])('refuses a body of type %s with content %j', async (contentType, body) => {
    const user = await createUser();

    expectFieldErrors(await user.post('/attachments', body).type(contentType), 'file');
  });
});

describe('repeating an upload', () => {
  it('returns the stored attachment, even after submission', async () => {
    const { contractor, draft } = await createUploadFixture();
    const photo = await uploadPhoto(contractor, draft);
    await applyAction(contractor, draft, 'submit');

    expect(await uploadPhoto(contractor, draft, { id: photo.id })).toEqual(photo);
  });

  it('stores one attachment for concurrent duplicates', async () => {
    const { contractor, draft } = await createUploadFixture();
    const id = randomUUID();

    await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(contractor, draft, { id })));

    expect(getIds((await getRecord(contractor, draft.id)).attachments)).toEqual([id]);
  });

  it('refuses other bytes and keeps the stored ones', async () => {
    const { contractor, draft, postFile } = await createUploadFixture();
    const photo = await uploadPhoto(contractor, draft);

    const response = await postFile(await createImage(8, 8).jpeg().toBuffer(), { id: photo.id });

    expectFieldErrors(response, 'id');
    expect((await contractor.get(photo.remoteUrl)).body).toEqual(PHOTO_BYTES);
  });
});

describe('an incomplete upload', () => {
  it('is refused when the body ends inside the file', async () => {
    const { contractor, draft } = await createUploadFixture();

    const response = await contractor
      .post('/attachments', buildIncompleteBody(draft))
      .type('multipart/form-data; boundary=b');

    expectError(response, 422, 'file_invalid');
  });

  it('leaves no attachment and no temporary file after a disconnect', async () => {
    const { contractor, draft } = await createUploadFixture();
    const disconnect = startStalledUpload(contractor, draft);
    await expect.poll(listTemporaryDirectories).toHaveLength(1);

    await disconnect();

    await expect.poll(listTemporaryDirectories).toEqual([]);
    expect((await getRecord(contractor, draft.id)).attachments).toEqual([]);
  });

  it('holds no database connection', async () => {
    const { contractor, draft } = await createUploadFixture();

    onTestFinished(startStalledUpload(contractor, draft));

    await expect.poll(listTemporaryDirectories).toHaveLength(1);
    expect(services.database.client.pool.numUsed()).toBe(0);
  });
});
