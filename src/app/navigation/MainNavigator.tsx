import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { t } from 'i18next';
import type { ComponentType, ReactElement } from 'react';

import { ProjectGate } from '../../features/projects';
import type { MainStackParams } from '../../shared/navigation/routes';
import { ScreenHeader } from '../../shared/ui';
import { CrashBoundary } from '../providers/CrashBoundary';
import { BackgroundEffects } from './BackgroundEffects';
import { MAIN_SCREENS } from './mainScreens';
import { mainNavigationRef } from './navigationRef';
import { useNavigationTheme } from './useNavigationTheme';

const INITIAL_ROUTE_NAME = 'ProjectList';

const Stack = createNativeStackNavigator<MainStackParams>();

interface ScreenLayoutProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

function renderScreenLayout({
  route: { name, params },
  children,
}: ScreenLayoutProps): ReactElement {
  const projectId = params && 'projectId' in params ? String(params.projectId) : null;
  return (
    <CrashBoundary
      header={name !== INITIAL_ROUTE_NAME && <ScreenHeader title={t('common.loadFailed')} />}
    >
      {projectId ? <ProjectGate projectId={projectId}>{children}</ProjectGate> : children}
    </CrashBoundary>
  );
}

export function MainNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={mainNavigationRef} theme={theme}>
      <Stack.Navigator
        initialRouteName={INITIAL_ROUTE_NAME}
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        {Object.entries(MAIN_SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof MainStackParams}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      <BackgroundEffects />
    </NavigationContainer>
  );
}
