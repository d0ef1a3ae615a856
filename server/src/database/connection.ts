import knex, { type Knex } from 'knex';
import pg from 'pg';

const DEFAULT_POOL_SIZE = 10;

/** Returns values in the form in which the API sends them, so rows need no mapping. */
function createTypeParsers(): Knex.PgCustomTypesConfig {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
  return { getTypeParser: typeId => parsers.getTypeParser(typeId) };
}

function createDatabase(connection: Knex.PgConnectionConfig, poolSize: number): Knex {
  return knex({
    client: 'pg',
    connection: { ...connection, types: createTypeParsers(), connectionTimeoutMillis: 10_000 },
    pool: { min: 0, max: poolSize },
    // Keeps bound values, which include record text, out of error messages.
    compileSqlOnError: false,
    // Knex prints each connection failure to the console, although the query also rejects with it.
    log: { warn: () => undefined },
  });
}

/** Opens a pool that runs as `kilopost_app`, whatever the URL's login is. */
export function createApiDatabase(url: string, poolSize = DEFAULT_POOL_SIZE): Knex {
  // JIT compilation takes longer than any of the API's queries.
  return createDatabase(
    { connectionString: url, options: '-c role=kilopost_app -c jit=off' },
    poolSize,
  );
}

/** Opens a pool with the login's own privileges, for migrations and maintenance. */
export function createOwnerDatabase(url: string): Knex {
  return createDatabase({ connectionString: url }, 2);
}

/** Evaluates one SQL expression, typically a call to a function of the schema `app`. */
export async function selectValue<Value>(
  database: Knex,
  expression: string,
  bindings: Knex.RawBinding[] = [],
): Promise<Value> {
  const result = await database.raw<{ rows: [{ value: Value }] }>(
    `select ${expression} as value`,
    bindings,
  );
  return result.rows[0].value;
}

/** An `options` parameter in the URL silently replaces the pool's role, so check the outcome. */
export async function assertRowSecurityActive(database: Knex): Promise<void> {
  if (!(await selectValue<boolean>(database, "row_security_active('projects')"))) {
    throw new Error(
      'Row-level security is not active for DATABASE_URL; remove its "options" parameter.',
    );
  }
}
