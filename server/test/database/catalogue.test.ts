import { describe, expect, it, onTestFinished } from 'vitest';
import { assertRowSecurityActive, createApiDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { createProjectCreator } from '../support/projects.js';
import { databaseUrl, ownerDatabase, services } from '../support/testServer.js';

function selectAppFunctions() {
  return ownerDatabase('pg_proc').whereRaw("pronamespace = 'app'::regnamespace").pluck('proname');
}

describe('the database catalogue', () => {
  it('has row-level security on every table that the API role can use', async () => {
    const unprotectedTables = await ownerDatabase('pg_class')
      .whereRaw("relnamespace = 'public'::regnamespace and relkind = 'r' and not relrowsecurity")
      .whereRaw("has_any_column_privilege('kilopost_app', oid, 'select, insert, update')")
      .pluck('relname');

    expect(unprotectedTables).toEqual([]);
  });

  it('has an empty search_path on every SECURITY DEFINER function', async () => {
    const unsafeFunctions = await selectAppFunctions().whereRaw(
      `prosecdef and proconfig is distinct from array['search_path=""']`,
    );

    expect(unsafeFunctions).toEqual([]);
  });

  it('grants no function to PUBLIC', async () => {
    const publicFunctions = await selectAppFunctions().whereRaw(
      "has_function_privilege('public', oid, 'execute')",
    );

    expect(publicFunctions).toEqual([]);
  });
});

describe('assertRowSecurityActive', () => {
  it('accepts the API pool', async () => {
    await expect(assertRowSecurityActive(services.database)).resolves.toBeUndefined();
  });

  it('rejects a URL whose options replace the role', async () => {
    const url = new URL(databaseUrl);
    url.searchParams.set('options', '-c jit=off');
    const database = createApiDatabase(url.href);
    onTestFinished(() => database.destroy());

    await expect(assertRowSecurityActive(database)).rejects.toThrow('is not active');
  });
});

describe('migrateDatabase', () => {
  it('replaces the project creators with adminEmails', async () => {
    await createProjectCreator();

    await migrateDatabase(ownerDatabase, ['owner@example.com', 'owner@example.com']);

    expect(await ownerDatabase('project_creators').pluck('email')).toEqual(['owner@example.com']);
  });
});
