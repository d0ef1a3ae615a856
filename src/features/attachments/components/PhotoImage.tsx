import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { TransportError } from '../../../shared/infrastructure/api/errors';
import type { FileVariant } from '../../../shared/infrastructure/files/AttachmentStore';
import { Icon, Spinner, Text } from '../../../shared/ui';
import { usePhotoSource } from '../hooks/usePhotoSource';

const DEFAULT_THUMBNAIL_SIZE = 60;

interface PhotoImageProps {
  photoId: string;
  /** `original` is shown whole. The reduced variants are cropped to fill the frame. */
  variant: FileVariant;
  /** The frame's size and corners. */
  className?: string;
}

interface PhotoPlaceholderProps {
  isOffline: boolean;
  hasText: boolean;
}

function PhotoPlaceholder({ isOffline, hasText }: PhotoPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const message = t(isOffline ? 'attachments.photo.offline' : 'attachments.photo.unavailable');
  return (
    <View accessible role="img" aria-label={message} className="items-center gap-1.5 px-2">
      <Icon icon={isOffline ? CloudOff : ImageOff} color="gray" />
      {hasText && (
        <Text variant="caption" color="gray" className="text-center">
          {message}
        </Text>
      )}
    </View>
  );
}

/** Shows a photo from the phone, and downloads it first when no copy is large enough. */
export function PhotoImage({ photoId, variant, className = '' }: PhotoImageProps): ReactElement {
  const { uri, error } = usePhotoSource(photoId, variant);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const isOriginal = variant === 'original';
  const hasFailed = uri === null ? error !== null : uri === undecodableUri;
  return (
    <View
      className={`items-center justify-center overflow-hidden ${isOriginal ? '' : 'bg-muted'} ${className}`}
    >
      {hasFailed && (
        <PhotoPlaceholder
          isOffline={error instanceof TransportError}
          hasText={variant !== 'thumbnail'}
        />
      )}
      {!hasFailed && uri === null && isOriginal && <Spinner />}
      {!hasFailed && uri !== null && (
        <Image
          // iOS keeps the previous image of a recycled row until the next one is decoded.
          key={photoId}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          fadeDuration={0}
          resizeMode={isOriginal ? 'contain' : 'cover'}
          resizeMethod={isOriginal ? 'none' : 'resize'}
          style={StyleSheet.absoluteFill}
          onError={() => setUndecodableUri(uri)}
        />
      )}
    </View>
  );
}

interface PhotoThumbnailProps {
  photoId: string;
  size?: number;
}

export function PhotoThumbnail({
  photoId,
  size = DEFAULT_THUMBNAIL_SIZE,
}: PhotoThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <PhotoImage photoId={photoId} variant="thumbnail" className="flex-1 rounded-input" />
    </View>
  );
}
