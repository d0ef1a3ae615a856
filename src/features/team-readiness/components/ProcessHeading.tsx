import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEAM_RECORD_TYPES } from '../../../shared/domain/recordFields';
import { Text, useWindowLayout } from '../../../shared/ui';
import { MatrixColumns, STEP_COLUMN_CLASS_NAME } from './MatrixColumns';

/** The column titles scale only where the columns span the card. Each cell's label repeats its title. */
export function ProcessHeading({ processName }: { processName: string }): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowLayout();
  return (
    <View className="border-b border-border bg-background">
      <MatrixColumns
        label={
          <Text role="heading" variant="cardTitle" numberOfLines={3} className="my-2 ml-3.5 mr-1">
            {processName}
          </Text>
        }
      >
        {TEAM_RECORD_TYPES.map(type => (
          <View key={type} className={STEP_COLUMN_CLASS_NAME}>
            <Text
              aria-hidden
              variant="caption"
              color="muted-foreground"
              allowFontScaling={hasLargeText}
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
