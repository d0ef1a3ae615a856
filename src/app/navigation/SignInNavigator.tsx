import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SignInStackParams } from '../../shared/navigation/routes';
import { findScreen } from './findScreen';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInStackParams>();

export function SignInNavigator(): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={findScreen('SignIn')} />
        <Stack.Screen name="CodeEntry" component={findScreen('CodeEntry')} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
