import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from './EmptyView';

interface NoMatchViewProps {
  onClear: () => void;
  /** True when the screen has filters as well as a search field. */
  hasFilters?: boolean;
  /** Replaces the button's label on a screen that lists nothing once it is cleared. */
  clearLabel?: string;
}

export function NoMatchView({
  onClear,
  hasFilters = false,
  clearLabel,
}: NoMatchViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon={SearchX}
      tone="gray"
      title={t('common.noMatch.title')}
      hint={t(hasFilters ? 'common.noMatch.filterHint' : 'common.noMatch.searchHint')}
      action={{
        label: clearLabel ?? t(hasFilters ? 'common.clearFilters' : 'common.showAll'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
}
