import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { IconSource } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/tokens';

interface StepProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  subtitle?: ReactNode;
  isLast: boolean;
  children?: ReactNode;
}

/** One entry of a vertical timeline, joined to the next by a line. */
export function Step({ icon, tone, title, subtitle, isLast, children }: StepProps): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={icon} tone={tone} shape="circle" />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className={`flex-1 gap-2 ${isLast ? '' : 'pb-4'}`}>
        <View>
          <Text variant="rowTitle">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {children}
      </View>
    </View>
  );
}
