import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';

import { MAX_SHORT_RECORD_METERS, type RecordSummary, recordSummaryTable } from './schema';

/**
 * Matches the project's record summaries that overlap `range`, on any alignment. A short record must
 * start near the range to reach it, so only the few long ones are read from the start of the road.
 */
export function createRecordsInRangeCondition(
  projectId: string,
  range: Pick<RecordSummary, 'fromMeters' | 'toMeters'>,
): SQL {
  const { fromMeters, toMeters } = recordSummaryTable;
  const isInRange = and(
    eq(recordSummaryTable.projectId, projectId),
    lte(fromMeters, range.toMeters),
    gte(toMeters, range.fromMeters),
  );
  const isNear = gte(fromMeters, range.fromMeters - MAX_SHORT_RECORD_METERS);
  // A query on a partial index must repeat the index's condition, with the same literal.
  const isLong = sql`${toMeters} - ${fromMeters} > ${sql.raw(String(MAX_SHORT_RECORD_METERS))}`;
  return sql`rowid in (
    select rowid from ${recordSummaryTable} where ${isInRange} and ${isNear}
    union all
    select rowid from ${recordSummaryTable} indexed by long_record_summaries
    where ${isInRange} and ${isLong}
  )`;
}
