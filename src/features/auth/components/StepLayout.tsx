import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../../shared/application/servicesContext';
import { GUTTER, Screen, ScreenHeader, useBottomInset } from '../../../shared/ui';

export function StepLayout({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { views } = useServices();
  const paddingBottom = useBottomInset() + GUTTER;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <views.KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-gutter pt-4" style={{ paddingBottom }}>
          {children}
        </View>
      </views.KeyboardAwareScrollView>
    </Screen>
  );
}
