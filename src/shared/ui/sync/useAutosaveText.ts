import { useTranslation } from 'react-i18next';

import type { DraftAutosave } from '../../application/useDraftAutosave';
import { useNow } from '../../application/useNow';
import { formatTime } from '../../i18n/dateFormats';

const JUST_NOW_MS = 60_000;

/** Returns the subtitle of an editor that autosaves. */
export function useAutosaveText({ savedAt, saveError }: DraftAutosave): string {
  const { t } = useTranslation();
  const nowMs = useNow();
  if (saveError) return t('sync.autosave.failed');
  if (!savedAt) return t('sync.autosave.idle');
  if (nowMs - Date.parse(savedAt) < JUST_NOW_MS) return t('sync.autosave.justNow');
  return t('sync.autosave.savedAt', { time: formatTime(savedAt) });
}
