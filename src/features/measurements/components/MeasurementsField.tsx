import { memo, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserFacingError } from '../../../shared/i18n/describeError';
import { Field, ListCard, Section, Text, useToast } from '../../../shared/ui';
import {
  BLANK_DEFINITION,
  getMeasurementValues,
  MAX_MEASUREMENT_COUNT,
  type MeasurementValues,
} from '../domain/measurementForm';
import { useActiveCell } from '../hooks/useActiveCell';
import { MeasurementCard, type SetFieldValue } from './MeasurementCard';
import { MeasurementSheet } from './MeasurementSheet';

interface MeasurementsFieldProps {
  /** The form path of the list, such as `extra.measurements`. */
  path: string;
  measurements: MeasurementValues[];
  /** The form's errors at `path`. */
  errors: unknown;
  /** Formik's own function, whose identity is stable. */
  setFieldValue: SetFieldValue;
  /** False for a work process, which defines limits only. */
  hasReadings?: boolean;
}

/** The Readings section of an editor. A keystroke re-renders only its own card and cell. */
export const MeasurementsField = memo(function MeasurementsField({
  path,
  measurements,
  errors,
  setFieldValue,
  hasReadings = true,
}: MeasurementsFieldProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { activeCell, cellNavigation } = useActiveCell(measurements);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedValues = editedIndex === null ? undefined : measurements[editedIndex];
  const sectionKey = hasReadings ? 'readings' : 'definitions';
  const hasFormError = (index: number): boolean => Array.isArray(errors) && Boolean(errors[index]);

  const editItem = useCallback(
    (index: number) => {
      cellNavigation.finishEntry();
      setEditedIndex(index);
    },
    [cellNavigation],
  );

  const addItem = (): void => {
    if (measurements.length >= MAX_MEASUREMENT_COUNT) {
      const message = t('measurements.errors.itemLimit', { maxCount: MAX_MEASUREMENT_COUNT });
      toast.showError(new UserFacingError(message));
      return;
    }
    setFieldValue(path, [...measurements, getMeasurementValues(BLANK_DEFINITION)]);
    editItem(measurements.length);
  };

  const removeEditedItem = (): void => {
    const remainingMeasurements = measurements.filter((_, index) => index !== editedIndex);
    setFieldValue(path, remainingMeasurements);
    setEditedIndex(null);
  };

  return (
    <Section
      title={t(`measurements.sections.${sectionKey}.title`)}
      action={{ label: t('measurements.addItem'), onPress: addItem }}
    >
      {measurements.length === 0 ? (
        <Text variant="secondary" className="-mt-1.5">
          {t(`measurements.sections.${sectionKey}.hint`)}
        </Text>
      ) : (
        <Field error={typeof errors === 'string' ? errors : undefined}>
          <ListCard>
            {measurements.map((values, index) => (
              <MeasurementCard
                key={index}
                path={`${path}.${index}`}
                index={index}
                values={values}
                hasFormError={hasFormError(index)}
                hasReadings={hasReadings}
                activeReadingIndex={
                  activeCell?.measurementIndex === index ? activeCell.readingIndex : null
                }
                cellNavigation={cellNavigation}
                setFieldValue={setFieldValue}
                onEdit={editItem}
              />
            ))}
          </ListCard>
        </Field>
      )}
      {editedIndex !== null && editedValues && (
        <MeasurementSheet
          values={editedValues}
          hasFormError={hasFormError(editedIndex)}
          onChange={values => setFieldValue(`${path}.${editedIndex}`, values)}
          onRemove={removeEditedItem}
          onFinish={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
});
