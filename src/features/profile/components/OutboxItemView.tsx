import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { useUploadProgress } from '../../../shared/application/useUploadProgress';
import { getOperationFiles } from '../../../shared/infrastructure/outbox/operations';
import { ActionBar, Button } from '../../../shared/ui';
import { getOperationLabel } from '../domain/labels';
import { listOutboxActions, type OutboxAction } from '../domain/outboxActions';
import { useOutboxAction } from '../hooks/useOutboxAction';
import type { OutboxItemDetails } from '../infrastructure/outboxQueries';
import { LocalCopyLayout } from './LocalCopyLayout';
import { OutboxItemNotice } from './OutboxItemNotice';

const ACTION_ICONS = {
  correct: Pencil,
  merge: Merge,
  openRecord: FileText,
  recover: FilePen,
  reload: RefreshCw,
  retry: RefreshCw,
};

export function OutboxItemView({ item, project, text }: OutboxItemDetails): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runningAction, runAction } = useOutboxAction(item);
  const isUploading = useUploadProgress(item.id) !== null;
  const isSessionExpired = useSyncStatus('isSessionExpired');
  const actions = listOutboxActions(item, project);

  const pressAction = (action: OutboxAction): void => {
    runAction(action);
    if (action === 'retry' && isSessionExpired) navigation.navigate('Reauthentication');
  };
  const buttons = actions
    .filter(action => action !== 'discard')
    .map((action, index) => (
      <Button
        key={action}
        variant={index === 0 ? 'primary' : 'secondary'}
        icon={index === 0 ? ACTION_ICONS[action] : undefined}
        label={t(action === 'merge' ? 'log.merge.action' : `profile.actions.${action}`)}
        isLoading={action === runningAction}
        isDisabled={isUploading}
        onPress={() => pressAction(action)}
        className="grow"
      />
    ))
    .reverse();

  return (
    <LocalCopyLayout
      projectId={item.projectId}
      label={getOperationLabel(item.payload)}
      title={item.title}
      savedAt={item.createdAt}
      notice={<OutboxItemNotice item={item} />}
      text={text}
      files={getOperationFiles(item.payload)}
      onDiscard={actions.includes('discard') ? () => runAction('discard') : undefined}
      footer={buttons.length > 0 && <ActionBar>{buttons}</ActionBar>}
    />
  );
}
