import type { Member, Role } from '../../../shared/domain/models';
import type { WithOutboxState } from '../../../shared/infrastructure/outbox/applyQueuedWrites';

export type LocalMember = WithOutboxState<Member>;

export const ROLES = ['contractor', 'supervisor', 'admin'] as const satisfies Role[];

/** A member has no name before the first sign-in. */
export function getMemberName(member: Member): string {
  return member.displayName || member.inviteEmail;
}

function isActiveAdmin(member: Member): boolean {
  return member.role === 'admin' && member.status === 'active';
}

/** A project always keeps one admin. An invited admin does not count before signing in. */
export function isLastAdmin(member: Member, members: Member[]): boolean {
  return isActiveAdmin(member) && members.filter(isActiveAdmin).length === 1;
}

export function getRemovalKind(member: Member, userId: string): 'invitation' | 'self' | 'member' {
  if (member.status === 'invited') return 'invitation';
  return member.userId === userId ? 'self' : 'member';
}
