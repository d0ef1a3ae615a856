import type { FormikProps } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DraftAutosave, useDraftAutosave } from '../../../shared/application/useDraftAutosave';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { QualityRecord } from '../../../shared/domain/models';
import { getActionDraftId } from '../../../shared/infrastructure/database/draftStore';
import { findOutboxItem } from '../../../shared/infrastructure/outbox/outboxStore';
import { useSchemaForm, useToast } from '../../../shared/ui';
import {
  type ActionValues,
  createActionSchema,
  getActionKind,
  type RecordAction,
} from '../domain/actionRules';
import { enqueueAction } from '../infrastructure/actionWrites';
import { findUnsentValues } from '../infrastructure/unsentActions';

interface ActionFormOptions {
  record: QualityRecord;
  action: RecordAction;
  /** The comment to start with, unless the user has an unsent one. */
  suggestedComment?: string;
  onSent: () => void;
}

interface ActionForm {
  form: FormikProps<ActionValues>;
  autosave: DraftAutosave;
  /** Whether the record has changed since the form opened. */
  isOutdated: boolean;
  /** Why the draft or the action could not be stored, such as a full disk. */
  storageError: Error | null;
}

/** The form of a decision or a reply. It is sent with the version that the record had when it opened. */
export function useActionForm({
  record,
  action,
  suggestedComment = '',
  onSent,
}: ActionFormOptions): ActionForm {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const toast = useToast();
  const [{ version, actions }] = useState(record);
  const lastActionId = actions.at(-1)?.id;
  const [initialValues] = useState(() => {
    const newValues: ActionValues = { title: record.title, comment: suggestedComment, files: [] };
    return findUnsentValues(workspace.database, record.id, action) ?? newValues;
  });
  const [sendError, setSendError] = useState<Error | null>(null);
  // A ref, because a second tap can arrive before the next render.
  const isSent = useRef(false);

  /** A refusal needs no toast: the record's screen and the to-do list show it. */
  const announceOutcome = async (itemId: string): Promise<void> => {
    const { syncEngine } = workspace;
    await (action === 'reply' ? syncEngine.push() : syncEngine.pushItemsWithoutFiles());
    const item = findOutboxItem(workspace.database, itemId);
    const kind = getActionKind(record.type, action);
    if (!item)
      toast.showSuccess(t(`approvals.actions.${kind}.done`, { serialNo: record.serialNo }));
    if (item?.state === 'pending') toast.showSuccess(t('sync.savedOffline'));
  };

  const form = useSchemaForm({
    initialValues,
    schema: createActionSchema(record, action),
    onSubmit: fields => {
      if (isSent.current) return;
      try {
        void announceOutcome(
          enqueueAction(workspace, record, { ...fields, action, version, lastActionId }),
        );
      } catch (error) {
        setSendError(error as Error);
        return;
      }
      isSent.current = true;
      autosave.skipUnsavedChanges();
      onSent();
    },
  });
  const autosave = useDraftAutosave({
    kind: 'action',
    id: getActionDraftId(record.id, action),
    projectId: record.projectId,
    values: form.values,
    baseVersion: version,
  });

  // A server that was restored from a backup assigns the same versions again.
  const hasChanged = record.version !== version || record.actions.at(-1)?.id !== lastActionId;
  return {
    form,
    autosave,
    isOutdated: !isSent.current && hasChanged,
    storageError: sendError ?? autosave.saveError,
  };
}
