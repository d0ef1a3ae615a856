import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressTrack, Text } from '../../../shared/ui';
import { formatByteCount } from '../domain/fileSizes';

interface TransferProgressProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  sizeBytes: number;
}

export function TransferProgress({
  label,
  fraction,
  sizeBytes,
}: TransferProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="labelStrong">{label}</Text>
        <Text variant="secondary">
          {t('attachments.pdf.transferred', {
            transferredSize: formatByteCount(fraction * sizeBytes),
            size: formatByteCount(sizeBytes),
          })}
        </Text>
      </View>
      <ProgressTrack fraction={fraction} label={label} />
    </View>
  );
}
