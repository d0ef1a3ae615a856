import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Field,
  FirstLineIcon,
  NumberField,
  Text,
  Touchable,
  useErrorViewRef,
} from '../../../shared/ui';
import { evaluateMeasurement } from '../domain/evaluateMeasurement';
import {
  getMeasurementErrors,
  type MeasurementValues,
  parseMeasurementValues,
} from '../domain/measurementForm';
import type { CellNavigation } from '../hooks/useActiveCell';
import { MeasurementHeading } from './MeasurementHeading';
import { MeasurementStatistics } from './MeasurementStatistics';
import { ReadingGrid } from './ReadingGrid';
import { ToleranceBand } from './ToleranceBand';

export type SetFieldValue = (path: string, value: unknown) => unknown;

interface MeasurementCardProps {
  /** The form path of this measurement. */
  path: string;
  index: number;
  values: MeasurementValues;
  /** A boolean, because each validation creates new error objects, which would defeat `memo`. */
  hasFormError: boolean;
  hasReadings: boolean;
  activeReadingIndex: number | null;
  cellNavigation: CellNavigation;
  setFieldValue: SetFieldValue;
  onEdit: (index: number) => void;
}

export const MeasurementCard = memo(function MeasurementCard({
  path,
  index,
  values,
  hasFormError,
  hasReadings,
  activeReadingIndex,
  cellNavigation,
  setFieldValue,
  onEdit,
}: MeasurementCardProps): ReactElement {
  const { t } = useTranslation();
  const measurement = parseMeasurementValues(values);
  const result = evaluateMeasurement(measurement);
  // Scrolling to an invalid reading also shows the name of its item.
  const viewRef = useErrorViewRef(hasFormError);

  // Once shown, the field stays: it must not vanish at the first digit.
  const [hasDesignField, setHasDesignField] = useState(false);
  const canHaveDesignField = hasReadings && values.hasRelativeLimits;
  if (canHaveDesignField && measurement.designValue === null && !hasDesignField) {
    setHasDesignField(true);
  }
  const isDesignFieldVisible = canHaveDesignField && hasDesignField;

  const { readings, designValue, ...sheetErrors } = hasFormError
    ? getMeasurementErrors(values)
    : {};
  const [headingError = isDesignFieldVisible ? undefined : designValue] =
    Object.values(sheetErrors);

  const changeReading = useCallback(
    (readingIndex: number, text: string) => setFieldValue(`${path}.readings.${readingIndex}`, text),
    [path, setFieldValue],
  );

  return (
    <View ref={viewRef} collapsable={false} className="gap-2.5 px-3.5 py-3">
      <Field error={headingError}>
        <Touchable
          accessibilityHint={t('measurements.editHint')}
          onPress={() => onEdit(index)}
          className="min-h-touch flex-row gap-2.5"
        >
          <MeasurementHeading measurement={measurement} result={result} />
          <FirstLineIcon lineHeight={24} icon={SlidersHorizontal} size={18} color="blue" />
        </Touchable>
      </Field>
      {isDesignFieldVisible && (
        <View className="flex-row gap-3">
          <Text variant="label" className="pt-3.5">
            {t('measurements.fields.designValue')}
          </Text>
          <NumberField
            isLabelHidden
            label={t('measurements.designValueOf', { name: values.name })}
            className="flex-1"
            unit={values.unit}
            value={values.designValue}
            error={designValue}
            onFocus={() => cellNavigation.activateCell(null)}
            onChangeText={text => setFieldValue(`${path}.designValue`, text)}
          />
        </View>
      )}
      {hasReadings && (
        <>
          <ToleranceBand measurement={measurement} />
          <ReadingGrid
            definition={measurement}
            readings={values.readings}
            measurementIndex={index}
            activeIndex={activeReadingIndex}
            hasFormError={readings !== undefined}
            cellNavigation={cellNavigation}
            onChangeReading={changeReading}
          />
          <MeasurementStatistics measurement={measurement} result={result} />
        </>
      )}
    </View>
  );
});
