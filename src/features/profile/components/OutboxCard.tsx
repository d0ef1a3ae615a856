import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, TextButton } from '../../../shared/ui';
import type { ExpandableOutboxPage } from '../hooks/useOutboxPage';
import { OutboxRow } from './OutboxRow';

/** `children` are further rows. */
export function OutboxCard({
  page,
  children,
}: PropsWithChildren<{ page: ExpandableOutboxPage }>): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {page.items.map(item => (
        <OutboxRow key={item.id} item={item} />
      ))}
      {page.totalCount > page.items.length && (
        <TextButton label={t('profile.queue.showMore')} onPress={page.showMore} />
      )}
      {children}
    </ListCard>
  );
}
