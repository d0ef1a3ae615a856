import type { ReactElement } from 'react';

import { ListCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import type { IconSource } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import type { Tone } from '../theme/tokens';
import { Sheet, type SheetControlProps } from './Sheet';
import { useDeferredAction } from './useDeferredAction';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconSource;
  tone?: Tone;
  /** Called after the sheet has closed. */
  onPress: () => void;
}

interface MenuSheetProps extends Omit<SheetControlProps, 'onHidden'> {
  title: string;
  message?: string;
  actions: MenuAction[];
}

export function MenuSheet({ actions, ...sheetProps }: MenuSheetProps): ReactElement {
  const { closeThenRun, runDeferredAction } = useDeferredAction(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} onHidden={runDeferredAction}>
      <ListCard>
        {actions.map(action => (
          <ListRow
            key={action.label}
            leading={<IconTile icon={action.icon} tone={action.tone} />}
            title={action.label}
            subtitle={action.description}
            onPress={() => closeThenRun(action.onPress)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
