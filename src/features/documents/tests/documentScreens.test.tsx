import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../../test';

// fontkit keeps the setTimeout that it finds on loading, but each test has its own fake one.
beforeAll(() => {
  const realSetTimeout = setTimeout;
  Object.assign(globalThis, { setTimeout: (callback: () => void) => setTimeout(callback, 0) });
  jest.requireActual('@pdf-lib/fontkit');
  Object.assign(globalThis, { setTimeout: realSetTimeout });
});

it('opens the summary of a group and shares it', async () => {
  const { server, admin, projectId, addRecord } = createProjectFixture();
  addRecord('qualityCheck', { status: 'approved' });
  const phone = createPhone(server, admin);
  await renderApp(phone, 'QcDocuments', { projectId });

  await pressButton(/Pier caps/);
  await screen.findByText('PDF page 1');
  await pressButton('Share PDF');

  expect(phone.fileSharer.sharedFiles).toMatchObject([
    { fileName: 'ERR-1 Pier caps - Quality records.pdf', mimeType: 'application/pdf' },
  ]);
});

it('names the photos that are not on the phone when offline', async () => {
  const { server, admin, projectId, workItem, addRecord } = createProjectFixture();
  addRecord('patrol', { photoCount: 2 });
  const app = await renderApp(createPhone(server, admin));
  await app.goOffline();
  await app.navigateTo('QcDocument', { projectId, workItemId: workItem.id });
  await screen.findByText('PDF page 1');

  await pressButton('2 photos aren’t on this phone');

  expect(screen.getByText('PI-0001')).toBeOnTheScreen();
  expect(screen.getByText('Photo 1 · Photo 2')).toBeOnTheScreen();
});

it('downloads nothing more after Cancel', async () => {
  const { server, admin, projectId, addRecord } = createProjectFixture();
  const record = addRecord('patrol', { photoCount: 3 });
  const phone = createPhone(server, admin);
  const releaseResponse = phone.network.holdResponse(/attachments/);
  const app = await renderApp(phone, 'QcDocument', { projectId, recordId: record.id });

  await pressButton('Cancel');
  await flushUpdates(releaseResponse);
  await app.advanceTime(1_000);

  expect(phone.network.listRequests(/attachments/)).toHaveLength(1);
});

it('shares the chosen volume of a large summary', async () => {
  const { server, admin, projectId, workItem, addRecord } = createProjectFixture();
  for (const photoCount of [30, 30, 30, 30, 30, 1]) addRecord('patrol', { photoCount });
  const phone = createPhone(server, admin);
  // Keeps the first volume from being generated.
  phone.network.holdResponse(/attachments/);
  await renderApp(phone, 'QcDocument', { projectId, workItemId: workItem.id });

  await pressButton('Volume 1 of 2');
  await pressByRole('radio', 'Volume 2 of 2');
  await screen.findByText('PDF page 1');
  await pressButton('Share PDF');

  expect(phone.fileSharer.sharedFiles[0]?.fileName).toMatch('ERR-1 Volume 2 of 2');
});
