import type { ApiSchemas, Change, Role } from '../../../src/shared/domain/models';
import { requireRole } from '../access';
import type { Call, Handlers } from '../operations';
import { selectPage } from '../rows';
import { canReadRecord } from './records';

/** A cursor has the form `<role>:<nonce>`. */
function getResetReason({ state, query }: Call, role: Role): ApiSchemas['ChangePage']['reset'] {
  if (!query.cursor) return null;
  const [cursorRole, nonce = ''] = query.cursor.split(':');
  if (!state.changeByNonce.has(nonce)) return 'server_restored';
  return cursorRole === role ? null : 'role_changed';
}

/** Returns one entry per entity, at the position of its latest change. */
function listEntriesAfter({ state, id: projectId }: Call, role: Role, startCursor: string) {
  const entryById = new Map<string, { cursor: string; change: Change }>();
  for (const [nonce, { entity, id, ...row }] of state.changeByNonce) {
    if (row.projectId !== projectId) continue;
    const cursor = `${role}:${nonce}`;
    entryById.delete(id);
    entryById.set(id, {
      cursor,
      change: { entity, id, data: state[entity].get(id) ?? null } as Change,
    });
    if (cursor === startCursor) entryById.clear();
  }
  return [...entryById.values()];
}

function canReadChange(call: Call, role: Role, change: Change): boolean {
  if (change.entity === 'record' && change.data) return canReadRecord(call, change.data);
  return change.entity !== 'logEntry' || role !== 'contractor';
}

export const changeHandlers: Handlers = {
  listChanges(call) {
    if (call.query.cursor && !call.state.project.has(call.id)) {
      return {
        items: [],
        nextCursor: '',
        hasMore: false,
        remainingCount: 0,
        reset: 'server_restored',
      };
    }
    const role = requireRole(call, call.id);
    const reset = getResetReason(call, role);
    const startCursor = reset ? '' : (call.query.cursor ?? '');
    const entries = listEntriesAfter(call, role, startCursor);
    const pageEntries = selectPage({ ...call, query: { limit: call.query.limit } }, entries).items;
    return {
      items: pageEntries
        .map(entry => entry.change)
        .filter(change => canReadChange(call, role, change)),
      nextCursor: pageEntries.at(-1)?.cursor ?? startCursor,
      hasMore: pageEntries.length < entries.length,
      remainingCount: entries.length - pageEntries.length,
      reset,
    };
  },
};
