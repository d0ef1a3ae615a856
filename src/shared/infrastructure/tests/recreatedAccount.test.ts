import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';
import { listOutboxItems } from '../outbox/outboxStore';

/** Zhao Min joins and queues a record with a photo. Then the server loses the account. */
async function loseAccount() {
  const fixture = createProjectFixture();
  const backup = fixture.server.createBackup();
  const phone = createPhone(fixture.server, fixture.addMember('contractor', 'Zhao Min'));
  const workspace = await openTestWorkspace(phone);
  workspace.syncEngine.stop();
  const photo = await storeLocalPhoto(workspace);
  const content = createRecordContent(fixture.workItem, 'concealedWork');
  workspace.enqueueWrite(createSubmitRequest(content, { files: [photo] }));
  fixture.server.restoreBackup(backup);
  return { ...fixture, phone, photo };
}

it('uploads the queued work when the same address signs in with a new user id', async () => {
  const { phone, photo, addMember, listRecords } = await loseAccount();
  const recreatedUser = addMember('contractor', 'Zhao Min');
  phone.storeSession(recreatedUser);

  await (await openTestWorkspace(phone)).syncEngine.push();

  expect(listRecords()).toMatchObject([
    { status: 'submitted', createdBy: recreatedUser.id, attachments: [{ id: photo.id }] },
  ]);
});

it('gives another address neither the database nor the files', async () => {
  const { phone, photo, addMember } = await loseAccount();
  phone.storeSession(addMember('contractor', 'Sun Li'));

  const { database, attachmentStore } = await openTestWorkspace(phone);

  expect(listOutboxItems(database)).toEqual([]);
  expect(await attachmentStore.hasFile(photo)).toBe(false);
});

it('opens the earlier database although the new id cannot be stored', async () => {
  const { phone, addMember } = await loseAccount();
  phone.storeSession(addMember('contractor', 'Zhao Min'));
  jest.spyOn(phone.preferenceStorage, 'setItem').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  const { database } = await openTestWorkspace(phone);

  expect(listOutboxItems(database)).toHaveLength(1);
});
