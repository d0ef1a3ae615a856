import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { Icon, type IconSource } from '../primitives/Icon';
import { usePalette } from '../theme/themeContext';
import { getInputBoxClassName } from './Field';
import { InputFocusContext } from './inputFocusContext';
import { useBaseInputProps } from './useBaseInputProps';
import { useDelayedFocus } from './useDelayedFocus';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'className'> {
  /** Read by screen readers. */
  label: string;
  hasError?: boolean;
  icon?: IconSource;
  trailing?: ReactNode;
  isMonospaced?: boolean;
  /** One line of text that wraps: the box grows with it, and a pasted line break becomes a space. */
  isWrapping?: boolean;
  /** With `isWrapping`, passes pasted line breaks to `onChangeText`. */
  shouldKeepLineBreaks?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input without a visible label. TextField adds the label and the error. */
export function TextBox({
  label,
  hasError = false,
  icon,
  trailing,
  isMonospaced = false,
  isWrapping = false,
  shouldKeepLineBreaks = !isWrapping,
  autoFocus = false,
  onChangeText,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextBoxProps): ReactElement {
  const palette = usePalette();
  const baseProps = useBaseInputProps(inputProps.returnKeyType);
  const notifyFocus = useContext(InputFocusContext);
  const boxRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isInSheet = notifyFocus !== null;
  const inputRef = useDelayedFocus(autoFocus && isInSheet);
  useImperativeHandle(ref, () => inputRef.current as TextInput, [inputRef]);
  return (
    <View
      ref={boxRef}
      className={getInputBoxClassName(hasError, isFocused)}
      style={
        isFocused && [
          styles.focusRing,
          { outlineColor: palette[hasError ? 'red-fill' : 'blue-fill'] },
        ]
      }
    >
      {icon && <Icon icon={icon} size={18} color="muted-foreground" />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={autoFocus && !isInSheet}
        multiline={isWrapping}
        submitBehavior={isWrapping ? 'blurAndSubmit' : undefined}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`max-h-72 min-w-0 flex-1 px-0 py-3 text-[16px] text-foreground ${isMonospaced ? 'font-mono font-medium' : 'font-sans'} ${inputProps.multiline ? 'min-h-28 leading-[22px]' : 'min-h-[46px]'}`}
        style={styles.input}
        onChangeText={text =>
          onChangeText?.(shouldKeepLineBreaks ? text : text.replace(/[\r\n]+/g, ' '))
        }
        onFocus={event => {
          setIsFocused(true);
          notifyFocus?.(boxRef.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...baseProps}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  focusRing: { outlineStyle: 'solid', outlineWidth: 3 },
  input: { outlineStyle: 'solid', outlineWidth: 0 },
});
