import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { formatRelativeDay } from '../../../shared/i18n/dateFormats';
import { IconTile, ListCard, ListRow, OUTBOX_STATE_STYLES, Text } from '../../../shared/ui';
import { getStatusLabel } from '../domain/recordLabels';
import { findLinkedRecord } from '../infrastructure/recordLinks';
import { RecordRow } from './RecordRow';
import { RECORD_STATUS_STYLES } from './RecordStatusChip';

interface RecordLinkCardProps {
  recordId: string;
  /** How the record relates to the one on screen, such as "Approved sample". */
  label?: string;
}

export const RecordLinkCard = memo(function RecordLinkCard({
  recordId,
  label,
}: RecordLinkCardProps): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { data: record } = useLocalQuery(['linkedRecord', recordId], database =>
    findLinkedRecord(database, recordId),
  );

  if (record === undefined) return null;
  if (record === null) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon={CloudOff} tone="gray" />}
          title={t('records.link.unavailable')}
          subtitle={label}
        />
      </ListCard>
    );
  }

  const { outboxState } = record;
  const status = outboxState
    ? { ...OUTBOX_STATE_STYLES[outboxState], label: t(`sync.states.${outboxState}`) }
    : { ...RECORD_STATUS_STYLES[record.status], label: getStatusLabel(record.type, record.status) };
  const summaryText =
    record.signatureCount > 0
      ? t('briefing.signedCount', { signedCount: record.signatureCount })
      : formatRelativeDay(record.occurredAt, nowMs);
  return (
    <ListCard>
      <RecordRow
        record={{ ...record, title: label ?? record.title }}
        subtitle={
          <>
            {record.serialNo !== null && (
              <>
                <Text variant="mono">{record.serialNo}</Text>
                {' · '}
              </>
            )}
            {label ? record.title : summaryText}
          </>
        }
        status={label && record.status === 'approved' ? undefined : status}
      />
    </ListCard>
  );
});
