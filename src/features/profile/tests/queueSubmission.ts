import {
  createPhone,
  createProjectFixture,
  createRecordContent,
  createSubmitRequest,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';

/** Returns a contractor's phone with the first piece "Pier 5 cap" and two photos in its outbox, unsent. */
export async function queueSubmission() {
  const fixture = createProjectFixture();
  const phone = createPhone(fixture.server, fixture.contractor);
  const workspace = await openTestWorkspace(phone);
  workspace.syncEngine.stop();
  const content = createRecordContent(fixture.workItem, 'firstPiece', {
    title: 'Pier 5 cap',
    description: 'Cover checked on all faces',
    checkpoints: [{ label: 'Spacers in place', result: 'fail', note: 'Two missing' }],
  });
  const files = [await storeLocalPhoto(workspace), await storeLocalPhoto(workspace)] as const;
  const itemId = workspace.enqueueWrite(createSubmitRequest(content, { files: [...files] }));
  return { ...fixture, phone, workspace, content, files, itemId };
}
