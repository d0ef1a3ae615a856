import type { ReactElement } from 'react';

import { formatStake } from '../../../shared/domain/stakes';
import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import { Text } from '../../../shared/ui';
import { isOverdue } from '../domain/recordTimes';
import { RecordRow } from './RecordRow';
import { OverdueChip, RecordStatusChip } from './RecordStatusChip';

/** A RecordRow with the serial number, stake and status, for lists that mix types. */
export function RecordSummaryRow({
  record,
  nowMs,
}: {
  record: RecordSummary;
  nowMs: number;
}): ReactElement {
  return (
    <RecordRow
      record={record}
      subtitle={
        <>
          <Text variant="mono">{record.serialNo}</Text> ·{' '}
          <Text variant="mono">{formatStake(record.fromMeters, record.alignment)}</Text>
        </>
      }
      trailing={
        isOverdue(record, nowMs) ? (
          <OverdueChip />
        ) : (
          <RecordStatusChip type={record.type} status={record.status} />
        )
      }
    />
  );
}
