import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type IconSource, IconTile, Text, type Tone } from '../../../shared/ui';

interface StepHeadingProps {
  icon: IconSource;
  tone?: Tone;
  title: string;
  message: string;
  email: string;
}

/** Opens a step of signing in. The message leads up to the address, which has its own line. */
export function StepHeading({ icon, tone, title, message, email }: StepHeadingProps): ReactElement {
  return (
    <View className="pb-1">
      <IconTile icon={icon} tone={tone} />
      <Text role="heading" variant="title" className="mb-1.5 mt-4">
        {title}
      </Text>
      <Text color="muted-foreground">{message}</Text>
      <Text variant="rowTitle">{email}</Text>
    </View>
  );
}
