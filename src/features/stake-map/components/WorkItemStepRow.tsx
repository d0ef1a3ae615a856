import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Link2 from 'lucide-react-native/icons/link-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { preventLineBreaks } from '../../../shared/domain/preventLineBreaks';
import { useCurrentProject } from '../../../shared/application/projectContext';
import { formatRelativeDay } from '../../../shared/i18n/dateFormats';
import {
  type IconSource,
  OUTBOX_STATE_STYLES,
  Step,
  Text,
  type Tone,
  Touchable,
} from '../../../shared/ui';
import {
  getStatusLabel,
  RECORD_STATUS_STYLES,
  RecordStatusChip,
  useRecordOpening,
} from '../../records';
import { type RecordCount, sumRecordCounts } from '../domain/workItemProgress';
import type { WorkItemPage } from '../infrastructure/workItemPage';
import type { WorkItemStep } from '../infrastructure/workItemSteps';
import { NOT_STARTED_STYLE } from './WorkItemProgressRow';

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
    return renderSerialLine(record.serialNo, `${getStatusLabel(type, record.status)} · ${day}`);
  }
  return COUNTED_STATUSES.map(status => ({
    status,
    count: sumRecordCounts(counts, type, [status]),
  }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => t(`stakeMap.page.counts.${status}`, { count }))
    .join(' · ');
}

function getEmptyStepAppearance(
  { isSkipped, localEntry, processRecord }: WorkItemStep,
  t: TFunction,
): StepAppearance {
  if (localEntry?.outboxState)
    return {
      ...OUTBOX_STATE_STYLES[localEntry.outboxState],
      subtitle: t(`sync.states.${localEntry.outboxState}`),
    };
  if (localEntry) return { ...RECORD_STATUS_STYLES.draft, subtitle: t('stakeMap.page.draft') };
  if (processRecord)
    return {
      icon: Link2,
      tone: 'green',
      subtitle: renderSerialLine(processRecord.serialNo, t('stakeMap.page.elsewhere')),
    };
  if (isSkipped)
    return { icon: TriangleAlert, tone: 'amber', subtitle: t('stakeMap.page.skipped') };
  return { ...NOT_STARTED_STYLE, subtitle: t('stakeMap.states.notStarted') };
}

interface WorkItemStepRowProps {
  page: WorkItemPage;
  step: WorkItemStep;
  nowMs: number;
}

/** Opens the step's only record, or else its list for this work item. */
export function WorkItemStepRow({ page, step, nowMs }: WorkItemStepRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const openRecord = useRecordOpening();
  const { localEntry, processRecord, records, status, type } = step;
  const appearance = status
    ? { ...RECORD_STATUS_STYLES[status], subtitle: describeRecords(step, page.counts, nowMs, t) }
    : getEmptyStepAppearance(step, t);

  const openStep = (): void => {
    const record = records.length === 1 ? records[0] : processRecord;
    if (record && !localEntry) openRecord(record.id);
    else navigation.navigate('ModuleList', { projectId, type, workItemId: page.workItem.id });
  };

  return (
    <Touchable onPress={openStep} className="min-h-touch">
      <Step
        {...appearance}
        title={t(`records.types.${type}.module`)}
        isLast={step === page.steps.at(-1)}
      >
        {type === 'teamFirstPiece' && records.length > 0 && (
          <View className="gap-2 rounded-input bg-muted px-3 py-2.5">
            {records.map(record => (
              <View key={record.id} className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
                <Text variant="note" numberOfLines={2} className="shrink grow">
                  {record.teamName}
                </Text>
                <RecordStatusChip type={type} status={record.status} />
              </View>
            ))}
          </View>
        )}
      </Step>
    </Touchable>
  );
}
