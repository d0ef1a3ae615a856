import { t } from 'i18next';

import { UserFacingError } from '../../../shared/i18n/describeError';
import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import type { Workspace } from '../../../shared/infrastructure/openWorkspace';
import {
  deleteOutboxItem,
  findOutboxItem,
  listOutboxItems,
  markRefused,
} from '../../../shared/infrastructure/outbox/outboxStore';
import { discardSubmission } from '../../records';
import { hasRepeatedServerErrors } from '../domain/outboxActions';

/**
 * Returns the item in a state in which it is not sent again. Throws if its outcome is unknown, since
 * an attempt may have started after the screen read it.
 */
export function stopSendingItem({ database, statusStore }: Workspace, itemId: string): OutboxItem {
  const item = findOutboxItem(database, itemId);
  if (item && item.state !== 'pending') return item;
  if (!item || !hasRepeatedServerErrors(item) || statusStore.findUpload(itemId)) {
    throw new UserFacingError(t('profile.item.beingSent'));
  }
  markRefused(database, item, 'failed', { code: 'internal_error' });
  return { ...item, state: 'failed' };
}

/** Later refused writes of the entity go too: their `version` presumes that this one was applied. */
export function discardItem(workspace: Workspace, itemId: string): void {
  const item = stopSendingItem(workspace, itemId);
  if (item.payload.kind === 'submit') {
    discardSubmission(workspace, item);
    return;
  }
  workspace.database.transaction(transaction => {
    const dependentItems = listOutboxItems(transaction, {
      entityId: item.entityId,
      states: ['failed'],
    }).filter(({ sequence }) => item.state === 'failed' && sequence > item.sequence);
    for (const { id } of [item, ...dependentItems]) deleteOutboxItem(transaction, id);
  });
  workspace.notifyDataChanged();
}
