import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  pressByRole,
  type ProjectFixture,
  renderApp,
  renderWithWorkspace,
  typeInto,
} from '../../../../test';
import { WorkProcessField } from '..';

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

function listServerProcesses() {
  return [...fixture.server.state.workProcess.values()];
}

function openEditor(user = fixture.admin) {
  return renderApp(createPhone(fixture.server, user), 'WorkProcessEditor', {
    projectId: fixture.projectId,
  });
}

function openProcess(user = fixture.supervisor) {
  const { id, projectId } = fixture.addWorkProcess({ name: 'Pier column' });
  return renderApp(createPhone(fixture.server, user), 'WorkProcess', {
    projectId,
    workProcessId: id,
  });
}

it('does not call the list empty before the project has downloaded', async () => {
  const phone = createPhone(fixture.server, fixture.admin);
  phone.network.holdResponse(/changes/);

  await renderApp(phone, 'WorkProcesses', { projectId: fixture.projectId });

  expect(screen.getByText('Still downloading')).toBeOnTheScreen();
});

describe('adding a process', () => {
  it('saves a starter with the limit that the admin reviewed', async () => {
    const { server, admin, projectId } = fixture;
    await renderApp(createPhone(server, admin), 'StarterProcesses', { projectId });

    await pressButton(/^Pipe culvert/);
    await pressButton(/^Invert level/);
    await typeInto('Upper limit', '15');
    await pressButton('Done');
    await pressButton('Save');

    expect(listServerProcesses()[0]?.measurements[0]).toMatchObject({
      lowerLimit: -20,
      upperLimit: 15,
    });
    expect(screen.getByText('Added to this project')).toBeOnTheScreen();
  });

  it('makes a checkpoint of each pasted line', async () => {
    await openEditor();

    await typeInto('Process name', 'Kerbs');
    await typeInto('Inspection point 1', 'Bed is firm\r\nJoints are filled\n');
    await pressButton('Save');

    expect(listServerProcesses()).toMatchObject([
      { checkpoints: ['Bed is firm', 'Joints are filled'] },
    ]);
  });

  it('stores a pasted line break in the name as a space', async () => {
    await openEditor();

    await typeInto('Process name', 'Pier\ncolumn');
    await pressButton('Save');

    expect(listServerProcesses()[0]?.name).toBe('Pier column');
  });

  it('refuses a duplicate name while offline', async () => {
    fixture.addWorkProcess({ name: 'Pier column' });
    const app = await openEditor();
    await app.goOffline();

    await typeInto('Process name', 'pier  COLUMN');
    await pressButton('Save');

    expect(screen.getByText('That name is already in use on this project.')).toBeOnTheScreen();
  });

  it('is not available to a contractor', async () => {
    await openEditor(fixture.contractor);

    expect(screen.getByText('Not available to you')).toBeOnTheScreen();
  });
});

describe('a process that a submitted record names', () => {
  beforeEach(() => {
    fixture.addRecord('qualityCheck', { extra: { workProcess: 'pier column' } });
  });

  it('cannot be renamed', async () => {
    await openProcess();

    await pressButton('Edit process');

    expect(screen.getByLabelText('Process name')).toHaveProp('readOnly', true);
  });

  it('can be archived but not deleted', async () => {
    await openProcess();

    await pressButton('More actions');
    expect(screen.queryByText('Delete')).toBeNull();
    await pressButton(/^Archive/);

    expect(listServerProcesses()).toMatchObject([{ archived: true }]);
  });
});

it('keeps what was typed when the process is deleted on another device', async () => {
  const { server, admin, supervisor, projectId } = fixture;
  const { id } = fixture.addWorkProcess({ name: 'Pier column' });
  const params = { projectId, workProcessId: id };
  const app = await renderApp(createPhone(server, admin), 'WorkProcessEditor', params);
  await typeInto('Method', 'Pour in layers.');

  server.callOperation(supervisor, 'deleteWorkProcess', { id });
  await app.syncNow();

  expect(screen.getByLabelText('Method')).toHaveDisplayValue('Pour in layers.');
});

it('deletes an unused process after a confirmation', async () => {
  await openProcess();

  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(listServerProcesses()).toEqual([]);
});

describe('WorkProcessField', () => {
  async function renderField() {
    const onChange = jest.fn();
    const phone = createPhone(fixture.server, fixture.contractor);
    await renderWithWorkspace(
      phone,
      <WorkProcessField value="Kerbs" onChange={onChange} />,
      fixture.projectId,
    );
    return onChange;
  }

  async function openPicker() {
    const process = fixture.addWorkProcess({ name: 'Pier column' });
    const onChange = await renderField();
    await pressButton('Work process');
    return { process, onChange };
  }

  it('is a text field when every process is archived', async () => {
    fixture.addWorkProcess({ name: 'Pier column', archived: true });
    const onChange = await renderField();

    await typeInto('Work process', 'Gabions');

    expect(onChange).toHaveBeenCalledWith('Gabions', null);
  });

  it('reports the chosen process', async () => {
    const { process, onChange } = await openPicker();

    await pressByRole('radio', 'Pier column');

    expect(onChange).toHaveBeenCalledWith('Pier column', process);
  });

  it('accepts a name that is not in the list', async () => {
    const { onChange } = await openPicker();

    await typeInto('Search or type a name', 'Gabions');
    await pressButton('Use “Gabions” here only');

    expect(onChange).toHaveBeenCalledWith('Gabions', null);
  });

  it('can be cleared', async () => {
    const { onChange } = await openPicker();

    await pressButton('Leave empty');

    expect(onChange).toHaveBeenCalledWith('', null);
  });
});
