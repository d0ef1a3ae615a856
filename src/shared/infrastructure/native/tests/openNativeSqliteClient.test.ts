import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { openNativeSqliteClient } from '../openNativeSqliteClient';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openDatabase(name = randomUUID()) {
  const cursor = { changes: 0, getAllSync: () => [{ id: 1 }, { id: 2 }], resetSync: jest.fn() };
  const executeSql = jest.fn((_text: string) => cursor);
  const finalizeSql = jest.fn();
  const prepareSync = jest.fn((text: string) => ({
    executeSync: () => executeSql(text),
    finalizeSync: () => finalizeSql(text),
  }));
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    prepareSync,
    isInTransactionSync: () => false,
  });
  const client = await openNativeSqliteClient(name);
  return {
    client,
    cursor,
    database: drizzle(client as SQLiteDatabase),
    executeSql,
    finalizeSql,
    prepareSync,
  };
}

it('prepares a repeated query once', async () => {
  const { database, prepareSync } = await openDatabase();

  database.all(sql`select ${1}`);
  database.all(sql`select ${2}`);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});

it('resets the statement when only its first row is read', async () => {
  const { cursor, database } = await openDatabase();

  expect(database.get(sql`select id from records`)).toEqual({ id: 1 });
  expect(cursor.resetSync).toHaveBeenCalled();
});

it('finalizes the least recently used statement when the cache is full', async () => {
  const { database, finalizeSql } = await openDatabase();

  for (const index of [...Array(100).keys(), 0, 100]) database.all(`select ${index}`);

  expect(finalizeSql.mock.calls).toEqual([['select 1']]);
});

it('reports a full disk although SQLite has already rolled back', async () => {
  const { cursor, database, executeSql } = await openDatabase();
  executeSql.mockImplementation(text => {
    if (text === 'commit') throw new Error('database or disk is full');
    if (text === 'rollback') throw new Error('no transaction is active');
    return cursor;
  });

  expect(() => database.transaction(() => {})).toThrow(
    expect.objectContaining({ cause: new Error('database or disk is full') }),
  );
});

it('returns the same client for the same name', async () => {
  const name = randomUUID();
  const { client } = await openDatabase(name);

  expect(await openNativeSqliteClient(name)).toBe(client);
});

it('opens the database again after a failure', async () => {
  const name = randomUUID();
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open'));
  await expect(openDatabase(name)).rejects.toThrow('unable to open');

  await expect(openNativeSqliteClient(name)).resolves.toHaveProperty('prepareSync');
});
