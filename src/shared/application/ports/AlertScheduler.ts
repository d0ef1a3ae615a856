import type { Unsubscribe } from './DeviceEvents';

export interface LocalAlert {
  /** Scheduling the same id again replaces the alert. */
  id: string;
  title: string;
  body: string;
  /** In device time. An alert whose time has passed is shown at once. */
  showAtMs: number;
  /** Handed to `onAlertPress` listeners. */
  data: Record<string, string>;
}

export interface AlertScheduler {
  getPermission(): Promise<'granted' | 'denied' | 'undetermined'>;
  requestPermission(): Promise<boolean>;
  /** The caller keeps at most 50 alerts pending, which is Android's limit. iOS allows 64. */
  scheduleAlert(alert: LocalAlert): Promise<void>;
  /** Returns the ids of the scheduled and the displayed alerts. */
  listAlertIds(): Promise<string[]>;
  cancelAlerts(ids: string[]): Promise<void>;
  /** Also reports the alert that launched the app. */
  onAlertPress(listener: (data: Record<string, string>) => void): Unsubscribe;
}
