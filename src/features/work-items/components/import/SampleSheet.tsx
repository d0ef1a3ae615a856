import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ListCard, Text, useWindowLayout } from '../../../../shared/ui';
import { getTemplateHeader, listTemplateRows } from '../../infrastructure/importTemplate';

const ROW_HEIGHT = 44;

interface SampleColumnProps {
  header: string;
  cells: string[];
  isStakeColumn?: boolean;
}

function SampleColumn({ header, cells, isStakeColumn = false }: SampleColumnProps): ReactElement {
  const { fontScale } = useWindowLayout();
  return (
    <View className={`grow ${isStakeColumn ? '' : 'border-r border-border'}`}>
      <View className="bg-muted px-1.5 py-2.5">
        <Text variant="captionStrong">{header}</Text>
      </View>
      {cells.map((text, rowIndex) => (
        <View
          key={rowIndex}
          style={{ height: ROW_HEIGHT * fontScale }}
          className={`justify-center px-1.5 ${text ? 'border-t border-border' : ''}`}
        >
          <Text variant={isStakeColumn ? 'mono' : 'caption'}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

/** Draws the template's rows. An empty cell looks merged with the one above it. */
export function SampleSheet(): ReactElement {
  const { t } = useTranslation();
  const rows = listTemplateRows();
  return (
    <ListCard>
      <ScrollView horizontal contentContainerClassName="grow">
        {getTemplateHeader().names.map((header, columnIndex) => (
          <SampleColumn
            key={header}
            header={header}
            cells={rows.map(row => row.names[columnIndex] ?? '')}
          />
        ))}
        <SampleColumn
          isStakeColumn
          header={t('workItemImport.columns.range')}
          cells={rows.map(row => row.stakes.join('~\n'))}
        />
      </ScrollView>
    </ListCard>
  );
}
