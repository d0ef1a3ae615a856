import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../application/servicesContext';
import { useWorkspace } from '../../application/workspaceContext';
import { formatFullDate, formatFullDateTime } from '../../i18n/dateFormats';
import { useSheet } from '../sheets/useSheet';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateTimeFieldProps extends FieldProps {
  label: string;
  mode: 'date' | 'datetime';
  /** An ISO timestamp. */
  value: string | null;
  onChange: (timestamp: string) => void;
  placeholder?: string;
  maximumDate?: Date;
}

export function DateTimeField({
  mode,
  value,
  onChange,
  placeholder,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { views } = useServices();
  const { serverClock } = useWorkspace();
  const dialog = useSheet();
  const formatValue = mode === 'date' ? formatFullDate : formatFullDateTime;
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? formatValue(value) : ''}
        placeholder={placeholder ?? t('common.choose')}
        onPress={dialog.open}
      />
      <views.DateTimeDialog
        isVisible={dialog.isVisible}
        title={fieldProps.label}
        mode={mode}
        initialDate={new Date(value ?? serverClock.getTimeMs())}
        maximumDate={maximumDate}
        onSelect={date => onChange(date.toISOString())}
        onClose={dialog.close}
      />
    </>
  );
}
