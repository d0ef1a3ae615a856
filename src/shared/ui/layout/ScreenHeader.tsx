import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Text } from '../primitives/Text';

interface ScreenHeaderProps {
  title: string;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  /** `page` is a tab or root screen, `detail` has a back button and `editor` a close button. */
  variant?: 'page' | 'detail' | 'editor';
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'detail',
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPage = variant === 'page';
  return (
    <View
      className={`min-h-16 flex-row items-center gap-1 pb-2 pr-3 pt-3 ${isPage ? 'pl-gutter' : 'pl-2'}`}
    >
      {variant === 'detail' && (
        <IconButton
          icon={ChevronLeft}
          iconSize={24}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      {variant === 'editor' && (
        <IconButton icon={X} iconSize={24} label={t('common.close')} onPress={navigation.goBack} />
      )}
      <View className="flex-1">
        <Text role="heading" variant={isPage ? 'title' : 'heading'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
