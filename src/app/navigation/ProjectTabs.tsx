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
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTodoTabBadge, HomeScreen, TodoScreen } from '../../features/project-home';
import { DrawingsScreen } from '../../features/drawings';
import { ProfileScreen } from '../../features/profile';
import { RouteScreen } from '../../features/stake-map';
import type { ProjectTabParams } from '../../shared/navigation/routes';
import { type IconSource, usePalette } from '../../shared/ui';

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<ProjectTabParams>();

function createTabOptions(title: string, Glyph: IconSource): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Glyph size={22} color={color} />,
  };
}

export function ProjectTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const todoBadge = useTodoTabBadge();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed, so Android's large text would clip the five labels.
        tabBarAllowFontScaling: false,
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
        options={{ ...createTabOptions(t('common.tabs.todo'), ListTodo), ...todoBadge }}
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
