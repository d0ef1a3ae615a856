import {
  createActionRequest,
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';

it('stores a caption that was corrected after the photo was uploaded', async () => {
  const fixture = createProjectFixture();
  const record = fixture.addRecord('instruction');
  const phone = createPhone(fixture.server, fixture.contractor);
  const workspace = await openTestWorkspace(phone);
  const photo = await storeLocalPhoto(workspace);
  const sendReply = async (caption: string) => {
    const fields = { comment: 'Done', files: [{ ...photo, caption }] };
    workspace.enqueueWrite(createActionRequest(record, 'reply', fields));
    await workspace.syncEngine.syncNow();
  };
  phone.network.respondWithError(/reply$/, 'validation_failed', 1);
  await sendReply('Left drain');

  await sendReply('Right drain');

  expect(fixture.getRecord(record.id).attachments).toMatchObject([{ caption: 'Right drain' }]);
});
