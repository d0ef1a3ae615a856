import type { TFunction } from 'i18next';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Link2 from 'lucide-react-native/icons/link-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { joinParts } from '../../../shared/domain/joinParts';
import { preventLineBreaks } from '../../../shared/domain/preventLineBreaks';
import { formatRelativeDay } from '../../../shared/i18n/dateFormats';
import { type IconSource, OUTBOX_STATE_STYLES, Text, type Tone } from '../../../shared/ui';
import { getStatusLabel, RECORD_STATUS_STYLES } from '../../records';
import { type RecordCount, sumRecordCounts } from '../domain/workItemProgress';
import type { WorkItemStep } from '../infrastructure/workItemSteps';

export const NOT_STARTED_STYLE = { icon: CircleDashed, tone: 'gray' } as const;

const COUNTED_STATUSES = ['approved', 'submitted', 'returned', 'rejected'] as const;

interface StepAppearance {
  icon: IconSource;
  tone: Tone;
  subtitle: ReactNode;
}

function renderSerialLine(serialNo: string | null, text: string): ReactNode {
  return (
    <>
      <Text variant="mono">{serialNo}</Text> · {text}
    </>
  );
}

function describeRecords(
  { type, records }: WorkItemStep,
  counts: RecordCount[],
  nowMs: number,
  t: TFunction,
): ReactNode {
  const [record] = records;
  if (record && records.length === 1) {
    const day = preventLineBreaks(formatRelativeDay(record.statusChangedAt, nowMs));
    return renderSerialLine(record.serialNo, joinParts(getStatusLabel(type, record.status), day));
  }
  const parts = COUNTED_STATUSES.flatMap(status => {
    const count = sumRecordCounts(counts, type, [status]);
    return count > 0 ? preventLineBreaks(t(`stakeMap.page.counts.${status}`, { count })) : [];
  });
  return joinParts(...parts);
}

export function getStepAppearance(
  step: WorkItemStep,
  counts: RecordCount[],
  nowMs: number,
  t: TFunction,
): StepAppearance {
  const { isSkipped, localEntry, processRecord, sample, status } = step;
  if (localEntry?.outboxState) {
    const state = localEntry.outboxState;
    return { ...OUTBOX_STATE_STYLES[state], subtitle: t(`sync.states.${state}`) };
  }
  if (status)
    return { ...RECORD_STATUS_STYLES[status], subtitle: describeRecords(step, counts, nowMs, t) };
  if (localEntry) return { ...RECORD_STATUS_STYLES.draft, subtitle: t('stakeMap.page.draft') };
  if (processRecord) {
    const subtitle = renderSerialLine(processRecord.serialNo, t('stakeMap.page.elsewhere'));
    return { icon: Link2, tone: 'green', subtitle };
  }
  if (sample) {
    const subtitle = t('stakeMap.page.sampleTeam', { team: sample.teamName });
    return { ...RECORD_STATUS_STYLES.approved, subtitle };
  }
  if (isSkipped)
    return { icon: TriangleAlert, tone: 'amber', subtitle: t('stakeMap.page.skipped') };
  return { ...NOT_STARTED_STYLE, subtitle: t('stakeMap.states.notStarted') };
}
