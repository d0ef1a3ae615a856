import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../../../shared/ui';
import type { DetailRow } from '../../../records';

export function FactGrid({ rows }: { rows: DetailRow[] }): ReactElement {
  // Coordinates need two lines or both columns, so they go last.
  const facts = rows
    .filter(row => row.kind === 'fact')
    .sort((first, second) => Number(first.key === 'location') - Number(second.key === 'location'));

  return (
    <Card className="flex-row flex-wrap gap-y-3">
      {facts.map(({ key, label, text, isMonospaced }) => (
        <View key={key} accessible className="w-1/2 grow gap-px pr-2">
          <Text variant="secondary">{label}</Text>
          <Text selectable variant={isMonospaced ? 'monoLarge' : 'bodyMedium'}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
