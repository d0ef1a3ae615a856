import { randomUUID } from 'node:crypto';

import { findRole, getCaller, requireRole } from '../access';
import { createApiError } from '../errors';
import type { Handlers } from '../operations';
import { checkStakeOrder, getNextVersion } from '../rows';
import { activateInvitations, activateMember } from './members';

export const projectHandlers: Handlers = {
  listProjects(call) {
    activateInvitations(call, getCaller(call));
    const items = [...call.state.project.values()].flatMap(project => {
      const role = findRole(call, project.id);
      return role ? [{ ...project, role }] : [];
    });
    return { items, nextCursor: null };
  },

  saveProject(call) {
    const { state, id, body } = call;
    checkStakeOrder(body.startStake, body.endStake, 'endStake');
    const caller = getCaller(call);
    const stored = state.project.get(id);
    if (stored) requireRole(call, id, ['admin']);
    else if (!caller.canCreateProjects) throw createApiError('forbidden');

    const version = getNextVersion(call, 'project');
    const isCodeTaken = [...state.project.values()].some(
      other => other.id !== id && other.code.toLowerCase() === body.code.toLowerCase(),
    );
    if (isCodeTaken) throw createApiError('duplicate_project_code');
    if (stored?.archived && body.archived) throw createApiError('project_archived');

    const project = { ...body, id, version, createdBy: stored?.createdBy ?? caller.id };
    state.project.set(id, project);
    if (!stored) activateMember(call, { id: randomUUID(), projectId: id, role: 'admin' }, caller);
    return { ...project, role: 'admin' };
  },
};
