import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js';

import { createSqlJsClient } from '../../dev/services/createSqlJsClient';
import type {
  SqliteClient,
  SqliteStatement,
} from '../../src/shared/application/ports/SqliteClient';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

export function loadSqlJs(): Promise<SqlJsStatic> {
  sqlJsPromise ??= initSqlJs();
  return sqlJsPromise;
}

/** Like the native client, tolerates a rollback that SQLite has already made on a full disk. */
function guardRollback(statement: SqliteStatement): SqliteStatement {
  return {
    ...statement,
    executeSync: parameters => {
      try {
        return statement.executeSync(parameters);
      } catch {
        return { changes: 0, getAllSync: () => [], getFirstSync: () => null };
      }
    },
  };
}

/** One phone's database files: real SQLite, in memory. */
export class FakeSqlite {
  /** Statements that match fail as they do on a full disk. */
  failingStatementPattern: RegExp | null = null;
  private readonly databaseByName = new Map<string, Database>();
  private readonly closedBytesByName = new Map<string, Uint8Array>();

  async openClient(name: string): Promise<SqliteClient> {
    const sqlJs = await loadSqlJs();
    const database =
      this.databaseByName.get(name) ?? new sqlJs.Database(this.closedBytesByName.get(name));
    this.databaseByName.set(name, database);
    const client = createSqlJsClient(database);
    return {
      prepareSync: sql => {
        if (this.failingStatementPattern?.test(sql)) throw new Error('database or disk is full');
        const statement = client.prepareSync(sql);
        return sql.startsWith('rollback') ? guardRollback(statement) : statement;
      },
    };
  }

  /** Keeps what is committed. Later writes through the open clients are lost, as after a kill. */
  detachClients(): void {
    this.databaseByName.forEach((database, name) =>
      this.closedBytesByName.set(name, database.export()),
    );
    this.databaseByName.clear();
  }

  /** Like `detachClients`, but frees their memory, so that their later statements throw. */
  closeClients(): void {
    const databases = [...this.databaseByName.values()];
    this.detachClients();
    databases.forEach(database => database.close());
  }
}
