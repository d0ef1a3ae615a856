import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';

async function goToStake(stake: string) {
  const fixture = createProjectFixture();
  fixture.addRecord('firstPiece', { title: 'Pier 3 cap', stakeFrom: 'K2+300', stakeTo: 'K2+400' });
  fixture.addRecord('firstPiece', { title: 'Pier 9 cap', stakeFrom: 'K3+900', stakeTo: 'K3+900' });
  await renderApp(createPhone(fixture.server, fixture.contractor), 'ProjectTabs', {
    projectId: fixture.projectId,
    screen: 'Route',
  });

  await pressButton('Go to stake');
  await typeInto('Stake', stake);
  await pressButton('Show this stake');
}

it('lists the open records and work items at a typed stake', async () => {
  await goToStake('K2+380');

  expect(screen.getByText('Pier 3 cap')).toBeOnTheScreen();
  expect(screen.getByText('First piece in review · River Bridge')).toBeOnTheScreen();
  expect(screen.queryByText('Pier 9 cap')).toBeNull();
});

it('suggests the missing zero of an incomplete stake', async () => {
  await goToStake('K2+38');

  expect(screen.getByText(/Did you mean K2\+038/)).toBeOnTheScreen();
});

it('starts a record at the stake', async () => {
  await goToStake('K2+380');

  await pressButton('New here');
  await pressButton('Quality check');

  expect(screen.getByLabelText('From stake')).toHaveDisplayValue('K2+380');
});

it('starts a record on the only work item at the stake', async () => {
  await goToStake('K2+380');

  await pressButton('New here');
  await pressButton('Quality check');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(/Pier caps/);
});

it("tells a screen reader each state of a unit's strip", async () => {
  await goToStake('K2+380');

  expect(
    screen.getByLabelText(/^River Bridge: .*In review from K2\+083 to K2\+500/),
  ).toBeOnTheScreen();
});

it("opens a unit's page from its lane", async () => {
  await goToStake('K2+380');

  await pressButton('Open River Bridge');

  expect(screen.getByText('Records of all parts')).toBeOnTheScreen();
});

it('does not ask for work items before the project has downloaded', async () => {
  const { server, admin, projectId } = createProjectFixture();
  const phone = createPhone(server, admin);
  phone.network.respondWithError(/changes/, 'internal_error', Infinity);

  await renderApp(phone, 'ProjectTabs', { projectId, screen: 'Route' });

  expect(screen.getByText('Still downloading')).toBeOnTheScreen();
  expect(screen.queryByText('Add work items')).toBeNull();
});

it('shows a record that arrived while another screen was open', async () => {
  const fixture = createProjectFixture();
  const app = await renderApp(createPhone(fixture.server, fixture.admin), 'ProjectTabs', {
    projectId: fixture.projectId,
    screen: 'Route',
  });
  await pressButton('Open River Bridge');
  fixture.addRecord('firstPiece');
  await app.syncNow();

  await pressButton('Back');

  expect(screen.getByLabelText(/^River Bridge: .*In review from/)).toBeOnTheScreen();
});

it('shows more of the earlier records in place', async () => {
  const fixture = createProjectFixture();
  for (let index = 0; index < 6; index += 1) fixture.addRecord('patrol', { title: 'Night patrol' });
  await renderApp(createPhone(fixture.server, fixture.admin), 'ProjectTabs', {
    projectId: fixture.projectId,
    screen: 'Route',
  });

  await pressButton(/Show more/);

  expect(screen.getAllByText('Night patrol')).toHaveLength(6);
});
