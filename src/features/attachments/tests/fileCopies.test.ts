import {
  createPhone,
  createProjectFixture,
  openTestWorkspace,
  storeLocalPhoto,
} from '../../../../test';
import { TransportError } from '../../../shared/infrastructure/api/errors';
import { cachedFileTable } from '../../../shared/infrastructure/database/schema';
import { MAX_PDF_BYTES } from '../domain/fileRules';
import { copyAttachedFiles } from '../infrastructure/copyAttachedFiles';
import { fetchPdf, fetchPdfThumbnail } from '../infrastructure/pdfCopies';
import { fetchPhoto, prefetchPreviews } from '../infrastructure/photoCopies';

const DOWNLOAD_PATTERN = /GET \/attachments/;

async function setUpFiles() {
  const fixture = createProjectFixture();
  const draft = fixture.addRecord('firstPiece', { status: 'draft' });
  const serverPhoto = fixture.addAttachment(draft);
  const serverPdf = fixture.addAttachment(draft, { kind: 'pdf' });
  const phone = createPhone(fixture.server, fixture.contractor);
  const workspace = await openTestWorkspace(phone);
  const localPhoto = await storeLocalPhoto(workspace);
  return { phone, workspace, store: workspace.attachmentStore, serverPhoto, serverPdf, localPhoto };
}

describe('fetchPhoto', () => {
  it('uses a larger copy on the phone instead of downloading', async () => {
    const { workspace, store, localPhoto } = await setUpFiles();

    expect(await fetchPhoto(workspace, localPhoto.id, 'thumbnail')).toBe(store.getPath(localPhoto));
  });

  it('records the use of a cached copy, which postpones its eviction', async () => {
    const { phone, workspace, serverPhoto } = await setUpFiles();
    await fetchPhoto(workspace, serverPhoto.id, 'preview');
    workspace.database.update(cachedFileTable).set({ lastUsedAtMs: 0 }).run();

    await fetchPhoto(workspace, serverPhoto.id, 'preview');

    expect(workspace.database.select().from(cachedFileTable).all()).toMatchObject([
      { lastUsedAtMs: phone.clock.getTimeMs() },
    ]);
  });

  it('downloads the variant when the phone has only a smaller one', async () => {
    const { workspace, store, serverPhoto } = await setUpFiles();
    await fetchPhoto(workspace, serverPhoto.id, 'thumbnail');

    expect(await fetchPhoto(workspace, serverPhoto.id, 'preview')).toBe(
      store.getPath(serverPhoto, 'preview'),
    );
  });
});

describe('prefetchPreviews', () => {
  it('continues after a photo that the server does not have', async () => {
    const { phone, workspace, store, serverPhoto } = await setUpFiles();

    await prefetchPreviews(workspace, [phone.operatingSystem.createUuid(), serverPhoto.id]);

    expect(await store.hasFile(serverPhoto, 'preview')).toBe(true);
  });

  it('stops at the first network failure', async () => {
    const { phone, workspace, serverPhoto } = await setUpFiles();
    phone.network.dropRequest(DOWNLOAD_PATTERN);

    await prefetchPreviews(workspace, [phone.operatingSystem.createUuid(), serverPhoto.id]);

    expect(phone.network.listRequests(DOWNLOAD_PATTERN)).toHaveLength(1);
  });
});

describe('fetchPdfThumbnail', () => {
  it('downloads a small PDF to render it', async () => {
    const { phone, workspace, store, serverPdf } = await setUpFiles();

    await fetchPdfThumbnail(workspace, phone, serverPdf);

    expect(await store.hasFile(serverPdf, 'thumbnail')).toBe(true);
  });

  it('does not download a large PDF', async () => {
    const { phone, workspace, serverPdf } = await setUpFiles();

    await fetchPdfThumbnail(workspace, phone, { ...serverPdf, sizeBytes: MAX_PDF_BYTES });

    expect(phone.network.listRequests(DOWNLOAD_PATTERN)).toEqual([]);
  });

  it('renders a large PDF that is on the phone', async () => {
    const { phone, workspace, store, serverPdf } = await setUpFiles();
    await fetchPdf(workspace, serverPdf);

    await fetchPdfThumbnail(workspace, phone, { ...serverPdf, sizeBytes: MAX_PDF_BYTES });

    expect(await store.hasFile(serverPdf, 'thumbnail')).toBe(true);
  });
});

describe('copyAttachedFiles', () => {
  it.each(['localPhoto', 'serverPhoto'] as const)('copies %s to a new id', async key => {
    const { phone, workspace, store, [key]: photo } = await setUpFiles();

    const [copy = photo] = await copyAttachedFiles(workspace, phone, [photo]);

    expect(copy.id).not.toBe(photo.id);
    expect(await phone.fileStore.computeSha256(store.getPath(copy))).toBe(photo.sha256);
  });

  it('keeps the entry of a file that exists nowhere', async () => {
    const { phone, workspace, store, localPhoto } = await setUpFiles();
    await phone.fileStore.deleteFile(store.getPath(localPhoto));

    expect(await copyAttachedFiles(workspace, phone, [localPhoto])).toHaveLength(1);
  });

  it('rejects offline when only the server has a file', async () => {
    const { phone, workspace, serverPhoto } = await setUpFiles();
    phone.network.isOffline = true;

    await expect(copyAttachedFiles(workspace, phone, [serverPhoto])).rejects.toThrow(
      TransportError,
    );
  });
});
