import { and, eq, gte, inArray, isNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import { matchesSearch } from '../../../shared/domain/names';
import { parseStake } from '../../../shared/domain/stakes';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import { workItemTable } from '../../../shared/infrastructure/database/schema';
import { applyQueuedWrites } from '../../../shared/infrastructure/outbox/applyQueuedWrites';
import { createFlatEntry, type WorkItemEntry } from '../domain/workItemTree';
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
  const { id, code, fromMeters, level, name, parentId, toMeters } = workItemTable;
  const meters = parseStake(word);
  if (meters !== null) return and(lte(fromMeters, meters), gte(toMeters, meters));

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
  const isInMatchingUnit = hasParentWhere(isNull(parentId), hasMatchingName);
  return or(
    hasMatchingName,
    sql`${code} like ${pattern} escape '\\'`,
    hasParentWhere(ne(level, 'item'), or(hasMatchingName, isInMatchingUnit)),
  );
}

/** Returns the first nodes that match every word. At a stake, the shortest ranges come first. */
export function searchWorkItems(
  database: LocalDatabase,
  { projectId, shouldIncludeArchived, searchText }: SearchFilter,
): WorkItemEntry[] {
  const words = searchText.trim().split(/\s+/, MAX_WORD_COUNT);
  const { code, fromMeters, name, toMeters } = workItemTable;
  const order = words.some(word => parseStake(word) !== null)
    ? [sql`${toMeters} - ${fromMeters}`, code, name]
    : [code, fromMeters, name];
  const serverMatches = database
    .select({ id: workItemTable.id })
    .from(workItemTable)
    .where(
      and(
        eq(workItemTable.projectId, projectId),
        shouldIncludeArchived ? undefined : eq(workItemTable.archived, false),
        ...words.map(word => createWordCondition(database, projectId, word)),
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
