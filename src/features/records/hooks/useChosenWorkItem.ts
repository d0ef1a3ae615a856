import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkItem } from '../../../shared/domain/models';
import { findWorkItem } from '../../work-items';

export function useChosenWorkItem(workItemId: string | null): WorkItem | null {
  const { data: workItem = null } = useLocalQuery(['chosenWorkItem', workItemId], database =>
    workItemId === null ? null : findWorkItem(database, workItemId),
  );
  return workItem;
}
