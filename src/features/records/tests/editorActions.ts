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

export async function drawSignature(): Promise<void> {
  const pad = screen.getByLabelText('Signature pad');
  await flushUpdates(() => {
    fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 20, locationY: 100 } });
    fireEvent(pad, 'responderMove', { nativeEvent: { locationX: 120.4, locationY: 30 } });
  });
}
