import { createPdfBytes, storeLocalPhoto } from '../../../../test';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { TransportError } from '../api/errors';
import { classifyError } from '../outbox/failures';
import { createSyncFixture, type SyncFixture } from './createSyncFixture';

async function createFixtureWithDrawing() {
  const fixture = await createSyncFixture();
  const pdf = { id: fixture.addDrawing().fileAttachmentId, kind: 'pdf' } as const;
  return {
    ...fixture,
    pdf,
    fetchPdf: () => fixture.workspace.attachmentStore.fetchFile(pdf, 'original'),
  };
}

/** Two such photos exceed the cache's limit. */
async function storeLargeCachedPhoto({ server, workspace }: SyncFixture) {
  const photo = await storeLocalPhoto(workspace);
  workspace.attachmentStore.markCached({ ...photo, sizeBytes: 600 * BYTES_PER_MEGABYTE });
  server.clock.advanceTime(1);
  return photo;
}

describe('a download', () => {
  it('opens offline after a restart', async () => {
    const { phone, network, pdf, fetchPdf, restartWorkspace } = await createFixtureWithDrawing();
    await fetchPdf();

    network.isOffline = true;
    const { attachmentStore } = await restartWorkspace();

    expect(
      await phone.fileStore.readBytes(await attachmentStore.fetchFile(pdf, 'original')),
    ).toEqual(createPdfBytes());
  });

  it('is shared by concurrent readers', async () => {
    const { network, fetchPdf } = await createFixtureWithDrawing();

    await Promise.all([fetchPdf(), fetchPdf()]);

    expect(network.listRequests(/attachments/)).toHaveLength(1);
  });

  it('does not store a captive portal’s page', async () => {
    const { phone, network, fetchPdf } = await createFixtureWithDrawing();
    network.respondWithHtml(/attachments/, 200);

    await expect(fetchPdf()).rejects.toThrow(TransportError);
    expect(phone.fileStore.bytesByPath.size).toBe(0);
  });

  it('does not store a truncated file', async () => {
    const { phone, network, fetchPdf } = await createFixtureWithDrawing();
    network.interceptRequests(/attachments/, async ({ forwardRequest }) => {
      const response = await forwardRequest();
      return { ...response, body: response.body.slice(0, 50) };
    });

    await expect(fetchPdf()).rejects.toThrow(TransportError);
    expect(phone.fileStore.bytesByPath.size).toBe(0);
  });

  it('can be repeated after a failure', async () => {
    const { workspace, network, pdf, fetchPdf } = await createFixtureWithDrawing();
    network.dropRequest(/attachments/);
    await expect(fetchPdf()).rejects.toThrow(TransportError);

    await fetchPdf();

    expect(await workspace.attachmentStore.hasFile(pdf)).toBe(true);
  });

  it('names a full disk as the cause of its failure', async () => {
    const { phone, fetchPdf } = await createFixtureWithDrawing();
    phone.setStorageFull(true);

    expect(await fetchPdf().catch(classifyError)).toEqual({ code: 'storage_full' });
  });

  it('does not take a full disk for a lost connection', async () => {
    const { phone, workspace, fetchPdf } = await createFixtureWithDrawing();
    phone.setStorageFull(true);

    await expect(fetchPdf()).rejects.toThrow();

    expect(workspace.statusStore.getStatus().isOffline).toBe(false);
  });

  it('still opens when the disk has filled up since', async () => {
    const { phone, fetchPdf } = await createFixtureWithDrawing();
    const path = await fetchPdf();

    phone.setStorageFull(true);

    expect(await fetchPdf()).toBe(path);
  });
});

describe('a cache over its limit', () => {
  it('loses its least recently used file after a download', async () => {
    const fixture = await createFixtureWithDrawing();
    const { attachmentStore } = fixture.workspace;
    const viewedPhoto = await storeLargeCachedPhoto(fixture);
    const otherPhoto = await storeLargeCachedPhoto(fixture);
    await attachmentStore.fetchFile(viewedPhoto, 'original');

    await fixture.fetchPdf();

    expect(await attachmentStore.hasFile(viewedPhoto)).toBe(true);
    expect(await attachmentStore.hasFile(otherPhoto)).toBe(false);
  });

  it('keeps a current drawing although it is the least recently used file', async () => {
    const fixture = await createFixtureWithDrawing();
    const { attachmentStore, syncEngine } = fixture.workspace;
    await syncEngine.syncNow();
    await fixture.fetchPdf();
    fixture.server.clock.advanceTime(1);
    await storeLargeCachedPhoto(fixture);
    await storeLargeCachedPhoto(fixture);

    await attachmentStore.evictLeastRecentlyUsed();

    expect(await attachmentStore.hasFile(fixture.pdf)).toBe(true);
  });

  it('evicts at launch only the files that no draft refers to', async () => {
    const fixture = await createSyncFixture();
    const draftPhoto = await storeLargeCachedPhoto(fixture);
    const otherPhoto = await storeLargeCachedPhoto(fixture);
    fixture.saveDraft('draft', [draftPhoto]);

    const { attachmentStore } = await fixture.restartWorkspace();

    expect(await attachmentStore.hasFile(draftPhoto)).toBe(true);
    expect(await attachmentStore.hasFile(otherPhoto)).toBe(false);
  });
});

it('deletes at launch the files that nothing refers to', async () => {
  const { phone, workspace, restartWorkspace } = await createSyncFixture();
  await storeLocalPhoto(workspace);
  await phone.fileStore.writeBytes(
    workspace.attachmentStore.getTemporaryPath('report.pdf'),
    createPdfBytes(),
  );

  await restartWorkspace();

  expect(phone.fileStore.bytesByPath.size).toBe(0);
});
