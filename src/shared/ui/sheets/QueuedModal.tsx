import { createContext, type ReactElement, useContext, useLayoutEffect, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';

import { useIsScreenFocused } from '../layout/useIsScreenFocused';

/** The callbacks that present the modals of one parent, in the order in which they were opened. */
type ModalQueue = Set<() => void>;

const ModalQueueContext = createContext<ModalQueue>(new Set());

function presentFirstModal([presentModal]: ModalQueue): void {
  presentModal?.();
}

interface QueuedModalProps extends Pick<ModalProps, 'animationType' | 'children'> {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back button. */
  onClose: () => void;
}

/**
 * A transparent Modal that fills the window while its screen is focused. It waits until an open
 * sibling closes, because iOS never presents a second modal of the same parent.
 */
export function QueuedModal({
  label,
  onClose,
  animationType,
  children,
}: QueuedModalProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  const queue = useContext(ModalQueueContext);
  const [childQueue] = useState<ModalQueue>(() => new Set());
  const [isPresented, setIsPresented] = useState(false);

  useLayoutEffect(() => {
    if (!isScreenFocused) return undefined;
    const presentModal = (): void => setIsPresented(true);
    queue.add(presentModal);
    presentFirstModal(queue);
    return () => {
      setIsPresented(false);
      queue.delete(presentModal);
      presentFirstModal(queue);
    };
  }, [isScreenFocused, queue]);

  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <ModalQueueContext value={childQueue}>{children}</ModalQueueContext>
    </Modal>
  );
}
