import { describe, expect, it } from 'vitest';
import { createDatabase, runWithOwnerDatabase } from '../../dev/databaseServer.js';
import { prepareDevDatabase, setSeedState } from '../../dev/devDatabase.js';
import { generateDatabaseName } from '../support/databaseNames.js';

async function createDatabaseWithTable(seedState) {
  const databaseName = generateDatabaseName();
  await createDatabase(databaseName);
  await runWithOwnerDatabase(databaseName, async database => {
    await database.raw('create table notes (id integer)');
    if (seedState) {
      await setSeedState(database, databaseName, seedState);
    }
  });
  return databaseName;
}

function hasTable(databaseName) {
  return runWithOwnerDatabase(databaseName, database => database.schema.hasTable('notes'));
}

describe('prepareDevDatabase', () => {
  it('creates a missing database', async () => {
    const databaseName = generateDatabaseName();

    expect(await prepareDevDatabase(databaseName, false)).toEqual({ isSeeded: false });
    expect(await hasTable(databaseName)).toBe(false);
  });

  it('keeps a seeded database', async () => {
    const databaseName = await createDatabaseWithTable('complete');

    expect(await prepareDevDatabase(databaseName, false)).toEqual({ isSeeded: true });
    expect(await hasTable(databaseName)).toBe(true);
  });

  it.each([
    ['started', false],
    ['complete', true],
  ])(
    'empties a database whose seed is %s when shouldReset is %s',
    async (seedState, shouldReset) => {
      const databaseName = await createDatabaseWithTable(seedState);

      expect(await prepareDevDatabase(databaseName, shouldReset)).toEqual({ isSeeded: false });
      expect(await hasTable(databaseName)).toBe(false);
    },
  );

  it('refuses a database that it did not seed, even to reset it', async () => {
    const databaseName = await createDatabaseWithTable();

    await expect(prepareDevDatabase(databaseName, true)).rejects.toThrow('did not seed');
    expect(await hasTable(databaseName)).toBe(true);
  });
});
