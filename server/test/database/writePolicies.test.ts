import { describe, it } from 'vitest';
import { addMember, createProjectFixture } from '../support/projects.js';
import { expectPermissionDenied, expectRuleViolation } from '../support/sql.js';

describe('memberships', () => {
  it('denies an admin the activation of another user', async () => {
    const { admin, contractor } = await createProjectFixture();
    await admin.executeSql("update memberships set status = 'invited' where id = ?", [
      contractor.memberId,
    ]);

    await expectPermissionDenied(admin.executeSql("update memberships set status = 'active'"));
  });

  it('refuses the reactivation of a removed member', async () => {
    const { admin, contractor } = await createProjectFixture();
    await admin.delete(`/members/${contractor.memberId}`).expect(204);

    await expectRuleViolation(
      admin.executeSql("update memberships set status = 'active'"),
      'member_removed',
    );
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
