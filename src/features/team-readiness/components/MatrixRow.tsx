import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { CardSegment, Text, Touchable } from '../../../shared/ui';
import { describeReadiness, type MatrixEntry } from '../domain/readinessRows';
import { MatrixColumns } from './MatrixColumns';
import { ProcessHeading } from './ProcessHeading';
import { StepCell } from './StepCell';

const SUMMARY_CLASS_NAME = 'gap-px py-3 pl-3.5 pr-1';

/** Opens the team's page, unless only records name the team. */
function TeamSummary({ row }: Pick<MatrixEntry, 'row'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const { teamId: workTeamId, isCleared, unbriefedCount } = row;

  const summary = (
    <>
      <Text variant="rowTitle" numberOfLines={3}>
        {row.teamName}
      </Text>
      <Text
        variant={isCleared ? 'captionStrong' : 'secondary'}
        color={isCleared ? 'green' : undefined}
      >
        {describeReadiness(row)}
      </Text>
      {unbriefedCount > 0 && (
        <Text variant="caption" color="amber">
          {t('readiness.unbriefedCount', { count: unbriefedCount })}
        </Text>
      )}
    </>
  );

  if (workTeamId === null) return <View className={SUMMARY_CLASS_NAME}>{summary}</View>;
  return (
    <Touchable
      onPress={() => navigation.navigate('WorkTeam', { projectId, workTeamId })}
      className={SUMMARY_CLASS_NAME}
    >
      {summary}
    </Touchable>
  );
}

export function MatrixRow({ row, isFirstOfProcess, isLastOfProcess }: MatrixEntry): ReactElement {
  return (
    <View className={isLastOfProcess ? 'pb-3' : ''}>
      <CardSegment isFirst={isFirstOfProcess} isLast={isLastOfProcess}>
        {isFirstOfProcess && <ProcessHeading processName={row.processName} />}
        <MatrixColumns label={<TeamSummary row={row} />}>
          {row.steps.map(step => (
            <StepCell key={step.type} row={row} step={step} />
          ))}
        </MatrixColumns>
      </CardSegment>
    </View>
  );
}
