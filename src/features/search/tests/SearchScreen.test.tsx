import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  type ProjectFixture,
  renderApp,
  typeInto,
} from '../../../../test';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

async function searchFor(searchText: string) {
  const { server, contractor, projectId } = fixture;
  const app = await renderApp(createPhone(server, contractor), 'Search', { projectId });
  await typeInto('Title, number or stake', searchText);
  return app;
}

it("opens a matching work item's page", async () => {
  const app = await searchFor('caps');

  await pressButton(/Pier caps/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'WorkItem',
    params: { workItemId: fixture.workItem.id },
  });
});

it('finds the work items that cover a stake', async () => {
  await searchFor('K2+380');

  expect(await screen.findByText('Pier caps')).toBeOnTheScreen();
});

it('does not list the unit above a work item at a stake', async () => {
  await searchFor('K2+380');

  expect(await screen.findAllByRole('button', { name: /River Bridge/ })).toHaveLength(1);
});

it('writes the stake of a record on a ramp with its alignment', async () => {
  const ramp = fixture.addWorkItem({ name: 'Ramp', alignment: 'A' });
  fixture.addRecord('patrol', { title: 'Slope', workItemId: ramp.id, stakeFrom: 'K0+060' });

  await searchFor('slope');

  expect(await screen.findByText('AK0+060')).toBeOnTheScreen();
});
