import type { WorkItem } from '../../../shared/domain/models';
import { formatStakeRange } from '../../../shared/domain/stakes';

/** `Mill Creek Bridge › Substructure` */
export function formatWorkItemPath(names: string[]): string {
  return names.join(' › ');
}

/** Returns the range with its alignment, as drawings write it: `ZK50+233 – ZK53+000`. */
export function formatWorkItemStakes({
  alignment,
  stakeFrom,
  stakeTo,
}: Pick<WorkItem, 'alignment' | 'stakeFrom' | 'stakeTo'>): string {
  return formatStakeRange({ stakeFrom, stakeTo }, alignment);
}
