import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import { type SheetState, useSheet, useToast } from '../../../shared/ui';
import { getSubmissionKind, type SubmissionKind } from '../domain/recordLabels';
import { reviewSubmission, submitDraft } from '../infrastructure/draftSubmission';
import {
  discardRecordDraft,
  type RecordDraft,
  writeRecordDraft,
} from '../infrastructure/recordDrafts';
import type { RecordState } from '../infrastructure/recordQueries';
import { type DraftConflict, useDraftConflict } from './useDraftConflict';
import { type RecordForm, useRecordForm } from './useRecordForm';
import { useStaleDraftReload } from './useStaleDraftReload';

export interface RecordEditorOptions {
  initialDraft: RecordDraft;
  /** As it was when the editor opened. */
  state: RecordState;
  /** Starts the editor again from what the phone has stored. */
  onReload: () => void;
}

interface RecordEditorState extends RecordForm {
  conflict: DraftConflict;
  submissionKind: SubmissionKind;
  submitSheet: SheetState;
  warnings: string[];
  discardKind: 'deleteDraft' | 'discardChanges';
  /** True once the draft is saved, submitted or discarded. */
  isClosing: boolean;
  saveAndClose: () => void;
  submitAndClose: () => void;
  discardAndClose: () => void;
}

export function useRecordEditor({
  initialDraft,
  state,
  onReload,
}: RecordEditorOptions): RecordEditorState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const toast = useToast();
  const submitSheet = useSheet();
  const [warnings, setWarnings] = useState<string[]>([]);
  const [isClosing, setIsClosing] = useState(false);
  // A second tap in the same frame does not see `isClosing` yet.
  const hasWritten = useRef(false);

  const recordForm = useRecordForm(initialDraft, values => {
    setWarnings(reviewSubmission(workspace.database, values));
    submitSheet.open();
  });
  const conflict = useDraftConflict(recordForm, state, onReload);
  useStaleDraftReload(recordForm, onReload);
  const { draft, autosave } = recordForm;
  const submissionKind = getSubmissionKind(draft.values.type, state.record?.status ?? 'draft');
  const discardKind = state.record ? 'discardChanges' : 'deleteDraft';

  /** If `write` fails, as on a full disk, the editor stays open with its values. */
  const writeAndClose = (write: () => void, successMessage: string): void => {
    if (hasWritten.current) return;
    try {
      write();
    } catch (error) {
      toast.showError(error);
      return;
    }
    hasWritten.current = true;
    autosave.skipUnsavedChanges();
    toast.showSuccess(successMessage);
    setIsClosing(true);
  };

  // In an effect, so that the unsaved-changes guard has already seen `isClosing`.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return {
    ...recordForm,
    conflict,
    submissionKind,
    submitSheet,
    warnings,
    discardKind,
    isClosing,
    saveAndClose: () =>
      writeAndClose(
        () => writeRecordDraft(workspace.database, draft, workspace.serverClock.getTimestamp()),
        t('records.editor.draftSaved'),
      ),
    submitAndClose: () =>
      writeAndClose(
        () => submitDraft(workspace, draft),
        workspace.statusStore.getStatus().isOffline
          ? t('sync.savedOffline')
          : t(`records.submission.${submissionKind}.done`),
      ),
    discardAndClose: () =>
      writeAndClose(
        () => discardRecordDraft(workspace, draft),
        t(`records.editor.${discardKind}.done`),
      ),
  };
}
