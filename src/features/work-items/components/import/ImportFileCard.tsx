import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { PropsWithChildren, ReactElement } from 'react';

import { IconTile, ListCard, ListRow } from '../../../../shared/ui';

interface ImportFileCardProps extends PropsWithChildren {
  fileName: string;
  status?: string;
}

export function ImportFileCard({ fileName, status, children }: ImportFileCardProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} tone="green" />}
        title={fileName}
        subtitle={status}
      />
      {children}
    </ListCard>
  );
}
