import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp } from '..';

it('refuses to approve concealed works with 0 photos, saying that a photo is required', async () => {
  const { server, supervisor, projectId, addRecord, getRecord } = createProjectFixture();
  const record = addRecord('concealedWork', { photoCount: 0 });
  await renderApp(createPhone(server, supervisor), 'RecordDetail', {
    projectId,
    recordId: record.id,
  });

  await pressButton('Approve');

  expect(screen.getByText(/A photo is required/)).toBeOnTheScreen();
  expect(screen.queryByText('Confirm approval')).toBeNull();
  expect(getRecord(record.id).status).toBe('submitted');
});
