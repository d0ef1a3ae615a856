import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { expectError } from '../support/client.js';
import { PHOTO_BYTES, uploadPhoto, uploadPhotos } from '../support/files.js';
import { createProjectFixture } from '../support/projects.js';
import { applyAction, createDraft, getIds, postAction, returnRecord } from '../support/records.js';

async function createDraftFixture(photoCount) {
  const fixture = await createProjectFixture();
  const draft = await createDraft(fixture.contractor);
  return { ...fixture, draft, photos: await uploadPhotos(fixture.contractor, draft, photoCount) };
}

async function createReturnedFixture(photoCount) {
  const fixture = await createDraftFixture(photoCount);
  const submitted = await applyAction(fixture.contractor, fixture.draft, 'submit');
  return { ...fixture, returned: await returnRecord(fixture.supervisor, submitted) };
}

describe('submitting with attachmentIds', () => {
  it('sets the order and captions of the files', async () => {
    const { contractor, draft, photos } = await createDraftFixture(1);
    const laterPhoto = await uploadPhoto(contractor, draft, { caption: 'Kept' });

    const record = await applyAction(contractor, draft, 'submit', {
      attachmentIds: [laterPhoto.id, photos[0].id],
      attachmentCaptions: { [photos[0].id]: 'Set' },
    });

    const expectedFiles = [
      { id: laterPhoto.id, caption: 'Kept' },
      { id: photos[0].id, caption: 'Set' },
    ];
    expect(record.attachments).toMatchObject(expectedFiles);
    expect(record.actions[0].snapshot.attachments).toEqual(expectedFiles);
  });

  it('takes unlisted files off the record', async () => {
    const { contractor, draft, photos } = await createDraftFixture(2);

    const record = await applyAction(contractor, draft, 'submit', {
      attachmentIds: [photos[1].id],
    });

    expect(record.attachments).toEqual([photos[1]]);
  });

  it('hides an unlisted file from the supervisor', async () => {
    const { contractor, supervisor, draft, photos } = await createDraftFixture(1);

    await applyAction(contractor, draft, 'submit', { attachmentIds: [] });

    expectError(await supervisor.get(photos[0].remoteUrl), 404, 'not_found');
  });

  it('names the files that are not stored for this record', async () => {
    const { contractor, draft, photos } = await createDraftFixture(1);
    const otherRecordPhoto = await uploadPhoto(contractor, await createDraft(contractor));
    const missingIds = [randomUUID(), otherRecordPhoto.id];

    const response = await postAction(contractor, draft, 'submit', {
      attachmentIds: [photos[0].id, ...missingIds],
    });

    expectError(response, 422, 'attachment_missing');
    expect(response.body.attachmentIds).toEqual(missingIds);
  });

  it('restores a listed file that was taken off', async () => {
    const { contractor, returned, photos } = await createReturnedFixture(1);
    await contractor.delete(photos[0].remoteUrl).expect(204);

    const record = await applyAction(contractor, returned, 'submit', {
      attachmentIds: getIds(photos),
    });

    expect(record.attachments).toEqual(photos);
  });

  it('keeps a replaced file with the earlier submission', async () => {
    const { contractor, returned, photos } = await createReturnedFixture(1);
    const newPhoto = await uploadPhoto(contractor, returned);

    const record = await applyAction(contractor, returned, 'submit', {
      attachmentIds: [newPhoto.id],
    });

    expect(record.attachments).toEqual([newPhoto, { ...photos[0], isRemoved: true }]);
    expect(record.actions.map(action => action.attachmentIds)).toEqual([
      getIds(photos),
      [],
      [newPhoto.id],
    ]);
  });

  it('refuses more than 30 files', async () => {
    const { contractor, draft, photos } = await createDraftFixture(30);
    await contractor.delete(photos[0].remoteUrl).expect(204);
    const attachmentIds = getIds([...photos, await uploadPhoto(contractor, draft)]);

    const response = await postAction(contractor, draft, 'submit', { attachmentIds });

    expectError(response, 422, 'attachment_limit');
  });
});

describe('DELETE /attachments/:id', () => {
  it('makes room for a replacement on a returned record with 30 files', async () => {
    const { contractor, returned, photos } = await createReturnedFixture(30);

    await contractor.delete(photos[0].remoteUrl).expect(204);
    const attachmentIds = getIds([await uploadPhoto(contractor, returned), ...photos.slice(1)]);
    const record = await applyAction(contractor, returned, 'submit', { attachmentIds });

    expect(record.actions.at(-1).attachmentIds).toEqual(attachmentIds);
  });

  it('leaves the file of an earlier submission readable', async () => {
    const { contractor, supervisor, photos } = await createReturnedFixture(1);

    await contractor.delete(photos[0].remoteUrl).expect(204);

    expect((await supervisor.get(photos[0].remoteUrl)).body).toEqual(PHOTO_BYTES);
  });

  it('refuses the file of a submitted record', async () => {
    const { contractor, draft, photos } = await createDraftFixture(1);
    await applyAction(contractor, draft, 'submit');

    expectError(await contractor.delete(photos[0].remoteUrl), 422, 'invalid_transition');
  });

  it('returns 403 to anyone but the author', async () => {
    const { supervisor, photos } = await createReturnedFixture(1);

    expectError(await supervisor.delete(photos[0].remoteUrl), 403, 'forbidden');
  });
});
