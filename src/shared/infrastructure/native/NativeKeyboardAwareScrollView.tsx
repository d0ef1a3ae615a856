import type { ReactElement, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { KeyboardAwareScrollViewProps } from '../../application/ports/PlatformViews';
import { useWindowLayout } from '../../ui';

/** Leaves the error text or the keys below the focused field visible. */
const KEYBOARD_OFFSET = 88;
/** In landscape, only the field itself fits between the header and the keyboard. */
const SHORT_WINDOW_KEYBOARD_OFFSET = 12;

/** Needs the KeyboardProvider that NativeViewProvider renders. */
export function NativeKeyboardAwareScrollView({
  ref,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const { isShort } = useWindowLayout();
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={isShort ? SHORT_WINDOW_KEYBOARD_OFFSET : KEYBOARD_OFFSET}
      // The iOS number pad has no key that closes it.
      keyboardDismissMode="interactive"
      {...scrollViewProps}
    />
  );
}
