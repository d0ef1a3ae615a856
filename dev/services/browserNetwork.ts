import { type AxiosAdapter, getAdapter } from 'axios';

import type { DeviceEvents } from '../../src/shared/application/ports/DeviceEvents';
import { readPreviewSettings } from '../previewSettings';

export function assertOnline(): void {
  if (readPreviewSettings().isOffline) throw new Error('the preview setting isOffline is true');
}

export const browserHttpAdapter: AxiosAdapter = async config => {
  assertOnline();
  return getAdapter('xhr')(config);
};

export const browserDeviceEvents: DeviceEvents = {
  onNetworkChange: listener => {
    const subscription = new AbortController();
    let wasOffline = readPreviewSettings().isOffline;
    const handleSettingsChange = (): void => {
      const { isOffline } = readPreviewSettings();
      if (isOffline !== wasOffline) listener();
      wasOffline = isOffline;
    };
    window.addEventListener('online', listener, subscription);
    window.addEventListener('offline', listener, subscription);
    window.addEventListener('storage', handleSettingsChange, subscription);
    return () => subscription.abort();
  },
  onForegroundChange: listener => {
    const subscription = new AbortController();
    document.addEventListener('visibilitychange', () => listener(!document.hidden), subscription);
    return () => subscription.abort();
  },
};
