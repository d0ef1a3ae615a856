import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { IconButton } from '../../../shared/ui';
import { useUploadStatus } from '../hooks/useUploadStatus';

export const UPLOAD_STATUS_STYLES = {
  refused: { icon: CloudAlert, color: 'red' },
  offline: { icon: CloudOff, color: 'muted-foreground' },
  waiting: { icon: CloudUpload, color: 'blue' },
  upToDate: { icon: CloudCheck, color: 'green' },
} as const;

/** Shows whether everything is uploaded, and opens the upload queue in Profile. */
export function SyncStatusButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const status = useUploadStatus();
  return (
    <IconButton
      {...UPLOAD_STATUS_STYLES[status]}
      label={t(`home.syncStatus.${status}`)}
      onPress={() => navigation.navigate('ProjectTabs', { projectId, screen: 'ProfileTab' })}
    />
  );
}
