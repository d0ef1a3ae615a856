import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ListCard, Text } from '../../../../shared/ui';
import { getTemplateHeader, listTemplateRows } from '../../infrastructure/importTemplate';

interface SampleColumnProps {
  header: string;
  cells: string[];
  isStakeColumn?: boolean;
}

function SampleColumn({ header, cells, isStakeColumn = false }: SampleColumnProps): ReactElement {
  return (
    <View className={`grow ${isStakeColumn ? '' : 'border-r border-border'}`}>
      <View className="h-9 justify-center bg-muted px-1.5">
        <Text variant="captionStrong">{header}</Text>
      </View>
      {cells.map((text, rowIndex) => (
        <View
          key={rowIndex}
          className={`h-11 justify-center px-1.5 ${text ? 'border-t border-border' : ''}`}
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
