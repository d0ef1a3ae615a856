import { describe, expect, it } from 'vitest';
import { anonymous, createUser } from '../support/client.js';
import { createDrawing, uploadPhoto } from '../support/files.js';
import { addMember, createProjectFixture, createResource } from '../support/projects.js';
import { createDraft, createSubmittedRecord } from '../support/records.js';
import { expectPermissionDenied, expectRowCount } from '../support/sql.js';
import { services } from '../support/testServer.js';

const PROJECT_TABLES = [
  'projects',
  'memberships',
  'work_items',
  'work_teams',
  'work_processes',
  'quality_records',
  'approval_actions',
  'attachments',
  'log_entries',
  'drawings',
  'changes',
  'change_transactions',
];

const { admin, contractor, supervisor } = await createProjectFixture();
const draft = await createDraft(contractor);
await uploadPhoto(contractor, draft);
await createSubmittedRecord(contractor);
await createResource(admin, '/work-teams', { name: 'Team 1' });
await createResource(admin, '/work-processes', { name: 'Paving' });
await createResource(supervisor, '/log-entries', { date: '2025-03-01' });
await createDrawing(admin);

const nonMember = await createUser();
const invitedUser = await createUser();
await createResource(admin, '/members', { inviteEmail: invitedUser.email, role: 'admin' });
const removedMember = await addMember(admin, 'admin');
await admin.delete(`/members/${removedMember.memberId}`).expect(204);

describe.each(PROJECT_TABLES)('selecting from %s', table => {
  it('returns rows to a member', async () => {
    expect((await supervisor.executeSql('select from ??', [table])).rowCount).toBeGreaterThan(0);
  });

  it.each(Object.entries({ nonMember, invitedUser, removedMember }))(
    'returns nothing to %s',
    async (_name, user) => {
      await expectRowCount(user.executeSql('select from ??', [table]), 0);
    },
  );

  it('returns nothing outside the transaction of a request', async () => {
    await expectRowCount(services.database.raw('select from ??', [table]), 0);
  });
});

describe.each([
  ['quality_records', 'id'],
  ['attachments', 'record_id'],
])('selecting a draft from %s', (table, column) => {
  it.each([
    ['its author', 1, contractor],
    ['an admin', 1, admin],
    ['a supervisor', 0, supervisor],
  ])('as %s returns %i rows', async (_name, rowCount, user) => {
    await expectRowCount(
      user.executeSql('select from ?? where ?? = ?', [table, column, draft.id]),
      rowCount,
    );
  });
});

it('hides log_entries from a contractor', async () => {
  await expectRowCount(contractor.executeSql('select from log_entries'), 0);
});

describe('account data', () => {
  it.each(['sessions', 'sign_in_codes', 'project_creators'])('denies reading %s', async table => {
    await expectPermissionDenied(admin.executeSql('select from ??', [table]));
  });

  it('shows a user without projects only their own row of users', async () => {
    const { rows } = await nonMember.executeSql('select id from users');

    expect(rows).toEqual([{ id: nonMember.id }]);
  });

  it('hides the stored responses of another user', async () => {
    await contractor.patch('/me', {}).set('Idempotency-Key', 'key').expect(200);

    await expectRowCount(admin.executeSql('select from idempotency_keys'), 0);
  });

  it('hides rate_limits from a signed-in user', async () => {
    await anonymous.post('/auth/code', { email: admin.email }).expect(204);

    await expectRowCount(admin.executeSql('select from rate_limits'), 0);
  });
});
