import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentProject } from '../../../shared/application/projectContext';
import { useLocalQuery } from '../../../shared/application/useLocalQuery';
import { useNow } from '../../../shared/application/useNow';
import type { MainStackParams } from '../../../shared/navigation/routes';
import { ProgressTrack, Text, Touchable } from '../../../shared/ui';
import { getDownloadFraction } from '../../projects';
import { ProjectStrip } from '../../stake-map';
import { getSummaryFigures } from '../infrastructure/summaryQueries';

interface FigureButtonProps {
  figure: MainStackParams['SummaryRecords']['figure'];
  value: string | number | null | undefined;
  className?: string;
}

function FigureButton({ figure, value, className = '' }: FigureButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const projectId = useCurrentProject().id;
  return (
    <Touchable
      onPress={() => navigation.navigate('SummaryRecords', { projectId, figure })}
      className={`min-w-touch grow ${className}`}
    >
      <Text variant="title" color="on-primary">
        {value ?? t('home.summary.noValue')}
      </Text>
      <Text variant="caption" color="on-summary-muted">
        {t(`home.summary.${figure}`)}
      </Text>
    </Touchable>
  );
}

export function SummaryPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useCurrentProject();
  const { startStake, endStake } = project;
  const nowMs = useNow();
  const { data: downloadFraction } = useLocalQuery(['downloadFraction', project], database =>
    getDownloadFraction(database, project),
  );
  // Figures from part of the history would be wrong, so they wait for the download.
  const isDownloaded = downloadFraction === null;
  const { data: figures } = useLocalQuery(
    ['summaryFigures', project.id, nowMs, isDownloaded],
    database => (isDownloaded ? getSummaryFigures(database, project.id, nowMs) : null),
    { shouldKeepPreviousData: true },
  );
  const percentage = figures?.passedFirstTimePercentage;

  return (
    <View className="gap-3 rounded-card bg-summary px-4 py-3.5">
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <FigureButton figure="approved" value={figures?.approvedCount} />
        <FigureButton figure="overdue" value={figures?.overdueCount} />
        <FigureButton
          figure="passedFirstTime"
          className="basis-24"
          value={typeof percentage === 'number' ? `${percentage}%` : null}
        />
      </View>
      {typeof downloadFraction === 'number' && (
        <View className="gap-2">
          <ProgressTrack
            trackColor="summary-track"
            fraction={downloadFraction}
            label={t('sync.downloading')}
          />
          <Text variant="caption" color="on-summary-muted">
            {t('sync.downloading')}
          </Text>
        </View>
      )}
      {isDownloaded && (
        <Touchable
          aria-label={t('home.summary.openRoute', { startStake, endStake })}
          onPress={() =>
            navigation.navigate('ProjectTabs', { projectId: project.id, screen: 'Route' })
          }
          className="-my-1 min-h-touch justify-center"
        >
          <ProjectStrip project={project} isOnSummary />
        </Touchable>
      )}
      {percentage === null && (
        <Text variant="secondary" color="on-summary-muted">
          {t('home.summary.emptyHint')}
        </Text>
      )}
    </View>
  );
}
