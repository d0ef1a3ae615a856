import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Animated, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../application/servicesContext';
import { Toast } from '../feedback/Toast';
import { useToastHost } from '../feedback/toastHosts';
import { useSlideOffset } from '../motion/useSlideOffset';
import { ThemeRoot } from '../theme/ThemeRoot';
import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '../theme/tokens';
import { useDragToClose } from './useDragToClose';

const SLIDE_DISTANCE = 120;

interface SheetSurfaceProps {
  /** False during the exit animation. */
  isVisible: boolean;
  /** 0 when closed and 1 when open. */
  progress: Animated.Value;
  isFullHeight: boolean;
  onClose: () => void;
  /** Dragging it down closes the sheet. */
  header: ReactNode;
  children: ReactNode;
}

/** A sheet's backdrop and sliding surface, which stays above the keyboard. */
export function SheetSurface({
  isVisible,
  progress,
  isFullHeight,
  onClose,
  header,
  children,
}: SheetSurfaceProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { views } = useServices();
  const toastMessage = useToastHost('sheet', isVisible);
  const slideOffset = useSlideOffset(progress, SLIDE_DISTANCE);
  const { dragOffset, dragHandlers } = useDragToClose(isVisible, onClose);
  const translateY = useMemo(
    () => Animated.add(slideOffset, dragOffset),
    [dragOffset, slideOffset],
  );

  useEffect(() => {
    if (!isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <ThemeRoot>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
        <Pressable accessible={false} tabIndex={-1} className="flex-1 bg-scrim" onPress={onClose} />
      </Animated.View>
      <views.KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the padding that clears the home indicator.
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          { paddingTop: insets.top + GAP, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {toastMessage && <Toast message={toastMessage} style={styles.toast} />}
        <Animated.View
          style={[
            styles.sheet,
            {
              flexGrow: isFullHeight ? 1 : 0,
              opacity: progress,
              // A second tap during the exit animation must not repeat the action.
              pointerEvents: isVisible ? 'auto' : 'none',
              transform: [{ translateY }],
            },
          ]}
        >
          <View
            className={`shrink rounded-t-sheet bg-card ${isFullHeight ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom + GUTTER }}
            onAccessibilityEscape={onClose}
          >
            <View collapsable={false} className="select-none" {...dragHandlers}>
              <View className="my-2 h-1 w-10 self-center rounded-full bg-gray-solid" />
              {header}
            </View>
            {children}
          </View>
        </Animated.View>
      </views.KeyboardAvoidingView>
    </ThemeRoot>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
    paddingBottom: GAP,
  },
});
