import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import type { ButtonAction, MenuAction } from '../../../shared/ui';
import { canCreateRecord, isSavedAsFinal, type RequestedAction } from '../../records';
import { ACTION_STYLES } from '../components/actionStyles';
import { getActionKind, type RecordAction } from '../domain/actionRules';
import type { RecordDetail } from '../domain/recordDetail';
import { useRecordNavigation } from './useRecordNavigation';

interface WorkflowButtons {
  main?: ButtonAction;
  secondary?: ButtonAction;
  menuActions: MenuAction[];
}

export function useWorkflowButtons(
  { id, record, content, allowedActions, isOrphaned }: RecordDetail,
  onStart: (action: RequestedAction) => void,
): WorkflowButtons {
  const { t } = useTranslation();
  const { role, archived } = useCurrentProject();
  const { copyToDraft, raiseInstruction } = useRecordNavigation(id);
  const { type } = content;
  if (archived) return { menuActions: [] };

  const findButton = (action: RecordAction): MenuAction | undefined => {
    if (!allowedActions.includes(action)) return undefined;
    const label = t(`approvals.actions.${getActionKind(type, action)}.action`);
    return { ...ACTION_STYLES[action], label, onPress: () => onStart(action) };
  };
  const copyButton: MenuAction = {
    icon: CopyPlus,
    label: t('approvals.actions.copy'),
    description: t('approvals.actions.copyHint'),
    onPress: () => copyToDraft(type),
  };

  if (allowedActions.includes('submit')) {
    const main = {
      icon: Pencil,
      label: t('approvals.actions.correct'),
      onPress: () => onStart('submit'),
    };
    return { main, menuActions: [copyButton] };
  }
  if (allowedActions.length > 0) {
    const rejectButton = findButton('reject');
    return {
      main: findButton('approve') ?? findButton('close') ?? findButton('reply'),
      secondary: findButton('return'),
      menuActions: [
        ...(rejectButton
          ? [{ ...rejectButton, description: t('approvals.actions.reject.hint') }]
          : []),
        ...(canCreateRecord(role, type) ? [copyButton] : []),
      ],
    };
  }
  if (!canCreateRecord(role, type)) return { menuActions: [] };
  if (isSavedAsFinal(type)) {
    const main = {
      icon: Megaphone,
      label: t('approvals.actions.raiseInstruction'),
      onPress: raiseInstruction,
    };
    return { main, menuActions: [copyButton] };
  }
  const isCopyNextStep = isOrphaned || record?.status === 'rejected';
  return isCopyNextStep
    ? { main: copyButton, menuActions: [] }
    : { secondary: copyButton, menuActions: [] };
}
