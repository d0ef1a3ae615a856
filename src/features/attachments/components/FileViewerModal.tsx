import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AttachedFile } from '../../../shared/domain/models';
import {
  ColorSchemeContext,
  HeaderTitleArea,
  IconButton,
  QueuedModal,
  Text,
  ThemeRoot,
  ToastProvider,
} from '../../../shared/ui';
import { formatAddedTime } from '../domain/fileTitles';
import { ShareFileButton } from './ShareFileButton';

interface FileViewerModalProps extends PropsWithChildren {
  file: AttachedFile;
  title: string;
  onClose: () => void;
}

/** The full-screen frame of a photo or PDF. It is dark in both color schemes. */
export function FileViewerModal({
  file,
  title,
  onClose,
  children,
}: FileViewerModalProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <QueuedModal label={title} animationType="fade" onClose={onClose}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView>
        <ColorSchemeContext value="dark">
          <ThemeRoot>
            <ToastProvider>
              <View
                className="flex-1 bg-asphalt"
                onAccessibilityEscape={onClose}
                style={{
                  paddingTop: insets.top,
                  paddingRight: insets.right,
                  paddingBottom: insets.bottom,
                  paddingLeft: insets.left,
                }}
              >
                <View className="min-h-16 flex-row items-center gap-1 p-2">
                  <IconButton icon={X} iconSize={24} label={t('common.close')} onPress={onClose} />
                  <HeaderTitleArea backgroundColor="asphalt">
                    <Text
                      role="heading"
                      aria-live="polite"
                      variant="cardTitle"
                      numberOfLines={1}
                      className="text-center"
                    >
                      {title}
                    </Text>
                    <Text variant="secondary" numberOfLines={1} className="text-center">
                      {formatAddedTime(file)}
                    </Text>
                  </HeaderTitleArea>
                  <ShareFileButton file={file} fileName={file.name} />
                </View>
                {children}
              </View>
            </ToastProvider>
          </ThemeRoot>
        </ColorSchemeContext>
      </GestureHandlerRootView>
    </QueuedModal>
  );
}
