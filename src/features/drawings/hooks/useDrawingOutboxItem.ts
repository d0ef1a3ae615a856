import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { listOutboxItems } from '../../../shared/infrastructure/outbox/outboxStore';

export function useDrawingOutboxItem(drawingId: string): OutboxItem | null {
  const { data: item = null } = useLocalQuery(
    ['drawingOutboxItem', drawingId],
    database => listOutboxItems(database, { entityId: drawingId })[0] ?? null,
  );
  return item;
}
