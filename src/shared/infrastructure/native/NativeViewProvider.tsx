import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

/** Supplies the context that the native implementations of PlatformViews need. */
export function NativeViewProvider({ children }: PropsWithChildren): ReactElement {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}
