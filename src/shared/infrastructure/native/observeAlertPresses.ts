import notifee, { type Event, EventType, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { AlertScheduler, LocalAlert } from '../../application/ports/AlertScheduler';

/** Android reports a press that launches the app as an event and as the initial notification. */
const DUPLICATE_INTERVAL_MS = 3_000;

type AlertData = LocalAlert['data'];

/** Call this while the bundle loads: Android delivers background events before any render. */
export function observeAlertPresses(): AlertScheduler['onAlertPress'] {
  const listeners = new Set<(data: AlertData) => void>();
  let undeliveredData: AlertData | null = null;
  let lastPress: { id?: string; atMs: number } | null = null;

  function reportPress({ id, data = {} }: Notification): void {
    const atMs = Date.now();
    if (lastPress && lastPress.id === id && atMs - lastPress.atMs < DUPLICATE_INTERVAL_MS) return;
    lastPress = { id, atMs };
    if (listeners.size === 0) undeliveredData = data as AlertData;
    listeners.forEach(listener => listener(data as AlertData));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) reportPress(detail.notification);
  }

  async function reportInitialNotification(): Promise<void> {
    const initialPress = await notifee.getInitialNotification();
    if (initialPress) reportPress(initialPress.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return listener => {
    listeners.add(listener);
    if (undeliveredData) listener(undeliveredData);
    undeliveredData = null;
    // iOS reports the launching press as a foreground event.
    if (Platform.OS === 'android' && !lastPress) void reportInitialNotification();
    return () => listeners.delete(listener);
  };
}
