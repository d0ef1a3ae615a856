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

it('shows an instruction due yesterday as Overdue, and a reply moves it to replied', async () => {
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
  expect(screen.getByText('Overdue')).toBeOnTheScreen();

  await pressButton('Reply');
  await typeInto('What was done', 'The drain is clear');
  await pressButton('Send reply');
  expect(listRecords()).toMatchObject([
    { status: 'replied', extra: { replyText: 'The drain is clear' } },
  ]);
  expect(screen.queryByText('Overdue')).toBeNull();
});
