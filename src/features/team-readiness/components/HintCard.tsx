import type { ReactElement } from 'react';

import { Card, Text } from '../../../shared/ui';

export function HintCard({ hint }: { hint: string }): ReactElement {
  return (
    <Card>
      <Text variant="note" color="muted-foreground">
        {hint}
      </Text>
    </Card>
  );
}
