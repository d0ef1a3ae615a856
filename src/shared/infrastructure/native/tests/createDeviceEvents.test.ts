import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceEvents } from '../createDeviceEvents';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('disables the reachability probe', () => {
  createDeviceEvents();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [['none', 'cellular'], 1],
  [['wifi', 'cellular'], 1],
  [['wifi', 'wifi'], 0],
  [['wifi', 'none'], 1],
])('the network sequence %j reports %i changes', (types, expectedCount) => {
  const listener = jest.fn();
  createDeviceEvents().onNetworkChange(listener);

  const reportState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  types.forEach(type =>
    reportState?.({
      type,
      isConnected: type !== 'none',
      isInternetReachable: false,
    } as NetInfoState),
  );

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
] as const)('maps the app state %s to isForeground %s', (state, expected) => {
  const listener = jest.fn();
  createDeviceEvents().onForegroundChange(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
