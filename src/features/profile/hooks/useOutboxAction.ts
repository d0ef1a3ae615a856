import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { reloadAfterConflict, retryWrites } from '../../../shared/application/refusedWrites';
import { useServices } from '../../../shared/application/servicesContext';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { useToast } from '../../../shared/ui';
import { recoverAsNewDraft, reopenSubmission } from '../../records';
import type { OutboxAction } from '../domain/outboxActions';
import { discardItem, stopSendingItem } from '../infrastructure/outboxCommands';

type Navigation = MainScreenProps<'OutboxItem'>['navigation'];

interface OutboxActionRunner {
  runningAction: OutboxAction | null;
  runAction: (action: OutboxAction) => void;
}

/** An editor shows a refused write's values, and the server's after a conflict is set aside. */
function openEntity(navigation: Navigation, { projectId, entityId, payload }: OutboxItem): void {
  switch (payload.entity) {
    case 'record':
      return navigation.replace('RecordDetail', { projectId, recordId: entityId });
    case 'project':
      return navigation.replace('ProjectSettings', { projectId });
    case 'member':
      return navigation.replace('MemberInvitation', { projectId, refusedMemberId: entityId });
    case 'workItem':
      return navigation.replace('WorkItemEditor', { projectId, workItemId: entityId });
    case 'workTeam':
      return navigation.replace('WorkTeamEditor', { projectId, workTeamId: entityId });
    case 'workProcess':
      return navigation.replace('WorkProcessEditor', { projectId, workProcessId: entityId });
    case 'logEntry':
      return navigation.replace('LogEditor', { projectId, date: payload.data.date });
    case 'drawing':
      return navigation.replace('DrawingUpload', { projectId, refusedDrawingId: entityId });
  }
}

export function useOutboxAction(item: OutboxItem): OutboxActionRunner {
  const navigation = useNavigation<Navigation>();
  const services = useServices();
  const workspace = useWorkspace();
  const toast = useToast();
  const isRunning = useRef(false);
  const { id, projectId, entityId } = item;

  const handlers: Record<OutboxAction, () => void | Promise<void>> = {
    retry: () => retryWrites(workspace, entityId),
    correct: () => {
      const refusedItem = stopSendingItem(workspace, id);
      if (refusedItem.payload.kind === 'submit') {
        reopenSubmission(workspace, refusedItem);
        navigation.replace('RecordEditor', { projectId, recordId: entityId });
        return;
      }
      workspace.notifyDataChanged();
      if (refusedItem.payload.kind === 'action') {
        navigation.replace('InstructionReply', { projectId, recordId: entityId });
      } else {
        openEntity(navigation, refusedItem);
      }
    },
    merge: () => openEntity(navigation, item),
    openRecord: () => openEntity(navigation, item),
    recover: async () => {
      const recordId = await recoverAsNewDraft(workspace, services, item);
      navigation.replace('RecordEditor', { projectId, recordId });
    },
    reload: () => {
      reloadAfterConflict(workspace, entityId);
      openEntity(navigation, item);
    },
    discard: () => {
      discardItem(workspace, id);
      navigation.goBack();
    },
  };
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (action: OutboxAction) => handlers[action](),
    onError: error => toast.showError(error),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  return {
    runningAction: isPending ? variables : null,
    runAction: action => {
      if (isRunning.current || !navigation.isFocused()) return;
      isRunning.current = true;
      mutate(action);
    },
  };
}
