import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { WorkItem } from '../../../shared/domain/models';
import { ActionBar, Button, type ButtonAction, IconButton, useSheet } from '../../../shared/ui';
import { useRecordOpening } from '../../records';
import type { NextStep } from '../infrastructure/workItemPage';
import { NewRecordMenu } from './NewRecordMenu';

type OpenStatus = 'issued' | 'returned' | 'submitted' | 'replied';

interface NextStepBarProps {
  workItem: WorkItem;
  nextStep: NextStep;
}

function useNextStepAction({
  workItem: { id: workItemId, projectId },
  nextStep,
}: NextStepBarProps): ButtonAction {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openRecord = useRecordOpening();
  switch (nextStep.kind) {
    case 'act': {
      const { id, serialNo, status } = nextStep.record;
      return {
        label: t(`stakeMap.page.next.${status as OpenStatus}`, { serialNo }),
        onPress: () => openRecord(id),
      };
    }
    case 'draft':
      return {
        label: t('stakeMap.page.next.draft'),
        onPress: () => navigate('RecordEditor', { projectId, recordId: nextStep.recordId }),
      };
    case 'awaitFirstPiece':
      return {
        label: t('stakeMap.page.next.awaitFirstPiece'),
        onPress: () => openRecord(nextStep.recordId),
      };
    case 'create':
      return {
        label: t(`records.types.${nextStep.type}.newTitle`),
        onPress: () =>
          navigate('RecordEditor', { projectId, type: nextStep.type, preset: { workItemId } }),
      };
    case 'document':
      return {
        label: t('stakeMap.page.next.document'),
        onPress: () => navigate('QcDocument', { projectId, workItemId }),
      };
    case 'edit':
      return {
        label: t('stakeMap.page.next.edit'),
        onPress: () => navigate('WorkItemEditor', { projectId, workItemId }),
      };
  }
}

export function NextStepBar(props: NextStepBarProps): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const action = useNextStepAction(props);
  const menu = useSheet();
  const canAddRecords = project.role !== 'admin' && !project.archived && !props.workItem.archived;
  return (
    <ActionBar>
      {canAddRecords && (
        <IconButton
          isOutlined
          icon={Plus}
          label={t('stakeMap.page.newRecord')}
          onPress={menu.open}
        />
      )}
      <Button icon={ArrowRight} {...action} className="flex-1" />
      <NewRecordMenu
        sheet={menu}
        title={t('stakeMap.page.newRecord')}
        preset={{ workItemId: props.workItem.id }}
      />
    </ActionBar>
  );
}
