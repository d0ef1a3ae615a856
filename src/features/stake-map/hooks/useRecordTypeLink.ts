import { useNavigation } from '@react-navigation/native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { RecordType, WorkItem } from '../../../shared/domain/models';
import { canCreateRecord } from '../../records';

/**
 * Returns a function that lists the work item's records of a type, or starts the first one. Returns
 * undefined when there is none and the user cannot create it.
 */
export function useRecordTypeLink(
  { id: workItemId, archived, projectId }: WorkItem,
  type: RecordType,
  hasRecords: boolean,
): (() => void) | undefined {
  const { navigate } = useNavigation();
  const project = useCurrentProject();
  if (hasRecords) return () => navigate('ModuleList', { projectId, type, workItemId });
  if (archived || project.archived || !canCreateRecord(project.role, type)) return undefined;
  return () => navigate('RecordEditor', { projectId, type, preset: { workItemId } });
}
