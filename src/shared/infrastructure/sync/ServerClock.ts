import type { Clock } from '../../application/ports/Clock';
import type { Services } from '../../application/ports/Services';

const OFFSET_KEY = 'serverClockOffsetMs';
const MEASURED_AT_KEY = 'serverClockMeasuredAtMs';
/** A smaller difference may be the response's time in transit. */
const OFFSET_TOLERANCE_MS = 60_000;

/** The device's clock, corrected by its last known difference from the server's. */
export class ServerClock implements Clock {
  private readonly services: Pick<Services, 'clock' | 'preferenceStorage'>;
  private offsetMs: number;
  /** The server's time when `offsetMs` was measured. */
  private measuredAtMs: number;

  constructor(services: Pick<Services, 'clock' | 'preferenceStorage'>) {
    this.services = services;
    this.offsetMs = Number(services.preferenceStorage.getItem(OFFSET_KEY));
    this.measuredAtMs = Number(services.preferenceStorage.getItem(MEASURED_AT_KEY));
  }

  getTimeMs(): number {
    return this.services.clock.getTimeMs() + this.getOffsetMs();
  }

  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }

  /** Returns how far the device's clock is behind the server's. */
  getOffsetMs(): number {
    // A result before the measurement means that a clock which ran ahead has been corrected since.
    const wasSetBack = this.services.clock.getTimeMs() + this.offsetMs < this.measuredAtMs;
    return wasSetBack ? 0 : this.offsetMs;
  }

  setServerTime(serverTimeMs: number): void {
    const offsetMs = serverTimeMs - this.services.clock.getTimeMs();
    if (Math.abs(offsetMs - this.offsetMs) <= OFFSET_TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    this.measuredAtMs = serverTimeMs;
    try {
      this.services.preferenceStorage.setItem(OFFSET_KEY, String(offsetMs));
      this.services.preferenceStorage.setItem(MEASURED_AT_KEY, String(serverTimeMs));
    } catch {
      // A full disk must not fail the request. The offset holds until the next launch.
    }
  }
}
