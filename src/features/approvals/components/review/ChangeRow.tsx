import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Fragment, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Checkpoint } from '../../../../shared/domain/models';
import { Chip, Icon, Text } from '../../../../shared/ui';
import { AttachmentGallery } from '../../../attachments';
import { RecordLinkCard } from '../../../records';
import type { RecordChange, ValueChange } from '../../domain/recordChanges';
import { getTextDifference, type TextSegment } from '../../domain/textDifference';
import { ResultChip } from '../ResultChip';

function ResultChange({ previous, current }: ValueChange): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {previous ? (
        <ResultChip result={previous as Checkpoint['result']} />
      ) : (
        <Chip label={t('approvals.changes.added')} />
      )}
      <Icon icon={ArrowRight} size={16} color="muted-foreground" />
      {current ? (
        <ResultChip result={current as Checkpoint['result']} />
      ) : (
        <Chip label={t('approvals.changes.removed')} />
      )}
    </View>
  );
}

function SegmentText({ kind, text }: TextSegment): ReactElement | string {
  if (kind === 'unchanged') return text;
  return kind === 'removed' ? (
    <Text variant="label" color="red" className="bg-red-fill line-through">
      {text}
    </Text>
  ) : (
    <Text variant="labelStrong" color="green" className="bg-green-fill">
      {text}
    </Text>
  );
}

function TextChange({ previous, current }: ValueChange): ReactElement {
  const { t } = useTranslation();
  const segments = useMemo(() => getTextDifference(previous, current), [previous, current]);
  const emptyText = t('approvals.changes.empty');

  return (
    <Text
      variant="note"
      color="muted-foreground"
      aria-label={t('approvals.changes.fromTo', {
        previous: previous || emptyText,
        current: current || emptyText,
      })}
    >
      {segments.map((segment, index) => (
        <Fragment key={index}>
          {segment.kind === 'added' && segments[index - 1]?.kind === 'removed' && ' → '}
          <SegmentText {...segment} />
        </Fragment>
      ))}
    </Text>
  );
}

function LinkChange({ previous, current }: ValueChange): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {previous !== '' && (
        <RecordLinkCard recordId={previous} label={t('approvals.changes.removed')} />
      )}
      {current !== '' && <RecordLinkCard recordId={current} label={t('approvals.changes.added')} />}
    </>
  );
}

const CHANGE_VIEWS = { text: TextChange, result: ResultChange, link: LinkChange };

export function ChangeRow({ change }: { change: RecordChange }): ReactElement {
  const { t } = useTranslation();

  if (change.kind === 'files') {
    const { fileKind, direction, files } = change;
    return (
      <View className="gap-2 px-3.5 py-3">
        <Text variant="rowTitle">
          {t(`approvals.changes.${fileKind}.${direction}`, { count: files.length })}
        </Text>
        <AttachmentGallery files={files} />
      </View>
    );
  }

  const ChangeView = CHANGE_VIEWS[change.kind];
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <View>
        {change.part !== '' && (
          <Text variant="caption" color="muted-foreground">
            {change.part}
          </Text>
        )}
        <Text variant="rowTitle">{change.label}</Text>
      </View>
      <ChangeView {...change} />
    </View>
  );
}
