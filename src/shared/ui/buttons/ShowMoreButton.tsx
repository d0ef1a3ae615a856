import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from './TextButton';

interface ShowMoreButtonProps {
  hiddenCount: number;
  onPress: () => void;
}

/** Ends a list of which only the start is shown. */
export function ShowMoreButton({ hiddenCount, onPress }: ShowMoreButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextButton
      icon={ChevronDown}
      label={t('common.showMoreOf', { count: hiddenCount })}
      onPress={onPress}
    />
  );
}
