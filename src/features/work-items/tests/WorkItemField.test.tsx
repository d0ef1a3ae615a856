import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  pressByRole,
  type ProjectFixture,
  renderWithWorkspace,
} from '../../../../test';
import { WorkItemField } from '../components/WorkItemField';

function StatefulField() {
  const [workItemId, setWorkItemId] = useState<string | null>(null);
  return <WorkItemField workItemId={workItemId} onSelect={({ id }) => setWorkItemId(id)} />;
}

async function openPicker({ server, contractor, projectId }: ProjectFixture) {
  await renderWithWorkspace(createPhone(server, contractor), <StatefulField />, projectId);
  await pressButton('Work item');
}

it('shows the item and its path after one tap in the picker', async () => {
  await openPicker(createProjectFixture());

  await pressByRole('radio', /Pier caps/);

  expect(screen.getByRole('combobox', { name: 'Work item' })).toHaveTextContent(
    'Pier capsRiver Bridge',
  );
});

it('says that the admin adds work items when none can be chosen', async () => {
  const fixture = createProjectFixture();
  const { server, admin, unit } = fixture;
  server.callOperation(admin, 'saveWorkItem', { id: unit.id, body: { ...unit, archived: true } });

  await openPicker(fixture);

  expect(screen.getByText(/admin adds work items/)).toBeOnTheScreen();
});
