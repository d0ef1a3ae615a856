import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  type ProjectFixture,
  renderApp,
} from '../../../../test';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

function openWorkItem(user = fixture.contractor) {
  return renderApp(createPhone(fixture.server, user), 'WorkItem', {
    projectId: fixture.projectId,
    workItemId: fixture.workItem.id,
  });
}

it('starts the first record of a step', async () => {
  const app = await openWorkItem();

  await pressButton(/Quality checks/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'RecordEditor',
    params: { type: 'qualityCheck', preset: { workItemId: fixture.workItem.id } },
  });
});

it('opens the only record of a step', async () => {
  const { id } = fixture.addRecord('qualityCheck');
  const app = await openWorkItem();

  await pressButton(/Quality checks/);

  expect(app.getCurrentRoute()).toMatchObject({ name: 'RecordDetail', params: { recordId: id } });
});

it('lists the records of a step that has several', async () => {
  fixture.addRecord('qualityCheck');
  fixture.addRecord('qualityCheck');
  const app = await openWorkItem();

  await pressButton(/Quality checks/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'ModuleList',
    params: { type: 'qualityCheck', workItemId: fixture.workItem.id },
  });
});

it('has no button for an empty step that the user cannot start', async () => {
  await openWorkItem(fixture.supervisor);

  expect(screen.getByText('Quality checks')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Quality checks/ })).toBeNull();
});

it('says that the team that built the sample needs no second piece', async () => {
  fixture.addRecord('firstPiece', { status: 'approved', extra: { teamName: 'Bridge 1' } });

  await openWorkItem();

  expect(screen.getByText('Not needed for Bridge 1, who built the sample')).toBeOnTheScreen();
});

it('does not call a unit complete because one of its items is', async () => {
  fixture.addRecord('completionTest', { status: 'approved' });

  await openWorkItem();

  expect(screen.getByRole('button', { name: /River Bridge/ })).toHaveTextContent(
    /1 approved record/,
  );
});

it('lists a team once when a new piece replaces its rejected one', async () => {
  fixture.addRecord('teamFirstPiece', { status: 'rejected', extra: { teamName: 'Bridge 2' } });
  fixture.addRecord('teamFirstPiece', { status: 'approved', extra: { teamName: 'Bridge 2' } });

  await openWorkItem();

  expect(screen.getAllByText('Bridge 2')).toHaveLength(1);
  expect(screen.queryByText('Rejected')).toBeNull();
});
