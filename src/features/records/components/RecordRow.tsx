import type { ReactElement, ReactNode } from 'react';

import type { QualityRecord } from '../../../shared/domain/models';
import {
  Chip,
  Icon,
  IconTile,
  type IconSource,
  ListRow,
  Text,
  type Tone,
  useWindowLayout,
} from '../../../shared/ui';
import { useRecordOpening } from '../hooks/useRecordOpening';
import { RECORD_TYPE_STYLES } from '../types/recordTypeStyles';

interface RecordRowProps {
  record: Pick<QualityRecord, 'id' | 'type' | 'title'>;
  subtitle?: ReactNode;
  /** A chip, or the start of the subtitle where a chip would leave no width for the title. */
  status?: { icon: IconSource; tone: Tone; label: string };
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Replaces opening the record's detail screen. */
  onPress?: () => void;
}

/** A compact record, for a ListCard or a CardSegment. */
export function RecordRow({
  record,
  subtitle,
  status,
  trailing,
  onPress,
}: RecordRowProps): ReactElement {
  const openRecord = useRecordOpening();
  const { isNarrow } = useWindowLayout();
  const rowProps = {
    leading: <IconTile {...RECORD_TYPE_STYLES[record.type]} />,
    title: record.title,
    onPress: onPress ?? (() => openRecord(record.id)),
  };

  if (!status) return <ListRow {...rowProps} subtitle={subtitle} trailing={trailing} />;
  if (!isNarrow)
    return <ListRow {...rowProps} subtitle={subtitle} trailing={<Chip {...status} />} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={
        <>
          <Text variant="secondary" color={status.tone}>{`${status.label} · `}</Text>
          {subtitle}
        </>
      }
      trailing={<Icon icon={status.icon} size={18} color={status.tone} />}
    />
  );
}
