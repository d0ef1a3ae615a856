import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OutboxItem } from '../../../shared/infrastructure/database/schema';
import { getOperationFiles } from '../../../shared/infrastructure/outbox/operations';
import {
  Banner,
  Card,
  IconTile,
  OUTBOX_STATE_STYLES,
  ProgressTrack,
  Text,
} from '../../../shared/ui';
import { getFileTitle } from '../../attachments';
import { hasRepeatedServerErrors, isLogConflict } from '../domain/outboxActions';
import { useItemStatus } from '../hooks/useItemStatus';

/** Says why the item is still on the phone, and which of its files is the cause. */
export function OutboxItemNotice({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const { statusText, uploadFraction } = useItemStatus(item);
  const { state, lastError } = item;
  const files = getOperationFiles(item.payload);
  const problemFile = files.find(file => file.id === lastError?.fileId);
  const reason = state === 'conflict' || state === 'kept' ? t(`profile.item.${state}`) : statusText;
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile {...OUTBOX_STATE_STYLES[state]} />
        <View aria-live="polite" className="flex-1">
          <Text variant="rowTitle">{t(`sync.states.${state}`)}</Text>
          <Text variant="note" color="muted-foreground">
            {isLogConflict(item) ? t('log.merge.reason') : reason}
          </Text>
        </View>
      </View>
      {uploadFraction !== null && <ProgressTrack fraction={uploadFraction} label={statusText} />}
      {problemFile && (
        <Banner
          icon={FileX}
          tone="red"
          title={t(
            lastError?.code === 'file_missing'
              ? 'profile.item.missingFile'
              : 'profile.item.refusedFile',
            {
              name: getFileTitle(problemFile, files),
            },
          )}
          message={problemFile.kind === 'photo' ? problemFile.caption || problemFile.name : ''}
        />
      )}
      {state === 'pending' && (
        <Text variant="secondary">
          {t(hasRepeatedServerErrors(item) ? 'profile.item.serverErrors' : 'profile.item.readOnly')}
        </Text>
      )}
    </Card>
  );
}
