import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { TRANSITION_MS } from '../motion/createTransition';

/**
 * Returns a ref for an input to focus once its sheet has opened. `autoFocus` requests the keyboard
 * before the Modal's window has the focus, and Android ignores that request.
 */
export function useDelayedFocus(isEnabled: boolean): RefObject<TextInput | null> {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isEnabled]);
  return inputRef;
}
