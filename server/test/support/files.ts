import { randomUUID } from 'node:crypto';
import { buildPdfBytes, createImage, PHOTO_BYTES } from '../../dev/requests/sampleFiles.js';

export { buildPdfBytes, createImage, PHOTO_BYTES };

export function postAttachment(user, fields, bytes = PHOTO_BYTES) {
  return user
    .post('/attachments')
    .field({ id: randomUUID(), projectId: user.projectId, kind: 'photo', ...fields })
    .attach('file', bytes, 'upload.bin');
}

export async function uploadPhoto(user, record, fields) {
  const response = await postAttachment(user, { recordId: record.id, ...fields }).expect(200);
  return response.body;
}

export function uploadPhotos(user, record, photoCount) {
  return Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(user, record)));
}

/** Uploads a drawing's file, and returns the input, with `id`, that creates the drawing. */
export async function prepareDrawing(admin, overrides) {
  const id = randomUUID();
  const upload = await postAttachment(
    admin,
    { drawingId: id, kind: 'pdf' },
    buildPdfBytes(),
  ).expect(200);
  return {
    id,
    projectId: admin.projectId,
    number: 'D-01',
    title: 'Typical cross-section',
    revision: 'A',
    fileAttachmentId: upload.body.id,
    ...overrides,
  };
}

export async function putNewDrawing(admin, overrides) {
  const input = await prepareDrawing(admin, overrides);
  return admin.put(`/drawings/${input.id}`, input);
}

export async function createDrawing(admin, overrides) {
  const input = await prepareDrawing(admin, overrides);
  const response = await admin.put(`/drawings/${input.id}`, input).expect(200);
  return response.body;
}
