import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

/** Android's longest interval between the two taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Ignores the second tap of a double tap on a button that appears where the first tap landed. */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const [hasTimeoutElapsed, setHasTimeoutElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasTimeoutElapsed(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return <View style={{ pointerEvents: hasTimeoutElapsed ? 'auto' : 'none' }}>{children}</View>;
}
