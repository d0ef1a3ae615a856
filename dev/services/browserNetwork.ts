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
  onReconnect: listener => {
    const subscription = new AbortController();
    const notifyIfOnline = (): void => {
      if (!readPreviewSettings().isOffline) listener();
    };
    window.addEventListener('online', notifyIfOnline, subscription);
    window.addEventListener('storage', notifyIfOnline, subscription);
    return () => subscription.abort();
  },
  onForegroundChange: listener => {
    const subscription = new AbortController();
    document.addEventListener('visibilitychange', () => listener(!document.hidden), subscription);
    return () => subscription.abort();
  },
};
