import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createUser } from '../support/client.js';
import { createDrawing, prepareDrawing } from '../support/files.js';
import { addMember, createProjectFixture } from '../support/projects.js';
import { expectPermissionDenied, expectRowCount, expectRuleViolation } from '../support/sql.js';

const ROLES = ['admin', 'contractor', 'supervisor'];

function insertRow(user, table, values) {
  return user.runTransaction(transaction =>
    transaction(table).insert({ id: randomUUID(), project_id: user.projectId, ...values }),
  );
}

describe.each([
  {
    table: 'memberships',
    writerRoles: ['admin'],
    values: { invite_email: 'new@example.com', role: 'contractor' },
    assignment: "role = 'admin'",
  },
  {
    table: 'work_items',
    writerRoles: ['admin'],
    values: { level: 'unit', name: 'Bridges', stake_from: 'K0+000', stake_to: 'K1+000' },
    assignment: 'archived = true',
  },
  {
    table: 'work_teams',
    writerRoles: ['admin', 'contractor'],
    values: { name: 'Team 1' },
    assignment: 'archived = true',
  },
  {
    table: 'work_processes',
    writerRoles: ['admin', 'supervisor'],
    values: { name: 'Paving' },
    assignment: 'archived = true',
  },
  {
    table: 'log_entries',
    writerRoles: ['supervisor'],
    values: { date: '2025-03-01' },
    assignment: "weather = 'Rain'",
  },
])('writing to $table', ({ table, writerRoles, values, assignment }) => {
  const otherRoles = ROLES.filter(role => !writerRoles.includes(role));

  async function updateRowAs(role) {
    const fixture = await createProjectFixture();
    const id = randomUUID();
    await insertRow(fixture[writerRoles[0]], table, { id, ...values });
    return fixture[role].executeSql(`update ${table} set ${assignment} where id = ?`, [id]);
  }

  it.each(writerRoles)('allows an insert by role %s', async role => {
    await expectRowCount(insertRow((await createProjectFixture())[role], table, values), 1);
  });

  it.each(otherRoles)('denies an insert by role %s', async role => {
    await expectPermissionDenied(insertRow((await createProjectFixture())[role], table, values));
  });

  it('denies an insert into another project', async () => {
    const writer = (await createProjectFixture())[writerRoles[0]];
    const { project } = await createProjectFixture();

    await expectPermissionDenied(insertRow(writer, table, { ...values, project_id: project.id }));
  });

  it.each(writerRoles)('allows an update by role %s', async role => {
    await expectRowCount(updateRowAs(role), 1);
  });

  it.each(otherRoles)('ignores an update by role %s', async role => {
    await expectRowCount(updateRowAs(role), 0);
  });
});

describe('projects', () => {
  it('denies an insert by a user who is not a project creator', async () => {
    const user = await createUser();

    await expectPermissionDenied(
      user.executeSql(`insert into projects (id, name, code, start_stake, end_stake)
        values (gen_random_uuid(), 'Road', 'R-1', 'K0+000', 'K1+000')`),
    );
  });

  it('ignores an update by a supervisor', async () => {
    const { supervisor } = await createProjectFixture();

    await expectRowCount(supervisor.executeSql('update projects set archived = true'), 0);
  });
});

describe('memberships', () => {
  it('denies an admin the activation of another user', async () => {
    const { admin, contractor } = await createProjectFixture();
    await admin.delete(`/members/${contractor.memberId}`).expect(204);

    await expectPermissionDenied(admin.executeSql("update memberships set status = 'active'"));
  });

  it('refuses a statement that removes every admin', async () => {
    const { admin } = await createProjectFixture();
    await addMember(admin, 'admin');

    await expectRuleViolation(
      admin.executeSql("update memberships set status = 'removed'"),
      'last_admin',
    );
  });
});

describe('drawings', () => {
  it('denies an insert by a supervisor', async () => {
    const { admin, supervisor } = await createProjectFixture();
    const { id, number, title, revision, fileAttachmentId } = await prepareDrawing(admin);

    await expectPermissionDenied(
      insertRow(supervisor, 'drawings', {
        id,
        number,
        title,
        revision,
        file_attachment_id: fileAttachmentId,
      }),
    );
  });

  it('ignores an update by a contractor', async () => {
    const { admin, contractor } = await createProjectFixture();
    await createDrawing(admin);

    await expectRowCount(contractor.executeSql("update drawings set title = 'Changed'"), 0);
  });
});

it('ignores a deletion from work_items by a contractor', async () => {
  const { contractor } = await createProjectFixture();

  await expectRowCount(contractor.executeSql('delete from work_items'), 0);
});

it('ignores an update of log_entries by another supervisor', async () => {
  const { admin, supervisor } = await createProjectFixture();
  await insertRow(supervisor, 'log_entries', { date: '2025-03-01' });
  const otherSupervisor = await addMember(admin, 'supervisor');

  await expectRowCount(otherSupervisor.executeSql("update log_entries set weather = 'Rain'"), 0);
});

it('limits an update of users to the current user', async () => {
  const { admin } = await createProjectFixture();

  const { rows } = await admin.executeSql("update users set display_name = 'X' returning id");

  expect(rows).toEqual([{ id: admin.id }]);
});

describe('grants', async () => {
  const { admin } = await createProjectFixture();

  it.each([
    "update users set email = 'other@example.com'",
    "insert into project_creators values ('other@example.com')",
    "select app.create_session('other@example.com', 'hash', 'en')",
    'delete from projects',
    'update projects set version = 1',
    'delete from memberships',
    'update memberships set user_id = app.get_user_id()',
    'update work_items set project_id = gen_random_uuid()',
    "update quality_records set status = 'approved'",
    "update quality_records set serial_no = 'FP-0001'",
    "update quality_records set reply_text = 'Done'",
    "update quality_records set type = 'patrol'",
    'update quality_records set created_by = app.get_user_id()',
    'update quality_records set version = 1',
    'truncate quality_records cascade',
    'insert into approval_actions select * from approval_actions',
    "update approval_actions set comment = ''",
    'delete from approval_actions',
    "update attachments set sha256 = ''",
    'update attachments set is_removed = true',
    'delete from attachments',
    "select app.submit_attachments(gen_random_uuid(), 'submission', null, null)",
    'update serial_counters set last_number = 0',
    "update record_transitions set actor_role = 'contractor'",
    "update record_types set creator_role = 'admin'",
    "update log_entries set author_name = 'X'",
    'delete from log_entries',
    "update drawings set status = 'current'",
    'delete from drawings',
    'delete from changes',
    'update change_counters set change_number = 0',
    'delete from idempotency_keys',
  ])('deny: %s', async sql => {
    await expectPermissionDenied(admin.executeSql(sql));
  });
});
