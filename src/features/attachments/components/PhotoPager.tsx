import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { AttachedFile } from '../../../shared/domain/models';
import { usePhotoGestures } from '../hooks/usePhotoGestures';
import { PhotoImage } from './PhotoImage';

interface PhotoPagerProps {
  photos: AttachedFile[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Mounts only the current photo and the two adjacent ones, which bounds the decoded bitmaps. */
export function PhotoPager({ photos, index, onIndexChange }: PhotoPagerProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(windowSize);
  const { gesture, animatedStyle } = usePhotoGestures({
    index,
    photoCount: photos.length,
    width,
    height,
    onIndexChange,
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          {photos.map(
            (photo, photoIndex) =>
              Math.abs(photoIndex - index) <= 1 && (
                <View
                  key={photo.id}
                  className="absolute h-full w-full"
                  style={{ left: photoIndex * width }}
                >
                  <PhotoImage photoId={photo.id} variant="original" className="flex-1" />
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
