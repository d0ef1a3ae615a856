import type { WorkItem } from '../../../src/shared/domain/models';
import { requireRole } from '../access';
import { createApiError, createFieldError } from '../errors';
import type { Call, Handlers } from '../operations';
import {
  checkStakeOrder,
  deleteRow,
  getNextVersion,
  listProjectRows,
  listRows,
  requireRow,
  saveRow,
} from '../rows';

function hasValidParent({ state }: Call, { level, parentId, projectId }: WorkItem): boolean {
  if (level === 'unit') return parentId === null;
  const parent = state.workItem.get(parentId ?? '');
  if (parent?.projectId !== projectId) return false;
  return parent.level === 'unit' || (parent.level === 'subunit' && level === 'item');
}

export const workItemHandlers: Handlers = {
  listWorkItems: call => listProjectRows(call, 'workItem'),

  saveWorkItem(call) {
    const { state, id, body } = call;
    checkStakeOrder(body.stakeFrom, body.stakeTo);
    requireRole(call, body.projectId, ['admin']);
    const stored = state.workItem.get(id);
    if (stored && stored.level !== body.level) throw createFieldError('level', 'cannot be changed');

    const workItem = { ...body, id, version: getNextVersion(call, 'workItem') };
    if (!hasValidParent(call, workItem))
      throw createFieldError('parentId', 'must refer to a higher level');
    return saveRow(call, 'workItem', workItem);
  },

  deleteWorkItem(call) {
    const workItem = requireRow(call, 'workItem', ['admin']);
    const { id, projectId } = workItem;
    const isInUse =
      listRows(call, 'workItem', projectId).some(child => child.parentId === id) ||
      listRows(call, 'record', projectId).some(record => record.workItemId === id);
    if (isInUse) throw createApiError('work_item_in_use');
    deleteRow(call, 'workItem', workItem);
  },
};
