import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateTimeDialogProps } from '../../application/ports/PlatformViews';
import { getLanguage, type Language } from '../../i18n/language';
import { Button, Sheet, useActiveColorScheme, usePalette } from '../../ui';

const PICKER_LOCALES: Record<Language, string> = { en: 'en-GB', zh: 'zh-Hans-CN' };

export function IosDateTimeDialog({
  mode,
  initialDate,
  maximumDate,
  onSelect,
  ...sheetProps
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const colorScheme = useActiveColorScheme();
  const palette = usePalette();
  const [changedDate, setChangedDate] = useState<Date | null>(null);
  const date =
    changedDate ?? (maximumDate && initialDate > maximumDate ? maximumDate : initialDate);

  const confirmDate = (): void => {
    onSelect(date);
    sheetProps.onClose();
  };

  return (
    <Sheet
      {...sheetProps}
      onHidden={() => setChangedDate(null)}
      footer={<Button label={t('common.done')} onPress={confirmDate} />}
    >
      <View className="items-center">
        <DateTimePicker
          accessibilityLabel={sheetProps.title}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={date}
          maximumDate={maximumDate}
          locale={PICKER_LOCALES[getLanguage()]}
          themeVariant={colorScheme}
          accentColor={palette['blue-solid']}
          onValueChange={(_event, selectedDate) => setChangedDate(selectedDate)}
        />
      </View>
    </Sheet>
  );
}
