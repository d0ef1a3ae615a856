import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, Text } from '../../../shared/ui';
import { formatLineStake, type RouteLine } from '../domain/routeLines';

/** The first and last stake of a line, below its strips. */
export function EndStakes({ line, color }: { line: RouteLine; color?: ColorName }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between">
      <Text variant="mono" color={color}>
        {formatLineStake(line, line.fromMeters)}
      </Text>
      <Text variant="mono" color={color}>
        {formatLineStake(line, line.toMeters)}
      </Text>
    </View>
  );
}
