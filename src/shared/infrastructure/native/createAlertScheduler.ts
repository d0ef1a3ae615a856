import notifee, {
  AuthorizationStatus,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { AlertScheduler, LocalAlert } from '../../application/ports/AlertScheduler';
import type { PreferenceStorage } from '../../application/ports/PreferenceStorage';
import { PALETTES } from '../../ui/theme/tokens';
import { observeAlertPresses } from './observeAlertPresses';

const CHANNEL_ID = 'reminders';
const HAS_REQUESTED_KEY = 'hasRequestedAlertPermission';
/** Notifee throws for a timestamp that has passed by the time it is validated. */
const MIN_TRIGGER_DELAY_MS = 5_000;

/** On Android, Notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function buildNotification({ id, title, body, data }: LocalAlert): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: PALETTES.light.primary,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function scheduleAlert(alert: LocalAlert): Promise<void> {
  // For an existing channel this only updates the name, which follows the app's language.
  await notifee.createChannel({ id: CHANNEL_ID, name: t('common.alertChannel'), sound: 'default' });

  if (alert.showAtMs < Date.now() + MIN_TRIGGER_DELAY_MS) {
    await notifee.cancelTriggerNotification(alert.id);
    await notifee.displayNotification(buildNotification(alert));
  } else {
    await notifee.createTriggerNotification(buildNotification(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: alert.showAtMs,
    });
  }
}

export function createAlertScheduler(preferenceStorage: PreferenceStorage): AlertScheduler {
  return {
    async getPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
      // Android reports DENIED before the first request too.
      const hasRequested =
        Platform.OS === 'android'
          ? preferenceStorage.getItem(HAS_REQUESTED_KEY) !== null
          : authorizationStatus === AuthorizationStatus.DENIED;
      return hasRequested ? 'denied' : 'undetermined';
    },

    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      preferenceStorage.setItem(HAS_REQUESTED_KEY, 'true');
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },

    scheduleAlert,

    async listAlertIds() {
      const scheduledIds = await notifee.getTriggerNotificationIds();
      const displayedAlerts = await notifee.getDisplayedNotifications();
      const displayedIds = displayedAlerts.flatMap(({ notification }) => notification.id ?? []);
      return [...new Set([...scheduledIds, ...displayedIds])];
    },

    async cancelAlerts(ids) {
      await Promise.all(ids.map(id => notifee.cancelNotification(id)));
    },

    onAlertPress: observeAlertPresses(),
  };
}
