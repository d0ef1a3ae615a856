import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEAM_RECORD_TYPES } from '../../../shared/domain/recordFields';
import { Text } from '../../../shared/ui';
import { MatrixColumns, STEP_COLUMN_CLASS_NAME } from './MatrixColumns';

/** The column titles keep their size, since the cells do. Each cell's label repeats its title. */
export function ProcessHeading({ processName }: { processName: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="border-b border-border bg-background">
      <MatrixColumns
        label={
          <Text role="heading" variant="cardTitle" numberOfLines={3} className="py-2 pl-3.5 pr-1">
            {processName}
          </Text>
        }
      >
        {TEAM_RECORD_TYPES.map(type => (
          <View key={type} aria-hidden className={STEP_COLUMN_CLASS_NAME}>
            <Text
              variant="caption"
              color="muted-foreground"
              allowFontScaling={false}
              className="text-center"
            >
              {t(`readiness.columns.${type}`)}
            </Text>
          </View>
        ))}
      </MatrixColumns>
    </View>
  );
}
