import { screen } from '@testing-library/react-native';

import {
  createPdfBytes,
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  renderWithWorkspace,
} from '../../../../test';
import { BYTES_PER_MEGABYTE } from '../../../shared/domain/limits';
import { DrawingsScreen } from '../screens/DrawingsScreen';

const DOWNLOAD_PATTERN = /GET \/attachments/;

/** Too large for a list to download for its preview. */
function createLargePdfBytes() {
  const pdfBytes = createPdfBytes();
  const bytes = new Uint8Array(3 * BYTES_PER_MEGABYTE);
  bytes.set(pdfBytes);
  bytes.set(pdfBytes, bytes.length - pdfBytes.length);
  return bytes;
}

async function renderList() {
  const { server, contractor, projectId, addDrawing } = createProjectFixture();
  const file = createLargePdfBytes();
  addDrawing({ folder: 'Bridges', number: 'D-01', title: 'General layout', file });
  addDrawing({ folder: 'Bridges', number: 'D-02', title: 'Pile details', file });
  addDrawing({ folder: 'Subgrade', number: 'S-01', title: 'Cross section' });
  const phone = createPhone(server, contractor);
  await renderWithWorkspace(phone, <DrawingsScreen />, projectId);
  return phone;
}

it('shows only the drawings of the selected folder', async () => {
  await renderList();

  await pressButton(/Subgrade/);

  expect(screen.getByText('Cross section')).toBeOnTheScreen();
  expect(screen.queryByText('General layout')).toBeNull();
});

it('offers no upload to a contractor', async () => {
  await renderList();

  expect(screen.queryByText('Upload')).toBeNull();
});

it('saves a folder for offline use', async () => {
  await renderList();

  await pressButton('Save for offline');

  expect(screen.getByText('3 current · 2 saved on this phone')).toBeOnTheScreen();
});

it('downloads no further file after Stop', async () => {
  const phone = await renderList();
  const releaseResponse = phone.network.holdResponse(DOWNLOAD_PATTERN);
  await pressButton('Save for offline');

  await pressButton('Stop');
  await flushUpdates(releaseResponse);

  expect(phone.network.listRequests(DOWNLOAD_PATTERN)).toHaveLength(1);
});

it('does not call the list empty before the project has downloaded', async () => {
  const { server, contractor, projectId } = createProjectFixture();
  const phone = createPhone(server, contractor);
  phone.network.holdResponse(/changes/);

  await renderWithWorkspace(phone, <DrawingsScreen />, projectId);

  expect(screen.getByText('Still downloading')).toBeOnTheScreen();
});
