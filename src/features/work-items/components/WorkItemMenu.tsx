import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../shared/domain/joinParts';
import {
  ConfirmSheet,
  MenuSheet,
  type SheetControlProps,
  useSheet,
  useWriteWithFeedback,
} from '../../../shared/ui';
import { formatWorkItemPath } from '../domain/workItemText';
import type { WorkItemEntry } from '../domain/workItemTree';
import { useWorkItemActions } from '../hooks/useWorkItemActions';
import { createWorkItemDeletion } from '../infrastructure/workItemWrites';

interface WorkItemMenuProps extends Omit<SheetControlProps, 'onHidden'> {
  entry: WorkItemEntry;
  onAddChild: () => void;
}

export function WorkItemMenu({
  entry,
  onAddChild,
  ...sheetProps
}: WorkItemMenuProps): ReactElement {
  const { t } = useTranslation();
  const { workItem, ancestorNames } = entry;
  const write = useWriteWithFeedback();
  const deletionSheet = useSheet();
  const actions = useWorkItemActions(workItem, { onAddChild, onDelete: deletionSheet.open });
  const details = [t(`workItems.levels.${workItem.level}`), formatWorkItemPath(ancestorNames)];
  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={workItem.name}
        message={joinParts(...details)}
        actions={actions}
      />
      <ConfirmSheet
        isVisible={deletionSheet.isVisible}
        onClose={deletionSheet.close}
        isDestructive
        icon={Trash2}
        title={t('workItems.deletion.title', { name: workItem.name })}
        message={t('workItems.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          write.mutate({
            request: createWorkItemDeletion(workItem),
            successMessage: t('workItems.toasts.deleted'),
          })
        }
      />
    </>
  );
}
