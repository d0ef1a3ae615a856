import { type ReactElement, useState } from 'react';

import { ShowMoreButton } from '../buttons/ShowMoreButton';
import { ListCard } from './Card';

const PAGE_SIZE = 12;

interface PagedListCardProps<Item> {
  items: Item[];
  /** Returns a row with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** A ListCard inside a scroll view that mounts a long list one page at a time. */
export function PagedListCard<Item>({ items, renderItem }: PagedListCardProps<Item>): ReactElement {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <ListCard>
      {items.slice(0, limit).map(renderItem)}
      {items.length > limit && (
        <ShowMoreButton
          hiddenCount={items.length - limit}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
