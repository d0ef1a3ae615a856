import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimeDialogProps } from '../../application/ports/PlatformViews';

/** Resolves null when the picker is dismissed or cannot open. */
function openPicker(mode: 'date' | 'time', value: Date, maximumDate?: Date): Promise<Date | null> {
  return new Promise(resolve =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    }),
  );
}

/** Android has no combined picker, so `datetime` opens the date and then the time. */
export function AndroidDateTimeDialog({
  isVisible,
  mode,
  initialDate,
  maximumDate,
  onSelect,
  onClose,
}: DateTimeDialogProps): null {
  const pickDate = useEffectEvent(async () => {
    const day = await openPicker('date', initialDate, maximumDate);
    return day && mode === 'datetime' ? openPicker('time', day) : day;
  });

  const reportResult = useEffectEvent((date: Date | null) => {
    // The time picker has no maximum.
    if (date) onSelect(maximumDate && date > maximumDate ? maximumDate : date);
    onClose();
  });

  useEffect(() => {
    if (isVisible) void pickDate().then(date => reportResult(date));
  }, [isVisible]);

  return null;
}
