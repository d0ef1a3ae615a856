import { and, desc, eq, exists, gte, inArray, lte, or, type SQL, sql } from 'drizzle-orm';

import { MAIN_ALIGNMENTS } from '../../../shared/domain/stakes';
import type { LocalDatabase } from '../../../shared/infrastructure/database/LocalDatabase';
import {
  type RecordSummary,
  recordSummaryTable,
  workItemTable,
} from '../../../shared/infrastructure/database/schema';
import { searchWorkItems, type WorkItemEntry } from '../../work-items';
import type { SearchQuery } from '../domain/searchQuery';

interface SearchMatches {
  records: RecordSummary[];
  /** None for a stake, whose work items the route lists. */
  workItems: WorkItemEntry[];
}

/** `instr` has no wildcards, so `%` and `_` match themselves. */
function createContainsCondition(text: string): SQL {
  return sql`instr(${recordSummaryTable.searchText}, ${text})`;
}

function createMatchCondition(database: LocalDatabase, query: SearchQuery): SQL | undefined {
  if (query.kind === 'text') {
    return or(
      and(...query.words.map(createContainsCondition)),
      query.serialNo ? createContainsCondition(query.serialNo) : undefined,
    );
  }
  const { fromMeters, toMeters, workItemId } = recordSummaryTable;
  const alignments = query.alignment === '' ? MAIN_ALIGNMENTS : [query.alignment];
  const workItem = database
    .select({ id: workItemTable.id })
    .from(workItemTable)
    .where(and(eq(workItemTable.id, workItemId), inArray(workItemTable.alignment, alignments)));
  return and(lte(fromMeters, query.meters), gte(toMeters, query.meters), exists(workItem));
}

/** Of the matching records, returns the latest `limit`. */
export function searchProject(
  database: LocalDatabase,
  projectId: string,
  query: SearchQuery,
  limit: number,
): SearchMatches {
  const records = database
    .select()
    .from(recordSummaryTable)
    .where(and(eq(recordSummaryTable.projectId, projectId), createMatchCondition(database, query)))
    .orderBy(desc(recordSummaryTable.occurredAt))
    .limit(limit)
    .all();
  if (query.kind === 'stake') return { records, workItems: [] };
  const filter = { projectId, shouldIncludeArchived: false, searchText: query.words.join(' ') };
  return { records, workItems: searchWorkItems(database, filter) };
}
