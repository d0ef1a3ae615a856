import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressTrack, SkeletonList } from '../../../../shared/ui';
import { ImportFileCard } from './ImportFileCard';

interface ImportProgressProps {
  fileName: string;
  uploadFraction: number;
}

export function ImportProgress({ fileName, uploadFraction }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const status = t(uploadFraction < 1 ? 'workItemImport.uploading' : 'workItemImport.checking');
  return (
    <>
      <View className="px-gutter pb-2 pt-1">
        <ImportFileCard fileName={fileName} status={status}>
          <View className="p-3.5">
            <ProgressTrack fraction={uploadFraction} label={status} />
          </View>
        </ImportFileCard>
      </View>
      <SkeletonList />
    </>
  );
}
