import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp, typeInto } from '..';

/** A contractor submits 203 against 200 ± 2, and a supervisor opens the record. */
async function openCompletionTest() {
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
}

it('fails 203 against 200 ± 2', async () => {
  await openCompletionTest();

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

it('asks for an override comment on Approve', async () => {
  await openCompletionTest();

  await pressButton('Approve');
  await pressButton('Override and approve');

  expect(screen.getByText(/Give a reason of at least 5 characters/)).toBeOnTheScreen();
});

it('marks an approval with a comment as an override', async () => {
  await openCompletionTest();

  await pressButton('Approve');
  await typeInto('Override comment', 'Accepted by the designer');
  await pressButton('Override and approve');

  expect(screen.getByText('Failed item overridden')).toBeOnTheScreen();
});
