import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../shared/ui';
import type { WorkItemBrowser } from '../hooks/useWorkItemBrowser';
import { MAX_MATCH_COUNT } from '../infrastructure/searchWorkItems';

/** Ends a list of search results that was cut off. */
export function MatchLimitNote({ browser }: { browser: WorkItemBrowser }): ReactElement | null {
  const { t } = useTranslation();
  if (!browser.isSearching || (browser.query.data?.length ?? 0) < MAX_MATCH_COUNT) return null;
  return (
    <Text variant="secondary" className="px-4 pt-3 text-center">
      {t('workItems.matchLimit', { limit: MAX_MATCH_COUNT })}
    </Text>
  );
}
