import { screen } from '@testing-library/react-native';

import {
  createJpegBytes,
  createPhone,
  createProjectFixture,
  pressButton,
  renderApp,
  typeInto,
} from '..';

it.each(['qualityCheck', 'firstPiece'] as const)(
  'holds an offline %s with 2 photos and uploads it all after reconnecting',
  async type => {
    const { server, contractor, projectId, workItem, listRecords } = createProjectFixture();
    const phone = createPhone(server, contractor);
    const app = await renderApp(phone, 'ModuleList', { projectId, type, workItemId: workItem.id });
    await app.goOffline();

    await pressButton('New');
    await typeInto('Work process', 'Rebar fixing');
    phone.photoPicker.outcome = [createJpegBytes(), createJpegBytes()];
    await pressButton('Gallery');
    await pressButton('Submit');
    await pressButton('Submit for approval');

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();

    await app.syncNow();

    expect(screen.getByText('Submitted')).toBeOnTheScreen();
    expect(listRecords()).toMatchObject([
      { status: 'submitted', attachments: [{ kind: 'photo' }, { kind: 'photo' }] },
    ]);
  },
);
