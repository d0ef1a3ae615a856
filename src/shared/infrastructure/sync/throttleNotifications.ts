import type { SyncContext } from './SyncContext';

const NOTIFICATION_INTERVAL_MS = 2_000;

interface ThrottledNotifications {
  notifyDataChanged: () => void;
  /** Delivers the notification that is being held back, if any. */
  flushNotification: () => void;
}

/** Each notification runs every mounted screen's queries, which is too costly for every page. */
export function throttleNotifications(context: SyncContext): ThrottledNotifications {
  let notifiedAtMs = -Infinity;
  let isPending = false;

  function flushNotification(): void {
    if (!isPending) return;
    isPending = false;
    notifiedAtMs = context.clock.getTimeMs();
    context.notifyDataChanged();
  }

  function notifyDataChanged(): void {
    isPending = true;
    if (context.clock.getTimeMs() - notifiedAtMs >= NOTIFICATION_INTERVAL_MS) flushNotification();
  }

  return { notifyDataChanged, flushNotification };
}
