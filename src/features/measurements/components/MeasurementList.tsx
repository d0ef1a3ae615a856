import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDecimal } from '../../../shared/domain/decimals';
import type { Measurement } from '../../../shared/domain/models';
import { ListCard, Text } from '../../../shared/ui';
import { evaluateMeasurement } from '../domain/evaluateMeasurement';
import { isReadingWithinLimits } from '../domain/limits';
import { useColumnCount } from '../hooks/useColumnCount';
import { MeasurementHeading } from './MeasurementHeading';
import { MeasurementStatistics } from './MeasurementStatistics';
import { ToleranceBand } from './ToleranceBand';

function ReadingTiles({ measurement }: { measurement: Measurement }): ReactElement {
  const { t } = useTranslation();
  const columnCount = useColumnCount(measurement.readings.map(formatDecimal));
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {measurement.readings.map((reading, index) => {
        const text = formatDecimal(reading);
        const isFlagged = !isReadingWithinLimits(measurement, reading);
        return (
          <View key={index} className="p-[3px]" style={{ width: `${100 / columnCount}%` }}>
            <View
              className={`items-center rounded-[10px] py-1.5 ${isFlagged ? 'bg-red-fill' : 'bg-muted'}`}
            >
              <Text
                variant="monoLarge"
                color={isFlagged ? 'red' : 'foreground'}
                aria-label={isFlagged ? `${text}, ${t('measurements.outsideLimits')}` : undefined}
                className={isFlagged ? 'underline' : ''}
              >
                {text}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

function MeasurementSummary({ measurement }: { measurement: Measurement }): ReactElement {
  const result = evaluateMeasurement(measurement);
  return (
    <View className="gap-2.5 px-3.5 py-3">
      <MeasurementHeading measurement={measurement} result={result} />
      {measurement.readings.length > 0 && (
        <>
          <ToleranceBand measurement={measurement} />
          <ReadingTiles measurement={measurement} />
          <MeasurementStatistics measurement={measurement} result={result} />
        </>
      )}
    </View>
  );
}

/** The read-only measurements of a record or a process, in one card. */
export function MeasurementList({ measurements }: { measurements: Measurement[] }): ReactElement {
  return (
    <ListCard>
      {measurements.map((measurement, index) => (
        <MeasurementSummary key={index} measurement={measurement} />
      ))}
    </ListCard>
  );
}
