import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../theme/themeContext';
import type { ColorName } from '../theme/tokens';

export function Spinner({ color = 'muted-foreground' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return <ActivityIndicator aria-label={t('common.loading')} color={palette[color]} />;
}
