import type { LocalDatabase } from '../database/LocalDatabase';
import type { OutboxState, ResourceByEntity, ResourceEntity } from './operations';
import { listOutboxItems, UNSETTLED_STATES } from './outboxStore';

/** `outboxState` is absent when the server has everything that the user wrote. */
export type WithOutboxState<Resource> = Resource & { outboxState?: OutboxState };

/**
 * Returns the server copies as they will be once the user's queued writes are confirmed. New
 * resources come last. A conflicting write or a refused deletion only marks the server copy.
 */
export function applyQueuedWrites<Entity extends ResourceEntity>(
  database: LocalDatabase,
  filter: { entity: Entity; projectId?: string; entityId?: string },
  serverCopies: ResourceByEntity[Entity][],
): WithOutboxState<ResourceByEntity[Entity]>[] {
  type Resource = WithOutboxState<ResourceByEntity[Entity]>;
  const items = listOutboxItems(database, { ...filter, states: UNSETTLED_STATES });
  if (items.length === 0) return serverCopies;

  const resourcesById = new Map<string, Resource>(serverCopies.map(copy => [copy.id, copy]));
  for (const { entityId, payload, state } of items) {
    const current = resourcesById.get(entityId);
    if (payload.kind === 'put' && state !== 'conflict') {
      const nextVersion = 'version' in payload.data && { version: payload.data.version + 1 };
      resourcesById.set(entityId, {
        ...(payload.data as Resource),
        ...nextVersion,
        outboxState: state,
      });
    } else if (payload.kind === 'delete' && state === 'pending') {
      resourcesById.delete(entityId);
    } else if (current) {
      resourcesById.set(entityId, { ...current, outboxState: state });
    }
  }
  return [...resourcesById.values()];
}
