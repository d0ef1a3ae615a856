import type { Clock } from '../../src/shared/application/ports/Clock';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Tuesday 16 March 2027, 10:00 in the tests' time zone, which is UTC+8. */
export const START_TIME_MS = Date.parse('2027-03-16T10:00:00+08:00');

/** Moves only when told to, or when `baseClock` does. */
export class FakeClock implements Clock {
  private readonly baseClock?: Clock;
  private offsetMs = 0;

  constructor(baseClock?: Clock) {
    this.baseClock = baseClock;
  }

  getTimeMs(): number {
    return (this.baseClock?.getTimeMs() ?? START_TIME_MS) + this.offsetMs;
  }

  /** Returns the ISO timestamp of `offsetMs` from now. */
  getTimestamp(offsetMs = 0): string {
    return new Date(this.getTimeMs() + offsetMs).toISOString();
  }

  /** A negative duration sets the clock back. */
  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(timestamp: string): void {
    this.advanceTime(Date.parse(timestamp) - this.getTimeMs());
  }
}
