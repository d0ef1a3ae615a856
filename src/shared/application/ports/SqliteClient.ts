export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteResult {
  changes: number;
  getAllSync(): unknown[];
  getFirstSync(): unknown;
}

export interface SqliteStatement {
  /** Runs the statement; its rows are objects. */
  executeSync(parameters: SqliteValue[]): SqliteResult;
  /** Runs the statement; its rows are arrays. */
  executeForRawResultSync(parameters: SqliteValue[]): Pick<SqliteResult, 'getAllSync'>;
}

/** The part of expo-sqlite's database that Drizzle's Expo driver calls. */
export interface SqliteClient {
  prepareSync(sql: string): SqliteStatement;
}
