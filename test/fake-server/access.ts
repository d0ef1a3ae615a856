import type { Account, Role } from '../../src/shared/domain/models';
import { createApiError } from './errors';
import type { Call } from './operations';

export function getCaller({ state, userId }: Call): Account {
  const user = state.user.get(userId);
  if (!user) throw createApiError('unauthenticated');
  return user;
}

export function getCallerName(call: Call): string {
  const { displayName, email } = getCaller(call);
  return displayName || email;
}

export function findRole({ state, userId }: Call, projectId: string): Role | undefined {
  return [...state.member.values()].find(
    member =>
      member.projectId === projectId && member.userId === userId && member.status === 'active',
  )?.role;
}

export function requireRole(call: Call, projectId: string, allowedRoles?: Role[]): Role {
  const role = findRole(call, projectId);
  if (!role) throw createApiError('not_found');
  if (allowedRoles && !allowedRoles.includes(role)) throw createApiError('forbidden');
  return role;
}

export function checkProjectWritable({ state }: Call, projectId: string): void {
  if (state.project.get(projectId)?.archived) throw createApiError('project_archived');
}
