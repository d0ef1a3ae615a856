import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../../../shared/ui';
import type { DetailRow } from '../../../records';

/** About what one column holds on a phone. */
const MAX_SHORT_TEXT_LENGTH = 18;

/** Two columns. A fact that is too wide for one takes a whole row, and goes last to leave no gap. */
export function FactGrid({ rows }: { rows: DetailRow[] }): ReactElement {
  const facts = rows.filter(row => row.kind === 'fact');
  const shortFacts = facts.filter(({ text }) => text.length <= MAX_SHORT_TEXT_LENGTH);
  const longFacts = facts.filter(({ text }) => text.length > MAX_SHORT_TEXT_LENGTH);

  return (
    <Card>
      {/* Yoga resolves a percentage minWidth against the row's parent, so the row has no padding. */}
      <View className="flex-row flex-wrap gap-y-3">
        {[...shortFacts, ...longFacts].map(({ key, label, text, isMonospaced }) => (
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
