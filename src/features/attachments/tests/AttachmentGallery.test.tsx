import { screen } from '@testing-library/react-native';

import {
  createPdfBytes,
  createPhone,
  createProjectFixture,
  getTopLayer,
  pressButton,
  renderWithWorkspace,
} from '../../../../test';
import { AttachmentGallery } from '../components/AttachmentGallery';

const OFFLINE_PLACEHOLDER = 'Loads when you’re online';

async function renderGallery({
  photoCount = 1,
  pdfBytes = createPdfBytes({ pageCount: 3 }),
  isOffline = false,
} = {}) {
  const { server, contractor, addRecord, addAttachment } = createProjectFixture();
  const draft = addRecord('firstPiece', { status: 'draft' });
  const photos = Array.from({ length: photoCount }, (_item, index) =>
    addAttachment(draft, { name: `pier-${index + 1}.jpg`, caption: `Pier ${index + 1}` }),
  );
  const pdf = addAttachment(draft, { kind: 'pdf', name: 'Mix design.pdf', file: pdfBytes });
  const phone = createPhone(server, contractor);
  phone.network.isOffline = isOffline;
  const app = await renderWithWorkspace(phone, <AttachmentGallery files={[...photos, pdf]} />);
  return { app, phone };
}

describe('photos', () => {
  it('counts the photos beyond the third', async () => {
    await renderGallery({ photoCount: 7 });

    expect(screen.getByText('+4')).toBeOnTheScreen();
  });

  it('shows a placeholder offline', async () => {
    await renderGallery({ isOffline: true });

    expect(screen.getByText(OFFLINE_PLACEHOLDER)).toBeOnTheScreen();
  });

  it('replaces the placeholder after reconnecting', async () => {
    const { app } = await renderGallery({ isOffline: true });

    await app.syncNow();

    expect(screen.queryByText(OFFLINE_PLACEHOLDER)).toBeNull();
  });

  it('shows the next photo with its position and caption', async () => {
    await renderGallery({ photoCount: 3 });
    await pressButton('Open photo 2 of 3');

    await pressButton('Next photo');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Pier 3')).toBeOnTheScreen();
  });

  it('opens the preview offline when the original is not on the phone', async () => {
    const { app } = await renderGallery();
    await app.goOffline();

    await pressButton('Open photo 1 of 1');

    expect(getTopLayer().queryByText(OFFLINE_PLACEHOLDER)).toBeNull();
    expect(getTopLayer().queryByLabelText('Loading')).toBeNull();
  });

  it('shares the original under its name', async () => {
    const { phone } = await renderGallery();
    await pressButton('Open photo 1 of 1');

    await pressButton('Share');

    expect(phone.fileSharer.sharedFiles).toMatchObject([
      { fileName: 'pier-1.jpg', path: expect.stringContaining('original') },
    ]);
  });
});

describe('PDFs', () => {
  it('shows the next page on request', async () => {
    await renderGallery();
    await pressButton(/Mix design/);

    await pressButton('Next page');

    expect(screen.getByText('PDF page 2')).toBeOnTheScreen();
  });

  it('updates the position after a swipe', async () => {
    await renderGallery();
    await pressButton(/Mix design/);

    await pressButton('Swipe PDF page');

    expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('explains a password-protected file', async () => {
    await renderGallery({ pdfBytes: createPdfBytes({ isEncrypted: true }) });

    await pressButton(/Mix design/);

    expect(screen.getByText('This PDF needs a password')).toBeOnTheScreen();
  });
});
