import { createPhone, openTestWorkspace, type ProjectFixture } from '../../../../test';
import type { RecordType } from '../../../shared/domain/models';
import '../../../shared/i18n/language';
import type { RecordPreset } from '../../../shared/navigation/routes';
import { findProject } from '../../projects';
import type { ExtraValues } from '../domain/recordForm';
import { canCreateRecord } from '../domain/workflow';
import { type EditorRequest, startEditorSession } from '../infrastructure/editorSession';

export const RECORD_ID = '00000000-0000-4000-8000-000000000001';

/** Opens a synced workspace in which editor sessions start without rendering. */
export async function openEditorWorkspace(fixture: ProjectFixture, user = fixture.contractor) {
  const phone = createPhone(fixture.server, user);
  const workspace = await openTestWorkspace(phone);
  const startSession = (request: Partial<EditorRequest>) =>
    startEditorSession(workspace, {
      project: findProject(workspace.database, fixture.projectId)!,
      author: phone.getSession().user,
      recordId: RECORD_ID,
      ...request,
    });
  const startDraft = (type: RecordType, preset: RecordPreset = {}) => {
    const session = startSession({ type, preset: { workItemId: fixture.workItem.id, ...preset } });
    if (session.status === 'blocked') throw new Error(`the editor is blocked: ${session.reason}`);
    return session.initialDraft;
  };
  return { phone, workspace, startSession, startDraft };
}

export async function startRecord(
  fixture: ProjectFixture,
  type: RecordType,
  preset: RecordPreset = {},
  extra: Partial<ExtraValues> = {},
) {
  const user = canCreateRecord('contractor', type) ? fixture.contractor : fixture.supervisor;
  const { workspace, startDraft } = await openEditorWorkspace(fixture, user);
  const initialDraft = startDraft(type, preset);
  const values = { ...initialDraft.values, extra: { ...initialDraft.values.extra, ...extra } };
  return { workspace, values, draft: { ...initialDraft, values } };
}
