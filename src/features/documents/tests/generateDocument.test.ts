import { createJpegBytes, createProjectFixture } from '../../../../test';
import { generateDocument } from '../infrastructure/generateDocument';
import { readDocument } from './documentSamples';

function readPatrol(photoCount: number) {
  const fixture = createProjectFixture();
  return readDocument(fixture, { recordId: fixture.addRecord('patrol', { photoCount }).id });
}

it('does not read the Chinese font for Latin text', async () => {
  const { phone, workspace, content } = await readPatrol(0);
  const readBundledFont = jest.spyOn(phone.fileStore, 'readBundledFont');

  await generateDocument(workspace, phone, content);

  expect(readBundledFont).not.toHaveBeenCalledWith('NotoSansSC-Regular.ttf');
});

it('embeds the encoder’s reduced, upright copy of a photo, and not the original', async () => {
  const fixture = createProjectFixture();
  const { id: recordId, attachments } = fixture.addRecord('patrol', { photoCount: 1 });
  const { phone, workspace, content } = await readDocument(fixture, { recordId });
  const originalBytes = createJpegBytes(2_000_000);
  await phone.fileStore.writeBytes(
    workspace.attachmentStore.getPath(attachments[0]!),
    originalBytes,
  );
  const reducedBytes = createJpegBytes(1_000);
  jest
    .spyOn(phone.jpegEncoder, 'encodeJpeg')
    .mockResolvedValue(phone.fileStore.createTemporaryFile(reducedBytes));

  const { path } = await generateDocument(workspace, phone, content);

  const pdfBytes = Buffer.from(await phone.fileStore.readBytes(path));
  expect(pdfBytes.includes(Buffer.from(reducedBytes))).toBe(true);
  expect(pdfBytes.length).toBeLessThan(originalBytes.length);
});

it('stops downloading after the first network failure', async () => {
  const { phone, workspace, content } = await readPatrol(3);
  phone.network.dropResponse(/attachments/);

  await generateDocument(workspace, phone, content);

  expect(phone.network.listRequests(/attachments/)).toHaveLength(1);
});

it('stops at the next step when it is aborted', async () => {
  const { phone, workspace, content } = await readPatrol(5);
  const controller = new AbortController();

  const generation = generateDocument(workspace, phone, content, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(generation).rejects.toThrow('aborted');
  expect(phone.network.listRequests(/attachments/)).toHaveLength(1);
});

it('fails, instead of leaving photos out, when the storage is full', async () => {
  const { phone, workspace, content } = await readPatrol(1);
  phone.setStorageFull(true);

  await expect(generateDocument(workspace, phone, content)).rejects.toThrow();
});

it.each(['12 3', 'M1', 'M1 2C3'])('prints a briefing whose signature path is %j', async path => {
  const fixture = createProjectFixture();
  const signature = { attendee: 'Li Wei', path, signedAt: fixture.server.clock.getTimestamp() };
  const record = fixture.addRecord('briefing', {
    extra: { attendees: ['Li Wei'], signatures: [signature] },
  });
  const { phone, workspace, content } = await readDocument(fixture, { recordId: record.id });

  const generated = await generateDocument(workspace, phone, content);

  expect(await phone.fileStore.getSize(generated.path)).toBeGreaterThan(0);
});
