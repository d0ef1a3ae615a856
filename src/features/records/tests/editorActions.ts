import { fireEvent, screen } from '@testing-library/react-native';

import {
  createPhone,
  createProjectFixture,
  flushUpdates,
  pressButton,
  type ProjectFixture,
  renderApp,
} from '../../../../test';
import type { RecordType } from '../../../shared/domain/models';
import { listDrafts } from '../../../shared/infrastructure/database/draftStore';
import type { RecordPreset } from '../../../shared/navigation/routes';
import type { RecordFormValues } from '../domain/recordForm';
import { canCreateRecord } from '../domain/workflow';

/** Opens a new record on the fixture's work item, as the role that writes the type. */
export async function openNewRecord(
  type: RecordType,
  preset: RecordPreset = {},
  fixture: ProjectFixture = createProjectFixture(),
) {
  const { server, projectId, contractor, supervisor, workItem } = fixture;
  const phone = createPhone(server, canCreateRecord('contractor', type) ? contractor : supervisor);
  const app = await renderApp(phone, 'RecordEditor', {
    projectId,
    type,
    preset: { workItemId: workItem.id, ...preset },
  });
  const readDrafts = async () =>
    listDrafts<RecordFormValues>(await app.openDatabase(), 'record', projectId);
  return { fixture, phone, app, readDrafts };
}

export async function submitRecord(): Promise<void> {
  await pressButton('Submit');
  await pressButton('Submit for approval');
}

/** A touch at (`x`, `y`) on a pad whose top left corner is at (16, 400) on the screen. */
export function createTouchEvent(x: number, y: number, identifier = '0') {
  return { nativeEvent: { identifier, locationX: x, locationY: y, pageX: 16 + x, pageY: 400 + y } };
}

export async function drawSignature(moves = [createTouchEvent(120.4, 30)]): Promise<void> {
  const pad = screen.getByLabelText('Signature pad');
  await flushUpdates(() => {
    fireEvent(pad, 'responderGrant', createTouchEvent(20, 100));
    for (const move of moves) fireEvent(pad, 'responderMove', move);
  });
}
