import type { Database, Statement } from 'sql.js';

import type { SqliteClient, SqliteValue } from '../../src/shared/application/ports/SqliteClient';

/** Adapts sql.js to the calls that Drizzle's Expo driver makes. `onWrite` follows each write. */
export function createSqlJsClient(database: Database, onWrite?: () => void): SqliteClient {
  // The phone's client reuses its statements. This one does so only within a transaction, because
  // `database.export()` invalidates them.
  const statementsBySql = new Map<string, Statement>();
  let isInTransaction = false;

  function freeStatements(): void {
    statementsBySql.forEach(statement => statement.free());
    statementsBySql.clear();
  }

  function executeSql(
    sql: string,
    parameters: SqliteValue[],
    readRow: (statement: Statement) => unknown,
  ): unknown[] {
    const statement = statementsBySql.get(sql) ?? database.prepare(sql);
    statementsBySql.set(sql, statement);
    if (sql === 'begin') isInTransaction = true;
    if (sql === 'commit' || sql === 'rollback') isInTransaction = false;

    const rows: unknown[] = [];
    try {
      statement.bind(parameters);
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.reset();
      if (!isInTransaction) freeStatements();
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
