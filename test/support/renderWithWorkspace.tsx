import '../../src/shared/i18n/language';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { PreferencesProvider } from '../../src/app/providers/PreferencesProvider';
import { QueryProvider } from '../../src/app/providers/QueryProvider';
import { WorkspaceProvider } from '../../src/app/providers/WorkspaceProvider';
import { SessionProvider } from '../../src/features/auth/components/SessionProvider';
import { ProjectGate } from '../../src/features/projects/components/ProjectGate';
import { ServicesContext } from '../../src/shared/application/servicesContext';
import { useWorkspace } from '../../src/shared/application/workspaceContext';
import type { Workspace } from '../../src/shared/infrastructure/openWorkspace';
import { ToastProvider } from '../../src/shared/ui';
import type { FakePhone } from '../fake-services/createPhone';
import { createDeviceControls, flushUpdates, installFakeTimers } from './deviceControls';

const Stack = createNativeStackNavigator();

function AppProviders({ phone, children }: PropsWithChildren<{ phone: FakePhone }>): ReactElement {
  const { token, user } = phone.getSession();
  return (
    <ServicesContext value={phone}>
      <PreferencesProvider>
        <ToastProvider>
          <QueryProvider>
            <SessionProvider>
              <WorkspaceProvider userId={user.id} email={user.email} token={token}>
                {children}
              </WorkspaceProvider>
            </SessionProvider>
          </QueryProvider>
        </ToastProvider>
      </PreferencesProvider>
    </ServicesContext>
  );
}

/**
 * Renders `element` as the only screen of a synced app, without loading the other features.
 * With `projectId` it can call `useCurrentProject`.
 */
export async function renderWithWorkspace(
  phone: FakePhone,
  element: ReactElement,
  projectId?: string,
) {
  /** The payload of each attempt to open another screen, such as `{ name, params }`. */
  const navigationRequests: (object | undefined)[] = [];
  const captured: { workspace?: Workspace } = {};

  function OnlyScreen({ children }: PropsWithChildren): ReactElement {
    captured.workspace = useWorkspace();
    return (
      <NavigationContainer onUnhandledAction={action => navigationRequests.push(action.payload)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">
            {() =>
              projectId ? <ProjectGate projectId={projectId}>{children}</ProjectGate> : children
            }
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  await installFakeTimers(phone);
  render(element, {
    wrapper: ({ children }) => (
      <AppProviders phone={phone}>
        <OnlyScreen>{children}</OnlyScreen>
      </AppProviders>
    ),
  });
  await flushUpdates();
  if (!captured.workspace) throw new Error('the workspace did not open');
  return { ...createDeviceControls(phone), workspace: captured.workspace, navigationRequests };
}
