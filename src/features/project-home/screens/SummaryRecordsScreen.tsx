import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../shared/application/useNow';
import { useRefresh } from '../../../shared/application/useRefresh';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import {
  EmptyView,
  Pill,
  PillRow,
  QueryView,
  Screen,
  ScreenHeader,
  ScreenList,
  SyncBanner,
} from '../../../shared/ui';
import { DownloadGate } from '../../projects';
import { RecordCard, useRecordOpening } from '../../records';
import { useSelectedRecords } from '../hooks/useSelectedRecords';
import type { RecordSelection } from '../infrastructure/summaryQueries';

const PASS_RATE_SELECTIONS = ['passedFirstTime', 'notPassedFirstTime'] as const;

/** Lists the records that a figure on Home counts. */
export function SummaryRecordsScreen({ route }: MainScreenProps<'SummaryRecords'>): ReactElement {
  const { t } = useTranslation();
  const { figure } = route.params;
  const nowMs = useNow();
  const refresh = useRefresh();
  const openRecord = useRecordOpening();
  const [selection, setSelection] = useState<RecordSelection>(figure);
  const { query, loadNextPage } = useSelectedRecords(selection, nowMs);
  const totalCount = query.data?.totalCount ?? 0;

  return (
    <Screen>
      <ScreenHeader
        title={t(`home.summary.${selection}`)}
        subtitle={totalCount > 0 && t('home.summary.recordCount', { count: totalCount })}
      />
      <SyncBanner />
      {figure === 'passedFirstTime' && (
        <PillRow>
          {PASS_RATE_SELECTIONS.map(option => (
            <Pill
              key={option}
              label={t(`home.summary.${option}`)}
              isSelected={option === selection}
              onPress={() => setSelection(option)}
            />
          ))}
        </PillRow>
      )}
      <QueryView query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <DownloadGate>
              <EmptyView
                icon={selection === 'overdue' ? AlarmClockCheck : BadgeCheck}
                tone="green"
                title={t(`home.summary.empty.${selection}.title`)}
                hint={t(`home.summary.empty.${selection}.hint`)}
              />
            </DownloadGate>
          ) : (
            <ScreenList
              key={selection}
              data={entries}
              keyExtractor={entry => entry.id}
              onRefresh={refresh}
              onEndReached={loadNextPage}
              renderItem={({ item }) => (
                <RecordCard entry={item} nowMs={nowMs} onPress={() => openRecord(item.id)} />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
