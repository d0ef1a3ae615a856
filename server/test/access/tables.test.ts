import { describe, expect, it } from 'vitest';
import { expectAllowedCallers } from '../support/sql.js';
import { ownerDatabase } from '../support/testServer.js';
import { ACCESS_RULES, callers, PRIVATE_TABLES, PRIVATE_VIEWS } from './tableRules.js';

/** Without values to write, an attempt succeeds if the role holds the privilege on any column. */
async function hasPrivilege(transaction, table, privilege) {
  const sql = 'select where has_any_column_privilege(?, ?)';
  return (await transaction.raw(sql, [table, privilege])).rowCount;
}

it('has an entry for every table and view', async () => {
  const { rows } = await ownerDatabase.raw(`select oid::regclass::text as name from pg_class
    where relnamespace::regnamespace::text in ('public', 'app') and relkind in ('r', 'p', 'v', 'm')`);

  expect(
    new Set([...ACCESS_RULES.map(rule => rule.table), ...PRIVATE_TABLES, ...PRIVATE_VIEWS]),
  ).toEqual(new Set(rows.map(row => row.name)));
});

describe.each(ACCESS_RULES)('$rows in $table', ({ table, where, ...rule }) => {
  it('limits select', async () => {
    await expectAllowedCallers(callers, rule.select, transaction =>
      transaction(table).where(where).first(),
    );
  });

  it('limits insert', async () => {
    const [allowedNames, values] = rule.insert ?? [[], {}];

    await expectAllowedCallers(callers, allowedNames, transaction =>
      transaction(table).insert(values),
    );
  });

  it('limits update', async () => {
    const [allowedNames, values] = rule.update ?? [[]];

    await expectAllowedCallers(callers, allowedNames, transaction =>
      values
        ? transaction(table).where(where).update(values)
        : hasPrivilege(transaction, table, 'update'),
    );
  });

  it('limits delete', async () => {
    await expectAllowedCallers(callers, rule.delete ?? [], transaction =>
      transaction(table).where(where).delete(),
    );
  });
});

describe.each(PRIVATE_TABLES)('%s', table => {
  it.each([
    'select from :table:',
    'insert into :table: default values',
    'update :table: set :column: = default',
    'delete from :table:',
  ])('denies "%s" to every caller', async sql => {
    const [column] = Object.keys(await ownerDatabase(table).columnInfo());

    await expectAllowedCallers(callers, [], transaction => transaction.raw(sql, { table, column }));
  });
});

it.each(PRIVATE_VIEWS)('denies selecting from %s to every caller', async view => {
  await expectAllowedCallers(callers, [], transaction => transaction(view).select());
});
