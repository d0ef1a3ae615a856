import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ProjectGate } from '../../features/projects';
import type { MainStackParams } from '../../shared/navigation/routes';
import { BackgroundEffects } from './BackgroundEffects';
import { MAIN_SCREENS } from './mainScreens';
import { mainNavigationRef } from './navigationRef';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<MainStackParams>();

interface ScreenLayoutProps {
  route: { params?: object };
  children: ReactElement;
}

function renderScreenLayout({ route: { params }, children }: ScreenLayoutProps): ReactElement {
  if (!params || !('projectId' in params)) return children;
  return <ProjectGate projectId={String(params.projectId)}>{children}</ProjectGate>;
}

export function MainNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer ref={mainNavigationRef} theme={theme}>
      <Stack.Navigator
        initialRouteName="ProjectList"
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
