import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp, typeInto } from '..';

it('fails 203 against 200 ± 2, and asks for an override comment on Approve', async () => {
  const { server, contractor, supervisor, projectId, workItem, listRecords } =
    createProjectFixture();
  const phone = createPhone(server, contractor);
  const app = await renderApp(phone, 'RecordEditor', {
    projectId,
    type: 'completionTest',
    preset: { workItemId: workItem.id },
  });
  await typeInto('Test item 1', 'Thickness');
  await typeInto('Design value', '200');
  await typeInto('Measured value', '203');
  await typeInto('Tolerance ±', '2');

  await pressButton('Submit');
  await pressButton('Submit for approval');
  phone.storeSession(supervisor);
  await app.restartApp('RecordDetail', { projectId, recordId: listRecords()[0]!.id });
  expect(screen.getByText('Failed')).toBeOnTheScreen();

  await pressButton('Approve');
  await pressButton('Override and approve');
  expect(screen.getByText(/Give a reason of at least 5 characters/)).toBeOnTheScreen();

  await typeInto('Override comment', 'Accepted by the designer');
  await pressButton('Override and approve');
  expect(screen.getByText('Failed item overridden')).toBeOnTheScreen();
});
