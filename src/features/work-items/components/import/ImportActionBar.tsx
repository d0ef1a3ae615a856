import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, type ButtonAction, IconButton } from '../../../../shared/ui';
import type { WorkItemImport } from '../../hooks/useWorkItemImport';

interface ImportActionBarProps {
  workItemImport: WorkItemImport;
  /** Without it, choosing a file is the main action. */
  mainAction?: ButtonAction;
}

export function ImportActionBar({
  workItemImport: { fileName, isImporting, chooseFile },
  mainAction,
}: ImportActionBarProps): ReactElement {
  const { t } = useTranslation();
  const fileAction = {
    icon: FolderOpen,
    label: t(fileName === undefined ? 'workItemImport.chooseFile' : 'workItemImport.chooseAnother'),
    onPress: chooseFile,
  };
  return (
    <ActionBar>
      {mainAction && <IconButton {...fileAction} isOutlined isDisabled={isImporting} />}
      <Button {...(mainAction ?? fileAction)} isLoading={isImporting} className="flex-1" />
    </ActionBar>
  );
}
