import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUploadProgress } from '../../../shared/application/useUploadProgress';
import { TransferProgress } from '../../attachments';
import { useDrawingOutboxItem } from '../hooks/useDrawingOutboxItem';

interface DrawingUploadProgressProps {
  drawingId: string;
  sizeBytes: number;
  className?: string;
}

/** Renders only while the drawing's file is being sent. */
export function DrawingUploadProgress({
  drawingId,
  sizeBytes,
  className,
}: DrawingUploadProgressProps): ReactElement | null {
  const { t } = useTranslation();
  const item = useDrawingOutboxItem(drawingId);
  const upload = useUploadProgress(item?.id);
  if (!upload) return null;
  return (
    <View className={className}>
      <TransferProgress
        label={t('drawings.upload.uploading')}
        fraction={upload.fraction}
        sizeBytes={sizeBytes}
      />
    </View>
  );
}
