import { useRef } from 'react';

interface DeferredAction {
  /** Closes the sheet and runs `action` once it is hidden. */
  closeThenRun: (action: () => void) => void;
  /** Pass this to the sheet's `onHidden`. */
  runDeferredAction: () => void;
}

/** Lets a sheet's button open another sheet, a system picker or a screen, exactly once. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const deferredAction = useRef<(() => void) | null>(null);
  return {
    closeThenRun: action => {
      deferredAction.current = action;
      onClose();
    },
    runDeferredAction: () => {
      const action = deferredAction.current;
      deferredAction.current = null;
      action?.();
    },
  };
}
