import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Text, type TextVariant } from '../primitives/Text';
import { HeaderTitleArea } from './HeaderTitleArea';
import { useWindowLayout } from './useWindowLayout';

interface ScreenHeaderProps {
  title: string;
  /** A string, or nested Text elements. */
  subtitle?: ReactNode;
  /** `page` is a tab or root screen, `detail` has a back button and `editor` a close button. */
  variant?: 'page' | 'detail' | 'editor';
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** A header never scrolls away, so with large text its title is one size smaller. */
function getTitleVariant(isPage: boolean, hasLargeText: boolean): TextVariant {
  if (hasLargeText) return isPage ? 'heading' : 'cardTitle';
  return isPage ? 'title' : 'heading';
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'detail',
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText, isShort } = useWindowLayout();
  const isPage = variant === 'page';
  // An editor's header stays low, since the keyboard leaves little of the window.
  const subtitleLineCount = hasLargeText && variant !== 'editor' ? 2 : 1;
  return (
    <View
      className={`flex-row items-center gap-1 ${isShort ? 'py-1' : 'min-h-16 pb-2 pt-3'} ${isPage ? 'pl-gutter' : 'pl-2'} ${children ? 'pr-3' : 'pr-gutter'}`}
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
      <HeaderTitleArea>
        <Text role="heading" variant={getTitleVariant(isPage, hasLargeText)} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </HeaderTitleArea>
      {children}
    </View>
  );
}
