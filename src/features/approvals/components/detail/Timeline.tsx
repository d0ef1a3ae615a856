import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import { useNow } from '../../../../shared/application/useNow';
import { joinParts } from '../../../../shared/domain/joinParts';
import type { AttachedFile, QualityRecord } from '../../../../shared/domain/models';
import { preventLineBreaks } from '../../../../shared/domain/preventLineBreaks';
import { formatElapsedTime, formatRelativeDateTime } from '../../../../shared/i18n/dateFormats';
import {
  Card,
  Chip,
  type IconSource,
  OUTBOX_STATE_STYLES,
  Section,
  Step,
  Text,
  type Tone,
} from '../../../../shared/ui';
import { AttachmentGallery } from '../../../attachments';
import { getActionLabel } from '../../../records';
import { describeNextActor, type RecordDetail } from '../../domain/recordDetail';
import { getActionFiles } from '../../domain/submissions';
import { getActionStyle } from '../actionStyles';

interface TimelineEntry {
  icon: IconSource;
  tone: Tone;
  title: string;
  subtitle: string;
  comment?: string;
  files?: AttachedFile[];
  isOverride?: boolean;
}

function listActionEntries(record: QualityRecord, nowMs: number): TimelineEntry[] {
  return record.actions.map(action => ({
    ...getActionStyle(record.type, action.action),
    title: getActionLabel(record.type, action.action),
    subtitle: joinParts(
      action.actorName,
      t(`common.roles.${action.actorRole}`),
      preventLineBreaks(formatRelativeDateTime(action.at, nowMs)),
    ),
    comment: action.comment,
    files: action.action === 'reply' ? getActionFiles(record, action) : [],
    isOverride: action.isOverride,
  }));
}

function listQueuedEntries({ record, content, outboxItem }: RecordDetail): TimelineEntry[] {
  if (!outboxItem || !('comment' in outboxItem.payload)) return [];
  const { payload, state } = outboxItem;
  const submitAction = record ? 'resubmit' : 'submit';
  return [
    {
      ...OUTBOX_STATE_STYLES[state],
      title: getActionLabel(
        content.type,
        payload.kind === 'action' ? payload.action : submitAction,
      ),
      subtitle: joinParts(t('approvals.timeline.you'), t(`sync.states.${state}`)),
      comment: payload.comment,
      files: payload.kind === 'action' ? payload.files : [],
    },
  ];
}

function listWaitingEntries(detail: RecordDetail, nowMs: number): TimelineEntry[] {
  const title = describeNextActor(detail);
  const lastAction = detail.record?.actions.at(-1);
  if (!title || !lastAction) return [];
  const subtitle = t('approvals.timeline.duration', {
    duration: formatElapsedTime(lastAction.at, nowMs),
  });
  return [{ icon: Clock, tone: 'gray', title, subtitle }];
}

export function Timeline({ detail }: { detail: RecordDetail }): ReactElement {
  // Subscribes to the language, in which the entries are worded.
  useTranslation();
  const nowMs = useNow();
  const project = useCurrentProject();
  const entries = [
    ...(detail.record ? listActionEntries(detail.record, nowMs) : []),
    ...listQueuedEntries(detail),
    ...(project.archived ? [] : listWaitingEntries(detail, nowMs)),
  ];

  return (
    <Section title={t('approvals.timeline.title')}>
      <Card>
        {entries.map(({ comment, files = [], isOverride, ...step }, index) => (
          <Step key={index} {...step} isLast={index === entries.length - 1}>
            {isOverride && (
              <View className="items-start">
                <Chip icon={ShieldAlert} tone="amber" label={t('approvals.timeline.override')} />
              </View>
            )}
            {comment ? (
              <View className="rounded-input bg-muted px-3 py-2.5">
                <Text selectable variant="note">
                  {comment}
                </Text>
              </View>
            ) : null}
            <AttachmentGallery files={files} />
          </Step>
        ))}
      </Card>
    </Section>
  );
}
