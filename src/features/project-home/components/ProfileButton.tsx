import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInitials } from '../../../shared/domain/names';
import { Avatar, Icon, Touchable } from '../../../shared/ui';
import { useAccount } from '../../auth';
import { useUploadStatus } from '../hooks/useUploadStatus';
import { UPLOAD_STATUS_STYLES } from './SyncStatusButton';

/** Flags refused uploads, which may belong to a project that is no longer listed. */
export function ProfileButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAccount();
  const hasRefusedUpload = useUploadStatus() === 'refused';
  const labelKey = hasRefusedUpload ? 'openProfileWithRefusal' : 'openProfile';
  return (
    <Touchable
      aria-label={t(`home.projectList.${labelKey}`, { initials: getInitials(displayName) })}
      onPress={() => navigation.navigate('Profile')}
      className="mr-1.5 h-touch w-touch items-center justify-center"
    >
      <Avatar name={displayName} />
      {hasRefusedUpload && (
        <View className="absolute -right-1 -top-1 rounded-full bg-background p-0.5">
          <Icon {...UPLOAD_STATUS_STYLES.refused} size={18} />
        </View>
      )}
    </Touchable>
  );
}
