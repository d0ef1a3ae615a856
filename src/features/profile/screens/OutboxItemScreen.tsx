import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { MissingCopyLayout } from '../components/MissingCopyLayout';
import { OutboxItemView } from '../components/OutboxItemView';
import { findOutboxItemDetails } from '../infrastructure/outboxQueries';

export function OutboxItemScreen({ route }: MainScreenProps<'OutboxItem'>): ReactElement {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const query = useLocalQuery(['outboxItemDetails', itemId], database =>
    findOutboxItemDetails(database, itemId),
  );
  if (query.data) return <OutboxItemView {...query.data} />;
  return (
    <MissingCopyLayout
      query={query}
      title={t('profile.item.uploadedTitle')}
      hint={t('profile.item.uploadedHint')}
    />
  );
}
