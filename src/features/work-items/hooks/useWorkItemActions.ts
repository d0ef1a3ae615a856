import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkItem } from '../../../shared/domain/models';
import { type MenuAction, useWriteWithFeedback } from '../../../shared/ui';
import { CHILD_LEVELS } from '../domain/workItemTree';
import { isWorkItemInUse } from '../infrastructure/workItemQueries';
import { createWorkItemRequest } from '../infrastructure/workItemWrites';

interface WorkItemActionOptions {
  onAddChild: () => void;
  onDelete: () => void;
}

/** Returns the admin's menu for a node. Only a node that nothing refers to can be deleted. */
export function useWorkItemActions(
  workItem: WorkItem,
  { onAddChild, onDelete }: WorkItemActionOptions,
): MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWriteWithFeedback();
  const { id: workItemId, projectId } = workItem;
  const { data: isInUse = true } = useLocalQuery(['isWorkItemInUse', workItemId], database =>
    isWorkItemInUse(database, projectId, workItemId),
  );

  const setArchived = (archived: boolean): void =>
    write.mutate({
      request: createWorkItemRequest({ ...workItem, archived }),
      successMessage: t(archived ? 'workItems.toasts.archived' : 'workItems.toasts.restored'),
    });

  const openAction: MenuAction = {
    icon: ListChecks,
    label: t('workItems.menu.open'),
    onPress: () => navigation.navigate('WorkItem', { projectId, workItemId }),
  };
  const editingActions: MenuAction[] = [
    ...CHILD_LEVELS[workItem.level].map(level => ({
      icon: level === 'item' ? ListPlus : FolderPlus,
      label: t(`workItems.add.${level}`),
      onPress: () => {
        onAddChild();
        navigation.navigate('WorkItemEditor', { projectId, parentId: workItemId, level });
      },
    })),
    {
      icon: Pencil,
      label: t('common.edit'),
      onPress: () => navigation.navigate('WorkItemEditor', { projectId, workItemId }),
    },
    {
      icon: Archive,
      tone: 'amber',
      label: t('workItems.menu.archive'),
      description: t(isInUse ? 'workItems.menu.inUseHint' : 'workItems.menu.archiveHint'),
      onPress: () => setArchived(true),
    },
  ];
  const restoreAction: MenuAction = {
    icon: ArchiveRestore,
    tone: 'green',
    label: t('workItems.menu.restore'),
    description: t('workItems.menu.restoreHint'),
    onPress: () => setArchived(false),
  };
  const deleteAction: MenuAction = {
    icon: Trash2,
    tone: 'red',
    label: t('common.delete'),
    onPress: onDelete,
  };

  return [
    openAction,
    ...(workItem.archived ? [restoreAction] : editingActions),
    ...(isInUse ? [] : [deleteAction]),
  ];
}
