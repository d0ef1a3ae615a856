import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../layout/Card';

const CARD_OPACITIES = [1, 0.8, 0.55, 0.3];

export function SkeletonList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 gap-3 overflow-hidden px-gutter pt-1"
    >
      {CARD_OPACITIES.map(opacity => (
        <View key={opacity} style={{ opacity }}>
          <Card className="flex-row items-center gap-3">
            <View className="flex-1 gap-2.5">
              <View className="h-3 w-1/3 rounded-full bg-muted" />
              <View className="h-4 w-4/5 rounded-full bg-border" />
              <View className="h-3 w-1/2 rounded-full bg-muted" />
            </View>
            <View className="h-14 w-14 rounded-input bg-muted" />
          </Card>
        </View>
      ))}
    </View>
  );
}
