import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { expectError, expectFieldErrors } from '../support/client.js';
import { buildPdfBytes, createImage, PHOTO_BYTES, postAttachment } from '../support/files.js';
import { createProjectFixture } from '../support/projects.js';
import { applyAction, createDraft } from '../support/records.js';

async function createFileFixture(bytes, kind = 'photo') {
  const fixture = await createProjectFixture();
  const draft = await createDraft(fixture.contractor);
  const upload = await postAttachment(
    fixture.contractor,
    { recordId: draft.id, kind },
    bytes,
  ).expect(200);
  return { ...fixture, draft, url: upload.body.remoteUrl };
}

describe('GET /attachments/:id', async () => {
  it.each([
    ['image/jpeg', 'photo', PHOTO_BYTES],
    ['image/png', 'photo', await createImage().png().toBuffer()],
    ['application/pdf', 'pdf', buildPdfBytes()],
  ])('returns the uploaded bytes as %s', async (mediaType, kind, bytes) => {
    const { contractor, url } = await createFileFixture(bytes, kind);

    const response = await contractor.get(url);

    expect(response.type).toBe(mediaType);
    expect(response.body).toEqual(bytes);
  });

  it.each([
    ['thumbnail', 180, 360],
    ['preview', 640, 1280],
  ])('returns an upright %s of a photo with EXIF orientation 6', async (size, width, height) => {
    const bytes = await createImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { contractor, url } = await createFileFixture(bytes);

    const response = await contractor.get(`${url}?size=${size}`);

    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', width, height });
  });

  it.each([
    [3, 'right'],
    [6, 'top'],
    [8, 'bottom'],
  ])(
    'turns the left side of a photo with EXIF orientation %i to the %s',
    async (orientation, side) => {
      const bytes = await sharp({
        create: { width: 100, height: 100, channels: 3, background: 'white' },
      })
        .extend({ left: 100, background: 'black' })
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();
      const { contractor, url } = await createFileFixture(bytes);

      const response = await contractor.get(`${url}?size=preview`);

      const [brightness] = await sharp(response.body)
        .resize(100, 100, { position: side })
        .raw()
        .toBuffer();
      expect(brightness).toBeLessThan(128);
      expect((await sharp(response.body).metadata()).width).toBe(side === 'right' ? 200 : 100);
    },
  );

  it('refuses a size for a PDF', async () => {
    const { contractor, url } = await createFileFixture(buildPdfBytes(), 'pdf');

    expectFieldErrors(await contractor.get(`${url}?size=thumbnail`), 'size');
  });

  it('hides the file of a draft from a supervisor', async () => {
    const { supervisor, url } = await createFileFixture(PHOTO_BYTES);

    expectError(await supervisor.get(url), 404, 'not_found');
  });

  it('shows the file to a supervisor after submission', async () => {
    const { contractor, supervisor, draft, url } = await createFileFixture(PHOTO_BYTES);
    await applyAction(contractor, draft, 'submit');

    expect((await supervisor.get(url)).body).toEqual(PHOTO_BYTES);
  });

  it('forbids caching and reports the server time', async () => {
    const { contractor, url } = await createFileFixture(PHOTO_BYTES);

    expect((await contractor.get(url)).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-server-time': expect.any(String),
    });
  });
});
