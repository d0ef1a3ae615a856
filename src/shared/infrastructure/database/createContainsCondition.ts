import { type Column, type SQL, sql } from 'drizzle-orm';

/** Matches rows whose `column` contains `text`, case-sensitively. GLOB is faster than `instr`. */
export function createContainsCondition(column: Column, text: string): SQL {
  // Brackets make a wildcard match itself.
  const pattern = `*${text.replace(/[*?[]/g, '[$&]')}*`;
  return sql`${column} glob ${pattern}`;
}
