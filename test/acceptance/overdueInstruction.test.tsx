import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  DAY_MS,
  pickDateTime,
  pressButton,
  renderApp,
  typeInto,
} from '..';

/** A supervisor issues an instruction that was due yesterday, and a contractor opens it. */
async function openOverdueInstruction() {
  const { server, contractor, supervisor, projectId, workItem, listRecords } =
    createProjectFixture();
  const phone = createPhone(server, supervisor);
  const app = await renderApp(phone, 'RecordEditor', {
    projectId,
    type: 'instruction',
    preset: { workItemId: workItem.id },
  });
  await typeInto('What is required', 'Clear the side drain');
  await pressButton(/^Reply due/);
  await pickDateTime(server.clock.getTimestamp(-DAY_MS));
  await pressButton('Issue');
  await pressButton('Issue instruction');

  phone.storeSession(contractor);
  await app.restartApp('RecordDetail', { projectId, recordId: listRecords()[0]!.id });
  return { listRecords };
}

it('shows an instruction due yesterday as Overdue', async () => {
  await openOverdueInstruction();

  expect(screen.getByText('Overdue')).toBeOnTheScreen();
  expect(screen.getByText(/^Reply due: Yesterday/)).toBeOnTheScreen();
});

it('moves an overdue instruction to replied on a reply', async () => {
  const { listRecords } = await openOverdueInstruction();

  await pressButton('Reply');
  await typeInto('What was done', 'The drain is clear');
  await pressButton('Send reply');

  expect(listRecords()).toMatchObject([
    { status: 'replied', extra: { replyText: 'The drain is clear' } },
  ]);
  expect(screen.queryByText('Overdue')).toBeNull();
});
