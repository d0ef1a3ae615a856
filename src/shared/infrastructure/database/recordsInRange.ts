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
  const selectRowIds = (condition: SQL): SQL =>
    sql`select rowid from ${recordSummaryTable} where ${and(eq(recordSummaryTable.projectId, projectId), condition)}`;
  const isNear = between(fromMeters, range.fromMeters - MAX_SHORT_RECORD_METERS, range.toMeters);
  // SQLite uses the partial index only if the query repeats its condition with the literal.
  const isLong = sql`${toMeters} - ${fromMeters} > ${sql.raw(String(MAX_SHORT_RECORD_METERS))}`;
  return and(
    sql`rowid in (${selectRowIds(isNear)} union all ${selectRowIds(isLong)})`,
    lte(fromMeters, range.toMeters),
    gte(toMeters, range.fromMeters),
  );
}
