import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinParts } from '../../../../shared/domain/joinParts';
import type { RecordType } from '../../../../shared/domain/models';
import { Pill, PillRow } from '../../../../shared/ui';
import type { QueuePage } from '../../infrastructure/queueQueries';

/** A shorter queue fits on one screen. */
const MIN_RECORD_COUNT = 5;

interface TypeFilterProps {
  page: QueuePage;
  onSelect: (type: RecordType | null) => void;
}

export function TypeFilter({ page, onSelect }: TypeFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { typeCounts, totalCount, appliedType } = page;
  const isUseful =
    typeCounts.length > 1 && (totalCount >= MIN_RECORD_COUNT || appliedType !== null);
  if (!isUseful) return null;

  return (
    <PillRow>
      <Pill
        label={t('approvals.queue.all')}
        isSelected={appliedType === null}
        onPress={() => onSelect(null)}
      />
      {typeCounts.map(({ type, count }) => (
        <Pill
          key={type}
          label={joinParts(t(`records.types.${type}.name`), String(count))}
          isSelected={type === appliedType}
          onPress={() => onSelect(type)}
        />
      ))}
    </PillRow>
  );
}
