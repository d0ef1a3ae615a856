import type { ReactElement, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { KeyboardAwareScrollViewProps } from '../../application/ports/PlatformViews';

/** Leaves the error text or the keys below the focused field visible. */
const KEYBOARD_OFFSET = 88;

/** Needs the KeyboardProvider that NativeViewProvider renders. */
export function NativeKeyboardAwareScrollView({
  ref,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={KEYBOARD_OFFSET}
      // The iOS number pad has no key that closes it.
      keyboardDismissMode="interactive"
      {...scrollViewProps}
    />
  );
}
