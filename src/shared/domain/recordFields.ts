import type { RecordContent, RecordStatus } from './models';

/** The statuses in which somebody still has to act. */
export const OPEN_STATUSES: RecordStatus[] = ['submitted', 'returned', 'issued', 'replied'];

export function getProcessName({ extra }: Pick<RecordContent, 'extra'>): string {
  if ('workProcess' in extra) return extra.workProcess;
  return 'processName' in extra ? extra.processName : '';
}

export function getTeamName({ extra }: Pick<RecordContent, 'extra'>): string {
  return 'teamName' in extra ? extra.teamName : '';
}
