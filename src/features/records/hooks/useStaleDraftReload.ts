import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import { findDraft } from '../../../shared/infrastructure/database/draftStore';
import type { RecordForm } from './useRecordForm';

/**
 * Linked records lead back to this draft, so a second editor can change or submit it on top of this
 * one. Reloading on return keeps the older values from overwriting that work.
 */
export function useStaleDraftReload({ draft, autosave }: RecordForm, onReload: () => void): void {
  const navigation = useNavigation();
  const { database, notifyDataChanged } = useWorkspace();
  const jsonAtBlur = useRef<string | null>(null);
  const readStoredJson = (): string => JSON.stringify(findDraft(database, 'record', draft.id));

  const saveSnapshot = useEffectEvent(() => {
    autosave.flushDraft();
    notifyDataChanged();
    jsonAtBlur.current = readStoredJson();
  });
  const reloadIfChanged = useEffectEvent(() => {
    if (jsonAtBlur.current !== null && jsonAtBlur.current !== readStoredJson()) onReload();
  });

  useEffect(() => navigation.addListener('blur', () => saveSnapshot()), [navigation]);
  useEffect(() => navigation.addListener('focus', () => reloadIfChanged()), [navigation]);
}
