import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { formatBadgeCount, usePalette } from '../../../shared/ui';
import { useTodoQuery } from './useTodoQuery';

/** Returns the tab options that show and announce the to-do count, or none when nothing waits. */
export function useTodoTabBadge(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const palette = usePalette();
  const count = useTodoQuery().data?.items.length ?? 0;
  if (count === 0) return {};
  return {
    tabBarBadge: formatBadgeCount(count),
    tabBarBadgeStyle: { backgroundColor: palette.primary, color: palette['on-primary'] },
    tabBarAccessibilityLabel: t('home.todo.tabLabel', { count }),
  };
}
