import type { Member } from '../../../shared/domain/models';
import type { OutboxRequest } from '../../../shared/infrastructure/outbox/outboxStore';
import { getMemberName } from '../domain/memberRules';

export function createBlankInvitation(id: string, projectId: string): Member {
  return {
    id,
    projectId,
    userId: null,
    inviteEmail: '',
    role: 'contractor',
    status: 'invited',
    displayName: '',
    organisation: '',
  };
}

export function createMemberRequest(member: Member): OutboxRequest {
  return {
    projectId: member.projectId,
    entityId: member.id,
    title: getMemberName(member),
    payload: { kind: 'put', entity: 'member', data: member },
  };
}

export function createMemberRemoval(member: Member): OutboxRequest {
  return { ...createMemberRequest(member), payload: { kind: 'delete', entity: 'member' } };
}
