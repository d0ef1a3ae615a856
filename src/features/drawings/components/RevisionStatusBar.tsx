import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import { useSyncStatus } from '../../../shared/application/useSyncStatus';
import { formatRelativeDateTime } from '../../../shared/i18n/dateFormats';
import { describeFailure } from '../../../shared/i18n/describeError';
import { findPullState } from '../../../shared/infrastructure/sync/pullChanges';
import { Banner, Icon, OUTBOX_STATE_STYLES, Text } from '../../../shared/ui';
import type { DrawingRevision } from '../domain/drawingRegister';
import { useDrawingOutboxItem } from '../hooks/useDrawingOutboxItem';
import { DrawingUploadProgress } from './DrawingUploadProgress';
import { RevisionStatusChip } from './RevisionLabels';

interface RevisionStatusBarProps {
  drawing: DrawingRevision;
}

function ConfirmedStatus({ drawing }: RevisionStatusBarProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const isOffline = useSyncStatus('isOffline');
  // A pull without changes invalidates no query, so its end is part of the key.
  const isPulling = useSyncStatus('isPulling');
  const { data: checkedAt, isPending } = useLocalQuery(
    ['drawingsCheckedAt', drawing.projectId, isPulling],
    database => findPullState(database, drawing.projectId)?.completedAt ?? null,
    { shouldKeepPreviousData: true },
  );
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <RevisionStatusChip drawing={drawing} />
      {!isPending && (
        <View className="shrink flex-row items-center gap-1.5">
          {isOffline && <Icon icon={CloudOff} size={15} color="amber" />}
          <Text
            variant="secondary"
            color={isOffline ? 'amber' : 'muted-foreground'}
            className="shrink"
          >
            {checkedAt
              ? t('drawings.viewer.checkedAt', { time: formatRelativeDateTime(checkedAt, nowMs) })
              : t('drawings.viewer.notChecked')}
          </Text>
        </View>
      )}
    </View>
  );
}

function QueuedStatus({ drawing }: RevisionStatusBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = useDrawingOutboxItem(drawing.id);
  if (!item) return null;

  const refusal = item.state === 'pending' ? null : item.lastError;
  return (
    <>
      <Banner
        {...OUTBOX_STATE_STYLES[item.state]}
        title={t(`sync.states.${item.state}`)}
        message={`\n${refusal ? describeFailure(refusal.code) : t('drawings.viewer.queued')}`}
        onPress={() => navigation.navigate('OutboxItem', { itemId: item.id })}
      />
      <DrawingUploadProgress drawingId={drawing.id} sizeBytes={drawing.fileSizeBytes} />
    </>
  );
}

/** The revision's status and when the server last confirmed it, or the state of its upload. */
export function RevisionStatusBar({ drawing }: RevisionStatusBarProps): ReactElement {
  return (
    <View className="gap-2.5 px-gutter pb-3">
      {drawing.outboxState ? (
        <QueuedStatus drawing={drawing} />
      ) : (
        <ConfirmedStatus drawing={drawing} />
      )}
    </View>
  );
}
