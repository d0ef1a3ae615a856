import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { joinParts } from '../../../shared/domain/joinParts';
import type { WorkItem } from '../../../shared/domain/models';
import { IconTile, ListRow } from '../../../shared/ui';
import { RECORD_STATUS_STYLES } from '../../records';
import { getWorkItemPaths } from '../../work-items';
import {
  countApprovedRecords,
  getWorkItemProgress,
  type RecordCount,
} from '../domain/workItemProgress';
import { useWorkItemOpening } from '../hooks/useWorkItemOpening';
import { listRecordCounts } from '../infrastructure/recordCounts';
import { NOT_STARTED_STYLE } from './stepAppearance';

function describeProgress({ level }: WorkItem, counts: RecordCount[], t: TFunction): string {
  const progress = getWorkItemProgress(counts);
  if (!progress) return t('stakeMap.states.notStarted');
  if (progress.status === 'issued') return t('stakeMap.progress.instruction');
  // The furthest step of one part would read as that of the whole unit.
  if (progress.status === 'approved' && level !== 'item')
    return t('stakeMap.approvedRecordCount', { count: countApprovedRecords(counts) });
  return t(`stakeMap.progress.${progress.status}`, {
    type: t(`records.types.${progress.type}.name`),
  });
}

interface WorkItemProgressRowProps {
  workItem: WorkItem;
  /** For a list that mixes units, whose items may have the same name. */
  hasUnitName?: boolean;
}

export function WorkItemProgressRow({
  workItem,
  hasUnitName = false,
}: WorkItemProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const openWorkItem = useWorkItemOpening();
  const { id, name, parentId } = workItem;
  const { data } = useLocalQuery(['workItemProgress', id, parentId, hasUnitName], database => ({
    counts: listRecordCounts(database, workItem),
    unitName:
      hasUnitName && parentId
        ? getWorkItemPaths(database, [parentId]).get(parentId)?.[0]
        : undefined,
  }));
  const progress = getWorkItemProgress(data?.counts ?? []);
  const style = progress ? RECORD_STATUS_STYLES[progress.status] : NOT_STARTED_STYLE;
  return (
    <ListRow
      leading={<IconTile {...style} />}
      title={name}
      subtitle={data && joinParts(describeProgress(workItem, data.counts, t), data.unitName)}
      onPress={() => openWorkItem(id)}
    />
  );
}
