import { useNavigation } from '@react-navigation/native';
import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import { IconTile, ListCard, ListRow, PagedListCard, Section } from '../../../shared/ui';
import { RecordSummaryRow } from '../../records';
import {
  formatLineStake,
  getCursorRange,
  type RouteCursor,
  type RouteLine,
} from '../domain/routeLines';
import { getStakeContents } from '../infrastructure/stakeQueries';
import { WorkItemProgressRow } from './WorkItemProgressRow';

/** What lies under the cursor: open records, work items and earlier records. */
export function StakeContentsView({
  line,
  cursor,
}: {
  line: RouteLine;
  cursor: RouteCursor;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const { data } = useLocalQuery(
    ['stakeContents', line, cursor],
    database => getStakeContents(database, line, getCursorRange(cursor)),
    { shouldKeepPreviousData: true },
  );
  if (!data) return null;

  const { openRecords, settledRecords, workItems } = data;
  const stake = formatLineStake(line, cursor.meters);
  const renderRecord = (record: RecordSummary): ReactElement => (
    <RecordSummaryRow key={record.id} record={record} nowMs={nowMs} />
  );
  const openSearch = (): void =>
    navigation.navigate('Search', { projectId: line.projectId, searchText: stake });
  return (
    <>
      {openRecords.length > 0 && (
        <Section title={t('stakeMap.stake.open', { count: openRecords.length })}>
          <PagedListCard items={openRecords} renderItem={renderRecord} />
        </Section>
      )}
      <Section
        title={t(cursor.toleranceMeters === 0 ? 'stakeMap.stake.at' : 'stakeMap.stake.near', {
          stake,
        })}
      >
        {workItems.length > 0 ? (
          <PagedListCard
            items={workItems}
            renderItem={workItem => <WorkItemProgressRow key={workItem.id} workItem={workItem} />}
          />
        ) : (
          <ListCard>
            <ListRow
              leading={<IconTile icon={Milestone} tone="gray" />}
              title={t('stakeMap.stake.emptyTitle')}
              subtitle={t('stakeMap.stake.emptyHint')}
            />
          </ListCard>
        )}
      </Section>
      {settledRecords.length > 0 && (
        <Section
          title={t('stakeMap.stake.settled')}
          action={{ label: t('stakeMap.stake.seeAll'), onPress: openSearch }}
        >
          <ListCard>{settledRecords.map(renderRecord)}</ListCard>
        </Section>
      )}
    </>
  );
}
