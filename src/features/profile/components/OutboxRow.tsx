import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { getOperationFiles } from '../../../shared/infrastructure/outbox/operations';
import { Icon, OUTBOX_STATE_STYLES, ProgressTrack, Text, Touchable } from '../../../shared/ui';
import { PhotoThumbnail } from '../../attachments';
import { useItemStatus } from '../hooks/useItemStatus';
import { EntityTile } from './EntityTile';

const THUMBNAIL_SIZE = 40;

export function OutboxRow({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { statusText, uploadFraction } = useItemStatus(item);
  const { payload } = item;
  const { icon, tone } = OUTBOX_STATE_STYLES[item.state];
  const photo = getOperationFiles(payload).find(file => file.kind === 'photo');
  return (
    <Touchable
      onPress={() => navigation.navigate('OutboxItem', { itemId: item.id })}
      className="gap-2.5 px-3.5 py-3"
    >
      <View className="flex-row items-center gap-3">
        {photo ? (
          <PhotoThumbnail photoId={photo.id} size={THUMBNAIL_SIZE} />
        ) : (
          <EntityTile
            entity={item.entity}
            recordType={payload.kind === 'submit' ? payload.content.type : null}
          />
        )}
        <View className="flex-1 gap-px">
          <Text variant="rowTitle" numberOfLines={2}>
            {item.title || t('records.untitled')}
          </Text>
          <Text
            variant="secondary"
            color={tone === 'gray' ? 'muted-foreground' : tone}
            numberOfLines={3}
          >
            {statusText}
          </Text>
        </View>
        {uploadFraction === null && <Icon icon={icon} color={tone} />}
      </View>
      {uploadFraction !== null && <ProgressTrack fraction={uploadFraction} label={statusText} />}
    </Touchable>
  );
}
