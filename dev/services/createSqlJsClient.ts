import type { Database, Statement } from 'sql.js';

import type { SqliteClient, SqliteValue } from '../../src/shared/application/ports/SqliteClient';

/** Adapts sql.js to the calls that Drizzle's Expo driver makes. `onWrite` follows each write. */
export function createSqlJsClient(database: Database, onWrite?: () => void): SqliteClient {
  function executeSql(
    sql: string,
    parameters: SqliteValue[],
    readRow: (statement: Statement) => unknown,
  ): unknown[] {
    const statement = database.prepare(sql, parameters);
    const rows: unknown[] = [];
    try {
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.free();
    }
    if (!/^\s*select/i.test(sql)) onWrite?.();
    return rows;
  }

  return {
    prepareSync: sql => ({
      executeSync: parameters => {
        const rows = executeSql(sql, parameters, statement => statement.getAsObject());
        return {
          changes: database.getRowsModified(),
          getAllSync: () => rows,
          getFirstSync: () => rows[0] ?? null,
        };
      },
      executeForRawResultSync: parameters => {
        const rows = executeSql(sql, parameters, statement => statement.get());
        return { getAllSync: () => rows };
      },
    }),
  };
}
