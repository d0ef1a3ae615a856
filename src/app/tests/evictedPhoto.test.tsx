import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  renderWithWorkspace,
} from '../../../test';
import { PhotoImage } from '../../features/attachments';
import { BYTES_PER_MEGABYTE } from '../../shared/domain/limits';

it('downloads a photo again after its file is evicted', async () => {
  const { server, supervisor, addRecord } = createProjectFixture();
  const [attachment] = addRecord('concealedWork', { photoCount: 1 }).attachments;
  const photo = { id: attachment?.id ?? '', kind: 'photo' } as const;
  const { workspace } = await renderWithWorkspace(
    createPhone(server, supervisor),
    <PhotoImage photoId={photo.id} variant="preview" />,
  );
  const { attachmentStore } = workspace;
  attachmentStore.markCached({ ...photo, sizeBytes: 2_000 * BYTES_PER_MEGABYTE }, 'preview');

  await flushUpdates(() => attachmentStore.evictLeastRecentlyUsed());

  expect(await attachmentStore.hasFile(photo, 'preview')).toBe(true);
});
