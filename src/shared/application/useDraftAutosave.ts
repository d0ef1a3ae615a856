import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { type StoredDraft, writeDraft } from '../infrastructure/database/draftStore';
import { useServices } from './servicesContext';
import { useWorkspace } from './workspaceContext';

const AUTOSAVE_DELAY_MS = 500;

export interface DraftAutosave {
  /** When this editor last saved, or null before its first save. */
  savedAt: string | null;
  /** Why the latest save failed, such as a full disk. */
  saveError: Error | null;
  /** Saves unsaved changes now. Returns false when that failed. */
  flushDraft: () => boolean;
  /** Marks the current values as needing no save. Call it after the draft is submitted or deleted. */
  skipUnsavedChanges: () => void;
}

/** Saves changed `values` shortly after typing, on leaving the editor and on leaving the app. */
export function useDraftAutosave<Values>(
  draft: Omit<StoredDraft<Values>, 'updatedAt'>,
): DraftAutosave {
  const { deviceEvents } = useServices();
  const { database, notifyDataChanged, serverClock } = useWorkspace();
  const [savedAt, setSavedAt] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const latestDraft = useRef(draft);
  const savedValues = useRef(draft.values);

  useLayoutEffect(() => {
    latestDraft.current = draft;
  });

  const skipUnsavedChanges = useCallback(() => {
    savedValues.current = latestDraft.current.values;
  }, []);

  const flushDraft = useCallback(() => {
    if (latestDraft.current.values === savedValues.current) return true;
    const updatedAt = serverClock.getTimestamp();
    try {
      writeDraft(database, { ...latestDraft.current, updatedAt });
    } catch (error) {
      setSaveError(error as Error);
      return false;
    }
    savedValues.current = latestDraft.current.values;
    setSavedAt(updatedAt);
    setSaveError(null);
    return true;
  }, [database, serverClock]);

  useEffect(() => {
    const timer = setTimeout(flushDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft.values, flushDraft]);

  useEffect(() => {
    const unsubscribe = deviceEvents.onForegroundChange(flushDraft);
    return () => {
      unsubscribe();
      flushDraft();
      // Other screens read the draft once here, and not after every pause in typing.
      notifyDataChanged();
    };
  }, [deviceEvents, flushDraft, notifyDataChanged]);

  return { savedAt, saveError, flushDraft, skipUnsavedChanges };
}
