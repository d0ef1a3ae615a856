import type { AlertScheduler } from '../../src/shared/application/ports/AlertScheduler';

const alertIds = new Set<string>();

/** Logs each alert to the browser's console instead of showing it. */
export const consoleAlertScheduler: AlertScheduler = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve(true),
  scheduleAlert: ({ id, title, body, showAtMs }) => {
    alertIds.add(id);
    console.info(`Alert at ${new Date(showAtMs).toLocaleString()}: ${title}. ${body}`);
    return Promise.resolve();
  },
  listAlertIds: () => Promise.resolve([...alertIds]),
  cancelAlerts: ids => Promise.resolve(ids.forEach(id => alertIds.delete(id))),
  onAlertPress: () => () => undefined,
};
