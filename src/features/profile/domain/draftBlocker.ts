import type { AttachedFile, RecordType, RoadProject, Role } from '../../../shared/domain/models';
import type { StoredDraft } from '../../../shared/infrastructure/database/draftStore';
import { canCreateRecord } from '../../records';

/** A draft of any kind, with the values that Profile reads where the kind has them. */
export type AnyDraft = StoredDraft<{ type?: RecordType; title?: string; files?: AttachedFile[] }>;

export type DraftBlocker = 'projectLost' | 'projectArchived' | 'roleChanged';

export interface DraftHeader extends Omit<AnyDraft, 'values' | 'baseVersion'> {
  type: RecordType | null;
  title: string | null;
}

function canRoleSend(role: Role, { kind, type }: DraftHeader): boolean {
  if (kind === 'logEntry') return role === 'supervisor';
  return kind === 'record' && type ? canCreateRecord(role, type) : role !== 'admin';
}

/** Returns why the draft can no longer be sent, or null while it can. */
export function getDraftBlocker(
  draft: DraftHeader,
  project: RoadProject | undefined,
): DraftBlocker | null {
  if (!project) return 'projectLost';
  if (project.archived) return 'projectArchived';
  return canRoleSend(project.role, draft) ? null : 'roleChanged';
}
