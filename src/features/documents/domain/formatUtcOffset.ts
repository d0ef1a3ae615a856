import { MINUTES_PER_HOUR } from '../../../shared/domain/timeUnits';

/** `UTC+08:00` */
export function formatUtcOffset(offsetMinutes: number): string {
  const minutes = Math.abs(offsetMinutes);
  const parts = [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR];
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${parts.map(part => String(part).padStart(2, '0')).join(':')}`;
}
