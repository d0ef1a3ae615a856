import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentProject } from '../../../../shared/application/projectContext';
import { useNow } from '../../../../shared/application/useNow';
import { useWorkspace } from '../../../../shared/application/workspaceContext';
import { joinParts } from '../../../../shared/domain/joinParts';
import type { QualityRecord } from '../../../../shared/domain/models';
import { preventLineBreaks } from '../../../../shared/domain/preventLineBreaks';
import { getProcessName, OPEN_STATUSES } from '../../../../shared/domain/recordFields';
import {
  formatElapsedTime,
  formatRelativeDateTime,
  formatRelativeDay,
} from '../../../../shared/i18n/dateFormats';
import { Banner } from '../../../../shared/ui';
import { FirstPieceWarning, isOverdue } from '../../../records';
import { getActionKind, isRequiredPhotoMissing } from '../../domain/actionRules';
import type { RecordDetail } from '../../domain/recordDetail';
import { ACTION_STYLES } from '../actionStyles';

/** An instruction's due date or an inspection's requested time, while it still matters. */
export function ScheduleBanner({ record }: { record: QualityRecord }): ReactElement | null {
  const { t } = useTranslation();
  const nowMs = useNow();

  if (record.status === 'issued' && record.dueAt) {
    const dueText = t('supervision.due', { day: formatRelativeDay(record.dueAt, nowMs) });
    const duration = formatElapsedTime(record.dueAt, nowMs);
    const lateText = preventLineBreaks(t('approvals.notices.lateBy', { duration }));
    return isOverdue(record, nowMs) ? (
      <Banner icon={AlarmClock} tone="red" title={joinParts(dueText, lateText)} />
    ) : (
      <Banner icon={CalendarClock} tone="violet" title={dueText} />
    );
  }
  if (
    record.type === 'inspectionRequest' &&
    record.status === 'submitted' &&
    record.extra.requestedFor
  ) {
    const time = formatRelativeDateTime(record.extra.requestedFor, nowMs);
    return (
      <Banner icon={CalendarClock} tone="teal" title={t('inspections.requestedAt', { time })} />
    );
  }
  return null;
}

/** The supervisor's reason, when the latest action returned, sent back or rejected the record. */
export function ReasonBanner({ record }: { record: QualityRecord }): ReactElement | null {
  const { t } = useTranslation();
  const lastAction = record.actions.at(-1);
  if (lastAction?.action !== 'return' && lastAction?.action !== 'reject') return null;
  const kind = getActionKind(record.type, lastAction.action);

  return (
    <Banner
      {...ACTION_STYLES[lastAction.action]}
      title={t(`approvals.actions.${kind}.notice`, { name: lastAction.actorName })}
      message={lastAction.comment}
    />
  );
}

export function StatusNotices({ detail }: { detail: RecordDetail }): ReactElement {
  const { t } = useTranslation();
  const project = useCurrentProject();
  const { userId } = useWorkspace();
  const { record, content, isOrphaned, hasDraft, allowedActions } = detail;
  const isAwaitingDecision = record?.status === 'submitted' || record?.status === 'replied';
  const isOwnWork = project.role === 'supervisor' && record?.actions.at(-1)?.actorId === userId;

  return (
    <>
      {project.archived && (
        <Banner icon={Archive} tone="gray" message={t('errors.project_archived')} />
      )}
      {record && <ScheduleBanner record={record} />}
      {record && !detail.outboxItem && <ReasonBanner record={record} />}
      {record?.status === 'submitted' && isRequiredPhotoMissing(record) && (
        <Banner
          icon={ImageOff}
          tone="red"
          title={t('approvals.notices.noPhoto')}
          message={t('approvals.notices.noPhotoHint')}
        />
      )}
      {isOrphaned && !project.archived && (
        <Banner
          icon={UserX}
          tone="gray"
          title={t('approvals.notices.orphaned', { name: record?.actions[0]?.actorName })}
          message={t('approvals.notices.orphanedHint')}
        />
      )}
      {isAwaitingDecision && isOwnWork && (
        <Banner icon={Info} tone="gray" message={t('errors.self_decision')} />
      )}
      {hasDraft && allowedActions.includes('submit') && (
        <Banner icon={Pencil} tone="gray" message={t('approvals.notices.unsentChanges')} />
      )}
      {(!record || OPEN_STATUSES.includes(record.status)) && (
        <FirstPieceWarning
          type={content.type}
          workItemId={content.workItemId}
          workProcess={getProcessName(content)}
        />
      )}
    </>
  );
}
