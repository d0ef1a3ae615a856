import type { TFunction } from 'i18next';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { joinParts } from '../../../shared/domain/joinParts';
import type { WorkItem } from '../../../shared/domain/models';
import { IconTile, ListRow } from '../../../shared/ui';
import { RECORD_STATUS_STYLES } from '../../records';
import { getWorkItemPaths } from '../../work-items';
import { getWorkItemProgress, type WorkItemProgress } from '../domain/workItemProgress';
import { useWorkItemOpening } from '../hooks/useWorkItemOpening';
import { listRecordCounts } from '../infrastructure/stakeQueries';

export const NOT_STARTED_STYLE = { icon: CircleDashed, tone: 'gray' } as const;

function describeProgress(progress: WorkItemProgress | null, t: TFunction): string {
  if (!progress) return t('stakeMap.states.notStarted');
  if (progress.status === 'issued') return t('stakeMap.progress.instruction');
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
    progress: getWorkItemProgress(listRecordCounts(database, workItem)),
    unitName:
      hasUnitName && parentId
        ? getWorkItemPaths(database, [parentId]).get(parentId)?.[0]
        : undefined,
  }));
  const style = data?.progress ? RECORD_STATUS_STYLES[data.progress.status] : NOT_STARTED_STYLE;
  return (
    <ListRow
      leading={<IconTile {...style} />}
      title={name}
      subtitle={data && joinParts(describeProgress(data.progress, t), data.unitName)}
      onPress={() => openWorkItem(id)}
    />
  );
}
