import { createContext, type RefObject, useContext, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/** The views of a form's invalid fields. FormScrollView scrolls to the first of them. */
export const ErrorViewRegistryContext = createContext<Set<View> | null>(null);

/** Returns a ref for a field's outer view, which is registered while `hasError` is true. */
export function useErrorViewRef(hasError: boolean): RefObject<View | null> {
  const errorViews = useContext(ErrorViewRegistryContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view || !errorViews) return undefined;
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [errorViews, hasError]);
  return viewRef;
}
