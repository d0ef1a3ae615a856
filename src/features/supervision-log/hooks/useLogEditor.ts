import { useNavigation } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../shared/application/servicesContext';
import { type DraftAutosave, useDraftAutosave } from '../../../shared/application/useDraftAutosave';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { formatFullDate } from '../../../shared/i18n/dateFormats';
import { UserFacingError } from '../../../shared/i18n/describeError';
import { deleteDraft } from '../../../shared/infrastructure/database/draftStore';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import { useSchemaForm, useToast } from '../../../shared/ui';
import { useAccount } from '../../auth';
import type { LogDay } from '../domain/logEvents';
import {
  hasUnseenChanges,
  logFormSchema,
  type LogFormValues,
  mergeWithEntry,
} from '../domain/logForm';
import {
  getLatestValues,
  getLogDraftId,
  getOwnEntryState,
  type OwnEntryState,
  saveOwnEntry,
} from '../infrastructure/ownEntry';

interface LogEditorState {
  form: FormikProps<LogFormValues>;
  autosave: DraftAutosave;
  /** True once another phone's text has been merged into the form. */
  isMerged: boolean;
  discardDraft: () => void;
}

function getInitialState(state: OwnEntryState): { values: LogFormValues; isMerged: boolean } {
  const values = getLatestValues(state);
  const isMerged = hasUnseenChanges(values, state.entry);
  return { values: isMerged ? mergeWithEntry(values, state.entry) : values, isMerged };
}

export function useLogEditor(day: LogDay, state: OwnEntryState): LogEditorState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operatingSystem } = useServices();
  const workspace = useWorkspace();
  const account = useAccount();
  const toast = useToast();
  const [initialState] = useState(() => getInitialState(state));
  const [isMerged, setIsMerged] = useState(initialState.isMerged);
  const draftId = getLogDraftId(day.projectId, day.date);

  const form: FormikProps<LogFormValues> = useSchemaForm({
    initialValues: initialState.values,
    schema: logFormSchema,
    onSubmit: async fields => {
      if (!navigation.isFocused()) return;
      const latestState = getOwnEntryState(workspace, day.projectId, day.date);
      if (hasUnseenChanges(form.values, latestState.entry)) {
        setIsMerged(true);
        await form.setValues(mergeWithEntry(form.values, latestState.entry));
        throw new UserFacingError(t('log.merge.changedMeanwhile'));
      }
      const entry = {
        ...day,
        ...fields,
        id: latestState.entry?.id ?? operatingSystem.createUuid(),
        version: latestState.entry?.version ?? NEW_VERSION,
        authorId: account.id,
        authorName: account.displayName,
        updatedAt: workspace.serverClock.getTimestamp(),
      };
      saveOwnEntry(workspace, entry, latestState);
      autosave.skipUnsavedChanges();
      const { isOffline } = workspace.statusStore.getStatus();
      toast.showSuccess(t(isOffline ? 'sync.savedOffline' : 'log.editor.saved'));
      navigation.goBack();
    },
  });

  // Profile names a draft by its `title` once the editor no longer opens it.
  const values = useMemo(
    () => ({ ...form.values, title: formatFullDate(day.date) }),
    [day.date, form.values],
  );
  const autosave = useDraftAutosave({
    kind: 'logEntry',
    id: draftId,
    projectId: day.projectId,
    values,
    baseVersion: state.entry?.version ?? null,
  });

  const discardDraft = (): void => {
    try {
      deleteDraft(workspace.database, 'logEntry', draftId);
      autosave.skipUnsavedChanges();
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  };

  return { form, autosave, isMerged, discardDraft };
}
