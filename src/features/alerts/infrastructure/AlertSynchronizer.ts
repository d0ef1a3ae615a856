import type { Services } from '../../../shared/application/ports/Services';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import type { PlannedAlert } from './alertQueries';

/** Below Android's limit of 50 pending alerts. */
const MAX_FUTURE_ALERT_COUNT = 40;
/** Keeps a backlog, as at the first sign-in, from filling the notification list. */
const MAX_LATE_ALERT_COUNT = 5;
/** How many alerts are remembered besides those that still apply. */
const MAX_HISTORY_LENGTH = 200;

/** The due time of every alert that was scheduled or skipped, by key, oldest first. */
type AlertHistory = Map<string, number>;

/** Makes the system's alerts match one user's planned alerts. Its operations run in order. */
export class AlertSynchronizer {
  private readonly services: Services;
  private readonly workspace: Workspace;
  private readonly historyKey: string;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(services: Services, workspace: Workspace) {
    this.services = services;
    this.workspace = workspace;
    this.historyKey = `alertHistory:${workspace.userId}`;
  }

  updateAlerts(alerts: PlannedAlert[]): Promise<void> {
    return this.enqueueOperation(() => this.applyAlerts(alerts));
  }

  /** Android also unmounts the app when its activity closes, and alerts must outlive that. */
  cancelAlertsIfSignedOut(): Promise<void> {
    return this.enqueueOperation(async () => {
      if ((await this.services.sessionStorage.readSession()) === null) await this.applyAlerts([]);
    });
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    // The screens show the same facts, and the next change of the alerts tries again.
    this.lastOperation = this.lastOperation.then(operation).catch(() => undefined);
    return this.lastOperation;
  }

  private async applyAlerts(plannedAlerts: PlannedAlert[]): Promise<void> {
    const nowMs = this.workspace.serverClock.getTimeMs();
    const lateAlerts = plannedAlerts.filter(alert => alert.dueAtMs <= nowMs);
    const alerts = [
      ...lateAlerts,
      ...plannedAlerts.filter(alert => alert.dueAtMs > nowMs).slice(0, MAX_FUTURE_ALERT_COUNT),
    ];
    await this.cancelOtherAlerts(alerts);
    const history = this.pruneHistory(alerts, nowMs);
    const newAlerts = alerts.filter(alert => !history.has(alert.key));
    if (newAlerts.length === 0 || !(await this.obtainPermission())) return;

    const shownLateAlerts = lateAlerts
      .filter(alert => !alert.shouldSkipWhenLate && !history.has(alert.key))
      .slice(-MAX_LATE_ALERT_COUNT);
    for (const alert of newAlerts) {
      if (alert.dueAtMs > nowMs || shownLateAlerts.includes(alert)) await this.scheduleAlert(alert);
      this.writeHistory(history.set(alert.key, alert.dueAtMs));
    }
  }

  private getAlertId({ key }: PlannedAlert): string {
    return `${this.workspace.userId}:${key}`;
  }

  private scheduleAlert(alert: PlannedAlert): Promise<void> {
    return this.services.alertScheduler.scheduleAlert({
      id: this.getAlertId(alert),
      title: alert.title,
      body: alert.body,
      showAtMs: alert.dueAtMs - this.workspace.serverClock.getOffsetMs(),
      data: { ...alert.params, userId: this.workspace.userId },
    });
  }

  /** Also cancels whatever an earlier user of the phone left. */
  private async cancelOtherAlerts(alerts: PlannedAlert[]): Promise<void> {
    const { alertScheduler } = this.services;
    const plannedIds = new Set(alerts.map(alert => this.getAlertId(alert)));
    const existingIds = await alertScheduler.listAlertIds();
    await alertScheduler.cancelAlerts(existingIds.filter(id => !plannedIds.has(id)));
  }

  private async obtainPermission(): Promise<boolean> {
    const { alertScheduler } = this.services;
    const permission = await alertScheduler.getPermission();
    return permission === 'undetermined'
      ? alertScheduler.requestPermission()
      : permission === 'granted';
  }

  /** Forgets the alerts that were cancelled before their time, since they were never shown. */
  private pruneHistory(alerts: PlannedAlert[], nowMs: number): AlertHistory {
    const storedText = this.services.preferenceStorage.getItem(this.historyKey) ?? '[]';
    const entries = JSON.parse(storedText) as [string, number][];
    const plannedKeys = new Set(alerts.map(alert => alert.key));
    const history = new Map([
      ...entries
        .filter(([key, dueAtMs]) => !plannedKeys.has(key) && dueAtMs <= nowMs)
        .slice(-MAX_HISTORY_LENGTH),
      ...entries.filter(([key]) => plannedKeys.has(key)),
    ]);
    if (history.size < entries.length) this.writeHistory(history);
    return history;
  }

  private writeHistory(history: AlertHistory): void {
    this.services.preferenceStorage.setItem(this.historyKey, JSON.stringify([...history]));
  }
}
