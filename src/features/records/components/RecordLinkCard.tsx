import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { formatRelativeDay } from '../../../shared/i18n/dateFormats';
import { IconTile, ListCard, ListRow, Text } from '../../../shared/ui';
import { findLinkedRecord } from '../infrastructure/recordLinks';
import { RecordRow } from './RecordRow';
import { RecordStatusChip } from './RecordStatusChip';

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
        trailing={
          label && record.status === 'approved' ? undefined : (
            <RecordStatusChip
              type={record.type}
              status={record.status}
              outboxState={record.outboxState}
            />
          )
        }
      />
    </ListCard>
  );
});
