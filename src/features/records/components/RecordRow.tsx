import type { ReactElement, ReactNode } from 'react';

import type { QualityRecord } from '../../../shared/domain/models';
import { IconTile, ListRow } from '../../../shared/ui';
import { useRecordOpening } from '../hooks/useRecordOpening';
import { RECORD_TYPE_STYLES } from '../types/recordTypeStyles';

interface RecordRowProps {
  record: Pick<QualityRecord, 'id' | 'type' | 'title'>;
  subtitle?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Replaces opening the record's detail screen. */
  onPress?: () => void;
}

/** A compact record, for a ListCard or a CardSegment. */
export function RecordRow({ record, onPress, ...rowProps }: RecordRowProps): ReactElement {
  const openRecord = useRecordOpening();
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile {...RECORD_TYPE_STYLES[record.type]} />}
      title={record.title}
      onPress={onPress ?? (() => openRecord(record.id))}
    />
  );
}
