import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { AttachedFile } from '../../../shared/domain/models';
import { IconButton, Text } from '../../../shared/ui';
import { FileViewerModal } from './FileViewerModal';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  photos: AttachedFile[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the screen for as long as it is mounted. */
export function PhotoViewer({
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const index = Math.min(selectedIndex, lastIndex);
  const photo = photos[index];
  if (!photo) return null;

  const title = t('attachments.photo.position', { number: index + 1, photoCount: photos.length });
  return (
    <FileViewerModal file={photo} title={title} onClose={onClose}>
      <PhotoPager photos={photos} index={index} onIndexChange={setSelectedIndex} />
      <View className="min-h-24 flex-row items-center gap-3 px-gutter py-3">
        {lastIndex > 0 && (
          <IconButton
            isOutlined
            icon={ChevronLeft}
            label={t('attachments.photo.previous')}
            isDisabled={index === 0}
            onPress={() => setSelectedIndex(index - 1)}
          />
        )}
        <ScrollView className="max-h-28 flex-1">
          <Text className="text-center">{photo.caption}</Text>
        </ScrollView>
        {lastIndex > 0 && (
          <IconButton
            isOutlined
            icon={ChevronRight}
            label={t('attachments.photo.next')}
            isDisabled={index === lastIndex}
            onPress={() => setSelectedIndex(index + 1)}
          />
        )}
      </View>
    </FileViewerModal>
  );
}
