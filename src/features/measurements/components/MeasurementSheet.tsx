import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  IconButton,
  ListCard,
  Sheet,
  SwitchRow,
  TextField,
  useDeferredAction,
  useSheet,
} from '../../../shared/ui';
import { getRequiredPassPercentage } from '../domain/evaluateMeasurement';
import {
  getMeasurementErrors,
  hasTypedText,
  type MeasurementValues,
} from '../domain/measurementForm';
import { LimitFields } from './LimitFields';

interface MeasurementSheetProps {
  values: MeasurementValues;
  hasFormError: boolean;
  onChange: (values: MeasurementValues) => void;
  /** Exactly one of `onRemove` and `onFinish` is called. The parent then unmounts the sheet. */
  onRemove: () => void;
  onFinish: () => void;
}

/** Opens when it mounts. It edits the form's values directly, so dismissing it loses nothing. */
export function MeasurementSheet({
  values,
  hasFormError,
  onChange,
  onRemove,
  onFinish,
}: MeasurementSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [shouldShowErrors, setShouldShowErrors] = useState(hasFormError);
  const { closeThenRun, runDeferredAction } = useDeferredAction(() => setIsVisible(false));
  const removalSheet = useSheet();

  const { readings, ...definitionErrors } = getMeasurementErrors(values);
  const errors = shouldShowErrors ? definitionErrors : {};
  const readingCount = values.readings.filter(text => text.trim() !== '').length;

  const changeValues = (changes: Partial<MeasurementValues>): void =>
    onChange({ ...values, ...changes });
  const closeIfValid = (): void => {
    if (Object.keys(definitionErrors).length === 0) closeThenRun(onFinish);
    else setShouldShowErrors(true);
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={() => closeThenRun(hasTypedText(values) ? onFinish : onRemove)}
      onHidden={runDeferredAction}
      title={t('measurements.sheetTitle')}
      footer={
        <View className="flex-row gap-2.5">
          <IconButton
            isOutlined
            icon={Trash2}
            color="red"
            label={t('measurements.removal.action')}
            onPress={readingCount > 0 ? removalSheet.open : () => closeThenRun(onRemove)}
          />
          <Button icon={Check} label={t('common.done')} onPress={closeIfValid} className="flex-1" />
        </View>
      }
    >
      <View className="flex-row gap-2.5">
        <TextField
          label={t('measurements.fields.name')}
          placeholder={t('measurements.fields.namePlaceholder')}
          value={values.name}
          error={errors.name}
          onChangeText={name => changeValues({ name })}
          className="flex-1"
        />
        <TextField
          label={t('measurements.fields.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          value={values.unit}
          error={errors.unit}
          onChangeText={unit => changeValues({ unit })}
          className="w-24"
        />
      </View>
      <LimitFields values={values} errors={errors} onChange={changeValues} />
      <ListCard>
        <SwitchRow
          title={t('measurements.fields.isKeyItem')}
          subtitle={t('measurements.hints.keyItem', {
            keyPercentage: getRequiredPassPercentage({ isKeyItem: true }),
            generalPercentage: getRequiredPassPercentage({ isKeyItem: false }),
          })}
          value={values.isKeyItem}
          onValueChange={isKeyItem => changeValues({ isKeyItem })}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={removalSheet.isVisible}
        onClose={removalSheet.close}
        isDestructive
        icon={Trash2}
        title={t('measurements.removal.title')}
        message={t('measurements.removal.message', { count: readingCount })}
        confirmLabel={t('common.remove')}
        onConfirm={onRemove}
      />
    </Sheet>
  );
}
