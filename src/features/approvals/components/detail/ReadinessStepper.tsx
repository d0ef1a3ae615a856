import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalQuery } from '../../../../shared/application/useLocalQuery';
import {
  type IconSource,
  IconTile,
  ListCard,
  OUTBOX_STATE_STYLES,
  Text,
  type Tone,
  Touchable,
} from '../../../../shared/ui';
import {
  type ReadinessStep,
  RECORD_STATUS_STYLES,
  RECORD_TYPE_STYLES,
  useRecordOpening,
} from '../../../records';
import { listRecordSteps } from '../../infrastructure/detailQueries';

function getStepStyle({ type, state }: ReadinessStep): { icon: IconSource; tone: Tone } {
  switch (state) {
    case 'missing':
      return { ...RECORD_TYPE_STYLES[type], tone: 'gray' };
    case 'unsigned':
      return { icon: Signature, tone: 'amber' };
    case 'queued':
      return OUTBOX_STATE_STYLES.pending;
    case 'refused':
      return OUTBOX_STATE_STYLES.failed;
    default:
      return RECORD_STATUS_STYLES[state];
  }
}

/** Briefing, first piece and team first piece. Each step opens its record. */
export function ReadinessStepper({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useRecordOpening();
  const { data: steps = [] } = useLocalQuery(['recordSteps', recordId], database =>
    listRecordSteps(database, recordId),
  );

  return (
    <ListCard>
      <View className="min-h-24 flex-row px-1">
        {steps.map((step, index) => {
          const targetId =
            step.recordId === recordId || step.state === 'draft' ? null : step.recordId;
          return (
            <Touchable
              key={step.type}
              disabled={targetId === null}
              onPress={() => targetId && openRecord(targetId)}
              className="flex-1 items-center py-3"
            >
              <View className="mb-1.5 flex-row items-center gap-1 self-stretch">
                <View className={`h-0.5 flex-1 ${index > 0 ? 'bg-border' : ''}`} />
                <IconTile {...getStepStyle(step)} shape="circle" />
                <View className={`h-0.5 flex-1 ${index < steps.length - 1 ? 'bg-border' : ''}`} />
              </View>
              <Text variant="captionStrong" className="text-center">
                {t(`readiness.steps.${step.type}`)}
              </Text>
              <Text variant="caption" color="muted-foreground" className="text-center">
                {t(`readiness.states.${step.state}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ListCard>
  );
}
