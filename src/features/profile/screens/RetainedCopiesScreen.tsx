import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useWorkspace } from '../../../shared/application/workspaceContext';
import { formatFullDateTime } from '../../../shared/i18n/dateFormats';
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
  Text,
} from '../../../shared/ui';
import { EntityTile } from '../components/EntityTile';
import { getCopyLabel, getCopySavedAt, getCopyTitle } from '../domain/retainedCopy';
import {
  acknowledgeRetainedCopies,
  listRetainedCopies,
  type RetainedCopyDetails,
} from '../infrastructure/retainedCopies';

const PAGE_SIZE = 30;
const STATUS_COLORS = {
  ownRecord: 'amber',
  ownReply: 'amber',
  ownLogEntry: 'amber',
  drafted: 'amber',
  queued: 'muted-foreground',
  reentered: 'green',
  outdated: 'muted-foreground',
  missing: 'muted-foreground',
} as const;

export function RetainedCopiesScreen({
  navigation,
}: MainScreenProps<'RetainedCopies'>): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLocalQuery(
    ['retainedCopies', limit],
    () => listRetainedCopies(workspace, limit),
    { shouldKeepPreviousData: true },
  );
  useEffect(() => acknowledgeRetainedCopies(workspace), [workspace]);

  const renderList = (copies: RetainedCopyDetails[]): ReactElement => (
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
            subtitle={
              <>
                <Text variant="secondary" color={STATUS_COLORS[copy.status]}>
                  {t(`profile.retained.statuses.${copy.status}`)}
                </Text>
                {`\n${getCopyLabel(copy)}\n${formatFullDateTime(getCopySavedAt(copy))}`}
              </>
            }
            subtitleLineCount={4}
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
