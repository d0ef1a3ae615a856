import type { AttachedFile, RecordType, RoadProject } from '../../../shared/domain/models';
import type { StoredDraft } from '../../../shared/infrastructure/database/draftStore';
import { canCreateRecord } from '../../records';
import { canEditWorkProcesses } from '../../work-processes';
import { canEditWorkTeams } from '../../work-teams';

/** A draft of any kind, with the values that Profile reads where the kind has them. */
export type AnyDraft = StoredDraft<{ workItemId?: string | null; files?: AttachedFile[] }>;

export type DraftBlocker = 'projectLost' | 'projectArchived' | 'roleChanged';

export interface DraftHeader extends Omit<AnyDraft, 'values' | 'baseVersion'> {
  type: RecordType | null;
  title: string | null;
}

function canSendDraft(project: RoadProject, { id, kind, type }: DraftHeader): boolean {
  const { role } = project;
  switch (kind) {
    case 'record':
      return type !== null && canCreateRecord(role, type);
    case 'action':
      // The id ends with the action's name, and only a reply is the contractor's.
      return role === (id.endsWith(':reply') ? 'contractor' : 'supervisor');
    case 'logEntry':
      return role === 'supervisor';
    case 'workProcess':
      return canEditWorkProcesses(project);
    case 'workTeam':
      return canEditWorkTeams(project);
  }
}

/** Returns why the draft can no longer be sent, or null while it can. */
export function getDraftBlocker(
  draft: DraftHeader,
  project: RoadProject | undefined,
): DraftBlocker | null {
  if (!project) return 'projectLost';
  if (project.archived) return 'projectArchived';
  return canSendDraft(project, draft) ? null : 'roleChanged';
}
