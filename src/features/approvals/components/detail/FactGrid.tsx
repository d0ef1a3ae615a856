import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../../../shared/ui';
import type { DetailRow } from '../../../records';

export function FactGrid({ rows }: { rows: DetailRow[] }): ReactElement {
  return (
    <Card className="flex-row flex-wrap gap-y-3">
      {rows
        .filter(row => row.kind === 'fact')
        .map(({ key, label, text, isMonospaced }) => (
          <View key={key} accessible className="min-w-[50%] max-w-full gap-px pr-2">
            <Text variant="secondary">{label}</Text>
            <Text selectable variant={isMonospaced ? 'monoLarge' : 'bodyMedium'}>
              {text}
            </Text>
          </View>
        ))}
    </Card>
  );
}
