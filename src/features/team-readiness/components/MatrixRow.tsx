import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { CardSegment, Text, Touchable } from '../../../shared/ui';
import { describeReadiness, type MatrixEntry } from '../domain/readinessRows';
import { ProcessHeading } from './ProcessHeading';
import { StepCell } from './StepCell';

const SUMMARY_CLASS_NAME = 'flex-1 gap-px py-3 pl-3.5 pr-1';

export function MatrixRow({ row, isFirstOfProcess, isLastOfProcess }: MatrixEntry): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  const { teamId: workTeamId, isCleared, unbriefedCount } = row;

  const summary = (
    <>
      <Text variant="rowTitle" numberOfLines={2}>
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

  return (
    <View className={isLastOfProcess ? 'pb-3' : ''}>
      <CardSegment isFirst={isFirstOfProcess} isLast={isLastOfProcess}>
        {isFirstOfProcess && <ProcessHeading processName={row.processName} />}
        <View className="flex-row pr-1.5">
          {workTeamId === null ? (
            <View className={SUMMARY_CLASS_NAME}>{summary}</View>
          ) : (
            <Touchable
              onPress={() => navigation.navigate('WorkTeam', { projectId, workTeamId })}
              className={SUMMARY_CLASS_NAME}
            >
              {summary}
            </Touchable>
          )}
          {row.steps.map(step => (
            <StepCell key={step.type} row={row} step={step} />
          ))}
        </View>
      </CardSegment>
    </View>
  );
}
