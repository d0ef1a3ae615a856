import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../../shared/application/servicesContext';
import { GUTTER } from '../../../shared/ui';
import { SignInHero } from './SignInHero';

/** The road illustration, which is dark in both schemes, above a panel that holds `children`. */
export function SignInLayout({ children }: PropsWithChildren): ReactElement {
  const { views } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1 bg-background">
      {isFocused && <StatusBar barStyle="light-content" />}
      <View className="bg-asphalt" style={{ height: insets.top }} />
      <views.KeyboardAwareScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
      >
        <View className="bg-asphalt">
          <SignInHero />
        </View>
        <View className="-mt-6 rounded-t-sheet bg-background">
          <View className="w-full max-w-md gap-4 self-center px-6 pt-7">{children}</View>
        </View>
      </views.KeyboardAwareScrollView>
    </View>
  );
}
