import { useEffect, useEffectEvent, useState } from 'react';

import { useDraftAutosave } from '../../application/useDraftAutosave';
import { useWorkspace } from '../../application/workspaceContext';
import type { WorkProcess, WorkTeam } from '../../domain/models';
import { deleteDraft, findDraft } from '../../infrastructure/database/draftStore';
import { NEW_VERSION } from '../../infrastructure/outbox/operations';
import {
  type ResourceForm,
  type ResourceFormOptions,
  useResourceForm,
} from '../forms/useResourceForm';

interface LookupEntryFormOptions<Entry, Values> extends Pick<
  ResourceFormOptions<Entry, Values>,
  'resource' | 'getValues' | 'schema' | 'createRequest' | 'successMessage'
> {
  kind: 'workProcess' | 'workTeam';
  /** Names what a new entry was filled from, since each template has a draft of its own. */
  templateKey?: string;
}

interface LookupEntryForm<Values> extends ResourceForm<Values> {
  isRestored: boolean;
  onDiscard: () => void;
}

/**
 * Returns the props of a ResourceFormScreen whose unsaved changes outlive the app's process. They
 * stay in a draft until the user saves or discards them, and the same editor opens with them.
 */
export function useLookupEntryForm<
  Entry extends WorkProcess | WorkTeam,
  Values extends { name: string },
>({
  kind,
  templateKey = 'blank',
  ...options
}: LookupEntryFormOptions<Entry, Values>): LookupEntryForm<Values> {
  const { database } = useWorkspace();
  const { id, projectId, version } = options.resource;
  // A new entry gets another id each time that its editor opens.
  const draftId = version === NEW_VERSION ? `${projectId}:${templateKey}` : id;
  const [restoredDraft, setRestoredDraft] = useState(() =>
    findDraft<Values>(database, kind, draftId),
  );
  const { form, conflictSheet, baseResource } = useResourceForm<Entry, Values>({
    ...options,
    restoredDraft,
    fieldByFailureCode: { duplicate_name: 'name', name_in_use: 'name' },
    onSaved: discardDraft,
  });
  const autosave = useDraftAutosave({
    kind,
    id: draftId,
    projectId,
    baseVersion: baseResource.version,
    values: form.values,
  });
  const isRestored = restoredDraft !== null;

  function discardDraft(): void {
    autosave.skipUnsavedChanges();
    deleteDraft(database, kind, draftId);
  }

  // A form whose changes were undone closes without a question, so it must leave no draft.
  const discardUnchangedDraft = useEffectEvent(() => {
    if (!form.dirty && !isRestored) discardDraft();
  });
  useEffect(() => discardUnchangedDraft(), [form.values]);

  const reloadEntry = (): void => {
    setRestoredDraft(null);
    conflictSheet.onReload();
  };

  return {
    form,
    conflictSheet: { ...conflictSheet, onReload: reloadEntry },
    isRestored,
    onDiscard: discardDraft,
  };
}
