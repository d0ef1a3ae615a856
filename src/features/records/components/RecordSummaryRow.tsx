import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCompactStake } from '../../../shared/domain/stakes';
import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import { Text } from '../../../shared/ui';
import { getStatusLabel } from '../domain/recordLabels';
import { isOverdue } from '../domain/recordTimes';
import { RecordRow } from './RecordRow';
import { OVERDUE_STYLE, RECORD_STATUS_STYLES } from './RecordStatusChip';

interface RecordSummaryRowProps {
  record: RecordSummary;
  nowMs: number;
}

/** A RecordRow with the serial number, stake and status, for lists that mix types. */
export function RecordSummaryRow({ record, nowMs }: RecordSummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const status = isOverdue(record, nowMs)
    ? { ...OVERDUE_STYLE, label: t('records.overdue') }
    : { ...RECORD_STATUS_STYLES[record.status], label: getStatusLabel(record.type, record.status) };
  return (
    <RecordRow
      record={record}
      subtitle={
        <>
          <Text variant="mono">{record.serialNo}</Text> ·{' '}
          <Text variant="mono">{formatCompactStake(record.fromMeters, record.alignment)}</Text>
        </>
      }
      status={status}
    />
  );
}
