import notifee, { AuthorizationStatus } from '@notifee/react-native';

import { createFakePreferenceStorage } from '../../../../../test/fake-services/fakeSystemServices';
import { createAlertScheduler } from '../createAlertScheduler';
import { runOnAndroid } from './runOnAndroid';

jest.mock('@notifee/react-native', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  TriggerType: { TIMESTAMP: 0 },
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getDisplayedNotifications: jest.fn(),
  getNotificationSettings: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
}));

const HOUR_MS = 3_600_000;
const notification = { id: 'a', title: 'Overdue', body: 'Gap <b & c', data: { recordId: '1' } };

function createScheduler() {
  return createAlertScheduler(createFakePreferenceStorage());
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

beforeEach(() => jest.clearAllMocks());

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('maps the authorization status %i to %s', async (status, expected) => {
  mockAuthorization(status);

  expect(await createScheduler().getPermission()).toBe(expected);
});

it('returns false when the user refuses the permission', async () => {
  mockAuthorization(AuthorizationStatus.DENIED);

  expect(await createScheduler().requestPermission()).toBe(false);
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

it('lists scheduled and displayed alerts once each', async () => {
  jest.mocked(notifee.getTriggerNotificationIds).mockResolvedValue(['a', 'b']);
  (notifee.getDisplayedNotifications as jest.Mock).mockResolvedValue([
    { notification: { id: 'b' } },
    { notification: { id: 'c' } },
  ]);

  expect(await createScheduler().listAlertIds()).toEqual(['a', 'b', 'c']);
});

describe('on Android', () => {
  runOnAndroid();

  it('maps DENIED to undetermined before the first request', async () => {
    mockAuthorization(AuthorizationStatus.DENIED);

    expect(await createScheduler().getPermission()).toBe('undetermined');
  });

  it('maps DENIED to denied after a request', async () => {
    const scheduler = createScheduler();
    mockAuthorization(AuthorizationStatus.DENIED);

    await scheduler.requestPermission();

    expect(await scheduler.getPermission()).toBe('denied');
  });

  it('escapes text that would be read as HTML', async () => {
    await scheduleAlertIn(0);

    expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].body).toBe(
      'Gap &lt;b &amp; c',
    );
  });
});
