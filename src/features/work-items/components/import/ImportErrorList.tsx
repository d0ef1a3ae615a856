import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, CardSegment, ScreenList, Text } from '../../../../shared/ui';
import type { ImportError } from '../../domain/importPreview';
import { ImportFileCard } from './ImportFileCard';

function ImportErrorRow({ error }: { error: ImportError }): ReactElement {
  const { t } = useTranslation();
  const { code, rowNumber, columnLetter, value } = error;
  return (
    <View accessible className="gap-1 px-3.5 py-3">
      <Text variant="captionStrong" color="red">
        {columnLetter
          ? t('workItemImport.problems.cell', { rowNumber, columnLetter })
          : t('workItemImport.preview.row', { rowNumber })}
      </Text>
      {value !== '' && <Text variant="monoLarge">{value}</Text>}
      <Text variant="note" color="muted-foreground">
        {t(`workItemImport.errors.${code}`, { value })}
      </Text>
    </View>
  );
}

interface ImportErrorListProps {
  fileName: string;
  errors: ImportError[];
}

export function ImportErrorList({ fileName, errors }: ImportErrorListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenList
      hasGaps={false}
      data={errors}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <ImportFileCard fileName={fileName} status={t('workItemImport.problems.notImported')} />
          <Banner
            icon={CircleAlert}
            tone="red"
            title={t('workItemImport.problems.title', { count: errors.length })}
            message={t('workItemImport.problems.hint')}
          />
        </View>
      }
      renderItem={({ item: error, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === errors.length - 1}>
          <ImportErrorRow error={error} />
        </CardSegment>
      )}
    />
  );
}
