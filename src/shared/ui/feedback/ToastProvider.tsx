import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../application/useRequiredContext';
import { describeError } from '../../i18n/describeError';
import { Toast } from './Toast';
import { findActiveHost, type ToastHost, ToastHostContext, type ToastMessage } from './toastHosts';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 6_000;

interface Toaster {
  showSuccess: (text: string) => void;
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Shows one toast at a time: above an open sheet, in the screen's host, or else at the top. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [hosts, setHosts] = useState<ToastHost[]>([]);
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: text => setMessage({ text, isError: false, isVisible: true }),
      showError: error =>
        setMessage({ text: describeError(error), isError: true, isVisible: true }),
    }),
    [],
  );

  const addHost = useCallback((host: ToastHost) => {
    setHosts(current => [...current, host]);
    return () => setHosts(current => current.filter(other => other !== host));
  }, []);

  useEffect(() => {
    if (!message?.isVisible) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setMessage({ ...message, isVisible: false }), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  const activeHostId = findActiveHost(hosts)?.id;
  return (
    <ToastContext value={toaster}>
      <ToastHostContext value={{ message, activeHostId, addHost }}>{children}</ToastHostContext>
      {message && !activeHostId && (
        <View
          className="pointer-events-none absolute inset-x-14 pt-2.5"
          style={{ top: insets.top }}
        >
          <Toast message={message} />
        </View>
      )}
    </ToastContext>
  );
}
