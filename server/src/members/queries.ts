import type { Knex } from 'knex';
import { selectValue } from '../database/connection.js';
import { selectPage } from '../database/pagination.js';
import { requireRow } from '../database/rows.js';
import { ApiError, createFieldError, createNotFoundError } from '../http/errors.js';
import type { Page, PageQuery } from '../http/pageSchemas.js';
import { assertProjectWritable } from '../projects/archiving.js';
import { requireRole } from './roles.js';
import type { Member, MemberInput } from './schemas.js';

function selectMembers(transaction: Knex.Transaction): Knex.QueryBuilder<object, Member[]> {
  return transaction<object>('memberships')
    .leftJoin<object>('users', 'users.id', 'memberships.user_id')
    .select(
      'memberships.id',
      'project_id as projectId',
      'user_id as userId',
      'invite_email as inviteEmail',
      'role',
      'status',
      transaction.raw(`coalesce(display_name, '') as "displayName"`),
      transaction.raw(`coalesce(organisation, '') as organisation`),
      transaction.raw(
        `status = 'invited' and is_invitation_undeliverable as "isInvitationUndeliverable"`,
      ),
    );
}

export async function findMembers(transaction: Knex.Transaction, ids: string[]): Promise<Member[]> {
  return selectMembers(transaction).whereIn('memberships.id', ids);
}

export async function listMembers(
  transaction: Knex.Transaction,
  projectId: string,
  query: PageQuery,
): Promise<Page<Member>> {
  await requireRole(transaction, projectId);
  return selectPage(selectMembers(transaction).where('project_id', projectId), query);
}

/** Invites an address or changes a role. The database refuses to change a removed membership. */
export async function saveMember(
  transaction: Knex.Transaction,
  id: string,
  input: MemberInput,
): Promise<Member> {
  await requireRole(transaction, input.projectId, ['admin']);
  const [stored] = await findMembers(transaction, [id]);

  if (!stored) {
    // An id that is taken in an invisible project inserts nothing, and ends as 404 below.
    await transaction('memberships')
      .insert({
        id,
        project_id: input.projectId,
        invite_email: input.inviteEmail,
        role: input.role,
      })
      .onConflict('id')
      .ignore();
  } else if (stored.projectId !== input.projectId) {
    throw createNotFoundError('member', id);
  } else if (stored.inviteEmail !== input.inviteEmail) {
    throw createFieldError('inviteEmail', 'cannot be changed');
  } else {
    await transaction('memberships').where({ id }).update({ role: input.role });
  }
  return requireRow(await findMembers(transaction, [id]), 'member', id);
}

async function getMemberAsAdmin(transaction: Knex.Transaction, id: string): Promise<Member> {
  const member = requireRow(await findMembers(transaction, [id]), 'member', id);
  await requireRole(transaction, member.projectId, ['admin']);
  return member;
}

export async function removeMember(transaction: Knex.Transaction, id: string): Promise<void> {
  await getMemberAsAdmin(transaction, id);
  await transaction('memberships')
    .where({ id })
    .whereNot({ status: 'removed' })
    .update({ status: 'removed' });
}

export async function resendInvitation(transaction: Knex.Transaction, id: string): Promise<void> {
  const { status, projectId } = await getMemberAsAdmin(transaction, id);
  if (status === 'active') {
    throw new ApiError('duplicate_member', `member ${id} has already joined`);
  }
  if (status === 'removed') {
    throw new ApiError('member_removed', `member ${id} was removed`);
  }
  await assertProjectWritable(transaction, projectId);
  await selectValue(transaction, 'app.requeue_invitation_mail(?)', [id]);
}

export async function activateInvitations(transaction: Knex.Transaction): Promise<void> {
  await selectValue(transaction, 'app.activate_invitations()');
}
