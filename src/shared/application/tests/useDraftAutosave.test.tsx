import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text, TextInput } from 'react-native';

import {
  createPhone,
  createProjectFixture,
  pressButton,
  renderWithWorkspace,
  typeInto,
} from '../../../../test';
import { findDraft } from '../../infrastructure/database/draftStore';
import { useDraftAutosave } from '../useDraftAutosave';

function NoteEditor() {
  const [values, setValues] = useState({ note: '' });
  const autosave = useDraftAutosave({
    kind: 'action',
    id: 'note',
    projectId: 'project',
    baseVersion: null,
    values,
  });
  return (
    <>
      <TextInput aria-label="Note" value={values.note} onChangeText={note => setValues({ note })} />
      <Text role="button" onPress={autosave.skipUnsavedChanges}>
        Discard
      </Text>
      {autosave.saveError && <Text>Not saved</Text>}
    </>
  );
}

async function renderEditor() {
  const { server, contractor } = createProjectFixture();
  const phone = createPhone(server, contractor);
  const app = await renderWithWorkspace(phone, <NoteEditor />);
  const getSavedNote = () =>
    findDraft<{ note: string }>(app.workspace.database, 'action', 'note')?.values.note;
  return { app, phone, getSavedNote };
}

it('saves half a second after typing stops', async () => {
  const { app, getSavedNote } = await renderEditor();
  await typeInto('Note', 'Cover 45 mm');
  expect(getSavedNote()).toBeUndefined();

  await app.advanceTime(500);

  expect(getSavedNote()).toBe('Cover 45 mm');
});

it('saves the last keystrokes when the editor closes', async () => {
  const { getSavedNote } = await renderEditor();
  await typeInto('Note', 'Cover 45 mm');

  await screen.unmountAsync();

  expect(getSavedNote()).toBe('Cover 45 mm');
});

it('saves the last keystrokes when the app goes to the background', async () => {
  const { app, getSavedNote } = await renderEditor();
  await typeInto('Note', 'Cover 45 mm');

  await app.setForeground(false);

  expect(getSavedNote()).toBe('Cover 45 mm');
});

it('leaves no draft when nothing was typed', async () => {
  const { getSavedNote } = await renderEditor();

  await screen.unmountAsync();

  expect(getSavedNote()).toBeUndefined();
});

it('does not bring back a draft that was discarded', async () => {
  const { getSavedNote } = await renderEditor();
  await typeInto('Note', 'Cover 45 mm');

  await pressButton('Discard');
  await screen.unmountAsync();

  expect(getSavedNote()).toBeUndefined();
});

it('reports a full disk until a later save succeeds', async () => {
  const { app, phone, getSavedNote } = await renderEditor();
  phone.setStorageFull(true);
  await typeInto('Note', 'Cover 45 mm');
  await app.advanceTime(500);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();

  phone.setStorageFull(false);
  await app.setForeground(true);

  expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
  expect(getSavedNote()).toBe('Cover 45 mm');
});
