import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinParts } from '../../../../shared/domain/joinParts';
import { Banner, Text } from '../../../../shared/ui';
import { countImportNodes, type ImportReport } from '../../domain/importPreview';
import { ImportFileCard } from './ImportFileCard';

const COUNTERS = [
  { key: 'new', color: 'green' },
  { key: 'existing', color: 'foreground' },
  { key: 'adjusted', color: 'amber' },
] as const;

interface PreviewTotalsProps {
  fileName: string;
  report: ImportReport;
}

export function PreviewTotals({ fileName, report }: PreviewTotalsProps): ReactElement {
  const { t, i18n } = useTranslation();
  const counts = countImportNodes(report.nodes);
  const hasNewNodes = counts.new > 0;
  return (
    <>
      <ImportFileCard
        fileName={fileName}
        status={hasNewNodes ? t('workItemImport.preview.notImported') : undefined}
      >
        <View className="flex-row py-3">
          {COUNTERS.map(({ key, color }) => (
            <View key={key} accessible className="flex-1 items-center">
              <Text variant="titleCompact" color={counts[key] > 0 ? color : 'muted-foreground'}>
                {counts[key].toLocaleString(i18n.language)}
              </Text>
              <Text variant="secondary">{t(`workItemImport.preview.${key}`)}</Text>
            </View>
          ))}
        </View>
        {report.ignoredHeaders.length > 0 && (
          <Text variant="secondary" className="px-3.5 py-2.5">
            {t('workItemImport.preview.ignoredColumns', {
              names: joinParts(...report.ignoredHeaders),
            })}
          </Text>
        )}
        {report.ignoredSheetNames.length > 0 && (
          <Text variant="secondary" className="px-3.5 py-2.5">
            {t('workItemImport.preview.ignoredSheets', {
              names: joinParts(...report.ignoredSheetNames),
            })}
          </Text>
        )}
      </ImportFileCard>
      {hasNewNodes && report.hiddenRowNumbers.length > 0 && (
        <Banner
          icon={EyeOff}
          tone="amber"
          title={t('workItemImport.preview.hiddenRows', {
            count: report.hiddenRowNumbers.length,
            rowNumber: report.hiddenRowNumbers[0],
          })}
          message={t('workItemImport.preview.hiddenRowsHint')}
        />
      )}
      {!hasNewNodes && (
        <Banner
          icon={CircleCheck}
          tone="blue"
          title={t('workItemImport.preview.nothingNew')}
          message={t('workItemImport.preview.nothingNewHint')}
        />
      )}
    </>
  );
}
