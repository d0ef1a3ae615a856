import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { ButtonAction } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import { Text } from '../primitives/Text';
import { useWindowLayout } from './useWindowLayout';

interface SectionProps extends Pick<ViewProps, 'onLayout'> {
  title: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** A capitalized label, with an optional link, above a group of cards. */
export function Section({ title, action, children, onLayout }: SectionProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View className="-mt-1.5" onLayout={onLayout}>
      <View
        className={`min-h-touch flex-row items-center justify-between gap-x-3 ${hasLargeText ? 'flex-wrap content-center' : ''}`}
      >
        <Text role="heading" variant="section" numberOfLines={3} className="my-1.5 shrink">
          {title}
        </Text>
        {action && <TextButton {...action} className="max-w-full" />}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
