import '../shared/i18n/language';

import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from '../features/auth';
import type { Services } from '../shared/application/ports/Services';
import { ServicesContext } from '../shared/application/servicesContext';
import { ThemeRoot, ToastProvider } from '../shared/ui';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './providers/CrashBoundary';
import { PreferencesProvider } from './providers/PreferencesProvider';
import { QueryProvider } from './providers/QueryProvider';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PreferencesProvider>
            <ThemeRoot>
              <ToastProvider>
                <CrashBoundary>
                  <QueryProvider>
                    <SessionProvider>
                      <RootNavigator />
                    </SessionProvider>
                  </QueryProvider>
                </CrashBoundary>
              </ToastProvider>
            </ThemeRoot>
          </PreferencesProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
