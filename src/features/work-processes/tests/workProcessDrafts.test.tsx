import { screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  type ProjectFixture,
  renderApp,
  typeInto,
} from '../../../../test';

const AUTOSAVE_DELAY_MS = 500;
const METHOD = 'Pour in layers of 30 cm.';
const RESTORED_NOTICE = /what you were typing last time/;

let fixture: ProjectFixture;

beforeEach(() => {
  fixture = createProjectFixture();
});

async function typeMethod(entryParams: { workProcessId?: string; starterKey?: string } = {}) {
  const { server, admin, projectId } = fixture;
  const params = { projectId, ...entryParams };
  const app = await renderApp(createPhone(server, admin), 'WorkProcessEditor', params);
  await typeInto('Method', METHOD);
  await app.advanceTime(AUTOSAVE_DELAY_MS);
  return { app, restartInEditor: () => app.restartApp('WorkProcessEditor', params) };
}

describe('after the app was killed', () => {
  it('restores a new process', async () => {
    const { restartInEditor } = await typeMethod();

    await restartInEditor();

    expect(screen.getByLabelText('Method')).toHaveDisplayValue(METHOD);
    expect(screen.getByText(RESTORED_NOTICE)).toBeOnTheScreen();
  });

  it('saves the restored changes to an existing process', async () => {
    const { id } = fixture.addWorkProcess({ name: 'Pier column' });
    const { restartInEditor } = await typeMethod({ workProcessId: id });
    await restartInEditor();

    await pressButton('Save');

    expect(fixture.server.state.workProcess.get(id)?.method).toBe(METHOD);
  });

  it('does not overwrite an edit that someone made meanwhile', async () => {
    const process = fixture.addWorkProcess({ name: 'Pier column' });
    const { restartInEditor } = await typeMethod({ workProcessId: process.id });
    fixture.server.callOperation(fixture.supervisor, 'saveWorkProcess', {
      id: process.id,
      body: { ...process, method: 'Their method' },
    });
    await restartInEditor();

    await pressButton('Save');

    expect(screen.getByText('Changed by someone else')).toBeOnTheScreen();
  });

  it('asks before discarding the restored changes', async () => {
    const { app, restartInEditor } = await typeMethod();
    await restartInEditor();

    await app.goBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the changes to a starter out of a blank process', async () => {
    const { app } = await typeMethod({ starterKey: 'pipeCulvert' });

    await app.restartApp('WorkProcessEditor', { projectId: fixture.projectId });

    expect(screen.getByLabelText('Method')).toHaveDisplayValue('');
  });
});

describe('restores nothing', () => {
  it('after a save', async () => {
    const { restartInEditor } = await typeMethod();
    await typeInto('Process name', 'Kerbs');
    await pressButton('Save');

    await restartInEditor();

    expect(screen.getByLabelText('Method')).toHaveDisplayValue('');
  });

  it('after the changes were discarded', async () => {
    const { app, restartInEditor } = await typeMethod();
    await app.goBack();
    await pressButton('Discard changes');

    await restartInEditor();

    expect(screen.getByLabelText('Method')).toHaveDisplayValue('');
  });

  it('after the changes were undone', async () => {
    const { app, restartInEditor } = await typeMethod();
    await typeInto('Method', '');
    await app.goBack();

    await restartInEditor();

    expect(screen.queryByText(RESTORED_NOTICE)).not.toBeOnTheScreen();
  });
});
