import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../../../shared/ui';
import type { DetailRow } from '../../../records';

/** Two columns, in which a fact that is too wide for one takes a whole row. */
export function FactGrid({ rows }: { rows: DetailRow[] }): ReactElement {
  // Coordinates take a whole row on a phone, so they go last and leave no gap.
  const facts = rows
    .filter(row => row.kind === 'fact')
    .sort((first, second) => Number(first.key === 'location') - Number(second.key === 'location'));

  return (
    <Card>
      {/* Yoga resolves a percentage minWidth against the row's parent, so the row has no padding. */}
      <View className="flex-row flex-wrap gap-y-3">
        {facts.map(({ key, label, text, isMonospaced }) => (
          <View key={key} accessible className="min-w-[50%] max-w-full gap-px pr-2">
            <Text variant="secondary">{label}</Text>
            <Text selectable variant={isMonospaced ? 'monoLarge' : 'bodyMedium'}>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
