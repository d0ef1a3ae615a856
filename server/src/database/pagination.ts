import type { Knex } from 'knex';
import type { Page, PageQuery } from '../http/pageSchemas.js';

/** Returns one page of `query`, ordered by its table's immutable `sequence_number`. */
export async function selectPage<Item>(
  query: Knex.QueryBuilder,
  { limit, cursor }: PageQuery,
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Item>> {
  if (cursor !== undefined) {
    query.where('sequence_number', direction === 'asc' ? '>' : '<', cursor);
  }
  const rows = await query
    .orderBy('sequence_number', direction)
    .limit(limit + 1)
    .select<{ sequenceNumber: number }[]>('sequence_number as sequenceNumber');

  return {
    items: rows.slice(0, limit).map(({ sequenceNumber, ...item }) => item as Item),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.sequenceNumber) : null,
  };
}
