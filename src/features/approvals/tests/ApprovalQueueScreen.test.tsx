import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp } from '../../../../test';

it('opens a record that waits', async () => {
  const { server, supervisor, projectId, addRecord } = createProjectFixture();
  addRecord('firstPiece');
  await renderApp(createPhone(server, supervisor), 'ApprovalQueue', { projectId });

  await pressButton(/FP-0001/);

  expect(screen.getByText('Waiting for your review')).toBeOnTheScreen();
});

it('says when nothing waits', async () => {
  const { server, supervisor, projectId } = createProjectFixture();

  await renderApp(createPhone(server, supervisor), 'ApprovalQueue', { projectId });

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});

it('does not say that nothing waits before the project has downloaded', async () => {
  const { server, supervisor, projectId } = createProjectFixture();
  const phone = createPhone(server, supervisor);
  phone.network.respondWithError(/changes/, 'internal_error', Infinity);

  await renderApp(phone, 'ApprovalQueue', { projectId });

  expect(screen.getByText('Still downloading')).toBeOnTheScreen();
});
