import type { PropsWithChildren, ReactElement } from 'react';

import { ListCard, ShowMoreButton } from '../../../shared/ui';
import type { ExpandableOutboxPage } from '../hooks/useOutboxPage';
import { OutboxRow } from './OutboxRow';

/** `children` are further rows. */
export function OutboxCard({
  page,
  children,
}: PropsWithChildren<{ page: ExpandableOutboxPage }>): ReactElement {
  return (
    <ListCard>
      {page.items.map(item => (
        <OutboxRow key={item.id} item={item} />
      ))}
      {page.totalCount > page.items.length && (
        <ShowMoreButton hiddenCount={page.totalCount - page.items.length} onPress={page.showMore} />
      )}
      {children}
    </ListCard>
  );
}
