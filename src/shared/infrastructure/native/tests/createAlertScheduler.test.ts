import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';

import { createAlertScheduler } from '../createAlertScheduler';
import { createMemoryPreferences } from './createMemoryPreferences';
import { runOnAndroid } from './runOnAndroid';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotifications: jest.fn(async () => []),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const HOUR_MS = 3_600_000;
const notification = { id: 'a', title: 'Overdue', body: 'Gap <b & c', data: { recordId: '1' } };

function createScheduler() {
  return createAlertScheduler(createMemoryPreferences());
}

function scheduleAlertIn(hourCount: number) {
  return createScheduler().scheduleAlert({
    ...notification,
    showAtMs: Date.now() + hourCount * HOUR_MS,
  });
}

function mockAuthorization(authorizationStatus: AuthorizationStatus): void {
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({ authorizationStatus });
  (notifee.requestPermission as jest.Mock).mockResolvedValue({ authorizationStatus });
}

function emitEvent(type: EventType): void {
  jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0]({ type, detail: { notification } });
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('maps the authorization status %i to %s', async (status, expected) => {
  mockAuthorization(status);

  expect(await createScheduler().getPermission()).toBe(expected);
});

it('schedules a future alert without an exact alarm', async () => {
  await scheduleAlertIn(1);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(notification),
    { type: 0, timestamp: expect.any(Number) },
  );
});

it('displays an alert whose time has passed', async () => {
  await scheduleAlertIn(-24);

  expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining(notification));
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

describe('with 50 pending triggers', () => {
  beforeEach(() => {
    jest.mocked(notifee.getTriggerNotifications).mockResolvedValueOnce(
      Array.from({ length: 50 }, (_value, index) => ({
        notification: { id: `pending-${index}` },
        trigger: { type: 0, timestamp: Date.now() + index * HOUR_MS },
      })),
    );
  });

  it('replaces the latest one with an earlier alert', async () => {
    await scheduleAlertIn(1);

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('pending-49');
    expect(notifee.createTriggerNotification).toHaveBeenCalled();
  });

  it('skips a later alert', async () => {
    await scheduleAlertIn(100);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

it('delivers a press that preceded the first listener', () => {
  const scheduler = createScheduler();
  const listener = jest.fn();
  emitEvent(EventType.PRESS);

  scheduler.onAlertPress(listener);

  expect(listener).toHaveBeenCalledWith({ recordId: '1' });
});

it('does not report a dismissal as a press', () => {
  const listener = jest.fn();
  createScheduler().onAlertPress(listener);

  emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

describe('on Android', () => {
  runOnAndroid();

  it('reports a denial only after the permission was requested', async () => {
    const scheduler = createScheduler();
    mockAuthorization(AuthorizationStatus.DENIED);
    expect(await scheduler.getPermission()).toBe('undetermined');

    await scheduler.requestPermission();

    expect(await scheduler.getPermission()).toBe('denied');
  });

  it('escapes text that would be read as HTML', async () => {
    await scheduleAlertIn(0);

    expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].body).toBe(
      'Gap &lt;b &amp; c',
    );
  });

  it('reports the launching press once although it arrives twice', async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce({ notification, pressAction: { id: 'default' } });
    const listener = jest.fn();
    createScheduler().onAlertPress(listener);
    await new Promise(setImmediate);
    expect(listener).toHaveBeenCalledTimes(1);

    await jest
      .mocked(notifee.onBackgroundEvent)
      .mock.lastCall?.[0]({ type: EventType.PRESS, detail: { notification } });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
