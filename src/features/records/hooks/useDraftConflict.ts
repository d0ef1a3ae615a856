import { useState } from 'react';

import { useServices } from '../../../shared/application/servicesContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { getTypedText } from '../../../shared/infrastructure/outbox/getOperationText';
import { NEW_VERSION } from '../../../shared/infrastructure/outbox/operations';
import { type ConflictSheetProps, useToast } from '../../../shared/ui';
import { keepSupersededDraft } from '../infrastructure/draftSubmission';
import {
  findRecordDocument,
  findRecordSummary,
  type RecordState,
} from '../infrastructure/recordQueries';
import type { RecordForm } from './useRecordForm';

export interface DraftConflict {
  hasConflict: boolean;
  openSheet: () => void;
  sheet: ConflictSheetProps;
}

/**
 * Detects that the server's version has moved past the draft's. The sheet opens by itself only
 * when the editor does, so it never interrupts typing.
 */
export function useDraftConflict(
  { draft, autosave, formik }: RecordForm,
  initialState: RecordState,
  onReload: () => void,
): DraftConflict {
  const { operatingSystem } = useServices();
  const workspace = useWorkspace();
  const toast = useToast();
  const { data: serverVersion = initialState.record?.version ?? NEW_VERSION } = useLocalQuery(
    ['recordVersion', draft.id],
    database => findRecordSummary(database, draft.id)?.version ?? NEW_VERSION,
  );
  const hasConflict = serverVersion > (draft.baseVersion ?? NEW_VERSION);
  const [isVisible, setIsVisible] = useState(hasConflict);

  const reloadRecord = (): void => {
    const record = findRecordDocument(workspace.database, draft.id);
    const hasLocalCopy = initialState.draft !== null || autosave.savedAt !== null || formik.dirty;
    try {
      if (record && hasLocalCopy) {
        keepSupersededDraft(workspace, operatingSystem.createUuid(), draft, record);
      }
      autosave.skipUnsavedChanges();
      onReload();
    } catch (error) {
      toast.showError(error);
    }
  };

  return {
    hasConflict,
    openSheet: () => setIsVisible(true),
    sheet: {
      isVisible,
      localText: hasConflict ? getTypedText(draft.values) : '',
      onClose: () => setIsVisible(false),
      onReload: reloadRecord,
    },
  };
}
