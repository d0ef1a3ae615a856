import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  renderApp,
  typeInto,
} from '../../../../test';

async function openWorkItemsScreen(fixture = createProjectFixture(), user = fixture.admin) {
  const { server, projectId } = fixture;
  const phone = createPhone(server, user);
  const app = await renderApp(phone, 'WorkItems', { projectId });
  const findServerItem = (name: string) =>
    [...server.state.workItem.values()].find(workItem => workItem.name === name);
  return { ...fixture, app, phone, findServerItem };
}

describe('adding', () => {
  it('stores an item with the stakes of its parent', async () => {
    const { unit, findServerItem } = await openWorkItemsScreen();
    await pressButton(/^River Bridge/);
    await pressButton('Add item');

    await typeInto('Name', 'Bearings');
    await pressButton('Save');

    expect(findServerItem('Bearings')).toMatchObject({
      parentId: unit.id,
      level: 'item',
      stakeFrom: unit.stakeFrom,
      stakeTo: unit.stakeTo,
    });
  });

  it('shows the new item below a parent that was collapsed', async () => {
    await openWorkItemsScreen();
    await pressButton('Collapse River Bridge');
    await pressButton(/^River Bridge/);
    await pressButton('Add item');

    await typeInto('Name', 'Bearings');
    await pressButton('Save');

    expect(screen.getByText('Bearings')).toBeOnTheScreen();
  });

  it('uploads a unit and its child that were both added offline', async () => {
    const { app, findServerItem } = await openWorkItemsScreen();
    await app.goOffline();
    await pressButton('Add unit');
    await typeInto('Name', 'Subgrade');
    await pressButton('Save');
    await pressButton(/^Subgrade/);
    await pressButton('Add sub-unit');
    await typeInto('Name', 'Earthworks');
    await pressButton('Save');

    await app.syncNow();

    expect(findServerItem('Earthworks')).toMatchObject({
      parentId: findServerItem('Subgrade')?.id,
    });
  });
});

describe('editing', () => {
  async function openEditor() {
    const context = await openWorkItemsScreen();
    await pressButton(/^Pier caps/);
    await pressButton('Edit');
    return context;
  }

  it('warns about stakes outside the parent', async () => {
    await openEditor();

    await typeInto('To stake', 'K6+000');

    expect(screen.getByText(/outside River Bridge \(K1\+000 – K5\+000\)/)).toBeOnTheScreen();
  });

  it('saves stakes outside the parent', async () => {
    const { findServerItem } = await openEditor();
    await typeInto('To stake', 'K6+000');

    await pressButton('Save');

    expect(findServerItem('Pier caps')?.stakeTo).toBe('K6+000');
  });

  it('warns about a process that the project does not have', async () => {
    await openEditor();

    await typeInto('Work process', 'Gabions');

    expect(screen.getByText(/no process with this name/)).toBeOnTheScreen();
  });

  it('shows the saved process in the tree', async () => {
    await openEditor();
    await typeInto('Work process', 'Gabions');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Pier caps/ })).toHaveTextContent(/Gabions/);
  });

  it('closes no other screen when a save ends after the user has left', async () => {
    const { app, phone } = await openEditor();
    const releaseResponse = phone.network.holdResponse(/work-items/);
    await pressButton('Save');
    await app.goBack();

    await flushUpdates(releaseResponse);

    expect(app.getCurrentRoute()?.name).toBe('WorkItems');
  });

  it('keeps what was typed when the item is deleted on another device', async () => {
    const { server, admin, workItem, app } = await openEditor();
    await typeInto('Name', 'Pier caps, east');

    server.callOperation(admin, 'deleteWorkItem', { id: workItem.id });
    await app.syncNow();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pier caps, east');
  });
});

describe('removing', () => {
  it('deletes an unused item after confirmation', async () => {
    const { findServerItem } = await openWorkItemsScreen();

    await pressButton(/^Pier caps/);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(findServerItem('Pier caps')).toBeUndefined();
  });

  it('offers only archiving for an item that a record refers to', async () => {
    const fixture = createProjectFixture();
    fixture.addRecord('firstPiece');
    await openWorkItemsScreen(fixture);

    await pressButton(/^Pier caps/);

    expect(screen.getByText('Archive')).toBeOnTheScreen();
    expect(screen.queryByText('Delete')).toBeNull();
  });

  it('restores an archived item', async () => {
    const { findServerItem } = await openWorkItemsScreen();
    await pressButton(/^Pier caps/);
    await pressButton(/^Archive/);

    await pressButton(/^Pier caps/);
    await pressButton(/^Restore/);

    expect(findServerItem('Pier caps')).toMatchObject({ archived: false, version: 3 });
  });
});

it('does not call the tree empty before the project has downloaded', async () => {
  const { server, admin, projectId } = createProjectFixture();
  const phone = createPhone(server, admin);
  phone.network.holdResponse(/changes/);

  await renderApp(phone, 'WorkItems', { projectId });

  expect(screen.getByText('Still downloading')).toBeOnTheScreen();
});

it('is not available to a contractor', async () => {
  const fixture = createProjectFixture();

  await openWorkItemsScreen(fixture, fixture.contractor);

  expect(screen.getByText('Not available to you')).toBeOnTheScreen();
});
