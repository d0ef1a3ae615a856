import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import House from 'lucide-react-native/icons/house';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Route from 'lucide-react-native/icons/route';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawingsScreen } from '../../features/drawings';
import { ProfileScreen } from '../../features/profile';
import { HomeScreen, TodoScreen, useTodoCount } from '../../features/project-home';
import { RouteScreen } from '../../features/stake-map';
import type { ProjectTabParams } from '../../shared/navigation/routes';
import { formatBadgeCount, type IconSource, usePalette } from '../../shared/ui';
import { CrashBoundary } from '../providers/CrashBoundary';

const TAB_BAR_HEIGHT = 58;
const BADGE_STYLE: TextStyle = {
  top: -2,
  end: -9,
  height: 16,
  minWidth: 16,
  fontSize: 10,
  fontWeight: '600',
  lineHeight: 16,
};

const Tabs = createBottomTabNavigator<ProjectTabParams>();

function createTabOptions(title: string, Glyph: IconSource, count = 0): BottomTabNavigationOptions {
  const badge = count > 0 ? formatBadgeCount(count) : undefined;
  return {
    title,
    tabBarAccessibilityLabel: badge ? `${badge} ${title}` : title,
    tabBarBadge: badge,
    tabBarIcon: ({ color }) => <Glyph size={22} color={color} />,
  };
}

export function ProjectTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const todoCount = useTodoCount();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed, so Android's large text would clip the five labels.
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: BADGE_STYLE,
        tabBarInactiveTintColor: palette['muted-foreground'],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), House)}
      />
      <Tabs.Screen
        name="Todo"
        component={TodoScreen}
        options={createTabOptions(t('common.tabs.todo'), ListTodo, todoCount)}
      />
      <Tabs.Screen
        name="Route"
        component={RouteScreen}
        options={createTabOptions(t('common.tabs.route'), Route)}
      />
      <Tabs.Screen
        name="Drawings"
        component={DrawingsScreen}
        options={createTabOptions(t('common.tabs.drawings'), DraftingCompass)}
      />
      <Tabs.Screen
        name="ProfileTab"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), UserRound)}
      />
    </Tabs.Navigator>
  );
}
