import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp, typeInto } from '..';

it('opens the existing entry when a supervisor starts another one for today', async () => {
  const { server, supervisor, projectId, addLogEntry } = createProjectFixture();
  const entry = addLogEntry({ date: '2027-03-16', activities: 'Pier 2 cap poured.' });

  await renderApp(createPhone(server, supervisor), 'LogEditor', { projectId, date: '2027-03-16' });
  expect(screen.getByLabelText('Site activities')).toHaveDisplayValue('Pier 2 cap poured.');
  await typeInto('Problems found', 'Late concrete truck.');
  await pressButton('Save entry');

  expect([...server.state.logEntry.values()]).toMatchObject([
    { id: entry.id, activities: 'Pier 2 cap poured.', problems: 'Late concrete truck.' },
  ]);
});
