import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../shared/ui';
import { findFailedRule, getRequiredPassPercentage } from '../domain/evaluateMeasurement';
import { formatStatistic } from '../domain/formatLimits';
import type { EvaluatedMeasurementProps } from './MeasurementHeading';

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Text variant="secondary">
      {label}{' '}
      <Text variant="mono" color="foreground">
        {value}
      </Text>
    </Text>
  );
}

/** The mean, the representative value where a limit applies to it, and the reason for a failure. */
export function MeasurementStatistics({
  measurement,
  result,
}: EvaluatedMeasurementProps): ReactElement | null {
  const { t } = useTranslation();
  const { readings, representativeLowerLimit } = measurement;
  if (result.mean === null) return null;

  const failedRule = findFailedRule(measurement, result);
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap gap-x-4">
        <Statistic label={t('measurements.mean')} value={formatStatistic(result.mean, readings)} />
        {representativeLowerLimit !== null && result.representativeValue !== null && (
          <Statistic
            label={t('measurements.representativeValue')}
            value={formatStatistic(result.representativeValue, readings)}
          />
        )}
      </View>
      {failedRule && (
        <Text variant="secondary" color="red">
          {t(`measurements.failedRules.${failedRule}`, {
            percentage: getRequiredPassPercentage(measurement),
          })}
        </Text>
      )}
    </View>
  );
}
