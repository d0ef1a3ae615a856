import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AttachedFile } from '../../../shared/domain/models';
import { Text, Touchable } from '../../../shared/ui';
import { PhotoImage } from './PhotoImage';

const MAX_TILE_COUNT = 3;
const ASPECT_RATIO_BY_TILE_COUNT: Record<number, number> = { 1: 1.9, 2: 2.8, 3: 2.3 };

interface PhotoMosaicProps {
  photos: AttachedFile[];
  onOpen: (index: number) => void;
}

/** One photo across the width, two side by side, or a large one beside two small ones. */
export function PhotoMosaic({ photos, onOpen }: PhotoMosaicProps): ReactElement {
  const { t } = useTranslation();
  const hiddenCount = photos.length - MAX_TILE_COUNT;
  const hasSideColumn = photos.length >= MAX_TILE_COUNT;
  const tiles = photos.slice(0, MAX_TILE_COUNT).map((photo, index) => (
    <Touchable
      key={photo.id}
      aria-label={t('attachments.gallery.openPhoto', {
        number: index + 1,
        photoCount: photos.length,
      })}
      accessibilityHint={photo.caption}
      onPress={() => onOpen(index)}
      className="flex-1 overflow-hidden rounded-input"
    >
      <PhotoImage
        photoId={photo.id}
        variant={hasSideColumn && index > 0 ? 'thumbnail' : 'preview'}
        className="flex-1"
      />
      {index === MAX_TILE_COUNT - 1 && hiddenCount > 0 && (
        <View className="absolute inset-0 items-center justify-center bg-scrim">
          <Text variant="heading" color="on-primary">{`+${hiddenCount}`}</Text>
        </View>
      )}
    </Touchable>
  ));

  return (
    <View
      className="w-full flex-row gap-1.5"
      style={{ aspectRatio: ASPECT_RATIO_BY_TILE_COUNT[tiles.length] }}
    >
      {tiles[0]}
      {hasSideColumn ? <View className="w-1/3 gap-1.5">{tiles.slice(1)}</View> : tiles[1]}
    </View>
  );
}
