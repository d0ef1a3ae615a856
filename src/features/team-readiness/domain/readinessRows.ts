import { t } from 'i18next';

import { matchesSearch } from '../../../shared/domain/names';
import type { ProcessReadiness, Readiness, TeamReadinessRow } from '../../records';

export interface MatrixEntry {
  row: TeamReadinessRow;
  isFirstOfProcess: boolean;
  isLastOfProcess: boolean;
}

interface MatrixFilter {
  searchText: string;
  shouldHideCleared: boolean;
}

export const EMPTY_MATRIX_FILTER: MatrixFilter = { searchText: '', shouldHideCleared: false };

/** Names the first step that holds the team back. */
export function describeReadiness({ steps }: Pick<Readiness, 'steps'>): string {
  for (const { type, state } of steps) {
    if (state === 'missing') return t(`readiness.missingSteps.${type}`);
    if (state !== 'approved')
      return t(`readiness.summaries.${state}`, { step: t(`readiness.steps.${type}`) });
  }
  return t('readiness.cleared');
}

/** Flattens the matrix for a virtualized list, keeping the rows that match the filter. */
export function listMatrixEntries(
  processes: ProcessReadiness[],
  { searchText, shouldHideCleared }: MatrixFilter,
): MatrixEntry[] {
  return processes.flatMap(({ teams }) =>
    teams
      .filter(row => !(shouldHideCleared && row.isCleared))
      .filter(row => matchesSearch(searchText, row.processName, row.teamName))
      .map((row, index, rows) => ({
        row,
        isFirstOfProcess: index === 0,
        isLastOfProcess: index === rows.length - 1,
      })),
  );
}
