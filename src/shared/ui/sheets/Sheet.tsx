import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../buttons/IconButton';
import type { IconSource } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { ThemeRoot } from '../theme/ThemeRoot';
import { GUTTER, type Tone } from '../theme/tokens';
import { useSheetTransition } from './useSheetTransition';

const SLIDE_DISTANCE = 120;

export interface SheetControlProps {
  isVisible: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS presents no other sheet or system picker before then. */
  onHidden?: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  message?: string;
  icon?: IconSource;
  tone?: Tone;
  /** Buttons, which stay visible while the content scrolls. */
  footer?: ReactNode;
  /** `scroll` fits the content. `fixed` never scrolls. `fill` takes the full height, for a list. */
  layout?: 'scroll' | 'fixed' | 'fill';
  children?: ReactNode;
}

/** A bottom sheet. To open one sheet over another, render it among the first one's children. */
export function Sheet({
  isVisible,
  onClose,
  onHidden,
  title,
  message,
  icon,
  tone,
  footer,
  layout = 'scroll',
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = useSheetTransition(isVisible, onHidden);
  if (!isMounted) return null;

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeRoot>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: progress }]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            className="flex-1 bg-scrim"
            onPress={onClose}
          />
        </Animated.View>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View
            style={{
              flexGrow: layout === 'fill' ? 1 : 0,
              flexShrink: 1,
              marginTop: insets.top + GUTTER,
              opacity: progress,
              // A second tap during the exit animation must not repeat the action.
              pointerEvents: isVisible ? 'auto' : 'none',
              transform: [{ translateY }],
            }}
          >
            <View
              className="w-full max-w-content shrink grow gap-3 self-center rounded-t-sheet bg-card pt-5"
              style={{ paddingBottom: insets.bottom + GUTTER }}
            >
              <View className="flex-row items-start pl-gutter pr-2">
                <View className="flex-1 items-start gap-3">
                  {icon && <IconTile icon={icon} tone={tone} />}
                  <Text role="heading" variant="title" numberOfLines={3}>
                    {title}
                  </Text>
                </View>
                <View className="-my-2">
                  <IconButton
                    icon={X}
                    color="muted-foreground"
                    label={t('common.dismiss')}
                    onPress={onClose}
                  />
                </View>
              </View>
              {message ? (
                <Text color="muted-foreground" className="-mt-1.5 px-gutter">
                  {message}
                </Text>
              ) : null}
              {layout === 'scroll' && children ? (
                <ScrollView
                  className="grow-0"
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-gutter"
                >
                  {children}
                </ScrollView>
              ) : null}
              {layout !== 'scroll' && (
                <View className={`gap-3 px-gutter ${layout === 'fill' ? 'flex-1' : ''}`}>
                  {children}
                </View>
              )}
              {footer ? <View className="gap-2.5 px-gutter pt-1">{footer}</View> : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ThemeRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
