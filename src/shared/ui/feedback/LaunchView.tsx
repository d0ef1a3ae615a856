import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Logo } from '../primitives/Logo';

/** Continues the native launch screen while the session and the database open. */
export function LaunchView(): ReactElement {
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <Logo size={96} />
    </View>
  );
}
