import notifee, { EventType } from '@notifee/react-native';

import { observeAlertPresses } from '../observeAlertPresses';
import { runOnAndroid } from './runOnAndroid';

jest.mock('@notifee/react-native', () => ({
  EventType: { DISMISSED: 0, PRESS: 1 },
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const notification = { id: 'a', data: { recordId: '1' } };
const listener = jest.fn();

function emitForegroundEvent(type: EventType): void {
  jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0]({ type, detail: { notification } });
}

async function emitBackgroundPress(): Promise<void> {
  const handleEvent = jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0];
  await handleEvent?.({ type: EventType.PRESS, detail: { notification } });
}

beforeEach(() => jest.clearAllMocks());

it('reports the data of a pressed alert', () => {
  const onAlertPress = observeAlertPresses();
  onAlertPress(listener);

  emitForegroundEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledWith({ recordId: '1' });
});

it('does not report a dismissal', () => {
  const onAlertPress = observeAlertPresses();
  onAlertPress(listener);

  emitForegroundEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing to a listener that has unsubscribed', () => {
  const onAlertPress = observeAlertPresses();
  const unsubscribe = onAlertPress(listener);

  unsubscribe();
  emitForegroundEvent(EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a press that preceded the first listener', async () => {
  const onAlertPress = observeAlertPresses();
  await emitBackgroundPress();

  onAlertPress(listener);

  expect(listener).toHaveBeenCalledWith({ recordId: '1' });
});

describe('on Android, when an alert launches the app', () => {
  runOnAndroid();

  beforeEach(async () => {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({ notification, pressAction: { id: 'default' } });
    const onAlertPress = observeAlertPresses();
    onAlertPress(listener);
    await new Promise(setImmediate);
  });

  it('reports the press', () => {
    expect(listener).toHaveBeenCalledWith({ recordId: '1' });
  });

  it('ignores the event that repeats it', async () => {
    await emitBackgroundPress();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
