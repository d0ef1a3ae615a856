import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconSource } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Field, type FieldProps, getInputBoxClassName } from './Field';

interface SelectFieldProps extends FieldProps {
  label: string;
  /** The chosen value in the user's words, or empty text. */
  valueText: string;
  valueDescription?: string;
  placeholder: string;
  icon?: IconSource;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  valueText,
  valueDescription,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Touchable
        role="combobox"
        // The open sheet is modal, so this control is reachable only while it is collapsed.
        aria-expanded={false}
        aria-label={fieldProps.label}
        accessibilityValue={{ text: valueText || placeholder }}
        onPress={() => onPress()}
        className={getInputBoxClassName(Boolean(fieldProps.error))}
      >
        {icon && <Icon icon={icon} size={18} color="muted-foreground" />}
        <View className="flex-1 py-2">
          <Text
            variant="input"
            color={valueText ? 'foreground' : 'muted-foreground'}
            numberOfLines={2}
          >
            {valueText || placeholder}
          </Text>
          {valueDescription ? (
            <Text variant="secondary" numberOfLines={2}>
              {valueDescription}
            </Text>
          ) : null}
        </View>
        <Icon icon={ChevronDown} size={18} color="muted-foreground" />
      </Touchable>
    </Field>
  );
}
