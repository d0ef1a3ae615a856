import { and, eq, gte, inArray, isNull, lte, notInArray, or, type SQL, sql } from 'drizzle-orm';

import { matchesSearch } from '../../../shared/domain/names';
import { MAIN_ALIGNMENTS, parseAlignedStake } from '../../../shared/domain/stakes';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { workItemTable } from '../../../shared/infrastructure/database/schema';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { createFlatEntry, type WorkItemEntry } from '../domain/workItemTree';
import { selectArchivedIds } from './selectSubtreeIds';
import { listWithAncestors } from './workItemQueries';

export const MAX_MATCH_COUNT = 50;
const MAX_WORD_COUNT = 8;

interface SearchFilter {
  projectId: string;
  shouldIncludeArchived: boolean;
  searchText: string;
}

/** A stake matches the ranges that cover it, and any other word a code or a name on the path. */
function createWordCondition(
  database: LocalDatabase,
  projectId: string,
  word: string,
): SQL | undefined {
  const { id, alignment, code, fromMeters, name, parentId, toMeters } = workItemTable;
  const stake = parseAlignedStake(word);
  if (stake) {
    return and(
      inArray(alignment, stake.alignment === '' ? MAIN_ALIGNMENTS : [stake.alignment]),
      lte(fromMeters, stake.meters),
      gte(toMeters, stake.meters),
    );
  }

  const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
  const hasMatchingName = sql`${name} like ${pattern} escape '\\'`;
  const hasParentWhere = (...conditions: (SQL | undefined)[]): SQL =>
    inArray(
      parentId,
      database
        .select({ id })
        .from(workItemTable)
        .where(and(eq(workItemTable.projectId, projectId), ...conditions)),
    );
  const isInUnit = hasParentWhere(isNull(parentId));
  const isInMatchingUnit = hasParentWhere(isNull(parentId), hasMatchingName);
  return or(
    hasMatchingName,
    sql`${code} like ${pattern} escape '\\'`,
    isInMatchingUnit,
    hasParentWhere(isInUnit, or(hasMatchingName, isInMatchingUnit)),
  );
}

function splitWords(searchText: string): string[] {
  return searchText.trim().split(/\s+/, MAX_WORD_COUNT);
}

/** Matches the work items that match every word of `searchText`. */
export function createSearchCondition(
  database: LocalDatabase,
  projectId: string,
  searchText: string,
): SQL | undefined {
  return and(...splitWords(searchText).map(word => createWordCondition(database, projectId, word)));
}

/** Returns the first matches. At a stake, the shortest ranges come first. */
export function searchWorkItems(
  database: LocalDatabase,
  { projectId, shouldIncludeArchived, searchText }: SearchFilter,
): WorkItemEntry[] {
  const { code, fromMeters, name, toMeters } = workItemTable;
  const order = splitWords(searchText).some(word => parseAlignedStake(word) !== null)
    ? [sql`${toMeters} - ${fromMeters}`, code, name]
    : [code, fromMeters, name];
  const serverMatches = database
    .select({ id: workItemTable.id })
    .from(workItemTable)
    .where(
      and(
        eq(workItemTable.projectId, projectId),
        createSearchCondition(database, projectId, searchText),
        shouldIncludeArchived
          ? undefined
          : notInArray(workItemTable.id, selectArchivedIds(projectId)),
      ),
    )
    .orderBy(...order)
    .limit(MAX_MATCH_COUNT)
    .all();
  const queuedMatches = applyQueuedWrites(database, { entity: 'workItem', projectId }, []).filter(
    ({ name, code }) => matchesSearch(searchText, name, code),
  );
  const ids = [...serverMatches, ...queuedMatches].map(match => match.id);
  return listFlatEntries(database, ids, shouldIncludeArchived);
}

/** A node below an archived one counts as archived. */
export function listFlatEntries(
  database: LocalDatabase,
  ids: string[],
  shouldIncludeArchived: boolean,
): WorkItemEntry[] {
  return listWithAncestors(database, ids)
    .filter(
      ({ workItem, ancestors }) =>
        shouldIncludeArchived || ![workItem, ...ancestors].some(node => node.archived),
    )
    .map(({ workItem, ancestors }) => createFlatEntry(workItem, ancestors));
}
