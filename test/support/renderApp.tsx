import { CommonActions } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';

import { App } from '../../src/app/App';
import { mainNavigationRef } from '../../src/app/navigation/navigationRef';
import type { LocalDatabase } from '../../src/shared/infrastructure/database/LocalDatabase';
import { openLocalDatabase } from '../../src/shared/infrastructure/database/openLocalDatabase';
import type { MainStackParams } from '../../src/shared/navigation/routes';
import type { FakePhone } from '../fake-services/createPhone';
import { createDeviceControls, flushUpdates, installFakeTimers } from './deviceControls';

type Destination = {
  [Name in keyof MainStackParams]: MainStackParams[Name] extends undefined
    ? [routeName: Name]
    : [routeName: Name, params: MainStackParams[Name]];
}[keyof MainStackParams];

function navigateTo(...[routeName, params]: Destination): Promise<void> {
  return flushUpdates(() => mainNavigationRef.dispatch(CommonActions.navigate(routeName, params)));
}

async function launchApp(phone: FakePhone, destination: Destination | []): Promise<void> {
  await installFakeTimers(phone);
  render(<App services={phone} />);
  await flushUpdates();
  if (destination.length !== 0) await navigateTo(...destination);
}

/** Launches the app, lets it sync, and opens `destination` over the project list. */
export async function renderApp(phone: FakePhone, ...destination: Destination | []) {
  await launchApp(phone, destination);
  return {
    ...createDeviceControls(phone),
    navigateTo,
    goBack: () => flushUpdates(() => mainNavigationRef.goBack()),
    getCurrentRoute: () => mainNavigationRef.getCurrentRoute(),

    async openDatabase(): Promise<LocalDatabase> {
      return openLocalDatabase(
        await phone.openSqliteClient(`user-${phone.getSession().user.id}.db`),
      );
    },

    /** Kills the app, which gets no chance to save anything, and launches it again. */
    async restartApp(...nextDestination: Destination | []): Promise<void> {
      phone.sqlite.detachClients();
      await screen.unmountAsync();
      await launchApp(phone, nextDestination);
    },
  };
}
