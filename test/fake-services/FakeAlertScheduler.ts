import type { AlertScheduler, LocalAlert } from '../../src/shared/application/ports/AlertScheduler';
import type { Unsubscribe } from '../../src/shared/application/ports/DeviceEvents';

type Permission = Awaited<ReturnType<AlertScheduler['getPermission']>>;

export class FakeAlertScheduler implements AlertScheduler {
  permission: Permission = 'undetermined';
  /** What the user answers to the system's prompt, which appears only once. */
  promptAnswer: Permission = 'granted';
  alerts: LocalAlert[] = [];
  private readonly listeners = new Set<(data: LocalAlert['data']) => void>();
  private launchAlert: LocalAlert | null = null;

  async getPermission(): Promise<Permission> {
    return this.permission;
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission === 'granted';
  }

  async scheduleAlert(alert: LocalAlert): Promise<void> {
    this.alerts = [...this.alerts.filter(({ id }) => id !== alert.id), alert];
  }

  async listAlertIds(): Promise<string[]> {
    return this.alerts.map(({ id }) => id);
  }

  async cancelAlerts(ids: string[]): Promise<void> {
    this.alerts = this.alerts.filter(({ id }) => !ids.includes(id));
  }

  onAlertPress(listener: (data: LocalAlert['data']) => void): Unsubscribe {
    this.listeners.add(listener);
    if (this.launchAlert) void Promise.resolve(this.launchAlert.data).then(listener);
    this.launchAlert = null;
    return () => void this.listeners.delete(listener);
  }

  /** While the app is not running, the press is reported after its next launch. */
  pressAlert(alert: LocalAlert): void {
    void this.cancelAlerts([alert.id]);
    if (this.listeners.size === 0) this.launchAlert = alert;
    this.listeners.forEach(listener => listener(alert.data));
  }
}
