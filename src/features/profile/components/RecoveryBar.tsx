import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../../shared/application/workspaceContext';
import type { MainScreenProps } from '../../../shared/navigation/routes';
import { ActionBar, Button, type ButtonAction, useToast } from '../../../shared/ui';
import {
  recoverLostRecord,
  recoverLostReply,
  resendLostLogEntry,
} from '../infrastructure/copyRecovery';
import type { RetainedCopyDetails } from '../infrastructure/retainedCopies';

function useRecoveryAction(copy: RetainedCopyDetails): ButtonAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation<MainScreenProps<'RetainedCopy'>['navigation']>();
  const workspace = useWorkspace();
  const params = { projectId: copy.projectId, recordId: copy.data.id };
  if (copy.status === 'missing' || copy.entity === 'drawing') return null;

  if (copy.entity === 'logEntry') {
    if (copy.status !== 'ownLogEntry') return null;
    return {
      icon: CloudUpload,
      label: t('profile.retained.uploadAgain'),
      onPress: () =>
        navigation.replace('OutboxItem', {
          itemId: resendLostLogEntry(workspace, copy.id, copy.data),
        }),
    };
  }
  switch (copy.status) {
    case 'ownRecord':
      return {
        icon: FilePen,
        label: t('profile.actions.recover'),
        onPress: () => {
          recoverLostRecord(workspace, copy.data);
          navigation.replace('RecordEditor', params);
        },
      };
    case 'ownReply':
      return {
        icon: FilePen,
        label: t('profile.actions.recover'),
        onPress: () => {
          recoverLostReply(workspace, copy.data);
          navigation.replace('InstructionReply', params);
        },
      };
    case 'drafted':
      return {
        icon: FilePen,
        label: t('profile.retained.openDraft'),
        onPress: () => navigation.replace('RecordEditor', params),
      };
    default:
      return {
        icon: FileText,
        label: t('profile.actions.openRecord'),
        onPress: () => navigation.navigate('RecordDetail', params),
      };
  }
}

/** The next step toward having a lost copy on the server again, where the user can take one. */
export function RecoveryBar({ copy }: { copy: RetainedCopyDetails }): ReactElement | null {
  const navigation = useNavigation();
  const toast = useToast();
  const action = useRecoveryAction(copy);
  if (!action) return null;

  const runAction = (): void => {
    // After the first of two quick taps, this screen is no longer focused.
    if (!navigation.isFocused()) return;
    try {
      action.onPress();
    } catch (error) {
      toast.showError(error);
    }
  };
  return (
    <ActionBar>
      <Button {...action} onPress={runAction} className="flex-1" />
    </ActionBar>
  );
}
