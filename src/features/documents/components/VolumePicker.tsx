import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ChoiceSheet, useDeferredAction, useSheet } from '../../../shared/ui';
import { MAX_VOLUME_ATTACHMENT_COUNT, MAX_VOLUME_RECORD_COUNT } from '../domain/volumes';

interface VolumePickerProps {
  volumeNumber: number;
  volumeCount: number;
  onSelect: (volumeNumber: number) => void;
}

export function VolumePicker({
  volumeNumber,
  volumeCount,
  onSelect,
}: VolumePickerProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheet.close);
  const choices = Array.from({ length: volumeCount }, (_volume, index) => ({
    value: index + 1,
    label: t('documents.volumeOf', { volumeNumber: index + 1, volumeCount }),
  }));
  return (
    <View className="px-gutter pb-3">
      <Banner
        icon={Files}
        tone="blue"
        title={t('documents.volumeOf', { volumeNumber, volumeCount })}
        onPress={sheet.open}
      />
      <ChoiceSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        onHidden={runDeferredAction}
        title={t('documents.volume')}
        message={t('documents.viewer.volumeHint', {
          recordCount: MAX_VOLUME_RECORD_COUNT,
          photoCount: MAX_VOLUME_ATTACHMENT_COUNT,
        })}
        choices={choices}
        selectedValue={volumeNumber}
        onSelect={selectedNumber => closeThenRun(() => onSelect(selectedNumber))}
      />
    </View>
  );
}
