import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export function createImage(width = 64, height = 48, background = 'gray') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const PHOTO_BYTES = await createImage().jpeg().toBuffer();

/** Returns `sizeBytes` bytes with a PDF's header and trailer. */
export function buildPdfBytes(sizeBytes = 5000) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.7\n');
  bytes.write('%%EOF\n', sizeBytes - 6);
  return bytes;
}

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
