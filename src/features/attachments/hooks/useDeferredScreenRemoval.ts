import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** Delays leaving the screen until `isBusy` is false. */
export function useDeferredScreenRemoval(isBusy: boolean): void {
  const navigation = useNavigation();
  const deferredAction = useRef<NavigationAction | null>(null);

  usePreventRemove(isBusy, ({ data }) => {
    deferredAction.current = data.action;
  });

  useEffect(() => {
    const action = deferredAction.current;
    if (isBusy || !action) return;
    deferredAction.current = null;
    navigation.dispatch(action);
  }, [isBusy, navigation]);
}
