import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Section, ShowMoreButton } from '../../../shared/ui';
import { RecordSummaryRow } from '../../records';
import type { RouteLine } from '../domain/routeLines';
import type { MeterRange } from '../domain/stripSegments';
import { useQueuedQuery } from '../hooks/useQueuedQuery';
import { getSettledRecords } from '../infrastructure/stakeQueries';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

interface SettledRecordsProps {
  line: RouteLine;
  range: MeterRange;
  nowMs: number;
}

export function SettledRecords({ line, range, nowMs }: SettledRecordsProps): ReactElement | null {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const { data } = useQueuedQuery(
    ['settledRecords', line, range, limit],
    database => getSettledRecords(database, line, range, limit),
    { shouldKeepPreviousData: true },
  );
  if (!data || data.totalCount === 0) return null;

  const hiddenCount = data.totalCount - data.records.length;
  return (
    <Section title={t('stakeMap.stake.settled')}>
      <ListCard>
        {data.records.map(record => (
          <RecordSummaryRow key={record.id} record={record} nowMs={nowMs} />
        ))}
        {hiddenCount > 0 && (
          <ShowMoreButton hiddenCount={hiddenCount} onPress={() => setLimit(limit + PAGE_SIZE)} />
        )}
      </ListCard>
    </Section>
  );
}
