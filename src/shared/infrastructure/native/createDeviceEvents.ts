import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceEvents } from '../../application/ports/DeviceEvents';

/** Call this once: configuring NetInfo again removes its listeners. */
export function createDeviceEvents(): DeviceEvents {
  // The default probe polls a Google address, which says nothing about the API.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onNetworkChange(listener) {
      let previousType: string | undefined;
      return NetInfo.addEventListener(state => {
        // NetInfo reports the current state at once, and then every change of signal strength.
        const type = state.isConnected ? state.type : 'none';
        const hasChanged = previousType !== undefined && type !== previousType;
        previousType = type;
        if (hasChanged) listener();
      });
    },

    onForegroundChange(listener) {
      // 'inactive' is not the foreground: iOS can terminate the app from the app switcher.
      const subscription = AppState.addEventListener('change', state =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
