import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordSummary } from '../../../shared/infrastructure/database/schema';
import { Step, Text, Touchable } from '../../../shared/ui';
import { RecordStatusChip, useRecordOpening } from '../../records';
import { useRecordTypeLink } from '../hooks/useRecordTypeLink';
import type { WorkItemPage } from '../infrastructure/workItemPage';
import type { WorkItemStep } from '../infrastructure/workItemSteps';
import { getStepAppearance } from './stepAppearance';

/** Returns whether `piece` was rejected and its team has another piece for the same process. */
function isReplaced(piece: RecordSummary, pieces: RecordSummary[]): boolean {
  return (
    piece.status === 'rejected' &&
    pieces.some(
      ({ processKey, status, teamKey }) =>
        status !== 'rejected' && teamKey === piece.teamKey && processKey === piece.processKey,
    )
  );
}

/** The sample stands for the piece of the team that built it. */
function TeamPieces({ step: { records, sample } }: { step: WorkItemStep }): ReactElement {
  const isSampleListed = sample && !records.some(record => record.teamKey === sample.teamKey);
  const currentRecords = records.filter(record => !isReplaced(record, records));
  const pieces = isSampleListed ? [sample, ...currentRecords] : currentRecords;
  return (
    <View className="gap-2 rounded-input bg-muted px-3 py-2.5">
      {pieces.map(({ id, status, teamName, type }) => (
        <View key={id} className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="note" numberOfLines={2} className="shrink grow">
            {teamName}
          </Text>
          <RecordStatusChip type={type} status={status} />
        </View>
      ))}
    </View>
  );
}

/** Returns the one record that stands for the step, or null when it has none or several. */
function findOnlyRecord({
  localEntry,
  processRecord,
  records,
  sample,
  status,
}: WorkItemStep): RecordSummary | null {
  if (localEntry) return null;
  if (!status) return processRecord ?? sample;
  return records.length === 1 ? (records[0] ?? null) : null;
}

interface WorkItemStepRowProps {
  page: WorkItemPage;
  step: WorkItemStep;
  nowMs: number;
}

/** Opens the step's only record, lists several, or starts the first. */
export function WorkItemStepRow({ page, step, nowMs }: WorkItemStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { localEntry, records, status, type } = step;
  const openRecord = useRecordOpening();
  const openType = useRecordTypeLink(page.workItem, type, Boolean(status ?? localEntry));
  const onlyRecord = findOnlyRecord(step);
  const onPress = onlyRecord ? () => openRecord(onlyRecord.id) : openType;

  const content = (
    <Step
      {...getStepAppearance(step, page.counts, nowMs, t)}
      title={t(`records.types.${type}.module`)}
      isLast={step === page.steps.at(-1)}
    >
      {type === 'teamFirstPiece' && records.length > 0 && <TeamPieces step={step} />}
    </Step>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return (
    <Touchable onPress={onPress} className="min-h-touch">
      {content}
    </Touchable>
  );
}
