import '../../../shared/i18n/language';

import {
  createHeicBytes,
  createJpegBytes,
  createPdfBytes,
  createPhone,
  createPngBytes,
  createProjectFixture,
  encodeText,
  openTestWorkspace,
} from '../../../../test';
import { describeError } from '../../../shared/i18n/describeError';
import { MAX_PDF_BYTES, MAX_PHOTO_BYTES } from '../domain/fileRules';
import { hasJpegSignature } from '../domain/fileSignatures';
import { importPdf } from '../infrastructure/importPdf';
import { importPhoto } from '../infrastructure/importPhoto';

async function setUpImports() {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server, contractor);
  const workspace = await openTestWorkspace(phone);
  const { fileStore } = phone;
  return {
    phone,
    fileStore,
    attachmentStore: workspace.attachmentStore,
    importPhotoBytes: (bytes: Uint8Array) =>
      importPhoto(workspace, phone, fileStore.createTemporaryFile(bytes)),
    importPdfBytes: (bytes: Uint8Array, name = 'report.pdf') =>
      importPdf(workspace, phone, { name, temporaryUri: fileStore.createTemporaryFile(bytes) }),
  };
}

function createOversizedPdfBytes() {
  const bytes = new Uint8Array(MAX_PDF_BYTES + 1);
  bytes.set(createPdfBytes());
  return bytes;
}

describe('importPhoto', () => {
  it.each([
    ['a JPEG', () => createJpegBytes()],
    ['a HEIC image', () => createHeicBytes()],
    ['a 6 MB PNG', () => createPngBytes(6_000_000)],
  ])('stores %s as a JPEG of at most 2 MB', async (_description, createBytes) => {
    const { importPhotoBytes, fileStore, attachmentStore } = await setUpImports();

    const photo = await importPhotoBytes(createBytes());

    const storedBytes = await fileStore.readBytes(attachmentStore.getPath(photo));
    expect(hasJpegSignature(storedBytes)).toBe(true);
    expect(storedBytes.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });

  it('returns the size and digest of the stored file', async () => {
    const { importPhotoBytes, fileStore, attachmentStore } = await setUpImports();

    const photo = await importPhotoBytes(createHeicBytes());

    const path = attachmentStore.getPath(photo);
    expect(photo).toMatchObject({
      sizeBytes: await fileStore.getSize(path),
      sha256: await fileStore.computeSha256(path),
    });
  });

  it('encodes again when the first encoding exceeds 2 MB', async () => {
    const { importPhotoBytes, phone, fileStore } = await setUpImports();
    const oversizedUri = fileStore.createTemporaryFile(createJpegBytes(MAX_PHOTO_BYTES + 1));
    jest.spyOn(phone.jpegEncoder, 'encodeJpeg').mockResolvedValueOnce(oversizedUri);

    const photo = await importPhotoBytes(createJpegBytes());

    expect(photo.sizeBytes).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
  });

  it('rejects an image that the encoder returns unconverted', async () => {
    const { importPhotoBytes, phone, fileStore } = await setUpImports();
    jest
      .spyOn(phone.jpegEncoder, 'encodeJpeg')
      .mockResolvedValueOnce(fileStore.createTemporaryFile(createHeicBytes()));

    await expect(importPhotoBytes(createHeicBytes())).rejects.toThrow(
      'couldn’t be read as a photo',
    );
  });

  it('keeps a photo whose thumbnail cannot be encoded', async () => {
    const { importPhotoBytes, phone, fileStore, attachmentStore } = await setUpImports();
    jest
      .spyOn(phone.jpegEncoder, 'encodeJpeg')
      .mockResolvedValueOnce(fileStore.createTemporaryFile(createJpegBytes()))
      .mockRejectedValueOnce(new Error('out of memory'));

    const photo = await importPhotoBytes(createJpegBytes());

    expect(await attachmentStore.hasFile(photo)).toBe(true);
  });

  it('leaves nothing in the directory that the system may empty', async () => {
    const { importPhotoBytes, fileStore } = await setUpImports();

    await importPhotoBytes(createJpegBytes());

    expect(fileStore.temporaryBytesByUri.size).toBe(0);
  });

  it.each([
    ['an empty file', '', 'came back empty'],
    ['a file that is not an image', 'plain text', 'couldn’t be read as a photo'],
  ])('rejects %s and stores nothing', async (_description, content, expectedMessage) => {
    const { importPhotoBytes, fileStore } = await setUpImports();

    await expect(importPhotoBytes(encodeText(content))).rejects.toThrow(expectedMessage);
    expect(fileStore.bytesByPath.size).toBe(0);
  });

  it('reports a full disk as such', async () => {
    const { importPhotoBytes, phone } = await setUpImports();
    phone.setStorageFull(true);

    const message = await importPhotoBytes(createJpegBytes()).catch(describeError);

    expect(message).toContain('storage is full');
  });
});

describe('importPdf', () => {
  it('stores the file with a thumbnail of its first page', async () => {
    const { importPdfBytes, attachmentStore } = await setUpImports();

    const pdf = await importPdfBytes(createPdfBytes());

    expect(await attachmentStore.hasFile(pdf)).toBe(true);
    expect(await attachmentStore.hasFile(pdf, 'thumbnail')).toBe(true);
  });

  it.each([
    ['an empty file', () => new Uint8Array(), 'file is empty'],
    ['a photo named .pdf', () => createJpegBytes(), 'isn’t a PDF'],
    ['a PDF over 50 MB', createOversizedPdfBytes, 'over the 50 MB limit'],
    ['a truncated PDF', () => createPdfBytes().slice(0, -10), 'is incomplete'],
    ['a password-protected PDF', () => createPdfBytes({ isEncrypted: true }), 'needs a password'],
  ])('rejects %s and stores nothing', async (_description, createBytes, expectedMessage) => {
    const { importPdfBytes, fileStore } = await setUpImports();

    await expect(importPdfBytes(createBytes())).rejects.toThrow(expectedMessage);
    expect(fileStore.bytesByPath.size).toBe(0);
  });

  it('rejects a complete PDF whose first page does not render', async () => {
    const { importPdfBytes, phone } = await setUpImports();
    jest
      .spyOn(phone.pdfThumbnailer, 'renderFirstPage')
      .mockRejectedValue(new Error('invalid xref'));

    await expect(importPdfBytes(createPdfBytes())).rejects.toThrow('is damaged');
  });

  it('accepts an encrypted PDF that renders without a password', async () => {
    const { importPdfBytes, phone, fileStore } = await setUpImports();
    jest
      .spyOn(phone.pdfThumbnailer, 'renderFirstPage')
      .mockResolvedValue(fileStore.createTemporaryFile(createJpegBytes()));

    const pdf = await importPdfBytes(createPdfBytes({ isEncrypted: true }));

    expect(pdf.name).toBe('report.pdf');
  });

  it('shortens a name that the server would refuse', async () => {
    const { importPdfBytes } = await setUpImports();

    const pdf = await importPdfBytes(createPdfBytes(), `${'a'.repeat(300)}.pdf`);

    expect(pdf.name.length).toBeLessThanOrEqual(255);
  });
});
