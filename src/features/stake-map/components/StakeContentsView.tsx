import Milestone from 'lucide-react-native/icons/milestone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../../shared/application/useNow';
import { IconTile, ListCard, ListRow, PagedListCard, Section } from '../../../shared/ui';
import { RecordSummaryRow } from '../../records';
import type { RouteCursor } from '../domain/routeCursor';
import { formatLineStake, type RouteLine } from '../domain/routeLines';
import type { StakeContents } from '../infrastructure/stakeQueries';
import { SettledRecords } from './SettledRecords';
import { WorkItemProgressRow } from './WorkItemProgressRow';

interface StakeContentsViewProps {
  line: RouteLine;
  cursor: RouteCursor;
  contents: StakeContents;
}

/** What lies under the cursor: open records, work items and earlier records. */
export function StakeContentsView({
  line,
  cursor,
  contents,
}: StakeContentsViewProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { openRecords, workItems } = contents;
  const stake = formatLineStake(line, cursor.meters);
  const isExact = cursor.fromMeters === cursor.toMeters;
  return (
    <>
      {openRecords.length > 0 && (
        <Section title={t('stakeMap.stake.open', { count: openRecords.length })}>
          <PagedListCard
            items={openRecords}
            renderItem={record => (
              <RecordSummaryRow key={record.id} record={record} nowMs={nowMs} />
            )}
          />
        </Section>
      )}
      <Section title={t(isExact ? 'stakeMap.stake.at' : 'stakeMap.stake.near', { stake })}>
        {workItems.length > 0 ? (
          <PagedListCard
            items={workItems}
            renderItem={workItem => (
              <WorkItemProgressRow key={workItem.id} hasUnitName={!line.ramp} workItem={workItem} />
            )}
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
      <SettledRecords key={stake} line={line} range={cursor} nowMs={nowMs} />
    </>
  );
}
