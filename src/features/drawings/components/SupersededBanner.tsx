import ArrowRight from 'lucide-react-native/icons/arrow-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Drawing } from '../../../shared/domain/models';
import { Icon, Text, TextButton } from '../../../shared/ui';

interface SupersededBannerProps {
  currentRevision?: Drawing;
  onOpenRevision: (drawingId: string) => void;
}

export function SupersededBanner({
  currentRevision,
  onOpenRevision,
}: SupersededBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5 bg-road-marking px-gutter py-3">
      <View accessible role="alert" className="flex-row items-center gap-2.5">
        <Icon icon={TriangleAlert} size={22} color="asphalt" />
        <Text variant="cardTitle" color="asphalt" className="flex-1">
          {t('drawings.viewer.supersededTitle')}
        </Text>
      </View>
      {currentRevision && (
        <TextButton
          icon={ArrowRight}
          color="on-primary"
          label={t('drawings.viewer.openCurrent', { revision: currentRevision.revision })}
          onPress={() => onOpenRevision(currentRevision.id)}
          className="rounded-input bg-asphalt px-3"
        />
      )}
    </View>
  );
}
