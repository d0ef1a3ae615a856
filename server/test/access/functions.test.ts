import { expect, it } from 'vitest';
import { runSampleRequest } from '../../dev/requests/index.js';
import { hashCredential } from '../../src/auth/credentials.js';
import { selectValue } from '../../src/database/connection.js';
import { createProjectFixture } from '../support/projects.js';
import {
  CONTRACTORS,
  createCallers,
  MEMBERS,
  SIGNED_IN_USERS,
  SUPERVISORS,
  createSampleProject,
} from '../support/sampleProjects.js';
import { expectAllowedCallers } from '../support/sql.js';
import { ownerDatabase, services } from '../support/testServer.js';

const ALL_CALLERS = ['anonymous', ...SIGNED_IN_USERS];

/** They read and write no table. */
const PURE_FUNCTIONS = [
  'format_timestamp',
  'get_name_key',
  'get_record_extra',
  'get_stake_meters',
  'get_whitespace',
  'raise_error',
  'raise_field_error',
  'trim_text',
];

/**
 * Each entry is a call and who it works for. It works if it returns a truthy value or, where the
 * entry has a third element, if that query then finds a row.
 */
const ACCESS_RULES = [
  ['app.get_user_id() = :userId', ['contractor']],
  ['app.get_user_name() = :email', ['contractor']],
  ['app.can_create_projects()', ['admin', "other project's admin"]],
  ['app.get_project_ids() @> array[:projectId]::uuid[]', MEMBERS],
  ['app.get_role(:projectId)', MEMBERS],
  ['app.is_project_id_taken(:projectId)', ALL_CALLERS],
  ["app.can_create_record(:projectId, 'briefing')", CONTRACTORS],
  ["app.can_create_record(:projectId, 'patrol')", SUPERVISORS],
  ['app.authorize_upload(:projectId, :draftId)', ['contractor']],
  ['app.authorize_upload(:projectId, null)', ['admin']],
  [
    'app.remove_attachment(:draftId, :photoId)',
    ['contractor'],
    'select from attachments where id = :photoId and is_removed',
  ],
  [
    "app.apply_record_action(:draftId, 'submit', 1)",
    ['contractor'],
    "select from quality_records where id = :draftId and status = 'submitted'",
  ],
  [
    "app.apply_record_action(:submittedId, 'approve', 2)",
    SUPERVISORS,
    "select from quality_records where id = :submittedId and status = 'approved'",
  ],
  [
    'app.activate_invitations()',
    ['invited admin'],
    "select from memberships where id = :invitationId and status = 'active'",
  ],
  [
    'app.requeue_invitation_mail(:invitationId)',
    ['admin'],
    'select from invitation_mails where membership_id = :invitationId and due_at = now()',
  ],

  // A signed-in user's transaction can reach only that user's credentials.
  [
    'app.delete_session(:tokenHash)',
    ['contractor'],
    'select where not exists (select from sessions where user_id = :userId)',
  ],
  [
    "app.revoke_other_credentials('')",
    ['contractor'],
    'select where not exists (select from sessions where user_id = :userId)',
  ],
  [
    "app.store_passkey_challenge('new')",
    ['contractor'],
    "select from passkey_challenges where challenge = 'new' and user_id = :userId",
  ],
  ['app.consume_passkey_challenge(:challengeId)', ['contractor']],

  // Sign-in and the background jobs run before or without any user.
  ['app.authenticate(:tokenHash)', ALL_CALLERS],
  [
    "app.store_sign_in_code(:email, 'forged', 'en')",
    ['anonymous'],
    "select from sign_in_codes where code_hash = 'forged'",
  ],
  ["app.verify_sign_in_code(:email, 'stored', 'new') = 'verified'", ['anonymous']],
  ['(select count(*) from app.lock_passkey(:credentialId))', ['anonymous']],
  [
    "app.create_passkey_session(:passkeyId, 1, 'new')",
    ['anonymous'],
    "select from sessions where token_hash = 'new'",
  ],
  ['app.claim_invitation_mail()', ['anonymous']],
  [
    'app.complete_invitation_mail(:invitationId)',
    ['anonymous'],
    'select from invitation_mails where due_at is null',
  ],
  [
    'app.abandon_invitation_mail(:invitationId)',
    ['anonymous'],
    'select from memberships where is_invitation_undeliverable',
  ],
  ['app.claim_digest()', ['anonymous']],
  [
    'app.complete_digest(:notificationIds)',
    ['anonymous'],
    'select where not exists (select from notifications)',
  ],
  [
    'app.delete_expired_rows()',
    [],
    'select where not exists (select from sessions where user_id = :userId)',
  ],
  ['app.list_applied_migrations()', ALL_CALLERS],
];

const fixture = await createProjectFixture();
const { contractor } = fixture;
const project = createSampleProject(fixture);
const callers = await createCallers(fixture);

const photo = await runSampleRequest(project, 'uploadAttachment');
const passkey = await runSampleRequest(project, 'registerPasskey');
const invitation = await ownerDatabase('memberships')
  .where({ invite_email: callers['invited admin'].email })
  .first();
await selectValue(ownerDatabase, "app.store_sign_in_code(?, 'stored', 'en')", [contractor.email]);

const bindings = {
  userId: contractor.id,
  email: contractor.email,
  tokenHash: hashCredential(services.authSecret, contractor.token),
  projectId: project.projectId,
  draftId: photo.recordId,
  photoId: photo.id,
  submittedId: (await runSampleRequest(project, 'submitRecord')).id,
  invitationId: invitation.id,
  passkeyId: passkey.id,
  credentialId: (await ownerDatabase('passkeys').first()).credential_id,
  challengeId: (await runSampleRequest(project, 'createPasskeyRegistrationChallenge')).challengeId,
  notificationIds: await ownerDatabase('notifications').pluck('id'),
};

it('has an entry for every function that the API role can execute', async () => {
  const grantedNames = await ownerDatabase('pg_proc')
    .whereRaw("pronamespace::regnamespace::text in ('public', 'app')")
    .whereRaw("has_function_privilege('kilopost_app', oid, 'execute')")
    .pluck('proname');

  const calledNames = ACCESS_RULES.map(([call]) => /app\.(\w+)/.exec(call)[1]);

  expect(new Set([...PURE_FUNCTIONS, ...calledNames])).toEqual(new Set(grantedNames));
});

it.for(ACCESS_RULES)('limits %s', async ([call, allowedNames, effectQuery]) => {
  await expectAllowedCallers(callers, allowedNames, async transaction => {
    const result = await selectValue(transaction, call, bindings);
    if (!effectQuery) {
      return result;
    }
    // The connection's login owns the tables.
    await transaction.raw('set local role none');
    return (await transaction.raw(effectQuery, bindings)).rowCount;
  });
});
