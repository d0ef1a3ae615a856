import { screen } from '@testing-library/react-native';

import { createPhone, createProjectFixture, pressButton, renderApp } from '../../../../test';

it("opens a matching work item's page", async () => {
  const { server, contractor, projectId, workItem } = createProjectFixture();
  const app = await renderApp(createPhone(server, contractor), 'Search', {
    projectId,
    searchText: 'caps',
  });

  await pressButton(/Pier caps/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'WorkItem',
    params: { workItemId: workItem.id },
  });
});

it('writes the stake of a record on a ramp with its alignment', async () => {
  const fixture = createProjectFixture();
  const { server, contractor, projectId, unit } = fixture;
  const ramp = fixture.addWorkItem({
    name: 'Ramp',
    level: 'item',
    parentId: unit.id,
    alignment: 'A',
  });
  fixture.addRecord('patrol', {
    title: 'Slope',
    workItemId: ramp.id,
    stakeFrom: 'K0+060',
    stakeTo: 'K0+060',
  });

  await renderApp(createPhone(server, contractor), 'Search', { projectId, searchText: 'slope' });

  expect(screen.getByText('AK0+060')).toBeOnTheScreen();
});
