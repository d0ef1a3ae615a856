import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePresence } from '../motion/usePresence';
import { useSlideOffset } from '../motion/useSlideOffset';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { ToastMessage } from './toastHosts';

const SLIDE_DISTANCE = -12;

interface ToastProps {
  message: ToastMessage;
  /** Positions the toast. A background color fades in and out with it. */
  style?: ViewStyle;
}

export function Toast({ message, style }: ToastProps): ReactElement | null {
  const { text, isError, isVisible } = message;
  const { isMounted, progress } = usePresence(isVisible);
  const translateY = useSlideOffset(progress, SLIDE_DISTANCE);
  if (!isMounted) return null;

  return (
    <Animated.View style={[styles.container, style, { opacity: progress }]}>
      <Animated.View style={{ transform: [{ translateY }] }}>
        <View
          role="status"
          className="min-h-touch flex-row items-center gap-2 rounded-button border border-summary-track bg-summary px-3 py-2"
        >
          <Icon
            icon={isError ? CircleAlert : CircleCheck}
            color={isError ? 'red-solid' : 'green-solid'}
          />
          <Text variant="label" color="on-primary" numberOfLines={6} className="flex-1">
            {text}
          </Text>
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
