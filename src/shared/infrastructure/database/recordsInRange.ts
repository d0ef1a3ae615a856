import { and, between, eq, gte, lte, type SQL, sql } from 'drizzle-orm';

import { MAX_SHORT_RECORD_METERS, type RecordSummary, recordSummaryTable } from './schema';

/**
 * Matches the project's record summaries that overlap `range`, on any alignment. A short record must
 * start near the range to reach it, so only the few long ones are read from the start of the road.
 */
export function createRecordsInRangeCondition(
  projectId: string,
  range: Pick<RecordSummary, 'fromMeters' | 'toMeters'>,
): SQL | undefined {
  const { fromMeters, toMeters } = recordSummaryTable;
  const isInProject = eq(recordSummaryTable.projectId, projectId);
  const isNear = between(fromMeters, range.fromMeters - MAX_SHORT_RECORD_METERS, range.toMeters);
  // A query on a partial index must repeat the index's condition, with the same literal.
  const isLong = sql`${toMeters} - ${fromMeters} > ${sql.raw(String(MAX_SHORT_RECORD_METERS))}`;
  return and(
    sql`rowid in (
      select rowid from ${recordSummaryTable} where ${isInProject} and ${isNear}
      union all
      select rowid from ${recordSummaryTable} indexed by long_record_summaries
      where ${isInProject} and ${isLong}
    )`,
    lte(fromMeters, range.toMeters),
    gte(toMeters, range.fromMeters),
  );
}
