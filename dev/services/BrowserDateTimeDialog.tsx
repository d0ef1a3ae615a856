import dayjs from 'dayjs';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimeDialogProps } from '../../src/shared/application/ports/PlatformViews';
import { Button, Sheet, useActiveColorScheme } from '../../src/shared/ui';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', datetime: 'YYYY-MM-DDTHH:mm' };

export function BrowserDateTimeDialog({
  mode,
  initialDate,
  maximumDate,
  onSelect,
  ...sheetProps
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const colorScheme = useActiveColorScheme();
  const inputRef = useRef<HTMLInputElement>(null);

  const confirmSelection = (): void => {
    if (!inputRef.current?.reportValidity()) return;
    onSelect(dayjs(inputRef.current.value).toDate());
    sheetProps.onClose();
  };

  return (
    <Sheet {...sheetProps} footer={<Button label={t('common.done')} onPress={confirmSelection} />}>
      <input
        ref={inputRef}
        required
        aria-label={sheetProps.title}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        defaultValue={dayjs(initialDate).format(INPUT_FORMATS[mode])}
        max={maximumDate && dayjs(maximumDate).format(INPUT_FORMATS[mode])}
        className="h-input rounded-input border border-solid border-border bg-card px-3.5 font-sans text-foreground"
        style={{ colorScheme }}
      />
    </Sheet>
  );
}
