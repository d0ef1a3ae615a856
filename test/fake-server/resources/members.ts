import type { Account, Member } from '../../../src/shared/domain/models';
import { checkProjectWritable, requireRole } from '../access';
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
    isInvitationUndeliverable: false,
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

/** Stands in for the mail job, whose outcome follows the response and travels in the feed. */
function sendInvitationMail(call: Call, member: Member): void {
  const isInvitationUndeliverable = call.state.isUndeliverableByEmail.has(member.inviteEmail);
  if (isInvitationUndeliverable !== member.isInvitationUndeliverable)
    publishRow(call, 'member', { ...member, isInvitationUndeliverable });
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
    if (stored) return saveMembership(call, { ...stored, role: body.role });

    const invitation = saveMembership(call, {
      ...body,
      id,
      inviteEmail,
      status: 'invited',
      userId: null,
      displayName: '',
      organisation: '',
      isInvitationUndeliverable: false,
    });
    sendInvitationMail(call, invitation);
    return invitation;
  },

  removeMember(call) {
    const member = requireRow(call, 'member', ['admin']);
    saveMembership(call, { ...member, status: 'removed', isInvitationUndeliverable: false });
  },

  resendInvitation(call) {
    const member = requireRow(call, 'member', ['admin']);
    if (member.status === 'active') throw createApiError('duplicate_member');
    if (member.status === 'removed') throw createApiError('member_removed');
    checkProjectWritable(call, member.projectId);
    sendInvitationMail(call, member);
  },
};
