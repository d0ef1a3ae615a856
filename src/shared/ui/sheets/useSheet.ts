import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetState {
  isVisible: boolean;
  open: () => void;
  close: () => void;
}

export function useSheet(): SheetState {
  const [isVisible, setIsVisible] = useState(false);
  const open = useCallback(() => {
    Keyboard.dismiss();
    setIsVisible(true);
  }, []);
  const close = useCallback(() => setIsVisible(false), []);
  return { isVisible, open, close };
}
