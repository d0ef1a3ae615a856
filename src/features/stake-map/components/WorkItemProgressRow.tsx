import type { TFunction } from 'i18next';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import type { WorkItem } from '../../../shared/domain/models';
import { IconTile, ListRow } from '../../../shared/ui';
import { RECORD_STATUS_STYLES } from '../../records';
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

export function WorkItemProgressRow({ workItem }: { workItem: WorkItem }): ReactElement {
  const { t } = useTranslation();
  const openWorkItem = useWorkItemOpening();
  const { data: progress } = useLocalQuery(['workItemProgress', workItem.id], database =>
    getWorkItemProgress(listRecordCounts(database, workItem)),
  );
  return (
    <ListRow
      leading={
        <IconTile {...(progress ? RECORD_STATUS_STYLES[progress.status] : NOT_STARTED_STYLE)} />
      }
      title={workItem.name}
      subtitle={progress !== undefined && describeProgress(progress, t)}
      onPress={() => openWorkItem(workItem.id)}
    />
  );
}
