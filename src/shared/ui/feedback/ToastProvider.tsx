import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredContext } from '../../application/useRequiredContext';
import { describeError } from '../../i18n/describeError';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { GAP } from '../theme/tokens';

const SUCCESS_DURATION_MS = 2_500;
const ERROR_DURATION_MS = 6_000;

interface ToastMessage {
  text: string;
  isError: boolean;
}

interface Toaster {
  showSuccess: (text: string) => void;
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Shows one toast at a time. It spans the header between its buttons, covering the title. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: text => setMessage({ text, isError: false }),
      showError: error => setMessage({ text: describeError(error), isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={toaster}>
      {children}
      {message && (
        <View className="pointer-events-none absolute inset-x-12" style={{ top: insets.top + GAP }}>
          <View
            role="status"
            className="min-h-touch flex-row items-center justify-center gap-2 rounded-card border border-summary-track bg-summary px-4 py-2.5"
          >
            <Icon
              icon={message.isError ? CircleAlert : CircleCheck}
              size={18}
              color={message.isError ? 'red-solid' : 'green-solid'}
            />
            <Text variant="label" color="on-primary" className="shrink">
              {message.text}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
