import { act } from '@testing-library/react-native';

import type { FakePhone } from '../fake-services/createPhone';
import { loadSqlJs } from '../fake-services/FakeSqlite';

// Each step renders once. Together the steps outlast a sheet's transition, and not an autosave delay.
const FLUSH_STEP_COUNT = 12;
const FLUSH_STEP_MS = 25;

/** With fake timers nothing renders between a test's steps, and a slow machine changes no result. */
export async function installFakeTimers(phone: FakePhone): Promise<void> {
  await loadSqlJs();
  if ('clock' in setTimeout) return;
  jest.useFakeTimers({
    now: phone.clock.getTimeMs(),
    doNotFake: ['nextTick', 'queueMicrotask', 'hrtime'],
  });
}

/** Runs `action`, then the requests, queries, transitions and renders that follow from it. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => void action?.());
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_STEP_MS));
  }
}

export function createDeviceControls(phone: FakePhone) {
  return {
    /** Goes online, then pushes and pulls. */
    syncNow(): Promise<void> {
      phone.network.isOffline = false;
      return flushUpdates(() => phone.deviceEvents.emitNetworkChange());
    },

    /** Goes offline, and lets the app notice it. */
    goOffline(): Promise<void> {
      phone.network.isOffline = true;
      return flushUpdates(() => phone.deviceEvents.emitNetworkChange());
    },

    setForeground(isForeground: boolean): Promise<void> {
      return flushUpdates(() => phone.deviceEvents.emitForegroundChange(isForeground));
    },

    /** Moves the phone's and the server's clocks, and fires each timer that falls due. */
    async advanceTime(durationMs: number): Promise<void> {
      phone.serverClock.advanceTime(durationMs);
      await act(async () => jest.advanceTimersByTime(durationMs));
      await flushUpdates();
    },
  };
}
