import type { Clock } from '../../application/ports/Clock';
import type { Services } from '../../application/ports/Services';

const OFFSET_KEY = 'serverClockOffsetMs';
/** A smaller difference may be the response's time in transit. */
const OFFSET_TOLERANCE_MS = 60_000;

/** The device's clock, corrected by its last known difference from the server's. */
export class ServerClock implements Clock {
  private readonly services: Pick<Services, 'clock' | 'preferenceStorage'>;
  private offsetMs: number;

  constructor(services: Pick<Services, 'clock' | 'preferenceStorage'>) {
    this.services = services;
    this.offsetMs = Number(services.preferenceStorage.getItem(OFFSET_KEY));
  }

  getTimeMs(): number {
    return this.services.clock.getTimeMs() + this.offsetMs;
  }

  getTimestamp(): string {
    return new Date(this.getTimeMs()).toISOString();
  }

  /** Returns how far the device's clock is behind the server's. */
  getOffsetMs(): number {
    return this.offsetMs;
  }

  setServerTime(serverTimeMs: number): void {
    if (Math.abs(serverTimeMs - this.getTimeMs()) <= OFFSET_TOLERANCE_MS) return;
    this.offsetMs = serverTimeMs - this.services.clock.getTimeMs();
    this.services.preferenceStorage.setItem(OFFSET_KEY, String(this.offsetMs));
  }
}
