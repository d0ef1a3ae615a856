import type { Account, Member } from '../../../src/shared/domain/models';
import { requireRole } from '../access';
import { createApiError, createFieldError } from '../errors';
import type { Call, Handlers } from '../operations';
import { listProjectRows, listRows, publishRow, requireRow, saveRow } from '../rows';

export function activateMember(
  call: Call,
  member: Pick<Member, 'id' | 'projectId' | 'role'>,
  user: Account,
): void {
  const { id: userId, email: inviteEmail, displayName, organisation } = user;
  publishRow(call, 'member', {
    ...member,
    status: 'active',
    userId,
    inviteEmail,
    displayName,
    organisation,
  });
}

export function activateInvitations(call: Call, user: Account): void {
  for (const member of call.state.member.values()) {
    if (member.status === 'invited' && member.inviteEmail === user.email)
      activateMember(call, member, user);
  }
}

function saveMembership(call: Call, member: Member): Member {
  saveRow(call, 'member', member);
  const members = listRows(call, 'member', member.projectId).filter(
    ({ status }) => status !== 'removed',
  );
  if (members.filter(({ inviteEmail }) => inviteEmail === member.inviteEmail).length > 1) {
    throw createApiError('duplicate_member');
  }
  if (!members.some(({ role, status }) => role === 'admin' && status === 'active')) {
    throw createApiError('last_admin');
  }
  return member;
}

export const memberHandlers: Handlers = {
  listMembers: call => listProjectRows(call, 'member'),

  saveMember(call) {
    const { state, id, body } = call;
    requireRole(call, body.projectId, ['admin']);
    const inviteEmail = body.inviteEmail.toLowerCase();
    const stored = state.member.get(id);
    if (stored && stored.inviteEmail !== inviteEmail)
      throw createFieldError('inviteEmail', 'cannot be changed');
    if (stored?.status === 'removed') throw createApiError('member_removed');

    const identity = stored ?? { id, userId: null, displayName: '', organisation: '' };
    const status = stored?.status ?? 'invited';
    return saveMembership(call, { ...identity, ...body, inviteEmail, status });
  },

  removeMember(call) {
    saveMembership(call, { ...requireRow(call, 'member', ['admin']), status: 'removed' });
  },

  resendInvitation(call) {
    const { status, projectId } = requireRow(call, 'member', ['admin']);
    if (status === 'active') throw createApiError('duplicate_member');
    if (status === 'removed') throw createApiError('member_removed');
    if (call.state.project.get(projectId)?.archived) throw createApiError('project_archived');
  },
};
