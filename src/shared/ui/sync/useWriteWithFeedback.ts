import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { sendWrite } from '../../application/sendWrite';
import { useWorkspace } from '../../application/workspaceContext';
import { describeFailure, UserFacingError } from '../../i18n/describeError';
import { keepConflictingItems, type OutboxRequest } from '../../infrastructure/outbox/outboxStore';
import { useToast } from '../feedback/ToastProvider';

interface WriteWithFeedback {
  request: OutboxRequest;
  successMessage: string;
}

type WriteMutation = Pick<
  UseMutationResult<void, Error, WriteWithFeedback>,
  'isPending' | 'mutate'
>;

/** For a write without a form, such as archiving or deleting: a toast shows the outcome. */
export function useWriteWithFeedback(): WriteMutation {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const runningRequestJson = useRef<string | null>(null);
  const { isPending, mutate } = useMutation({
    mutationFn: async ({ request, successMessage }: WriteWithFeedback) => {
      const outcome = await sendWrite(workspace, request);
      if (outcome.status === 'refused') throw new UserFacingError(describeFailure(outcome.code));
      if (outcome.status === 'conflict') {
        keepConflictingItems(workspace.database, request.entityId);
        workspace.notifyDataChanged();
        throw new UserFacingError(describeFailure('version_conflict'));
      }
      toast.showSuccess(outcome.status === 'queued' ? t('sync.savedOffline') : successMessage);
    },
    onError: error => toast.showError(error),
    onSettled: () => {
      runningRequestJson.current = null;
    },
  });

  return {
    isPending,
    mutate: (write, options) => {
      // The second tap of a double tap precedes the render in which `isPending` is true.
      const requestJson = JSON.stringify(write.request);
      if (requestJson === runningRequestJson.current) return;
      runningRequestJson.current = requestJson;
      mutate(write, options);
    },
  };
}
