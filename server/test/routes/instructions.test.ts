import { describe, expect, it } from 'vitest';
import { expectError } from '../support/client.js';
import { postAttachment, uploadPhoto, uploadPhotos } from '../support/files.js';
import { addMember, changeRole, createProjectFixture } from '../support/projects.js';
import {
  applyAction,
  createSubmittedRecord,
  getIds,
  postAction,
  returnRecord,
} from '../support/records.js';

async function createInstructionFixture(overrides) {
  const fixture = await createProjectFixture();
  const instruction = await createSubmittedRecord(fixture.supervisor, {
    type: 'instruction',
    ...overrides,
  });
  return { ...fixture, instruction };
}

function postReply(contractor, instruction, photos = [], comment = 'Done') {
  return postAction(contractor, instruction, 'reply', { comment, attachmentIds: getIds(photos) });
}

describe('replying to an instruction', () => {
  it('moves an overdue instruction to replied', async () => {
    const dueAt = '2020-01-01T15:59:59.999Z';
    const { contractor, instruction } = await createInstructionFixture({ dueAt });

    const response = await postReply(contractor, instruction);

    expect(response.body).toMatchObject({ status: 'replied', dueAt, extra: { replyText: 'Done' } });
  });

  it('needs text', async () => {
    const { contractor, instruction } = await createInstructionFixture();

    expectError(await postReply(contractor, instruction, [], ' '), 422, 'comment_required');
  });

  it('returns 403 to a supervisor', async () => {
    const { supervisor, instruction } = await createInstructionFixture();

    expectError(await postReply(supervisor, instruction), 403, 'forbidden');
  });

  it('keeps the text and photos of each round', async () => {
    const { contractor, supervisor, instruction } = await createInstructionFixture();
    const firstPhoto = await uploadPhoto(contractor, instruction);
    const { body: replied } = await postReply(contractor, instruction, [firstPhoto], 'First');
    const sentBack = await returnRecord(supervisor, replied);
    const secondPhoto = await uploadPhoto(contractor, instruction);

    const { body: record } = await postReply(contractor, sentBack, [secondPhoto], 'Second');

    expect(record.extra.replyText).toBe('Second');
    expect(record.attachments).toEqual([firstPhoto, secondPhoto]);
    expect(record.actions.filter(({ action }) => action === 'reply')).toMatchObject([
      { comment: 'First', attachmentIds: [firstPhoto.id] },
      { comment: 'Second', attachmentIds: [secondPhoto.id] },
    ]);
  });

  it('cannot change the caption of an earlier reply', async () => {
    const { contractor, supervisor, instruction } = await createInstructionFixture();
    const photo = await uploadPhoto(contractor, instruction, { caption: 'Original' });
    const { body: replied } = await postReply(contractor, instruction, [photo]);

    const record = await applyAction(contractor, await returnRecord(supervisor, replied), 'reply', {
      comment: 'Again',
      attachmentIds: [photo.id],
      attachmentCaptions: { [photo.id]: 'Changed' },
    });

    expect(record.attachments).toMatchObject([{ caption: 'Original' }]);
  });

  it('counts the photos of every round toward the limit of 30', async () => {
    const { contractor, supervisor, instruction } = await createInstructionFixture();
    const { body: replied } = await postReply(
      contractor,
      instruction,
      await uploadPhotos(contractor, instruction, 29),
    );
    const sentBack = await returnRecord(supervisor, replied);

    const response = await postReply(
      contractor,
      sentBack,
      await uploadPhotos(contractor, instruction, 2),
    );

    expectError(response, 422, 'attachment_limit');
  });

  it('refuses an upload after the reply', async () => {
    const { contractor, instruction } = await createInstructionFixture();
    await postReply(contractor, instruction);

    const response = await postAttachment(contractor, { recordId: instruction.id });

    expectError(response, 422, 'invalid_transition');
  });
});

describe('files of a reply that was never sent', () => {
  it('are omitted from the record', async () => {
    const { contractor, instruction } = await createInstructionFixture();
    await uploadPhoto(contractor, instruction);

    const record = await applyAction(contractor, instruction, 'reply', { comment: 'Done' });

    expect(record.attachments).toEqual([]);
  });

  it('do not count toward the limit of 30', async () => {
    const { contractor, instruction } = await createInstructionFixture();
    await uploadPhotos(contractor, instruction, 30);
    const photo = await uploadPhoto(contractor, instruction);

    expect((await postReply(contractor, instruction, [photo])).body.attachments).toEqual([photo]);
  });

  it('cannot be sent by another contractor', async () => {
    const { admin, contractor, instruction } = await createInstructionFixture();
    const photo = await uploadPhoto(contractor, instruction);

    const response = await postReply(await addMember(admin, 'contractor'), instruction, [photo]);

    expectError(response, 422, 'attachment_missing');
  });
});

describe('closing an instruction', () => {
  it('is allowed to its issuer after a reply', async () => {
    const { contractor, supervisor, instruction } = await createInstructionFixture();
    const { body: replied } = await postReply(contractor, instruction);

    expect((await applyAction(supervisor, replied, 'close')).status).toBe('closed');
  });

  it('is refused before a reply', async () => {
    const { supervisor, instruction } = await createInstructionFixture();

    expectError(await postAction(supervisor, instruction, 'close'), 422, 'invalid_transition');
  });

  it('is refused to the author of the reply after they become a supervisor', async () => {
    const { admin, contractor, instruction } = await createInstructionFixture();
    const { body: replied } = await postReply(contractor, instruction);
    await changeRole(admin, contractor, 'supervisor');

    expectError(await postAction(contractor, replied, 'close'), 403, 'self_decision');
  });
});
