import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LIST_LENGTH } from '../../../shared/domain/limits';
import { Button, CardSegment, Icon, Text } from '../../../shared/ui';
import { RECORD_TYPE_STYLES, type TeamReadinessRow } from '../../records';
import { describeReadiness } from '../domain/readinessRows';
import { useStepActions } from '../hooks/useStepActions';
import { MatrixColumns } from './MatrixColumns';
import { ProcessHeading } from './ProcessHeading';
import { StepCell } from './StepCell';
import { STEP_STYLES } from './stepStyles';

interface TeamProcessCardProps {
  row: TeamReadinessRow;
  unbriefedNames: string[];
  hasRoster: boolean;
}

/** Opens the briefing that is under way rather than starting a second one. */
function BriefingButton({
  row,
  unbriefedNames,
}: Omit<TeamProcessCardProps, 'hasRoster'>): ReactElement | null {
  const { t } = useTranslation();
  const { canStart, openStep, startStep } = useStepActions(row);
  const { openBriefing } = row;
  if (openBriefing) {
    return (
      <Button
        variant="secondary"
        icon={STEP_STYLES[openBriefing.state].icon}
        label={describeReadiness({ steps: [openBriefing] })}
        onPress={() => openStep(openBriefing)}
      />
    );
  }
  if (!canStart) return null;
  return (
    <Button
      variant="secondary"
      icon={RECORD_TYPE_STYLES.briefing.icon}
      label={t('readiness.team.startBriefing')}
      onPress={() => startStep('briefing', unbriefedNames.slice(0, MAX_LIST_LENGTH))}
    />
  );
}

export function TeamProcessCard({
  row,
  unbriefedNames,
  hasRoster,
}: TeamProcessCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CardSegment isFirst isLast>
      <ProcessHeading processName={row.processName} />
      <MatrixColumns
        label={
          <Text
            variant="labelStrong"
            color={row.isCleared ? 'green' : undefined}
            className="py-2 pl-3.5"
          >
            {describeReadiness(row)}
          </Text>
        }
      >
        {row.steps.map(step => (
          <StepCell key={step.type} row={row} step={step} />
        ))}
      </MatrixColumns>
      {hasRoster && unbriefedNames.length === 0 && (
        <View className="flex-row items-center gap-2 border-t border-border px-3.5 py-3">
          <Icon icon={UserRoundCheck} size={16} color="green" />
          <Text variant="secondary" className="flex-1">
            {t('readiness.team.allBriefed')}
          </Text>
        </View>
      )}
      {unbriefedNames.length > 0 && (
        <View className="gap-3 border-t border-border p-3.5">
          <View className="gap-1">
            <View className="flex-row items-center gap-2">
              <Icon icon={UserRoundX} size={16} color="amber" />
              <Text variant="labelStrong" color="amber" className="flex-1">
                {t('readiness.unbriefedCount', { count: unbriefedNames.length })}
              </Text>
            </View>
            <Text variant="note">{unbriefedNames.join(t('readiness.team.nameSeparator'))}</Text>
          </View>
          <BriefingButton row={row} unbriefedNames={unbriefedNames} />
        </View>
      )}
    </CardSegment>
  );
}
