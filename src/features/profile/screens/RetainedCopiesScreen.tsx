import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  Banner,
  CardSegment,
  EmptyView,
  GAP,
  ListRow,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenList,
} from '../../../shared/ui';
import { EntityTile } from '../components/EntityTile';
import { getCopyLabel, getCopyTitle, type RetainedCopy } from '../domain/retainedCopy';
import { listRetainedCopies } from '../infrastructure/retainedCopies';

const PAGE_SIZE = 30;

export function RetainedCopiesScreen({
  navigation,
}: MainScreenProps<'RetainedCopies'>): ReactElement {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ['retainedCopies', limit],
    database => listRetainedCopies(database, limit),
    {
      shouldKeepPreviousData: true,
    },
  );

  const renderList = (copies: RetainedCopy[]): ReactElement => (
    <ScreenList
      hasGaps={false}
      data={copies}
      keyExtractor={copy => copy.id}
      onEndReached={() => setLimit(copies.length + PAGE_SIZE)}
      ListHeaderComponentStyle={{ paddingBottom: GAP }}
      ListHeaderComponent={
        <Banner
          icon={DatabaseBackup}
          tone="amber"
          title={t('profile.retained.cause')}
          message={t('profile.retained.advice')}
        />
      }
      renderItem={({ item: copy, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === copies.length - 1}>
          <ListRow
            leading={
              <EntityTile
                entity={copy.entity}
                recordType={copy.entity === 'record' ? copy.data.type : null}
              />
            }
            title={getCopyTitle(copy)}
            subtitle={getCopyLabel(copy)}
            onPress={() => navigation.navigate('RetainedCopy', { copyId: copy.id })}
          />
        </CardSegment>
      )}
    />
  );
  const emptyView = (
    <EmptyView
      icon={DatabaseBackup}
      tone="green"
      title={t('profile.retained.emptyTitle')}
      hint={t('profile.retained.emptyHint')}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('profile.retained.title')} />
      <QueryView query={query}>
        {copies => (copies.length > 0 ? renderList(copies) : emptyView)}
      </QueryView>
    </Screen>
  );
}
