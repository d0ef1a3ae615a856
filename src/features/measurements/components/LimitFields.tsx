import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Field,
  FieldRow,
  NumberField,
  SegmentedControl,
  type TextBinding,
  TextButton,
} from '../../../shared/ui';
import { formatConfidenceLevel, formatLimits } from '../domain/formatLimits';
import {
  CONFIDENCE_LEVELS,
  type MeasurementErrors,
  type MeasurementValues,
  parseMeasurementValues,
} from '../domain/measurementForm';

type NumberKey = 'designValue' | Extract<keyof MeasurementValues, `${string}Limit`>;

interface LimitFieldsProps {
  values: MeasurementValues;
  errors: MeasurementErrors;
  onChange: (changes: Partial<MeasurementValues>) => void;
}

export function LimitFields({ values, errors, onChange }: LimitFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(
    values.representativeLowerLimit !== '' || values.extremeLowerLimit !== '',
  );
  const measurement = parseMeasurementValues(values);
  const { hasRelativeLimits, lowerLimit, upperLimit } = measurement;
  const limitKind = hasRelativeLimits ? 'relative' : 'absolute';
  const isMinusSignMissing = hasRelativeLimits && lowerLimit !== null && lowerLimit > 0;

  const bindNumberField = (key: NumberKey): TextBinding & { label: string } => ({
    label: t(`measurements.fields.${key}`),
    value: values[key],
    error: errors[key],
    onChangeText: text => onChange({ [key]: text }),
  });

  return (
    <>
      <SegmentedControl
        label={t('measurements.fields.limitKind')}
        choices={[
          { value: 'relative', label: t('measurements.limitKinds.relative') },
          { value: 'absolute', label: t('measurements.limitKinds.absolute') },
        ]}
        selectedValue={limitKind}
        onSelect={kind => onChange({ hasRelativeLimits: kind === 'relative' })}
      />
      {(hasRelativeLimits || errors.designValue !== undefined) && (
        <NumberField
          hint={t('measurements.hints.designValue')}
          {...bindNumberField('designValue')}
        />
      )}
      <Field
        warning={isMinusSignMissing ? t('measurements.hints.minusSign') : undefined}
        hint={
          lowerLimit === null && upperLimit === null
            ? t(`measurements.hints.${limitKind}`)
            : t('measurements.hints.preview', { limits: formatLimits(measurement) })
        }
      >
        <FieldRow>
          <NumberField {...bindNumberField('lowerLimit')} />
          <NumberField {...bindNumberField('upperLimit')} />
        </FieldRow>
      </Field>
      {isExpanded ? (
        <>
          <NumberField
            hint={t('measurements.hints.representativeLowerLimit')}
            {...bindNumberField('representativeLowerLimit')}
          />
          <Field label={t('measurements.fields.confidenceLevel')}>
            <SegmentedControl
              label={t('measurements.fields.confidenceLevel')}
              choices={CONFIDENCE_LEVELS.map(value => ({
                value,
                label: formatConfidenceLevel(value),
              }))}
              selectedValue={values.confidenceLevel}
              onSelect={confidenceLevel => onChange({ confidenceLevel })}
            />
          </Field>
          <NumberField
            hint={t('measurements.hints.extremeLowerLimit')}
            {...bindNumberField('extremeLowerLimit')}
          />
        </>
      ) : (
        <TextButton
          icon={ChevronDown}
          label={t('measurements.moreLimits')}
          onPress={() => setIsExpanded(true)}
          className="-my-2 self-start"
        />
      )}
    </>
  );
}
