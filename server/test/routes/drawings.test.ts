import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectError, expectFieldErrors } from '../support/client.js';
import {
  buildPdfBytes,
  createDrawing,
  postAttachment,
  prepareDrawing,
  putNewDrawing,
} from '../support/files.js';
import { createProjectFixture, listResources } from '../support/projects.js';

describe('PUT /drawings/:id', () => {
  it('creates a current drawing with its file size and creator', async () => {
    const { admin } = await createProjectFixture();
    await admin.patch('/me', { displayName: 'Helen Ward' });

    const drawing = await createDrawing(admin, { folder: 'Subgrade', supersedesDrawingId: null });

    expect(drawing).toMatchObject({
      folder: 'Subgrade',
      status: 'current',
      fileSizeBytes: buildPdfBytes().length,
      createdByName: 'Helen Ward',
    });
  });

  it('supersedes revision A with revision B', async () => {
    const { admin, contractor } = await createProjectFixture();
    const { id } = await createDrawing(admin);

    await createDrawing(admin, { revision: 'B', supersedesDrawingId: id });

    expect(await listResources(contractor, '/drawings')).toMatchObject([
      { revision: 'A', status: 'superseded' },
      { revision: 'B', status: 'current' },
    ]);
  });

  it('supersedes the current revision when supersedesDrawingId is omitted', async () => {
    const { admin } = await createProjectFixture();
    const { id } = await createDrawing(admin);

    expect((await createDrawing(admin, { revision: 'B' })).supersedesDrawingId).toBe(id);
  });

  it('refuses the same number and revision in another case', async () => {
    const { admin } = await createProjectFixture();
    await createDrawing(admin);

    const response = await putNewDrawing(admin, { number: 'd-01', revision: 'a' });

    expectError(response, 409, 'duplicate_drawing_revision');
  });

  it('refuses a delayed revision whose predecessor is no longer current', async () => {
    const { admin } = await createProjectFixture();
    const { id } = await createDrawing(admin);
    await createDrawing(admin, { revision: 'C', supersedesDrawingId: id });

    const response = await putNewDrawing(admin, { revision: 'B', supersedesDrawingId: id });

    expectError(response, 409, 'drawing_revision_outdated');
  });

  it('accepts one of two concurrent first revisions', async () => {
    const { admin } = await createProjectFixture();

    const responses = await Promise.all(
      ['A', 'B'].map(revision => putNewDrawing(admin, { revision, supersedesDrawingId: null })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('keeps revision A current when the file of B is not stored', async () => {
    const { admin } = await createProjectFixture();
    const revisionA = await createDrawing(admin);

    const response = await putNewDrawing(admin, { revision: 'B', fileAttachmentId: randomUUID() });

    expectError(response, 422, 'attachment_missing');
    expect(await listResources(admin, '/drawings')).toEqual([revisionA]);
  });

  it('changes the folder and title of a stored drawing', async () => {
    const { admin } = await createProjectFixture();
    const edited = { ...(await createDrawing(admin)), folder: 'Bridges', title: 'Pier 3' };

    expect((await admin.put(`/drawings/${edited.id}`, edited)).body).toEqual(edited);
  });

  it('refuses to change the revision of a stored drawing', async () => {
    const { admin } = await createProjectFixture();
    const edited = { ...(await createDrawing(admin)), revision: 'B' };

    expectFieldErrors(await admin.put(`/drawings/${edited.id}`, edited), 'revision');
  });

  it('returns 403 to a supervisor', async () => {
    const { admin, supervisor } = await createProjectFixture();
    const input = await prepareDrawing(admin);

    expectError(await supervisor.put(`/drawings/${input.id}`, input), 403, 'forbidden');
  });
});

describe('the file of a drawing', () => {
  it('stays readable after the drawing is superseded', async () => {
    const { admin, contractor } = await createProjectFixture();
    const { fileAttachmentId } = await createDrawing(admin);
    await createDrawing(admin, { revision: 'B' });

    const response = await contractor.get(`/attachments/${fileAttachmentId}`);

    expect(response.body).toEqual(buildPdfBytes());
  });

  it('is uploaded only by an admin', async () => {
    const { contractor } = await createProjectFixture();
    const fields = { drawingId: randomUUID(), kind: 'pdf' };

    expectError(await postAttachment(contractor, fields, buildPdfBytes()), 403, 'forbidden');
  });

  it('must be a PDF', async () => {
    const { admin } = await createProjectFixture();

    expectFieldErrors(await postAttachment(admin, { drawingId: randomUUID() }), 'kind');
  });

  it('cannot be removed', async () => {
    const { admin } = await createProjectFixture();
    const { fileAttachmentId } = await createDrawing(admin);

    expectError(await admin.delete(`/attachments/${fileAttachmentId}`), 403, 'forbidden');
  });
});
