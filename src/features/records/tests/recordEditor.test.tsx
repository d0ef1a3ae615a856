import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import {
  createJpegBytes,
  createPhone,
  createProjectFixture,
  flushUpdates,
  getTopLayer,
  pressButton,
  pressByRole,
  renderApp,
  typeInto,
} from '../../../../test';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';
import { openNewRecord, submitRecord } from './editorActions';

async function openReturnedRecord() {
  const fixture = createProjectFixture();
  const submitted = fixture.addRecord('firstPiece', {
    checkpoints: [
      { label: 'Bar spacing', result: 'fail', note: '' },
      { label: 'Cover', result: 'fail', note: '' },
    ],
    extra: { measurements: [{ name: 'Level', readings: [1, 2] }] },
  });
  const record = fixture.applyAction(submitted, 'return', { comment: 'Add the spacers' });
  const phone = createPhone(fixture.server, fixture.contractor);
  const app = await renderApp(phone, 'RecordEditor', {
    projectId: fixture.projectId,
    recordId: record.id,
  });
  return { fixture, record, app };
}

describe('drafts', () => {
  it('leaves no draft when an untouched editor closes', async () => {
    const { readDrafts } = await openNewRecord('qualityCheck');

    await pressButton('Close');

    expect(await readDrafts()).toEqual([]);
  });

  it('saves the last keystrokes, without validating them, when the editor closes', async () => {
    const { readDrafts } = await openNewRecord('qualityCheck');

    await typeInto('To stake', 'K3+');
    await pressButton('Close');

    expect(await readDrafts()).toMatchObject([{ values: { stakeTo: 'K3+' } }]);
  });

  it('restores the text and photos when the process dies while the camera is open', async () => {
    const { app, phone, fixture } = await openNewRecord('concealedWork');
    phone.photoPicker.outcome = [createJpegBytes(), createJpegBytes(), createJpegBytes()];
    await pressButton('Gallery');
    await typeInto('Covering work', 'Backfill');
    phone.photoPicker.outcome = 'pending';
    await pressButton('Camera');

    await app.restartApp('ModuleList', { projectId: fixture.projectId, type: 'concealedWork' });
    await pressButton(/Pier caps before covering/);

    expect(screen.getByLabelText('Covering work')).toHaveDisplayValue('Backfill');
    expect(screen.getByText('Photos and files · 3 of 30')).toBeOnTheScreen();
  });

  it('keeps a photo that is still being imported when the editor closes', async () => {
    const { app, phone, readDrafts } = await openNewRecord('concealedWork');
    const slowDigest = new Promise<string>(resolve =>
      setTimeout(() => resolve('0'.repeat(64)), 60_000),
    );
    jest.spyOn(phone.fileStore, 'computeSha256').mockReturnValueOnce(slowDigest);
    phone.photoPicker.outcome = [createJpegBytes()];
    await pressButton('Camera');

    await pressButton('Close');
    await app.advanceTime(60_000);

    expect(app.getCurrentRoute()?.name).not.toBe('RecordEditor');
    expect(await readDrafts()).toMatchObject([{ values: { files: [{ kind: 'photo' }] } }]);
  });

  it('shows what a second editor of the same draft typed on top of it', async () => {
    const { app, fixture } = await openNewRecord('qualityCheck');
    await typeInto('Title', 'Cap 3');
    await app.navigateTo('ModuleList', { projectId: fixture.projectId, type: 'qualityCheck' });
    await pressButton(/Cap 3/);
    await typeInto('Description', 'Cast at dawn');

    await app.goBack();
    await app.goBack();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cast at dawn');
  });

  it('does not focus a blank checkpoint when a draft is reopened', async () => {
    const { app, fixture } = await openNewRecord('qualityCheck');
    await pressButton('Add point');
    await pressButton('Close');

    await app.navigateTo('ModuleList', { projectId: fixture.projectId, type: 'qualityCheck' });
    await pressButton(/Pier caps quality check/);

    expect(screen.getByLabelText('Inspection point 1')).toHaveProp('autoFocus', false);
  });

  it('asks before removing a checkpoint that has content', async () => {
    await openNewRecord('qualityCheck');
    await pressButton('Add point');
    await typeInto('Inspection point 1', 'Joints tight');

    await pressButton('Remove point 1');
    await pressButton('Remove');

    expect(screen.queryByLabelText('Inspection point 1')).toBeNull();
  });

  it('deletes a draft after asking', async () => {
    const { app, readDrafts } = await openNewRecord('qualityCheck');
    await typeInto('Title', 'Wrong pier');
    await app.advanceTime(500);

    await pressButton('Delete draft');
    await pressButton('Delete');

    expect(await readDrafts()).toEqual([]);
  });
});

describe('submitting', () => {
  it('queues one submission for a double tap', async () => {
    const { fixture } = await openNewRecord('qualityCheck');
    await typeInto('Title', 'Cap 3');
    await pressButton('Submit');
    const button = getTopLayer().getByRole('button', { name: 'Submit for approval' });

    await flushUpdates(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(fixture.listRecords()).toMatchObject([{ title: 'Cap 3', status: 'submitted' }]);
  });

  it('deletes the submitted draft', async () => {
    const { app, readDrafts } = await openNewRecord('qualityCheck');
    await typeInto('Title', 'Cap 3');
    await app.advanceTime(500);
    await typeInto('Description', 'Cast at dawn');

    await submitRecord();

    expect(await readDrafts()).toEqual([]);
  });

  it('asks for the result of every checkpoint', async () => {
    await openNewRecord('qualityCheck');
    await pressButton('Add point');
    await typeInto('Inspection point 1', 'Joints tight');

    await pressButton('Submit');

    expect(screen.getByText('Choose Pass, Fail or N/A.')).toBeOnTheScreen();
  });

  it('renders no other refused checkpoint when one is corrected', async () => {
    await openNewRecord('qualityCheck');
    await pressButton('Add point');
    await pressButton('Add point');
    await pressButton('Submit');
    const previousProps = screen.getByLabelText('Inspection point 2').props;

    await typeInto('Inspection point 1', 'Joints tight');

    expect(screen.getByLabelText('Inspection point 2').props).toBe(previousProps);
  });

  it('warns of a failed point before submitting', async () => {
    await openNewRecord('concealedWork');
    await pressButton('Add point');
    await typeInto('Inspection point 1', 'Joints tight');
    await pressByRole('radio', 'Fail');

    await pressButton('Submit');

    expect(screen.getByText('1 inspection point failed.')).toBeOnTheScreen();
  });
});

describe('when the storage is full', () => {
  async function typeWithFullStorage() {
    const { app, phone } = await openNewRecord('qualityCheck');
    phone.setStorageFull(true);
    await typeInto('Description', 'Cast at dawn');
    await app.advanceTime(500);
    return { app, phone };
  }

  it('keeps the text of a failed submission', async () => {
    await typeWithFullStorage();

    await submitRecord();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Cast at dawn');
  });

  it('says why a submission failed', async () => {
    const { phone } = await openNewRecord('qualityCheck');
    phone.setStorageFull(true);

    await submitRecord();

    expect(screen.getAllByText(/storage is full/)).not.toHaveLength(0);
  });

  it('queues nothing', async () => {
    const { app } = await typeWithFullStorage();

    await submitRecord();

    expect(listOutboxItems(await app.openDatabase())).toEqual([]);
  });

  it('asks before closing', async () => {
    await typeWithFullStorage();

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('closes without asking once the draft can be saved', async () => {
    const { app, phone } = await typeWithFullStorage();
    phone.setStorageFull(false);

    await pressButton('Save draft');

    expect(app.getCurrentRoute()?.name).not.toBe('RecordEditor');
  });
});

describe('a returned record', () => {
  it('opens with the supervisor’s comment', async () => {
    await openReturnedRecord();

    expect(screen.getByText('Returned by Chen Jing. Add the spacers')).toBeOnTheScreen();
  });

  it('keeps the open values when a pull brings another version', async () => {
    const { fixture, record, app } = await openReturnedRecord();
    await typeInto('Description', 'Spacers added');

    fixture.applyAction(record, 'submit');
    await app.syncNow();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Spacers added');
    expect(screen.getByText('Changed by someone else.')).toBeOnTheScreen();
  });

  it('keeps the local copy after Reload', async () => {
    const { fixture, record, app } = await openReturnedRecord();
    await typeInto('Description', 'Spacers added');
    fixture.applyAction(record, 'submit');
    await app.syncNow();

    await pressButton('Resubmit');
    await pressButton('Reload');

    expect(screen.getByText('This record can’t be edited')).toBeOnTheScreen();
    expect(listOutboxItems(await app.openDatabase())).toMatchObject([
      { state: 'kept', payload: { content: { description: 'Spacers added' } } },
    ]);
  });

  it.each(['Title', 'Note on point 2', 'Level, reading 1'])(
    'renders no other input for a keystroke in "%s"',
    async label => {
      await openReturnedRecord();
      const listInputProps = () => screen.UNSAFE_getAllByType(TextInput).map(input => input.props);
      const previousProps = new Set(listInputProps());

      await typeInto(label, '7');

      const renderedProps = listInputProps().filter(props => !previousProps.has(props));
      expect(renderedProps.map(props => props['aria-label'])).toEqual([label]);
    },
  );
});
