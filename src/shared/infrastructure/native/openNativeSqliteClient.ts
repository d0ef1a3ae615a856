import {
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqliteClient, SqliteResult } from '../../application/ports/SqliteClient';

const MAX_STATEMENT_COUNT = 100;

const clientsByName = new Map<string, Promise<SqliteClient>>();

function createResult(rows: unknown[], changes: number): SqliteResult {
  return { changes, getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
}

/**
 * Drizzle prepares a statement for every query and never finalizes one, so the native statements
 * are kept in a least-recently-used cache and Drizzle receives only handles to their SQL.
 */
function createClient(database: SQLiteDatabase): SqliteClient {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function evictStatement(sql: string): void {
    try {
      statementsBySql.get(sql)?.finalizeSync();
    } catch {
      // SQLite frees the statement regardless, and only repeats the error of its last execution.
    }
    statementsBySql.delete(sql);
  }

  function getStatement(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? database.prepareSync(sql);
    statementsBySql.delete(sql);
    statementsBySql.set(sql, statement);

    const [oldestSql] = statementsBySql.keys();
    if (oldestSql && statementsBySql.size > MAX_STATEMENT_COUNT) evictStatement(oldestSql);
    return statement;
  }

  function executeSql(
    sql: string,
    execute: (statement: SQLiteStatement) => SQLiteExecuteSyncResult<unknown>,
  ): SqliteResult {
    // A full disk can roll the transaction back. Drizzle's own rollback would then fail, and its
    // error would replace SQLITE_FULL.
    if (sql.startsWith('rollback') && !database.isInTransactionSync()) return createResult([], 0);

    try {
      const cursor = execute(getStatement(sql));
      const rows = cursor.getAllSync();
      cursor.resetSync();
      return createResult(rows, cursor.changes);
    } catch (error) {
      evictStatement(sql);
      throw error;
    }
  }

  return {
    prepareSync: sql => ({
      executeSync: parameters => executeSql(sql, statement => statement.executeSync(parameters)),
      executeForRawResultSync: parameters =>
        executeSql(sql, statement => statement.executeForRawResultSync(parameters)),
    }),
  };
}

export function openNativeSqliteClient(name: string): Promise<SqliteClient> {
  const client =
    clientsByName.get(name) ??
    openDatabaseAsync(name).then(createClient, (error: unknown) => {
      clientsByName.delete(name);
      throw error;
    });
  clientsByName.set(name, client);
  return client;
}
